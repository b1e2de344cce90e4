import { PALETTE } from '@cornerpost/contracts';
import type { TextStyle } from 'react-native';
import { FONTS } from './fonts';

/** `color` is #RRGGBB and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** The fill and border of badges, banners, icon tiles and selected controls. */
export function getTint(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.33) };
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';

export const COLORS = {
  ...PALETTE,
  white: WHITE,
  black: BLACK,
  card: applyOpacity(WHITE, 0.04),
  divider: applyOpacity(WHITE, 0.05),
  border: applyOpacity(WHITE, 0.08),
  control: applyOpacity(WHITE, 0.08),
  controlBorder: applyOpacity(WHITE, 0.15),
  field: '#151821',
  fieldBorder: applyOpacity(WHITE, 0.35),
  sheet: '#131824',
  backdrop: applyOpacity(BLACK, 0.82),
} as const;

/** `stack` is the gap between the blocks of a screen, and `screen` is its side margin. */
export const SPACING = { xs: 4, sm: 8, stack: 12, md: 16, screen: 20, lg: 24, xl: 32 } as const;

export const RADII = {
  control: 12,
  field: 14,
  row: 16,
  snackbar: 20,
  panel: 24,
  sheet: 26,
  card: 32,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** The window width, divided by the font scale, below which a word no longer fits between an icon and a control. */
export const MIN_ROW_LAYOUT_WIDTH = 250;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 46, lineHeight: 54 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, color: COLORS.secondaryText },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.5, textTransform: 'uppercase' },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: COLORS.mutedText,
  },
} as const satisfies Record<string, TextStyle>;
