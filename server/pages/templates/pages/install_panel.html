<section class="panel install-panel">
  <p><strong>Tapalong is an app</strong> that shows you what to press, one step at a time.</p>
  {% if app_store_url or play_store_url %}
  {% if guide %}<p>Get the app, then tap your link again.</p>{% endif %}
  <div class="store-links">
    {% if app_store_url %}<a class="button primary" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
    {% if play_store_url %}<a class="button primary" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
  </div>
  {% elif guide %}
  <p>To get it, ask whoever sent you here, or contact {{ operator.contact }}. Then tap your link again.</p>
  {% else %}
  <p>To get it, contact {{ operator.contact }}.</p>
  {% endif %}
  {% if guide %}<a class="text-link" href="tapalong://g/{{ guide.slug }}">I already have Tapalong</a>{% endif %}
</section>
