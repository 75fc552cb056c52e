<div class="marked-image">
  <img src="{{ step.image.url }}" alt="{{ alt }}" width="{{ step.image_width }}" height="{{ step.image_height }}">
  {% if step.highlight %}
  <div class="highlight-box" style="left: calc({{ step.highlight_x }} * 100%); top: calc({{ step.highlight_y }} * 100%); width: calc({{ step.highlight_w }} * 100%); height: calc({{ step.highlight_h }} * 100%)"></div>
  {% endif %}
</div>
