.focusRing:focus-visible,
input:focus-visible + .chip {
  outline: 2px solid var(--selection);
  outline-offset: 2px;
}

.fieldLabel,
.columnLabel {
  color: var(--mutedText);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 1.2px;
  text-transform: uppercase;
  white-space: nowrap;
}

.fieldLabel {
  margin-bottom: 6px;
}

.fieldNote {
  margin-top: 4px;
  line-height: 1.4;
}

:is(.columnLabel, .cell):first-child {
  padding-left: 20px;
}

:is(.columnLabel, .cell):last-child {
  padding-right: 20px;
}

.input {
  height: 44px;
  border-color: rgb(255 255 255 / 35%);
  background: var(--raisedLow);
}

.input:focus {
  border-color: var(--selectionStrong);
}

.input[data-error] {
  border-color: var(--dangerText);
  color: var(--text);
}

.choice:not(:checked) {
  border-color: var(--mutedText);
}

.badge {
  min-width: max-content;
  height: 22px;
  letter-spacing: 0.5px;
}

.chip {
  height: 44px;
  padding-inline: 14px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--raised);
  color: var(--secondaryText);
  font-weight: 600;
}

.chip:hover {
  background: var(--raisedHigh);
}

.chip[data-checked] {
  border-color: var(--selectionBorder);
  background: var(--selectionFill);
  color: var(--selection);
}

.dialog {
  border: var(--border);
  background: var(--raisedLow);
}

.title {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.3;
}
