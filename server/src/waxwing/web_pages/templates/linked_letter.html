{% extends "base.html" %}
{% block title %}{{ page.translate("letter_from", name=sender.nickname) }}{% endblock %}
{% block head %}
<script defer src="assets/opening.js"></script>
<noscript><style>.cover { display: none } .letter[hidden] { display: block }</style></noscript>
{% endblock %}
{% block body %}
<section class="cover" data-open-url="{{ token }}/open">
  <p class="overline">{{ page.format_date(letter.delivered_at) }}</p>
  <h1>{{ self.title() }}</h1>
  <div class="envelope">
    <img src="assets/motifs/envelope-back.svg" alt="">
    <div class="folded-sheet" style="background-color: {{ get_paper_color(body.paper) }}"></div>
    <img class="front" src="assets/motifs/envelope-front.svg" alt="">
    <img class="flap" src="assets/motifs/envelope-flap.svg" alt="">
    <button class="seal" aria-label="{{ page.translate('break_seal') }}"><img src="assets/motifs/seal.svg" alt=""></button>
  </div>
  <p>{{ page.translate("tap_seal") }}</p>
</section>
<main class="letter" hidden tabindex="-1">
  <p class="caption">{{ page.translate("from_sender", name=sender.nickname) }}</p>
  {% include "sheet.html" %}
  <a class="button" href="waxwing://friends/add?id={{ sender.public_id }}">{{ page.translate("reply") }}</a>
  <p class="hint">{{ page.translate("reply_hint", name=sender.nickname, public_id=sender.public_id[:4] ~ "-" ~ sender.public_id[4:]) }}</p>
</main>
{% endblock %}
