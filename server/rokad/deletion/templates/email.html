{% extends "layout.html" %}
{% block language_link %}
{% if language == "en" %}
<a href="/delete-account?language=hi" lang="hi">हिन्दी</a>
{% else %}
<a href="/delete-account?language=en" lang="en">English</a>
{% endif %}
{% endblock %}
{% block content %}
<h1>{{ text.title }}</h1>
<form class="card" method="post" action="/delete-account/code?language={{ language }}">
  <p>{{ text.introduction }}</p>
  <label for="email">{{ text.email_label }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required aria-describedby="error">
  {% include "error.html" %}
  <button>{{ text.send_code }}</button>
</form>
<section class="card">
  <h2>{{ text.deleted_title }}</h2>
  <p class="secondary">{{ text.deleted_body }}</p>
  <h2>{{ text.kept_title }}</h2>
  <p class="secondary">{{ text.kept_body }}</p>
</section>
{% endblock %}
