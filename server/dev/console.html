<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Waxwing development</title>
    <link rel="stylesheet" href="/l/assets/page.css">
    <style>
      .row { flex-wrap: wrap; align-items: center; gap: 8px; }
      button { padding: 8px 16px; border: 1px solid var(--line); border-radius: 999px; background: #fffdf8; color: var(--blue); font: inherit; cursor: pointer; }
    </style>
    <script>
      const postJson = (path, body) =>
        fetch(path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) });

      const postAndReload = (path, body) => postJson(path, body).then(() => location.reload());

      async function openPreview(nickname) {
        const { token, userId } = await (await postJson('/dev/logins', { nickname })).json();
        open(`{{ preview_url }}/#${new URLSearchParams({ session: JSON.stringify({ token, userId }) })}`, '_blank', 'noopener');
      }
    </script>
  </head>
  <body>
    <main class="archive">
      <h1>Waxwing development</h1>
      <p class="hint">Each tab of the <a href="{{ preview_url }}" target="_blank">preview</a> is one user. Reload this page to see new codes and pushes.</p>

      <h2 class="overline">Test logins</h2>
      {% for user in users %}
      <div class="row">
        <span><strong>{{ user.nickname }}</strong> <span class="hint">{{ user.email or user.phone }} · {{ user.public_id }} · {{ user.role }}</span></span>
        <button data-nickname="{{ user.nickname }}" onclick="openPreview(this.dataset.nickname)">Open as {{ user.nickname }}</button>
      </div>
      {% endfor %}

      <h2 class="overline">Clock: {{ now.strftime("%d %B %Y, %H:%M") }} UTC</h2>
      <div class="row">
        {% for label, seconds in clock_steps.items() %}
        <button onclick="postAndReload('/dev/clock/advance', { seconds: {{ seconds }} })">+ {{ label }}</button>
        {% endfor %}
      </div>

      <h2 class="overline">Sign-in codes and e-mails</h2>
      {% for message in messages %}
      <div class="row"><span><strong>{{ message.recipient }}</strong><br>{{ message.body }}</span></div>
      {% else %}<p class="row hint">None yet.</p>{% endfor %}

      <h2 class="overline">Pushes</h2>
      {% for push in pushes %}
      <div class="row"><span>{{ push.body }}</span></div>
      {% else %}<p class="row hint">None yet. A user receives them after turning notifications on.</p>{% endfor %}

      <h2 class="overline">Shipments</h2>
      {% for shipment in shipments %}
      {% set path = "/dev/shipments/" ~ shipment.status.order_id %}
      <div class="row">
        <span><strong>{{ shipment.status.address.name }}</strong> · {{ shipment.status.state }}{% if shipment.pdf_content %} · <a href="{{ path }}/pdf">PDF</a>{% endif %}</span>
        {% for outcome in ["shipped", "delivered", "failed"] %}
        <button onclick="postAndReload('{{ path }}/{{ outcome }}')">{{ outcome | capitalize }}</button>
        {% endfor %}
      </div>
      {% else %}<p class="row hint">None yet. Send a letter with a gift or a printed copy.</p>{% endfor %}

      <h2 class="overline">Data</h2>
      <div class="row">
        <button onclick="postAndReload('/dev/reset', { hasSampleData: true })">Reset to the sample data</button>
        <button onclick="postAndReload('/dev/reset', { hasSampleData: false })">Delete everything</button>
      </div>
    </main>
  </body>
</html>
