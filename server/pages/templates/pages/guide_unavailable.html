{% extends "pages/base.html" %}
{% load catalogue_tags %}

{% block title %}This guide is no longer available{% endblock %}

{% block content %}
<div class="status stack">
  {% icon "document-text-outline" %}
  <h1>This guide is no longer available</h1>
  <p>There may be a newer one.</p>
  <a class="button primary" href="/">See all the guides</a>
</div>
{% endblock %}
