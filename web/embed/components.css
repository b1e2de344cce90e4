.primary-button {
  flex: none;
  min-height: 48px;
  padding: 0 32px;
  border: 0;
  border-radius: 999px;
  outline-offset: 2px;
  background: var(--action);
  color: var(--onAction);
  font-size: 1rem;
  font-weight: 700;
}

.primary-button:active {
  scale: 0.985;
}

.primary-button.chosen {
  background: color-mix(in srgb, var(--success) 12%, transparent);
  color: var(--success);
}

.primary-button.chosen::before {
  content: '✓ ' / '';
}

.spinner {
  width: 32px;
  height: 32px;
  border: 3px solid var(--raisedHigh);
  border-top-color: var(--actionText);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.9s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

#search {
  position: relative;
  display: block;
}

#search svg {
  position: absolute;
  top: 12px;
  left: 14px;
  color: var(--mutedText);
}

#search-input {
  width: 100%;
  height: 44px;
  padding: 0 14px 0 42px;
  border: 1px solid rgb(255 255 255 / 35%);
  border-radius: 12px;
  background: var(--raisedLow);
  /* iOS zooms the page into a field with smaller text. */
  font-size: 1rem;
}

#search-input::placeholder {
  color: var(--mutedText);
}

#search-popup {
  position: absolute;
  z-index: 1;
  inset: 50px 0 auto;
  overflow: hidden;
  border: var(--border);
  border-radius: 12px;
  background: var(--raised);
  box-shadow: 0 12px 32px rgb(0 0 0 / 50%);
}

#search-options {
  max-height: calc(100dvh - 124px);
  overflow-y: auto;
}

#search-options li,
#search-status:not(:empty) {
  display: grid;
  align-content: center;
  min-height: 44px;
  padding: 8px 14px;
}

#search-options li:is(:hover, [aria-selected='true']) {
  background: var(--raisedHigh);
  color: var(--selection);
  cursor: pointer;
}

#search-options span {
  color: var(--secondaryText);
  font-size: 0.75rem;
}

#list-title {
  color: var(--mutedText);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

#list-hint {
  padding: 4px 0 12px;
}

#point-rows button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 14px;
  border: var(--border);
  border-radius: 16px;
  background: var(--raisedLow);
  text-align: start;
}

#point-rows button:hover,
#back:hover {
  background: var(--raised);
}

.row-text {
  display: grid;
  font-size: 0.8125rem;
}

.row-text strong {
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 700;
}

.open-state {
  color: var(--mutedText);
}

.open-state.open {
  color: var(--success);
}

#point-detail {
  padding-bottom: 16px;
}

.detail-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

#detail-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

#back {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: var(--border);
  border-radius: 50%;
  background: var(--raisedLow);
}

table {
  width: 100%;
  margin-top: 10px;
  padding-top: 6px;
  border-top: var(--border);
  border-spacing: 0 4px;
  color: var(--mutedText);
}

th {
  padding-right: 12px;
  font-weight: inherit;
  text-align: start;
  vertical-align: top;
  white-space: nowrap;
}

td {
  text-align: end;
}

.today {
  color: var(--text);
  font-weight: 700;
}

#map .pin {
  display: grid;
  place-items: center;
}

.point-icon,
.cluster {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 2px solid var(--actionText);
  border-radius: 50%;
  background: var(--background);
  color: var(--actionText);
}

.point-icon svg {
  width: 16px;
  height: 16px;
}

.highlighted .point-icon {
  border-color: var(--selection);
  background: var(--selection);
  box-shadow: 0 0 14px color-mix(in srgb, var(--selectionStrong) 55%, transparent);
  color: var(--background);
  scale: 1.25;
}

.cluster {
  width: 38px;
  height: 38px;
  background: var(--action);
  color: var(--onAction);
  font-size: 13px;
  font-weight: 700;
}
