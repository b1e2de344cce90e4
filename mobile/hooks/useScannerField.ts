import { useEffect, useState } from 'react';
import { AccessibilityInfo, type InputModeOptions, type TextInputProps } from 'react-native';

interface ScannerField {
  /** Remounts the input, because a focused input on Android does not open the keyboard when inputMode changes. */
  key: string;
  inputProps: Pick<TextInputProps, 'autoFocus' | 'inputMode' | 'submitBehavior' | 'onPress'>;
}

/**
 * Keeps a field ready for a hardware scanner, which types like a keyboard: the field takes focus on mount and keeps it
 * after Enter. The on-screen keyboard would cover the camera, so it opens only when the field is tapped.
 */
export function useScannerField(inputMode: InputModeOptions): ScannerField {
  const [isTapped, setIsTapped] = useState(false);
  // A screen reader activates the field without a press event.
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader), []);

  return {
    key: isTapped ? 'keyboard' : 'scanner',
    inputProps: {
      autoFocus: true,
      inputMode: isTapped || hasScreenReader ? inputMode : 'none',
      submitBehavior: 'submit',
      onPress: () => setIsTapped(true),
    },
  };
}
