{% load static %}<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Tapalong</title>
  <link rel="icon" href="{% static 'catalogue/mark.svg' %}">
  <link rel="stylesheet" href="{% static 'catalogue/theme.css' %}">
  <link rel="stylesheet" href="{% static 'catalogue/components.css' %}">
  <link rel="stylesheet" href="{% static 'pages/pages.css' %}">
  {% block metadata %}{% endblock %}
</head>
<body>
  <header>
    <div class="header-text">
      <a class="brand" href="/"><img src="{% static 'catalogue/mark.svg' %}" alt="" width="44" height="44">Tapalong</a>
      {% block header_text %}{% endblock %}
    </div>
    {% block header_image %}{% endblock %}
  </header>
  <main class="stack">{% block content %}{% endblock %}</main>
  <footer>
    <a class="text-link" href="/">All guides</a>
    <a class="text-link" href="/privacy">Privacy notice</a>
  </footer>
</body>
</html>
