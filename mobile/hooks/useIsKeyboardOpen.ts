import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** On a small phone, the keyboard and a banner in the action bar together leave no room for the focused field. */
export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
