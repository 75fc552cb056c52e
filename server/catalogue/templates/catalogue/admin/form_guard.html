{% load static %}
<p id="submit-status" role="alert" data-csrf-token-url="{% url 'admin:csrf_token' %}"></p>
<a id="login-link" class="button" href="{% url 'admin:index' %}" target="_blank" hidden>Log in again in a new tab</a>
<input type="hidden" id="submit-action">
<script type="module" src="{% static 'catalogue/admin/form_guard.js' %}"></script>
