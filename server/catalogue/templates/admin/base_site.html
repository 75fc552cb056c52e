{% extends "admin/base_site.html" %}
{% load static %}

{# theme.css follows the system's light or dark setting, as the app does. #}
{% block dark-mode-vars %}{% endblock %}

{# The last block with style sheets, so that these override the admin's own. #}
{% block responsive %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'catalogue/theme.css' %}">
<link rel="stylesheet" href="{% static 'catalogue/admin/site.css' %}">
<link rel="stylesheet" href="{% static 'catalogue/admin/forms.css' %}">
<link rel="icon" href="{% static 'catalogue/mark.svg' %}">
{% endblock %}

{% block branding %}
<div id="site-name">
  <a href="{% url 'admin:index' %}"><img src="{% static 'catalogue/mark.svg' %}" alt="" width="40" height="40">{{ site_title }}</a>
</div>
{% endblock %}
