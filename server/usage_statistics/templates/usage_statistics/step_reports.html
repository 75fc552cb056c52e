{% extends "usage_statistics/base.html" %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a>
  › <a href="{% url 'admin:usage_statistics_dailycount_changelist' %}?period={{ selected_period }}">Usage report</a>
  › {{ guide }}
</div>
{% endblock %}

{% block object-tools %}
<ul class="object-tools">
  <li><a href="{% url 'admin:preview_guide' guide.pk %}">Preview</a></li>
  <li><a href="{% url 'admin:catalogue_guide_change' guide.pk %}">Edit this guide</a></li>
</ul>
{% endblock %}

{% block introduction %}
“Stopped here” counts each person once, at the step where they left the guide unfinished. It starts again when steps are added, removed or moved. The other columns count every visit.
{% endblock %}

{% block table %}
<thead>
  <tr><th>Step</th><th>Stopped here</th><th>Views</th><th>Explanations</th><th>Looks different</th></tr>
</thead>
<tbody>
  {% for report in reports %}
  <tr>
    <th scope="row" class="report-step"><strong>{{ report.step.index }}.</strong> {{ report.step.text }}</th>
    <td><span class="report-bar" style="width: {% widthratio report.stop_count max_stop_count 120 %}px"></span><strong>{{ report.stop_count }}</strong></td>
    <td>{{ report.view_count }}</td>
    <td>{{ report.explanation_count }}</td>
    <td>{{ report.mismatch_count }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endblock %}
