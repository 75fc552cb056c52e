{% extends "admin/change_form.html" %}
{% load catalogue_tags static %}

{% block responsive %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'catalogue/admin/widgets.css' %}">
{% endblock %}

{% block content %}
{{ block.super }}
{% redaction_dialog %}
{% endblock %}

{% block form_top %}
{{ adminform.form.loaded_updated_at }}
{{ adminform.form.uploaded_image_names }}
{% endblock %}

{% block submit_buttons_bottom %}
<div class="submit-bar">
  {% include "catalogue/admin/form_guard.html" %}
  {{ block.super }}
</div>
{% endblock %}
