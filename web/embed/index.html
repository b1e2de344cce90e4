<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <title>Choose a pickup point · Cornerpost</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Choose a pickup point</h1>
        <search id="search" hidden>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path
              d="M15.5 14h-.79l-.28-.27A6.47 6.47 0 0 0 16 9.5 6.5 6.5 0 1 0 9.5 16c1.61 0 3.09-.59 4.23-1.57l.27.28v.79l5 4.99L20.49 19zm-6 0a4.5 4.5 0 1 1 0-9 4.5 4.5 0 0 1 0 9z"
            />
          </svg>
          <input
            id="search-input"
            role="combobox"
            aria-label="Search by city, street or shop"
            aria-autocomplete="list"
            aria-controls="search-options"
            aria-expanded="false"
            placeholder="Search by city, street or shop"
            autocomplete="off"
            spellcheck="false"
            enterkeyhint="search"
          />
          <div id="search-popup" hidden>
            <ul id="search-options" role="listbox" aria-label="Cities and points" tabindex="-1"></ul>
            <p id="search-status" role="status"></p>
          </div>
        </search>
      </header>

      <section id="loading" class="notice" role="status">
        <span class="spinner"></span>
        <p>Loading pickup points…</p>
      </section>

      <section id="load-error" class="notice" role="alert" hidden>
        <h2>We could not load the map</h2>
        <p>Check your connection and try again.</p>
        <button id="retry" type="button" class="primary-button">Try again</button>
      </section>

      <section id="point-list" class="panel" aria-labelledby="list-title" hidden>
        <h2 id="list-title" aria-live="polite" tabindex="-1"></h2>
        <div id="list-scroller" class="scroller">
          <ul id="point-rows"></ul>
          <p id="list-hint"></p>
        </div>
      </section>

      <section id="point-detail" class="panel" aria-labelledby="detail-name" hidden>
        <div class="detail-header">
          <button id="back" type="button" aria-label="Back to the list">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M15.41 7.41 14 6l-6 6 6 6 1.41-1.41L10.83 12z" /></svg>
          </button>
          <h2 id="detail-name" tabindex="-1"></h2>
        </div>
        <div class="scroller" role="group" aria-label="Address and opening hours" tabindex="0">
          <p id="detail-address"></p>
          <p id="detail-state" class="open-state"></p>
          <table aria-label="Opening hours">
            <tbody id="detail-hours"></tbody>
          </table>
        </div>
        <button id="choose" type="button" class="primary-button" aria-live="polite"></button>
      </section>

      <div id="map" role="region" aria-label="Map. Arrow keys move it; plus and minus zoom." hidden></div>
    </main>

    <template id="storefront-icon">
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path
          d="m21.9 8.89-1.05-4.37c-.22-.9-1-1.52-1.91-1.52H5.05c-.9 0-1.69.63-1.9 1.52L2.1 8.89c-.24 1.02-.02 2.06.62 2.88.08.11.19.19.28.29V19c0 1.1.9 2 2 2h14c1.1 0 2-.9 2-2v-6.94c.09-.09.2-.18.28-.28.64-.82.87-1.87.62-2.89zm-2.99-3.9 1.05 4.37c.1.42.01.84-.25 1.17-.14.18-.44.47-.94.47-.61 0-1.14-.49-1.21-1.14L16.98 5zM13 5h1.96l.54 4.52c.05.39-.07.78-.33 1.07-.22.26-.54.41-.95.41-.67 0-1.22-.59-1.22-1.31zM8.49 9.52 9.04 5H11v4.69c0 .72-.55 1.31-1.29 1.31-.34 0-.65-.15-.89-.41-.25-.29-.37-.68-.33-1.07zm-4.45-.16L5.05 5h1.97l-.58 4.86c-.08.65-.6 1.14-1.21 1.14-.49 0-.8-.29-.93-.47-.27-.32-.36-.75-.26-1.17zM5 19v-6.03c.08.01.15.03.23.03.87 0 1.66-.36 2.24-.95.6.6 1.4.95 2.31.95.87 0 1.65-.36 2.23-.93.59.57 1.39.93 2.29.93.84 0 1.64-.35 2.24-.95.58.59 1.37.95 2.24.95.08 0 .15-.02.23-.03V19z"
        />
      </svg>
    </template>
  </body>
</html>
