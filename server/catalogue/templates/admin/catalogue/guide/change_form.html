{% extends "admin/change_form.html" %}

{% block field_sets %}
{% for inline in inline_admin_formsets %}{{ inline.formset.non_form_errors }}{% endfor %}
{{ block.super }}
{% endblock %}
