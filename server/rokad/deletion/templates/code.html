{% extends "layout.html" %}
{% block content %}
<h1>{{ text.code_title }}</h1>
<form class="card" method="post" action="/delete-account/verify?language={{ language }}">
  <p>{{ text.code_sent.format(email=email) }}</p>
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">{{ text.code_label }}</label>
  <input id="code" name="code" class="code" inputmode="numeric" autocomplete="one-time-code" required autofocus aria-describedby="error">
  {% include "error.html" %}
  <button>{{ text.continue }}</button>
  <a class="action" href="/delete-account?language={{ language }}">{{ text.restart }}</a>
</form>
{% endblock %}
