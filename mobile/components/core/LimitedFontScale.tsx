import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, MIN_ROW_LAYOUT_WIDTH } from '@/constants/design';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of text that does not scroll, as the system's bars do, so that it leaves room for the content. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactElement {
  const maxScale = Math.max(1, useWindowDimensions().width / MIN_ROW_LAYOUT_WIDTH);
  return <MaxFontScaleContext value={Math.min(maxScale, MAX_FONT_SCALE)}>{children}</MaxFontScaleContext>;
}
