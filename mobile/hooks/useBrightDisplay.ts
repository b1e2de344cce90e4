import { useEffect } from 'react';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from '@/context/services';

/** Keeps the display bright and awake while the user is looking at the calling screen. */
export function useBrightDisplay(): void {
  const { display } = useServices();
  const isScreenActive = useIsScreenActive();
  useEffect(() => (isScreenActive ? display.keepBright() : undefined), [display, isScreenActive]);
}
