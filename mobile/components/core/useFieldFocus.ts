import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Tells the enclosing scroll view which field to keep visible. Returns the function that releases the field. */
export const FieldTrackingContext = createContext<((field: View) => () => void) | null>(null);

interface FieldFocus {
  containerRef: RefObject<View | null>;
  isFocused: boolean;
  handleFocus: () => void;
  handleBlur: () => void;
}

export function useFieldFocus(): FieldFocus {
  const trackField = use(FieldTrackingContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (isFocused && containerRef.current) {
      return trackField?.(containerRef.current);
    }
  }, [isFocused, trackField]);

  return { containerRef, isFocused, handleFocus: () => setIsFocused(true), handleBlur: () => setIsFocused(false) };
}
