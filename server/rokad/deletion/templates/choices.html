{% extends "layout.html" %}
{% block content %}
{% macro render_choice(title, request, org_id="") %}
<form class="card" method="post" action="/delete-account/request?language={{ language }}">
  <h2>{{ title }}</h2>
  {% if request %}
  <p class="success" role="status">
    <strong>{{ text.requested_title }}</strong><br>
    {{ text.requested_body.format(date=format_date(request.due_at)) }}
  </p>
  {% else %}
  <input type="hidden" name="page_token" value="{{ page_token }}">
  <input type="hidden" name="organization_id" value="{{ org_id }}">
  {{ caller() }}
  {% endif %}
</form>
{% endmacro %}
<h1>{{ text.title }}</h1>
<p class="secondary">{{ account.email }}</p>
{% for membership in account.memberships %}
  {% set org_id = membership.organization.id %}
  {% call render_choice(membership.organization.name, membership.deletion_request, org_id) %}
    {% if membership.is_last_admin %}
    <p>{{ text.closure_warning }}</p>
    <p class="warning">{{ text.closure_advice }}</p>
    <label for="name-{{ org_id }}">{{ text.business_name_label }}</label>
    <input id="name-{{ org_id }}" name="business_name" autocomplete="off" required>
    {% with error = "business_name_mismatch" if org_id == mistyped_org_id else none %}
      {% include "error.html" %}
    {% endwith %}
    <button class="danger">{{ text.close_business }}</button>
    {% else %}
    <p>{{ text.member_warning }}</p>
    <button class="danger">{{ text.request_deletion }}</button>
    {% endif %}
  {% endcall %}
{% else %}
  {% call render_choice(text.account_title, account.deletion_request) %}
    <p>{{ text.account_warning }}</p>
    <button class="danger">{{ text.request_deletion }}</button>
  {% endcall %}
{% endfor %}
{% endblock %}
