<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checkout · Librería Norte</title>
    <style>
      body {
        max-width: 880px;
        margin: 0 auto;
        padding: 16px;
        background: #faf7f2;
        color: #26211b;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      h1,
      h2 {
        font-family: Georgia, serif;
      }
      form {
        margin-block: 24px;
        border-top: 1px solid #d9d0c3;
      }
      button {
        min-height: 44px;
        padding: 0 20px;
        border: 0;
        border-radius: 6px;
        background: #26211b;
        color: #fff;
        font: inherit;
        cursor: pointer;
      }
      pre {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      [data-cornerpost-field] {
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Librería Norte</h1>
      <p>A sample store. Its checkout shows both ways to embed the Cornerpost map.</p>

      <form aria-labelledby="modal-title">
        <h2 id="modal-title">In a modal</h2>
        <!-- embed snippet -->
      </form>

      <form aria-labelledby="inline-title">
        <h2 id="inline-title">Inline</h2>
        <label><input id="pickup-delivery" type="checkbox" autocomplete="off" /> Deliver to a pickup point</label>
        <p data-cornerpost-field="name"></p>
        <div id="delivery-step"></div>
      </form>

      <h2>What the store receives</h2>
      <pre id="received-point" role="status">No point chosen yet.</pre>
    </main>

    <script>
      // Like a checkout built with a framework, this renders the container long after embed.js has run.
      document.getElementById('pickup-delivery').addEventListener('change', (event) => {
        document.getElementById('delivery-step').innerHTML = event.target.checked
          ? '<div data-cornerpost-map></div>'
          : '';
      });

      document.addEventListener('cornerpost:select', (event) => {
        document.getElementById('received-point').textContent = JSON.stringify(event.detail);
      });
    </script>
  </body>
</html>
