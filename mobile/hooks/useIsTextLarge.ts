import { useWindowDimensions } from 'react-native';
import { MIN_ROW_LAYOUT_WIDTH } from '@/constants/design';

/** True when the font scale is so large that text needs the full width of its card. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
