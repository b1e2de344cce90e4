.card {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 14px 16px;
  overflow: hidden;
  border: var(--border);
  border-radius: 20px;
  background: linear-gradient(135deg, rgb(255 255 255 / 6%), rgb(255 255 255 / 2%));
  text-decoration: none;
  container-type: inline-size;
}

.card:hover {
  border-color: color-mix(in srgb, currentColor 33%, transparent);
}

.card::before {
  position: absolute;
  inset: 0 0 auto;
  height: 1.5px;
  background: linear-gradient(90deg, transparent, currentColor, transparent);
  opacity: 0.45;
  content: '';
}

.card > :first-child {
  align-self: end;
}

.count {
  /* Eight digits fit at any card width. */
  font-size: min(1.75rem, 17cqw);
  font-weight: 700;
  letter-spacing: -0.5px;
  line-height: 1.3;
}

.label {
  color: var(--mutedText);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
