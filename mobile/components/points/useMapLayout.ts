import type { MapInsets } from '@cornerpost/map-tiles';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SEARCH_BAR_HEIGHT = 62;

// A collapsed sheet has `maxHeight`, unless that would take more than `maxWindowShare` of a small phone.
const SHEET_SIZES = {
  list: { maxHeight: 240, maxWindowShare: 0.35 },
  pickerList: { maxHeight: 380, maxWindowShare: 0.45 },
  point: { maxHeight: 308, maxWindowShare: 0.44 },
};

export interface MapLayout {
  /** The distance from the top of the screen to the lower edge of the search bar. */
  searchBottom: number;
  /** The height of the home bar, where the sheet reaches under it. */
  safeBottom: number;
  mapInsets: MapInsets;
  setBannerHeight: (height: number) => void;
}

export function useMapLayout(sheetKind: keyof typeof SHEET_SIZES, safeBottom = 0): MapLayout {
  const [bannerHeight, setBannerHeight] = useState(0);
  const searchBottom = useSafeAreaInsets().top + SEARCH_BAR_HEIGHT;
  const { maxHeight, maxWindowShare } = SHEET_SIZES[sheetKind];
  const { height, fontScale } = useWindowDimensions();
  const sheetHeight = Math.round(Math.min(maxHeight * Math.max(1, fontScale), height * maxWindowShare));
  return {
    searchBottom,
    safeBottom,
    mapInsets: { top: searchBottom + bannerHeight, bottom: sheetHeight + safeBottom },
    setBannerHeight,
  };
}
