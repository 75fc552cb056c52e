{% with formset=inline_admin_formset.formset %}
<section id="steps">
  <h2>Steps</h2>
  {{ formset.management_form }}
  <ol id="step-list">
    {% for form in formset %}{% include "catalogue/admin/step_form.html" %}{% endfor %}
  </ol>
  <template id="step-template">{% include "catalogue/admin/step_form.html" with form=formset.empty_form %}</template>
  <div class="step-actions">
    <button type="button" class="button" id="add-step">Add a step</button>
    <label for="add-screenshots">Add a step for each of several screenshots:</label>
    <input type="file" id="add-screenshots" accept="image/*" multiple>
  </div>
  <p id="step-list-status" role="alert"></p>
</section>
{% endwith %}
