{% load catalogue_tags %}
<div class="phone-content completion stack" tabindex="0">
  {% icon "checkmark-circle-outline" %}
  <h2 class="screen-title">You finished</h2>
  <p>{{ guide.completion_text|default:"No completion text yet." }}</p>
</div>
<footer><a class="button primary" href="?page=1">Back to the overview</a></footer>
