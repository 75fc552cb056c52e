{% extends "pages/base.html" %}

{% block title %}This guide is no longer available{% endblock %}

{% block content %}
<h1>This guide is no longer available</h1>
<p>There may be a newer one. Have a look in the Tapalong app.</p>
<a class="button primary" href="tapalong://">Open the app</a>
{% include "pages/store_links.html" %}
{% endblock %}
