<!doctype html>
{# Mail clients ignore style sheets and most CSS layout, hence the tables and inline styles. #}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f5f5f5">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;font-family:Inter,Roboto,'Noto Sans Devanagari',Arial,sans-serif;font-size:15px;line-height:1.55;color:#212121;word-break:break-word">
    <tr>
      <td style="padding:16px 24px;border-radius:12px 12px 0 0;background:#1976d2;color:#ffffff;font-size:20px;font-weight:700">Rokad</td>
    </tr>
    <tr>
      <td style="padding:24px;border-radius:0 0 12px 12px;background:#ffffff">
        <h1 style="margin:0 0 8px;font-size:20px;line-height:1.4">{{ content.heading }}</h1>
        <p style="margin:0">{{ content.introduction }}</p>
        {% if content.code %}
        <p style="margin:20px 0 0;padding:14px;border-radius:12px;background:#e3f0fc;color:#1565c0;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">{{ content.code }}</p>
        {% endif %}
        {% for item in content.items %}
        <p style="margin:14px 0 0;padding:14px 0 0;border-top:1px solid #e6e6e6">
          <strong>{{ item.title }}</strong>
          {% if item.body %}
          <br><span style="color:#666666">{{ item.body }}</span>
          {% endif %}
        </p>
        {% endfor %}
        {% if content.conclusion %}
        <p style="margin:20px 0 0">{{ content.conclusion }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#666666;font-size:12px">{{ content.footer }}</td>
    </tr>
  </table>
</body>
</html>
