{# The letter itself. Needs `letter`, `body` and `media_paths`. #}
<article class="sheet" style="background-color: {{ get_paper_color(body.paper) }}; background-image: url({{ root }}assets/papers/{{ body.paper }}.svg)">
  <div class="postage">
    {% if letter.delivered_at %}
    <span class="postmark">
      <img src="{{ root }}assets/motifs/postmark.svg" alt="">
      <time>{{ page.format_date(letter.delivered_at, "M.d" if page.language == "zh" else "d MMM") }}<br>{{ page.format_date(letter.delivered_at, "y") }}</time>
    </span>
    {% endif %}
    <img class="stamp" src="{{ root }}assets/stamps/{{ body.stamp }}.svg" alt="">
  </div>
  {% for element in body.elements %}
  {% if element.kind == "text" %}
  {% for block in element.rich_text.blocks %}
  {% set tag = {"paragraph": "p", "heading": "h2", "quote": "blockquote"}[block.type] %}
  <{{ tag }} dir="auto">{% for span in block.spans %}<span class="{{ span.marks | join(' ') }}">{{ span.text }}</span>{% endfor %}</{{ tag }}>
  {% endfor %}
  {% elif element.kind == "photo" %}
  <figure>
    <img src="{{ media_paths[element.media_key].file }}" alt="{{ page.translate('photo') }}">
    {% if element.caption %}<figcaption>{{ element.caption }}</figcaption>{% endif %}
  </figure>
  {% elif element.kind == "audio" %}
  <audio controls preload="metadata" aria-label="{{ page.translate('voice_note') }}" src="{{ media_paths[element.media_key].file }}"></audio>
  {% elif element.kind == "video" %}
  <video controls playsinline preload="none" aria-label="{{ page.translate('video') }}" poster="{{ media_paths[element.media_key].thumbnail }}" src="{{ media_paths[element.media_key].file }}"></video>
  {% elif element.kind == "handwriting" %}
  <img class="handwriting" style="width: {{ element.drawing.width }}px" src="{{ media_paths[element.media_key].file }}" alt="{{ page.translate('handwriting') }}">
  {% elif element.kind == "sticker" %}
  <img class="sticker" src="{{ root }}assets/stickers/{{ element.sticker }}.svg" alt="">
  {% endif %}
  {% endfor %}
</article>
