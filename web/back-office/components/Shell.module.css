.shell {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 32px;
  height: 100dvh;
  padding: 32px 16px 16px 20px;
  overflow-y: auto;
  border-right: var(--border);
  background: var(--recessed);
}

.navigation {
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: 4px;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  color: var(--secondaryText);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--card);
}

.link[aria-current] {
  border-color: var(--selectionBorder);
  background: var(--selectionFill);
  color: var(--selection);
}

.skipLink {
  position: absolute;
  top: 4px;
  color: var(--actionText);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.main {
  width: 100%;
  max-width: 88rem;
  margin-inline: auto;
  padding: 32px 32px 48px;
}

/* On a small laptop or a tablet, a navigation rail leaves the width to the tables. */
@media (62em <= width < 75em) {
  .shell {
    grid-template-columns: 5.5rem minmax(0, 1fr);
  }

  .sidebar {
    align-items: center;
    padding-inline: 4px;
  }

  .link {
    flex-direction: column;
    gap: 2px;
    padding: 8px 6px;
    font-size: 0.6875rem;
  }

  .hiddenInRail {
    display: none;
  }

  .main {
    padding-inline: 24px;
  }
}

@media (width < 62em) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    justify-content: space-between;
    gap: 16px;
    height: auto;
    padding: 16px 20px;
  }

  .sidebar,
  .navigation {
    flex-flow: row wrap;
  }

  .navigation {
    flex-basis: 100%;
    order: 1;
  }

  .main {
    padding: 24px 20px;
  }
}
