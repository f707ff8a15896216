<!doctype html>
<html lang="{{ page.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="{{ root }}assets/motifs/seal.svg">
    <link rel="stylesheet" href="{{ root }}assets/page.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
    <footer>
      <p><strong>Waxwing</strong> <em>{{ page.translate("tagline") }}</em></p>
      {% if support_email is defined %}
      <p>{{ page.translate("report_abuse") }} <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
      {% endif %}
    </footer>
  </body>
</html>
