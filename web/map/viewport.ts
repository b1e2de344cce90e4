import { type Bounds, FIT_PADDING_PIXELS, projectToWorld, type Viewport } from '@cornerpost/map-tiles';
import type L from 'leaflet';

export function getViewport(map: L.Map): Viewport {
  const { lat, lng } = map.getCenter();
  const size = map.getSize();
  return { ...projectToWorld({ lat, lon: lng }), zoom: map.getZoom(), width: size.x, height: size.y };
}

export function showBounds(map: L.Map, { west, south, east, north }: Bounds): void {
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    { padding: [FIT_PADDING_PIXELS, FIT_PADDING_PIXELS], animate: false },
  );
}
