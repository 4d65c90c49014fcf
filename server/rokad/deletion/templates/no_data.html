{% extends "layout.html" %}
{% block content %}
<h1>{{ text.no_data_title }}</h1>
<section class="card">
  <p>{{ text.no_data_body.format(email=email) }}</p>
  <a class="action" href="/delete-account?language={{ language }}">{{ text.other_address }}</a>
</section>
{% endblock %}
