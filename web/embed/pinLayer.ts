import type { Point } from '@cornerpost/contracts';
import {
  formatClusterCount,
  formatPointCount,
  getExpansionZoom,
  listPins,
  type Pin,
  PIN_SIZE_PIXELS,
} from '@cornerpost/map-tiles';
import L from 'leaflet';
import { getViewport } from '../map/viewport';
import { createElement, createPointIcon } from './dom';

interface PinLayer {
  renderPins(highlightedPoint: Point | null): void;
}

const HIGHLIGHTED_Z_INDEX_OFFSET = 1000;

function createMarker(pin: Pin, isHighlighted: boolean): L.Marker {
  const icon = L.divIcon({
    html:
      pin.type === 'point'
        ? createPointIcon()
        : createElement('span', { className: 'cluster' }, formatClusterCount(pin)),
    className: isHighlighted ? 'pin highlighted' : 'pin',
    iconSize: [PIN_SIZE_PIXELS, PIN_SIZE_PIXELS],
  });
  return L.marker([pin.lat, pin.lon], {
    icon,
    title: pin.type === 'point' ? pin.point.name : formatPointCount(pin.pointCount),
    zIndexOffset: isHighlighted ? HIGHLIGHTED_Z_INDEX_OFFSET : 0,
    // The list offers the same points to the keyboard, in a meaningful order.
    keyboard: false,
  });
}

export function createPinLayer(map: L.Map, points: Point[], onSelect: (point: Point) => void): PinLayer {
  const markers = L.layerGroup().addTo(map);

  function openPin(pin: Pin): void {
    if (pin.type === 'point') {
      onSelect(pin.point);
    } else {
      map.setView([pin.lat, pin.lon], getExpansionZoom(pin, map.getZoom()));
    }
  }

  return {
    renderPins(highlightedPoint) {
      markers.clearLayers();
      for (const pin of listPins(points, getViewport(map), highlightedPoint)) {
        createMarker(pin, pin.key === highlightedPoint?.id)
          .on('click', () => openPin(pin))
          .addTo(markers);
      }
    },
  };
}
