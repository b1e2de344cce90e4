import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button call `onBack` while the screen is focused. With null, the button navigates as usual. */
export function useBackButton(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && onBack !== null && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
