{% extends "base.html" %}
{% block title %}{{ letter.title or page.translate("untitled") }}{% endblock %}
{% block body %}
<main class="letter">
  <p class="caption"><a href="{{ root }}index.html">{{ page.translate("back_to_index") }}</a> · {{ heading }}</p>
  {% include "sheet.html" %}
</main>
{% endblock %}
