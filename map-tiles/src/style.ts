import { PALETTE } from '@cornerpost/contracts';

export const MAP_COLORS = { water: '#070D1A', land: '#1E2330' } as const;

/** In drawing order. */
export const LAYER_NAMES = [
  'neighbors',
  'land',
  'parks',
  'lakes',
  'rivers',
  'municipalities',
  'provinces',
  'regions',
  'borders',
  'outline',
  'paths',
  'streets',
  'mainRoads',
] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

export interface LayerStyle {
  color: string;
  /** In pixels. A layer without it is filled. */
  lineWidth?: number;
}

// Colours are opaque because adjacent tiles overlap.
export const LAYER_STYLES: Record<LayerName, LayerStyle> = {
  neighbors: { color: '#131722' },
  land: { color: MAP_COLORS.land },
  parks: { color: '#1A2D29' },
  lakes: { color: MAP_COLORS.water },
  rivers: { color: '#14284B', lineWidth: 2 },
  municipalities: { color: '#323848', lineWidth: 1 },
  provinces: { color: '#373E50', lineWidth: 1 },
  regions: { color: '#3F475C', lineWidth: 1 },
  borders: { color: PALETTE.raisedHigh, lineWidth: 1 },
  outline: { color: '#525B75', lineWidth: 1 },
  paths: { color: '#2C3241', lineWidth: 1 },
  streets: { color: '#2F3646', lineWidth: 2 },
  mainRoads: { color: '#3E465B', lineWidth: 3 },
};

export type LabelKind = 'city' | 'town' | 'district' | 'street';

export const LABEL_STYLES: Record<LabelKind, { color: string; fontSize: number }> = {
  city: { color: PALETTE.secondaryText, fontSize: 13 },
  town: { color: PALETTE.mutedText, fontSize: 12 },
  district: { color: PALETTE.mutedText, fontSize: 11 },
  street: { color: PALETTE.secondaryText, fontSize: 10 },
};
