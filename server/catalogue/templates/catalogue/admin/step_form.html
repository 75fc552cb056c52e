<li class="step" data-form-position="{{ forloop.counter }}">
  {% for field in form.hidden_fields %}{{ field }}{% endfor %}
  <div class="step-header">
    <h3>Step <span class="step-index"></span></h3>
    <button type="button" class="button" data-move="up">Move up</button>
    <button type="button" class="button" data-move="down">Move down</button>
    <label>{{ form.DELETE }} Remove this step</label>
  </div>
  <div class="step-image">
    {{ form.image.as_field_group }}
  </div>
  <div class="step-fields">
    <div>{{ form.text.as_field_group }}</div>
    <div>{{ form.alt_text.as_field_group }}</div>
    <div>{{ form.image_alt.as_field_group }}</div>
    <fieldset class="field-row highlight-fields">
      <legend>Marked button:</legend>
      <div class="helptext">Drag a box over the button in the picture, or type fractions of the picture from 0 to 1.</div>
      {{ form.non_field_errors }}
      <div>{{ form.highlight_x.as_field_group }}</div>
      <div>{{ form.highlight_y.as_field_group }}</div>
      <div>{{ form.highlight_w.as_field_group }}</div>
      <div>{{ form.highlight_h.as_field_group }}</div>
      <button type="button" class="button" data-clear-highlight>Nothing to press</button>
    </fieldset>
    <div>{{ form.image_kind.as_field_group }}</div>
    <label>{{ form.password_warning }} {{ form.password_warning.label }}</label>
    <div>{{ form.link_url.as_field_group }}</div>
    <fieldset class="field-row branch-fields">
      <legend>Extra button:</legend>
      <div class="helptext">Optional, for people whose screen differs, such as “I don’t see this”. It opens a later step or another guide.</div>
      <div>{{ form.branch_label.as_field_group }}</div>
      {% with field=form.branch_step_index %}
      <div>
        {{ field.label_tag }}{{ field.errors }}
        {# step_list.js adds the other options, because they change as the steps do. #}
        <select name="{{ field.html_name }}" id="{{ field.auto_id }}"><option value="{{ field.value|default:'' }}"></option></select>
      </div>
      {% endwith %}
      <div>{{ form.branch_guide.as_field_group }}</div>
    </fieldset>
  </div>
</li>
