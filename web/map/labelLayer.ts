import {
  type Box,
  getPinBox,
  LABEL_STYLES,
  layOutLabels,
  type PositionedLabel,
  TILESET,
  type Viewport,
} from '@cornerpost/map-tiles';
import L from 'leaflet';
import { getViewport } from './viewport';

function listMarkerBoxes(map: L.Map, viewport: Viewport): Box[] {
  const boxes: Box[] = [];
  map.eachLayer((layer) => {
    if (layer instanceof L.Marker) {
      const { lat, lng } = layer.getLatLng();
      boxes.push(getPinBox(viewport, { lat, lon: lng }));
    }
  });
  return boxes;
}

function listControlBoxes(map: L.Map): Box[] {
  const container = map.getContainer();
  const origin = container.getBoundingClientRect();
  return [...container.querySelectorAll('.leaflet-control')].map((control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return { x: x - origin.x + width / 2, y: y - origin.y + height / 2, width, height };
  });
}

function createLabelElement(map: L.Map, label: PositionedLabel): HTMLElement {
  const { color, fontSize } = LABEL_STYLES[label.kind];
  const { x, y } = map.containerPointToLayerPoint([label.x, label.y]).round();
  const element = document.createElement('span');
  element.textContent = label.name;
  element.style.color = color;
  element.style.fontSize = `${fontSize}px`;
  element.style.transform = `translate(${x}px, ${y}px) translate(-50%, -50%) rotate(${label.angle}deg)`;
  return element;
}

/** Shows place names, and lays them out again whenever the view or the markers change. */
export function addLabelLayer(map: L.Map): void {
  const pane = map.createPane('labels');
  pane.ariaHidden = 'true';

  const drawLabels = (): void => {
    const viewport = getViewport(map);
    const labels = layOutLabels(TILESET, viewport, [...listMarkerBoxes(map, viewport), ...listControlBoxes(map)]);
    pane.replaceChildren(...labels.map((label) => createLabelElement(map, label)));
  };

  // Deferred by a frame, so that markers added on the same event count as obstacles.
  let frameId = 0;
  map.on('moveend layeradd layerremove', () => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => pane.isConnected && drawLabels());
  });
  map.on('zoomstart', () => pane.replaceChildren());
}
