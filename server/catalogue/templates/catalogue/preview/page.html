{% load catalogue_tags static %}<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Preview of {{ guide }}</title>
  <link rel="icon" href="{% static 'catalogue/mark.svg' %}">
  <link rel="stylesheet" href="{% static 'catalogue/theme.css' %}">
  <link rel="stylesheet" href="{% static 'catalogue/components.css' %}">
  <link rel="stylesheet" href="{% static 'catalogue/admin/preview.css' %}">
</head>
<body>
  <main class="phone">
    {% if step %}{% include "catalogue/preview/step.html" %}
    {% elif page.has_next %}{% include "catalogue/preview/overview.html" %}
    {% else %}{% include "catalogue/preview/completion.html" %}{% endif %}
  </main>

  <nav class="stack">
    <a class="pill" href="{% url 'admin:catalogue_guide_change' guide.pk %}">{% icon "create-outline" %}Edit this guide</a>
    <div>
      <p class="muted">Preview · {{ guide.get_status_display }}</p>
      <h1>{{ guide }}</h1>
    </div>
    <div class="page-links">
      <a href="?page=1"{% if not page.has_previous %} aria-current="page"{% endif %}>Overview</a>
      {% for listed_step in steps %}
      <a href="?page={{ forloop.counter|add:1 }}"{% if listed_step == step %} aria-current="page"{% endif %}>{{ listed_step.index }}. {{ listed_step.text }}</a>
      {% endfor %}
      <a href="?page={{ page.paginator.num_pages }}"{% if not page.has_next %} aria-current="page"{% endif %}>Ending</a>
    </div>
  </nav>

  <aside class="stack">
    {% if step %}
    <section class="panel"><h2>Explain differently</h2><p>{{ step.alt_text|default:"Not written yet." }}</p></section>
    <section class="panel">
      <h2>The whole picture</h2>
      <p>{{ step.image_alt|default:"Not described yet." }}</p>
      {% if step.image %}{% include "catalogue/marked_image.html" %}{% endif %}
    </section>
    {% endif %}
  </aside>
</body>
</html>
