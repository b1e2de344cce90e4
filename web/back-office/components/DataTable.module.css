.row {
  position: relative;
}

.row:has(.rowLink):hover {
  background: rgb(255 255 255 / 3%);
}

.rowLink {
  color: inherit;
  text-decoration: none;
}

/* Extends the link's target over its row. */
.rowLink::after {
  position: absolute;
  inset: 0;
  content: '';
}
