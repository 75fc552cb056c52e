{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'catalogue/admin.css' %}">
<link rel="icon" href="{% static 'catalogue/mark.svg' %}">
{% endblock %}
