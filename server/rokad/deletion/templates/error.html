{% if error %}<p id="error" class="error" role="alert">{{ text[error] }}</p>{% endif %}
