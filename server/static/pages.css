/* The server prepends Inter's font faces, and one variable for each colour in PALETTE. */

* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  --tone: var(--secondaryText);
  --border: #ffffff14;
  color-scheme: dark;
}
body {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px 20px;
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 1.125rem;
  font-weight: 700;
}
p,
li,
dl {
  color: var(--secondaryText);
}
strong {
  color: var(--text);
  font-weight: 700;
}
a {
  color: var(--actionText);
}
:focus-visible {
  outline: 2px solid var(--selection);
  outline-offset: 2px;
}

.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.grow {
  flex: 1;
}
.muted {
  font-size: 0.8125rem;
  color: var(--mutedText);
}
.label {
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 1.2px;
  text-transform: uppercase;
  color: var(--mutedText);
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: #ffffff0a;
}

.brand {
  margin-bottom: 20px;
  font-size: 1.125rem;
  font-weight: 800;
}
.brand svg {
  width: 36px;
  height: 36px;
  padding: 7px;
  border-radius: 50%;
  background: var(--selectionStrong);
  fill: var(--background);
  overflow: visible;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 16px;
}
footer a {
  padding: 13px;
}

.tone-success {
  --tone: var(--success);
}
.tone-warning {
  --tone: var(--warning);
}
.badge,
.banner,
.timeline-node {
  border: 1px solid color-mix(in srgb, var(--tone) 33%, transparent);
  background: color-mix(in srgb, var(--tone) 12%, transparent);
  color: var(--tone);
}
.badge {
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.4px;
  text-transform: uppercase;
  white-space: nowrap;
}
.banner {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
}
.banner h2 {
  font-size: 1rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 8px 20px;
  border: 0;
  border-radius: 27px;
  background: var(--action);
  color: var(--onAction);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.985);
}
.button.destructive {
  background: var(--danger);
  color: white;
}
.button.secondary {
  background: var(--raisedHigh);
  color: var(--text);
}
.field {
  display: grid;
  gap: 6px;
}
.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid #ffffff59;
  border-radius: 14px;
  background: var(--raisedLow);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  outline-offset: -1px;
}
.field input[aria-invalid='true'] {
  border-color: var(--dangerText);
}
.field [role='alert'] {
  color: var(--dangerText);
}

.code-card {
  justify-items: center;
  gap: 10px;
  border-color: color-mix(in srgb, var(--selection) 33%, transparent);
  background: color-mix(in srgb, var(--selection) 6%, transparent);
  text-align: center;
}
.code-card .label {
  color: var(--selection);
}
.code-card .row {
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 4px;
}
.pickup-code {
  font-size: min(2.75rem, 14vw);
  font-weight: 800;
  line-height: 1;
  letter-spacing: 3px;
  color: white;
}
.qr-code svg {
  display: block;
  width: 203px;
  border-radius: 16px;
}

.hours div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 2px 0;
}
.hours dt {
  white-space: nowrap;
}
.hours dd {
  text-align: right;
}
.hours .today {
  color: var(--text);
  font-weight: 700;
}

.timeline {
  display: grid;
  gap: 16px;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  display: flex;
  align-items: start;
  gap: 14px;
}
.timeline li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 35px auto -13px 15px;
  width: 2px;
  background: var(--tone);
}
.timeline-node {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  font-size: 13px;
  font-weight: 700;
}
.timeline time {
  display: block;
  font-size: 0.8125rem;
}
.timeline .pending {
  --tone: var(--mutedText);
  align-items: center;
  color: var(--mutedText);
}
.timeline .pending::after {
  opacity: 0.3;
}

@media print {
  * {
    color: black !important;
  }
  :root {
    color-scheme: light;
  }
  .button,
  footer {
    display: none;
  }
}
