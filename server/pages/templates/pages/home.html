{% extends "pages/base.html" %}
{% load catalogue_tags %}

{% block title %}Phone help, one step at a time{% endblock %}

{% block metadata %}
<meta name="description" content="Tapalong is an app that shows you what to press in everyday UK apps and websites, one step at a time.">
{% endblock %}

{% block header_text %}
<h1>Phone help, one step at a time</h1>
<p>Each step has a picture, with the button to press marked on it.</p>
{% endblock %}

{% block content %}
{% include "pages/install_panel.html" %}
<div class="notice">
  {% icon "shield-checkmark-outline" %}
  <p><strong>Tapalong is independent.</strong> The organisations below have not made or endorsed these guides. We never ask for bank details or passwords.</p>
</div>

{% regroup guides by organisation.topic as topic_groups %}
{% for topic, topic_guides in topic_groups %}
<section class="topic stack">
  <h2>{{ topic.name }}</h2>
  <img class="topic-image" src="{{ topic.picture.url }}" alt="" loading="lazy">
  {% regroup topic_guides by organisation as organisation_groups %}
  {% for organisation, organisation_guides in organisation_groups %}
  <details class="organisation">
    <summary>
      <img class="logo" src="{{ organisation.logo.url }}" alt="" loading="lazy">
      <span class="row-text"><strong>{{ organisation.name }}</strong><br><span class="muted">{{ organisation_guides|length }} guide{{ organisation_guides|pluralize }}</span></span>
      {% icon "chevron-down-outline" %}
    </summary>
    {% for listed_guide in organisation_guides %}
    <a href="/g/{{ listed_guide.slug }}">{% icon listed_guide.icon|default:"list-outline" %}<span class="row-text">{{ listed_guide.title }}</span></a>
    {% endfor %}
  </details>
  {% endfor %}
</section>
{% empty %}
<p>The first guides are being checked. Please look again soon.</p>
{% endfor %}
{% endblock %}
