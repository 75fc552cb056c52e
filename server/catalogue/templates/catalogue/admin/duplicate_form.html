{% extends "admin/base_site.html" %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a>
  › <a href="{% url 'admin:catalogue_guide_changelist' %}">Guides</a>
  › <a href="{% url 'admin:catalogue_guide_change' source.pk %}">{{ source }}</a>
  › Duplicate
</div>
{% endblock %}

{% block content %}
<form method="post" class="module duplicate-form">
  {% csrf_token %}
  <p>This makes a draft with the same words, pictures and marked buttons, for another organisation.</p>
  <p>The app to open, the number to call, the sources, and links to websites and other guides are left empty.</p>
  <div>{{ form.organisation.as_field_group }}</div>
  {% include "catalogue/admin/form_guard.html" %}
  <input type="submit" class="default" value="Make the draft">
</form>
{% endblock %}
