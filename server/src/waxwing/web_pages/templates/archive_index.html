{% extends "base.html" %}
{% block title %}{{ page.translate("archive_title", name=user.nickname) }}{% endblock %}
{% block body %}
<main class="archive">
  <h1>{{ self.title() }}</h1>
  <p class="hint">{{ page.translate("archive_subtitle", date=page.format_date(exported_at)) }}</p>
  {% for section, rows in rows_by_section.items() if rows %}
  <h2 class="overline">{{ page.translate(section) }}</h2>
  {% for row in rows %}
  <a class="row" href="{{ row.path }}">
    <img class="stamp" src="assets/stamps/{{ row.stamp }}.svg" alt="" loading="lazy">
    <span><strong>{{ row.heading }}</strong><span class="excerpt">{{ row.excerpt }}</span></span>
    <time>{{ page.format_date(row.dated_at, "medium") }}</time>
  </a>
  {% endfor %}
  {% endfor %}
  {% if collection_titles %}
  <h2 class="overline">{{ page.translate("collections") }}</h2>
  {% for path, title in collection_titles.items() %}
  <a class="row" href="{{ path }}"><strong>{{ title }}</strong></a>
  {% endfor %}
  {% endif %}
</main>
{% endblock %}
