{% extends "base.html" %}
{% block title %}{{ collection.title }}{% endblock %}
{% block body %}
<main class="archive">
  <p class="caption"><a href="{{ root }}index.html">{{ page.translate("back_to_index") }}</a></p>
  <h1>{{ collection.title }}</h1>
  {% for entry in collection.entries %}
  <section class="entry">
    <p class="hint">{{ page.format_date(entry.created_at) }}{% if entry.author_name %} · {{ entry.author_name }}{% endif %}</p>
    {% if entry.media_key %}
    <figure><img src="{{ media_paths[entry.media_key].file }}" alt="{{ page.translate('photo') }}"><figcaption>{{ entry.text }}</figcaption></figure>
    {% elif entry.letter_path %}
    <p><a href="{{ root }}{{ entry.letter_path }}">{{ entry.text or page.translate("untitled") }}</a></p>
    {% else %}
    <p dir="auto">{{ entry.text }}</p>
    {% endif %}
  </section>
  {% endfor %}
</main>
{% endblock %}
