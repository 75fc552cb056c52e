{% extends "admin/base_site.html" %}
{% load static %}

{% block responsive %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'usage_statistics/report.css' %}">
{% endblock %}

{% block content %}
{% block object-tools %}{% endblock %}
<p class="report-introduction">{% block introduction %}{% endblock %}</p>
<nav class="report-periods" aria-label="Period">
  {% for period, day_count in periods.items %}
  <a href="?period={{ period }}" {% if period == selected_period %}class="button default" aria-current="page"{% else %}class="button"{% endif %}>Last {{ day_count }} days</a>
  {% endfor %}
</nav>
<div class="module report"><table>{% block table %}{% endblock %}</table></div>
{% endblock %}
