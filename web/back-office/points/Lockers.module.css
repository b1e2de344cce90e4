.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: 8px;
}

.tile {
  padding: 10px 12px;
  border: var(--border);
  border-radius: 14px;
  background: var(--card);
  font-weight: 800;
}

.tile:hover,
.tile[data-expanded] {
  border-color: var(--mutedText);
}

.tile[data-occupied] {
  border-color: var(--selectionBorder);
  background: var(--selectionFill);
  color: var(--selection);
}
