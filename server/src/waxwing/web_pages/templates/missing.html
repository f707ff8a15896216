{% extends "base.html" %}
{% block title %}{{ page.translate("missing_title") }}{% endblock %}
{% block body %}
<main class="cover">
  <img src="assets/stickers/bird.svg" width="140" alt="">
  <h1>{{ self.title() }}</h1>
  <p>{{ page.translate("missing_message") }}</p>
</main>
{% endblock %}
