{% load catalogue_tags static %}
<div class="phone-content step-content" tabindex="0">
  <a class="pill" href="?page={{ page.previous_page_number }}">{% icon "chevron-back-outline" %}Back</a>
  <div>
    <p class="muted">{{ guide.title }}</p>
    <div class="progress">
      <h2>Step {{ step.index }} of {{ steps|length }}</h2>
      {% for listed_step in steps %}<span{% if listed_step.index <= step.index %} class="is-reached"{% endif %}></span>{% endfor %}
    </div>
  </div>
  {% if step.password_warning %}
  <div class="notice warning">{% icon "warning-outline" %}<p><strong>Never type passwords here in Tapalong.</strong> Keep card details out too.</p></div>
  {% endif %}
  <figure>
    <div class="viewport">
      {% if step.image %}
      {% include "catalogue/marked_image.html" with alt=step.image_alt %}
      {{ step.highlight|json_script:"highlight" }}
      <script type="module" src="{% static 'catalogue/admin/preview.js' %}"></script>
      {% else %}
      <p>No picture yet.</p>
      {% endif %}
    </div>
    <figcaption><strong>{% if step.image_kind == "illustration" %}Drawing{% else %}Picture{% endif %} of the screen</strong><br>Yours may differ</figcaption>
  </figure>
  <p class="instruction">{{ step.text|default:"No instruction yet." }}</p>
  {% if step.link_url %}<a class="button" href="{{ step.link_url }}" target="_blank" rel="noreferrer">{% icon "open-outline" %}Open the website</a>{% endif %}
  {% if step.branch_step_index %}
  <a class="button" href="?page={{ step.branch_step_index|add:1 }}">{% icon "git-branch-outline" %}{{ step.branch_label }}</a>
  {% elif step.branch_guide %}
  <a class="button" href="{% url 'admin:preview_guide' step.branch_guide_id %}">{% icon "git-branch-outline" %}{{ step.branch_label }}</a>
  {% if step.branch_guide.status != "published" %}<p class="muted">The app hides this button until “{{ step.branch_guide }}” is published.</p>{% endif %}
  {% endif %}
  {# Not controls. They take the same height from the image as the app's buttons do. #}
  <div class="step-tools" aria-hidden="true">
    <span>{% icon "volume-high-outline" %}Read aloud</span>
    <span>{% icon "bulb-outline" %}Explain differently</span>
    <span>{% icon "text-outline" %}Larger text</span>
  </div>
</div>
<footer>
  <a class="button primary" href="?page={{ page.next_page_number }}">{% if step == steps|last %}Finish{% else %}Continue{% endif %}{% icon "arrow-forward-outline" %}</a>
</footer>
