{% load static %}<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Tapalong</title>
  <link rel="icon" href="{% static 'catalogue/mark.svg' %}">
  <link rel="stylesheet" href="{% static 'pages/pages.css' %}">
  {% block metadata %}{% endblock %}
</head>
<body>
  <header>
    <p class="brand"><img src="{% static 'catalogue/mark.svg' %}" alt="" width="56" height="56">Tapalong</p>
    <p>Phone help, one step at a time.</p>
  </header>
  <main>{% block content %}{% endblock %}</main>
  {% block footer %}<footer><a href="/privacy">Privacy notice</a></footer>{% endblock %}
</body>
</html>
