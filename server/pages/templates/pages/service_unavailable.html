{% extends "pages/base.html" %}
{% load catalogue_tags %}

{% block title %}Tapalong is not answering{% endblock %}

{% block content %}
<div class="status stack">
  {% icon "time-outline" %}
  <h1>Tapalong is not answering</h1>
  <p>The fault is ours. Wait a minute, then reload this page.</p>
  {% if request.method == "POST" %}<p>Do not go back. Reloading sends your form again.</p>{% endif %}
</div>
{% endblock %}
