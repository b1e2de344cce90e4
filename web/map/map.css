.base-map.leaflet-container {
  /* Keeps Leaflet's z-indexes, which reach 1000, below the page's menus and dialogs. */
  isolation: isolate;
  font-family: inherit;
}

.base-map .leaflet-labels-pane {
  z-index: 450;
  pointer-events: none;
  user-select: none;
}

.base-map .leaflet-labels-pane span {
  position: absolute;
  font-weight: 600;
  white-space: nowrap;
  text-shadow: 0 0 4px var(--background);
}

.base-map .leaflet-control.leaflet-bar {
  overflow: hidden;
  border: 1px solid rgb(255 255 255 / 12%);
  border-radius: 22px;
  box-shadow: none;
}

.base-map .leaflet-control.leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: rgb(255 255 255 / 8%);
  background: var(--raised);
  color: var(--actionText);
  font-family: inherit;
  font-weight: 400;
  line-height: 42px;
  outline-offset: -4px;
}

.base-map .leaflet-control.leaflet-bar a:hover {
  background: var(--raisedHigh);
}

.base-map .leaflet-control.leaflet-bar a.leaflet-disabled {
  color: var(--mutedText);
}

.base-map .leaflet-control-scale-line {
  border-color: var(--mutedText);
  border-width: 0 1px 1px;
  background: none;
  color: var(--secondaryText);
  text-shadow: none;
}

.base-map-credits {
  padding: 2px 10px;
  border-top-left-radius: 8px;
  background: var(--background);
  color: var(--mutedText);
  font-size: 10px;
}
