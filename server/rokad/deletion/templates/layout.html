<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text.title }}</title>
  <style>{% include "page.css" %}</style>
</head>
<body>
  <header>
    <div>
      <strong>Rokad</strong>
      {% block language_link %}{% endblock %}
    </div>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer>{{ text.contact }} <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></footer>
</body>
</html>
