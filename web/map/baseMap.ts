import 'leaflet/dist/leaflet.css';
import './map.css';
import { formatCredits, MAP_COLORS, MAX_ZOOM, MIN_ZOOM, TILESET } from '@cornerpost/map-tiles';
import L from 'leaflet';
import { addLabelLayer } from './labelLayer';
import { setPaletteVariables } from './paletteVariables';
import { ShapeLayer } from './ShapeLayer';
import { showBounds } from './viewport';

const WORLD_BOUNDS = L.latLngBounds([-85, -180], [85, 180]);

function createCreditsControl(): L.Control {
  const control = new L.Control({ position: 'bottomright' });
  const element = L.DomUtil.create('div', 'base-map-credits');
  element.textContent = formatCredits(TILESET);
  control.onAdd = () => element;
  return control;
}

/** Creates a Leaflet map of the bundled tiles that shows the whole country. `container` needs a height. */
export function createBaseMap(container: HTMLElement, options: L.MapOptions = {}): L.Map {
  container.classList.add('base-map');
  container.style.background = MAP_COLORS.water;
  setPaletteVariables(container);

  const map = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: WORLD_BOUNDS,
    zoomControl: false,
    attributionControl: false,
    zoomAnimation: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    ...options,
  });
  addLabelLayer(map);
  showBounds(map, TILESET.bounds);
  new ShapeLayer({ noWrap: true }).addTo(map);
  createCreditsControl().addTo(map);
  L.control.zoom({ position: 'bottomright' }).addTo(map);
  L.control.scale({ imperial: false }).addTo(map);

  // Leaflet follows the size of the window only, and a container in a dialog changes size on its own.
  const resizeObserver = new ResizeObserver(() => map.invalidateSize());
  resizeObserver.observe(container);
  map.on('unload', () => resizeObserver.disconnect());
  return map;
}
