{% load catalogue_tags %}
<div class="phone-content stack" tabindex="0">
  <div class="overview-header">
    <p><strong>{{ guide.organisation.name }}</strong></p>
    <h2 class="screen-title">{{ guide.title }}</h2>
    <p class="muted">{{ steps|length }} step{{ steps|pluralize }} · About {{ guide.minutes }} minute{{ guide.minutes|pluralize }}</p>
  </div>
  {% include "catalogue/guide_overview.html" %}
</div>
<footer><a class="button primary" href="?page={{ page.next_page_number }}">Start{% icon "arrow-forward-outline" %}</a></footer>
