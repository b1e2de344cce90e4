:root {
  --card: rgb(255 255 255 / 4%);
  --divider: rgb(255 255 255 / 6%);
  --border: 1px solid rgb(255 255 255 / 8%);
  --selectionFill: color-mix(in srgb, var(--selection) 12%, transparent);
  --selectionBorder: color-mix(in srgb, var(--selection) 33%, transparent);
}

body {
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  overflow-wrap: break-word;
}

a:focus-visible {
  outline: 2px solid var(--selection);
}
