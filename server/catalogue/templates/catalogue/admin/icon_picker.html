{% load catalogue_tags %}
<details class="icon-picker">
  <summary class="button"></summary>
  <input type="search" aria-label="Find an icon" placeholder="Find an icon, such as card or call">
  <div class="icon-options">
    {% for group, options, index in widget.optgroups %}{% for option in options %}
    <label>
      <input type="radio" name="{{ widget.name }}" value="{{ option.value }}"{% if option.selected %} checked{% endif %}>
      <span class="icon-option">{% if option.value %}{% icon option.value %}{{ option.label }}{% else %}No icon{% endif %}</span>
    </label>
    {% endfor %}{% endfor %}
  </div>
</details>
