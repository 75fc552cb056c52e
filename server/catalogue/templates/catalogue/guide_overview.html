{% load catalogue_tags %}
<p>{{ guide.summary }}</p>
{% if guide.warning_text %}
<div class="notice warning">{% icon "alert-circle-outline" %}<p>{{ guide.warning_text|bold_first_sentence|join_digit_groups }}</p></div>
{% endif %}
<div class="notice">{% icon "shield-checkmark-outline" %}<p>{{ guide.organisation.independence_note|bold_first_sentence }}</p></div>
{% if guide.prerequisites or prerequisite_guides %}
<section class="panel">
  <h2>What you need</h2>
  {% if guide.prerequisites %}
  <ul>{% for prerequisite in guide.prerequisites %}<li>{{ prerequisite }}</li>{% endfor %}</ul>
  {% endif %}
  {% for prerequisite_guide in prerequisite_guides %}
  <a class="button" href="{% url 'admin:preview_guide' prerequisite_guide.pk %}">Show me: {{ prerequisite_guide.title }}</a>
  {% endfor %}
</section>
{% endif %}
{% if guide.help_text %}
<section class="panel">
  <h2>Another way to do it</h2>
  <p>{{ guide.help_text|join_digit_groups }}</p>
  {% if guide.help_phone_number %}
  <a class="button" href="tel:{{ guide.help_phone_number|cut:' ' }}">{% icon "call-outline" %}Call {{ guide.help_phone_number|join_digit_groups }}</a>
  {% endif %}
</section>
{% endif %}
