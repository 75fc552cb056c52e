{% extends "pages/base.html" %}

{% block title %}{{ guide.title }}{% endblock %}

{% block metadata %}
<link rel="canonical" href="{{ canonical_url }}">
<meta name="description" content="{{ guide.summary }}">
<meta property="og:site_name" content="Tapalong">
<meta property="og:type" content="article">
<meta property="og:title" content="{{ guide.title }} ({{ guide.organisation.name }})">
<meta property="og:description" content="{{ guide.summary }}">
<meta property="og:url" content="{{ canonical_url }}">
<meta property="og:image" content="{{ preview_image_url }}">
{% endblock %}

{% block content %}
<div class="organisation">
  <img src="{{ guide.organisation.logo.url }}" alt="" width="64" height="64">
  {% with step_count=guide.step_count %}
  <p><strong>{{ guide.organisation.name }}</strong><br>{{ step_count }} step{{ step_count|pluralize }} · About {{ guide.minutes }} minute{{ guide.minutes|pluralize }}</p>
  {% endwith %}
</div>
<h1>{{ guide.title }}</h1>
<p>{{ guide.summary }}</p>
<a class="button primary" href="tapalong://g/{{ guide.slug }}">Open in the app</a>
{% if guide.prerequisites %}
<section class="panel">
  <h2>What you need</h2>
  <ul>{% for prerequisite in guide.prerequisites %}<li>{{ prerequisite }}</li>{% endfor %}</ul>
</section>
{% endif %}
<p class="notice">{{ guide.organisation.independence_note }}</p>
{% include "pages/store_links.html" %}
{% endblock %}
