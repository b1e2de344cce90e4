import { randomUUID } from 'node:crypto';
import { projectToWorld } from '../src/viewport';

export const MADRID = { lat: 40.4168, lon: -3.7038 };

const WEEKDAY = [
  { opensAt: '09:00', closesAt: '14:00' },
  { opensAt: '17:00', closesAt: '20:30' },
];

export function createPoint(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Papelería Girona',
    address: 'Avenida de la Constitución 84',
    city: 'Madrid',
    ...MADRID,
    timezone: 'Europe/Madrid',
    hours: { mon: WEEKDAY, tue: WEEKDAY, wed: WEEKDAY, thu: WEEKDAY, fri: WEEKDAY, sat: WEEKDAY.slice(0, 1), sun: [] },
    ...overrides,
  };
}

/** Returns points that evenly fill a disc around Madrid. */
export function createScatteredPoints(pointCount = 10_000, radiusDegrees = 1) {
  return Array.from({ length: pointCount }, (_value, index) => {
    const radius = radiusDegrees * Math.sqrt(index / pointCount);
    return createPoint({
      lat: MADRID.lat + radius * Math.sin(index * 2.4),
      lon: MADRID.lon + radius * Math.cos(index * 2.4),
    });
  });
}

export function createViewport({ center = MADRID, zoom = 12, width = 390, height = 844 } = {}) {
  return { ...projectToWorld(center), zoom, width, height };
}
