import { use, useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { FieldTrackingContext } from './useFieldFocus';

/** Returns a function that scrolls the enclosing Screen down to the view that holds `ref`. */
export function useScrollIntoView(): { ref: RefObject<View | null>; scrollIntoView: () => void } {
  const trackField = use(FieldTrackingContext);
  const ref = useRef<View>(null);
  const scrollIntoView = useCallback(() => {
    if (ref.current && trackField) {
      const releaseField = trackField(ref.current);
      releaseField();
    }
  }, [trackField]);
  return { ref, scrollIntoView };
}
