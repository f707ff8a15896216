{% extends "base.html" %}
{% block title %}{{ page.translate("scheduled_title") }}{% endblock %}
{% block body %}
<main class="cover">
  <h1>{{ self.title() }}</h1>
  <div class="envelope">
    <img src="assets/motifs/envelope.svg" alt="">
    <span class="seal"><img src="assets/motifs/seal.svg" alt=""></span>
  </div>
  <p>{{ page.translate("scheduled_message", date=page.format_date(send_at)) }}</p>
</main>
{% endblock %}
