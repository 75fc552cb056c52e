<div class="image-upload" data-upload-url="{% url 'admin:upload_image' %}">
  <input type="hidden" name="{{ widget.name }}" value="{{ widget.value|default:'' }}">
  {# Has no name, so that the form never posts the original file. #}
  <input type="file" id="{{ widget.attrs.id }}" accept="image/*">
  <p class="upload-status" role="alert"></p>
  <button type="button" class="button upload-retry" hidden>Try the upload again</button>
  <div class="image-frame">
    <img alt="The uploaded picture" draggable="false" {% if image_url %}src="{{ image_url }}"{% else %}hidden{% endif %}>
    <div class="highlight-box" hidden></div>
  </div>
</div>
