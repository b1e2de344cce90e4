.stepIcon {
  color: var(--secondaryText);
}

.stepIcon[data-progress] {
  border-color: var(--selection);
  background: var(--selectionFill);
  color: var(--selection);
}

.stepIcon[data-completed],
.separator[data-active] {
  border-color: var(--success);
  background: var(--success);
}

.stepCompletedIcon {
  color: var(--background);
}

.dropZone {
  padding: 24px;
  border: 1.5px dashed rgb(255 255 255 / 25%);
  border-radius: 24px;
  background: var(--card);
}
