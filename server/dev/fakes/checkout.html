{%- set text = {
  "en": {
    "title": "Checkout", "mode": "Test mode", "payee": "Pay Waxwing", "card": "Test card", "pay": "Pay",
    "decline": "Decline", "note": "No real money moves on this page.", "back": "Return to Waxwing",
    "succeeded": "Payment complete", "failed": "Payment declined", "expired": "This checkout has expired",
  },
  "zh": {
    "title": "收银台", "mode": "测试模式", "payee": "付款给 Waxwing", "card": "测试卡", "pay": "支付",
    "decline": "拒绝", "note": "此页面不会产生真实扣款。", "back": "返回 Waxwing",
    "succeeded": "支付成功", "failed": "支付被拒绝", "expired": "此次支付已过期",
  },
}[request.language] -%}
<!doctype html>
<html lang="{{ request.language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.title }}</title>
    <style>
      :root { color-scheme: light dark; --accent: light-dark(#1f6b52, #7fd1b0); --muted: light-dark(#566069, #a3aab4); }
      * { box-sizing: border-box; }
      body {
        margin: 0; font: 16px/1.4 system-ui, sans-serif;
        background: light-dark(#f3f5f4, #12171a); color: light-dark(#17211d, #e9eeec);
      }
      main { display: flex; flex-direction: column; gap: 20px; max-width: 420px; min-height: 100dvh; margin: auto; padding: 20px; }
      header { display: flex; align-items: center; justify-content: space-between; font-weight: 600; }
      header span { padding: 3px 10px; border-radius: 6px; background: #ffe3a3; color: #5c4200; font-size: 13px; }
      section { padding: 28px 0 8px; text-align: center; }
      h1 { margin: 4px 0; font-size: 44px; letter-spacing: -1px; }
      h2 { margin: 12px 0 0; color: var(--accent); text-align: center; }
      p { margin: 0; color: var(--muted); text-align: center; }
      .card {
        display: flex; flex-direction: column; justify-content: space-between; aspect-ratio: 1.7; padding: 22px;
        border-radius: 18px; background: linear-gradient(135deg, #1f6b52, #12362e); color: #fff;
      }
      .card i { width: 44px; height: 32px; border-radius: 7px; background: #e8cd86; }
      .card b { font: 21px ui-monospace, monospace; letter-spacing: 1px; }
      form, footer { display: grid; gap: 10px; margin-top: auto; }
      button, a {
        padding: 15px; border: 1px solid var(--accent); border-radius: 12px; font: 600 17px system-ui, sans-serif;
        background: var(--accent); color: light-dark(#fff, #0d241c); text-align: center; text-decoration: none; cursor: pointer;
      }
      button[value="failed"] { background: none; color: var(--accent); }
    </style>
  </head>
  <body>
    <main>
      <header>{{ text.title }} <span>{{ text.mode }}</span></header>
      <section>
        <p>{{ text.payee }}</p>
        <h1>{{ total }}</h1>
        <p>{{ request.description }}</p>
      </section>
      {% if state == "open" %}
      <div class="card"><i></i><b>•••• •••• •••• 4242</b>{{ text.card }}</div>
      <form method="post">
        <p>{{ text.note }}</p>
        <button name="outcome" value="succeeded">{{ text.pay }} {{ total }}</button>
        <button name="outcome" value="failed">{{ text.decline }}</button>
      </form>
      {% else %}
      <h2>{{ text[state] }}</h2>
      <footer><a href="{{ request.return_url }}">{{ text.back }}</a></footer>
      <script>
        // The browser preview opens this page as a pop-up. A phone follows the link instead.
        if (window.opener) window.close();
        else document.querySelector('a').click();
      </script>
      {% endif %}
    </main>
  </body>
</html>
