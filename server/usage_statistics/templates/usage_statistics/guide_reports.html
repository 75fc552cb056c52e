{% extends "usage_statistics/base.html" %}

{% block introduction %}
Guides with the most “My screen looks different” reports come first. Open a guide to see the step at which people stop.
{% endblock %}

{% block table %}
<thead>
  <tr><th>Guide</th><th>Starts</th><th>Finishes</th><th>People who stopped</th><th>Looks different</th><th>Helpful</th></tr>
</thead>
<tbody>
  {% for report in reports %}
  <tr>
    <th scope="row"><a href="{% url 'admin:step_reports' report.guide.pk %}?period={{ selected_period }}">{{ report.guide }}</a></th>
    <td>{{ report.start_count }}</td>
    <td>{{ report.finish_count }}</td>
    <td>{{ report.stop_count }}</td>
    <td>{{ report.mismatch_count }}</td>
    <td>{% if report.feedback_count %}{% widthratio report.helpful_count report.feedback_count 100 %}% of {{ report.feedback_count }}{% else %}No answers{% endif %}</td>
  </tr>
  {% empty %}
  <tr><th colspan="6">No guide has been published yet.</th></tr>
  {% endfor %}
</tbody>
{% endblock %}
