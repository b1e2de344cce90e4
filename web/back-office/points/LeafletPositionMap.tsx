import { PALETTE, type Coordinates } from '@cornerpost/contracts';
import { getCityBounds, searchCities, TILESET } from '@cornerpost/map-tiles';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { createBaseMap } from '../../map/baseMap';
import { showBounds } from '../../map/viewport';

export interface PositionMapProps extends Partial<Coordinates> {
  height: number;
  /** The map shows this city until there is a position. */
  cityName?: string;
  onPick?: (position: Coordinates) => void;
}

const MIN_MARKER_ZOOM = 12;

const MARKER_OPTIONS: L.CircleMarkerOptions = {
  radius: 9,
  fillColor: PALETTE.selection,
  fillOpacity: 1,
  color: PALETTE.selection,
  opacity: 0.3,
  weight: 16,
  interactive: false,
};

export default function LeafletPositionMap({ lat, lon, height, cityName = '', onPick }: PositionMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const reportClick = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPick?.({ lat: latlng.lat, lon: latlng.wrap().lng }),
  );

  useEffect(() => {
    // The wheel keeps scrolling the page.
    const map = createBaseMap(containerRef.current as HTMLElement, { scrollWheelZoom: false });
    map.on('click', (event) => reportClick(event));
    mapRef.current = map;
    return () => void map.remove();
  }, []);

  useEffect(() => {
    const map = mapRef.current as L.Map;
    if (lat === undefined || lon === undefined) {
      const [city] = searchCities(TILESET, [], cityName);
      if (city) {
        showBounds(map, getCityBounds(city, []));
      }
      return;
    }
    const marker = L.circleMarker([lat, lon], MARKER_OPTIONS).addTo(map);
    if (map.getZoom() < MIN_MARKER_ZOOM || !map.getBounds().contains([lat, lon])) {
      map.setView([lat, lon], Math.max(map.getZoom(), MIN_MARKER_ZOOM), { animate: false });
    }
    return () => void marker.remove();
  }, [lat, lon, cityName]);

  return <div ref={containerRef} role="group" aria-label="Map" style={{ height, borderRadius: 16 }} />;
}
