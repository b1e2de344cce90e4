* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--selection);
  outline-offset: -2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

body {
  --border: 1px solid rgb(255 255 255 / 8%);
  background: var(--background);
  color: var(--text);
  font:
    500 0.875rem/1.4 'Inter Variable',
    sans-serif;
  overflow-wrap: anywhere;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

ul {
  list-style: none;
}

svg {
  width: 20px;
  height: 20px;
  fill: currentColor;
}

h1,
h2 {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.25;
}

main {
  display: grid;
  grid-template: 'header' auto 'map' minmax(0, 1fr) 'panel' minmax(240px, 1fr) / minmax(0, 1fr);
  height: 100dvh;
}

header {
  grid-area: header;
  padding: 0 16px 12px;
}

h1 {
  /* The loader puts the close button of the modal over the top right corner. */
  padding: 19px 44px 19px 0;
}

#map {
  grid-area: map;
}

/* The map's own outline would be hidden behind its tiles. */
#map:focus-visible::after {
  position: absolute;
  z-index: 1000;
  inset: 0;
  border: 2px solid var(--selection);
  content: '';
  pointer-events: none;
}

.panel {
  display: flex;
  flex-direction: column;
  grid-area: panel;
  gap: 8px;
  padding: 12px 16px 0;
}

.scroller {
  flex: 1;
  overflow-y: auto;
  color: var(--secondaryText);
  scrollbar-width: thin;
}

.notice {
  display: grid;
  grid-area: 2 / 1 / -1 / -1;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px 24px 72px;
  text-align: center;
}

@media (min-width: 640px) {
  main {
    grid-template: 'header map' auto 'panel map' minmax(0, 1fr) / minmax(0, 340px) minmax(50%, 1fr);
  }

  #map {
    border-left: var(--border);
  }
}
