{% if app_store_url or play_store_url %}
<h2>No Tapalong on your phone yet?</h2>
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
{% endif %}
