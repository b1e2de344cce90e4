import type { ShipmentEventType, ShipmentStatus } from './rules/shipmentStatus';

/** The colours of the app, the web pages and the e-mails. */
export const PALETTE = {
  background: '#0F131C',
  recessed: '#0A0E17',
  raisedLow: '#181B25',
  raised: '#1C1F29',
  raisedHigh: '#262A34',
  text: '#DFE2EF',
  secondaryText: '#C2C6D8',
  mutedText: '#8C90A1',
  action: '#0066FF',
  onAction: '#F8F7FF',
  actionText: '#B3C5FF',
  selection: '#FFE399',
  selectionStrong: '#F4C300',
  success: '#00E297',
  warning: '#FB923C',
  dangerText: '#FF6B6B',
  danger: '#DC2626',
} as const;

/** SVG path of the logo in a 24 × 24 view box: a parcel inside a street corner. */
export const LOGO_PATH =
  'M3 7a4 4 0 0 1 4-4h12.5a1.5 1.5 0 0 1 0 3H7.5A1.5 1.5 0 0 0 6 7.5v12a1.5 1.5 0 0 1-3 0z' +
  'M11 9h2.5v5l1.5-1 1.5 1V9H19a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2z';

const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${PALETTE.selectionStrong}" d="${LOGO_PATH}"/></svg>`;
export const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(FAVICON_SVG)}`;

export const STATUS_COLORS: Record<ShipmentStatus, string> = {
  created: PALETTE.secondaryText,
  in_transit: PALETTE.actionText,
  ready: PALETTE.selection,
  delivered: PALETTE.success,
  cancelled: PALETTE.dangerText,
  returned: PALETTE.warning,
};

export const STATUS_LABELS: Record<ShipmentStatus, string> = {
  created: 'Created',
  in_transit: 'In transit',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  returned: 'Returned',
};

export const RECIPIENT_STATUS_LABELS: Record<ShipmentStatus, string> = { ...STATUS_LABELS, delivered: 'Collected' };

export const EVENT_LABELS: Record<ShipmentEventType, string> = {
  ...RECIPIENT_STATUS_LABELS,
  received: 'Arrived at the point',
  ready: 'Ready to collect',
  returned: 'Returned to the merchant',
};
