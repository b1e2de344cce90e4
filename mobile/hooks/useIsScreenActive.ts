import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppInForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppInForeground;
}
