{% extends "admin/base_site.html" %}

{% block extrastyle %}
{{ block.super }}
<style>
  .report, .report table { width: 100%; }
  .report summary { cursor: pointer; }
  .report table { margin: 8px 0; font-weight: normal; }
</style>
{% endblock %}

{% block content %}
<p>
  Guides with the most “My screen looks different” reports come first. Open a guide to see its steps.
  Show the last: {% for period in periods %}<a href="?period={{ period }}">{{ period }}</a>{{ forloop.last|yesno:"., ·" }} {% endfor %}
</p>
<table class="report">
  <thead>
    <tr><th>Guide</th><th>Starts</th><th>Finishes</th><th>Helpful</th><th>“My screen looks different”</th></tr>
  </thead>
  <tbody>
    {% for report in reports %}
    <tr>
      <th scope="row">
        <details>
          <summary>{{ report.guide.organisation }}: {{ report.guide }}</summary>
          <table>
            <thead>
              <tr><th>Step</th><th>Views</th><th>Explanations</th><th>Looks different</th></tr>
            </thead>
            {% for row in report.steps %}
            <tr>
              <td>{{ row.step.index }}. {{ row.step.text }}</td>
              <td>{{ row.view_count }}</td>
              <td>{{ row.explanation_count }}</td>
              <td>{{ row.mismatch_count }}</td>
            </tr>
            {% endfor %}
          </table>
          <a href="{% url 'admin:catalogue_guide_change' report.guide.pk %}">Edit this guide</a>
        </details>
      </th>
      <td>{{ report.start_count }}</td>
      <td>{{ report.finish_count }}</td>
      <td>{% if report.feedback_count %}{% widthratio report.helpful_count report.feedback_count 100 %}% of {{ report.feedback_count }}{% else %}No answers{% endif %}</td>
      <td>{{ report.mismatch_count }}</td>
    </tr>
    {% empty %}
    <tr><td colspan="5">No guide has been published yet.</td></tr>
    {% endfor %}
  </tbody>
</table>
{% endblock %}
