import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { FONT_ASSETS } from '@/constants/fonts';
import type { Services } from '@/context/services';
import { setApiUrl } from '@/lib/httpClient';
import { restoreUserData } from '@/lib/session';

/** Connects the app to the device and restores its state behind the splash screen. Returns true once that is done. */
export function useStartup({ apiUrl, connectivity, printer }: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    printer.removeLeftoverFiles();
  }, [printer]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    setApiUrl(apiUrl);
    // Neither failure may block the start: the app works with system fonts and with an empty cache.
    void Promise.allSettled([loadFonts(FONT_ASSETS), restoreUserData()]).then(() => setIsReady(true));
  }, [apiUrl]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
