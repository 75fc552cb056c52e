{% extends "catalogue/admin/content_form.html" %}
{% load static %}

{% block responsive %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'catalogue/admin/steps.css' %}">
{% endblock %}

{% block object-tools-items %}
<li><a href="{% url 'admin:preview_guide' original.pk %}">Preview</a></li>
{% if has_add_permission %}<li><a href="{% url 'admin:duplicate_guide' original.pk %}">Duplicate</a></li>{% endif %}
{{ block.super }}
{% endblock %}

{% block field_sets %}
{% for inline in inline_admin_formsets %}{{ inline.formset.non_form_errors }}{% endfor %}
{% if original %}
<p class="shared-link">
  Shared link: <a href="/g/{{ original.slug }}" target="_blank">{{ request.scheme }}://{{ request.get_host }}/g/{{ original.slug }}</a>
  {% if original.status != "published" %}(works only while the guide is published){% endif %}
</p>
{% endif %}
{{ block.super }}
{% endblock %}
