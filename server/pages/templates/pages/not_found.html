{% extends "pages/base.html" %}

{% block title %}We can’t find that page{% endblock %}

{% block content %}
<h1>We can’t find that page</h1>
<p>The address may have a mistake in it. You have done no harm.</p>
<a class="button primary" href="/">See all the guides</a>
{% endblock %}
