<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cornerpost development inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/pages.css" />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p class="muted">
        Every e-mail, WhatsApp and push message that the development server sends. None leaves this machine.
      </p>
      <h2 class="label">Test logins</h2>
      <dl id="logins"></dl>
    </header>
    <main>
      <p id="offline" class="banner tone-warning" role="status" hidden>
        The development server has stopped. Run npm run dev.
      </p>
      <p id="empty" class="card">No messages yet. Request a sign-in code in the app, and it appears here.</p>
      <div id="messages" class="stack" role="log"></div>
    </main>

    <template id="message">
      <article class="card">
        <div class="row">
          <span class="badge"></span><strong class="grow" data-field="to"></strong><time class="muted"></time>
        </div>
      </article>
    </template>
    <template id="email" data-label="E-mail">
      <h2 data-field="subject"></h2>
      <iframe sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"></iframe>
      <details>
        <summary>Plain text</summary>
        <pre data-field="text"></pre>
      </details>
    </template>
    <template id="whatsapp" data-label="WhatsApp">
      <div class="chat-bubble">
        <p data-field="text"></p>
        <button type="button" data-field="buttonLabel"></button>
      </div>
    </template>
    <template id="push" data-label="Push">
      <div class="push-notification">
        <span class="label">Cornerpost</span>
        <strong data-field="subject"></strong>
        <p data-field="text"></p>
      </div>
    </template>
  </body>
</html>
