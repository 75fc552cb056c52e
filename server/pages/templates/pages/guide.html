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

{% block header_text %}
<p class="organisation-name">{{ guide.organisation.name }}</p>
<h1>{{ guide.title }}</h1>
<p>{{ guide.step_count }} step{{ guide.step_count|pluralize }} · About {{ guide.minutes }} minute{{ guide.minutes|pluralize }}</p>
{% endblock %}

{% block header_image %}
<div class="header-phone">{% include "catalogue/marked_image.html" with step=guide.steps.first %}</div>
{% endblock %}

{% block content %}
{% include "pages/install_panel.html" %}
{% include "catalogue/guide_overview.html" %}
{% endblock %}
