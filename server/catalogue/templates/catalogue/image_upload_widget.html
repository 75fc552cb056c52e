<div class="image-upload" data-upload-url="{% url 'admin:upload_image' %}">
  <input type="hidden" name="{{ widget.name }}" value="{{ widget.value|default:'' }}">
  <input type="file" id="{{ widget.attrs.id }}" accept="image/png,image/jpeg,image/webp">
  <p class="upload-status" role="alert"></p>
  <div class="image-frame">
    <img alt="The uploaded picture" draggable="false" {% if image_url %}src="{{ image_url }}"{% else %}hidden{% endif %}>
    <div class="highlight-box" hidden></div>
  </div>
</div>
