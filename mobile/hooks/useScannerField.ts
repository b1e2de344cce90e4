import { useEffect, useState } from 'react';
import { AccessibilityInfo, type InputModeOptions, type TextInputProps } from 'react-native';

interface ScannerField {
  /** Remounts the input, because a focused input on Android does not open the keyboard when inputMode changes. */
  key: string;
  inputProps: Pick<TextInputProps, 'autoFocus' | 'inputMode' | 'submitBehavior' | 'onPress' | 'onEndEditing'>;
}

/**
 * Keeps a field focused for a hardware scanner, which types like a keyboard. The on-screen keyboard would cover the
 * camera, so it shows only from a tap on the field until a tap outside it.
 */
export function useScannerField(inputMode: InputModeOptions): ScannerField {
  const [isTapped, setIsTapped] = useState(false);
  const [blurCount, setBlurCount] = useState(0);
  // A screen reader activates the field without a press event, so its keyboard opens with the focus.
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader), []);

  function restoreScannerFocus(): void {
    setIsTapped(false);
    setBlurCount(blurCount + 1);
  }

  return {
    key: isTapped ? 'keyboard' : `scanner-${blurCount}`,
    inputProps: {
      autoFocus: true,
      inputMode: isTapped || hasScreenReader ? inputMode : 'none',
      submitBehavior: 'submit',
      onPress: () => setIsTapped(true),
      onEndEditing: hasScreenReader ? undefined : restoreScannerFocus,
    },
  };
}
