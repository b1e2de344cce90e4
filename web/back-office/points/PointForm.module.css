.actionBar {
  position: sticky;
  z-index: 2;
  bottom: 0;
  padding-block: 12px;
  border-top: var(--border);
  background: var(--background);
}

/* Keeps the focused field and its error above the bar. */
html:has(.actionBar) {
  scroll-padding-bottom: 10rem;
}
