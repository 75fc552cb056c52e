{% extends "pages/base.html" %}

{% block title %}Privacy notice{% endblock %}

{% block header_text %}<h1>Privacy notice</h1>{% endblock %}

{% block content %}
{% for section in sections %}
<section class="panel">
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
</section>
{% endfor %}
<section class="panel">
  <h2>Who we are</h2>
  <p>Tapalong is run by {{ operator.name }}. You can contact us at {{ operator.contact }}</p>
</section>
{% endblock %}
