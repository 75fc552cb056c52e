{% extends "pages/base.html" %}
{% load catalogue_tags %}

{% block title %}We can’t find that page{% endblock %}

{% block content %}
<div class="status stack">
  {% icon "search-outline" %}
  <h1>We can’t find that page</h1>
  <p>The address may have a mistake in it. No harm is done.</p>
  <a class="button primary" href="/">See all the guides</a>
</div>
{% endblock %}
