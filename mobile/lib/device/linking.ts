import type { Point } from '@cornerpost/contracts';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { attemptNativeCall } from './attempt';

/** Each function resolves with false when no app on the device handles the request. */
export interface Linking {
  openUrl: (url: string) => Promise<boolean>;
  openSystemSettings: () => Promise<boolean>;
}

export type Destination = Pick<Point, 'name' | 'lat' | 'lon'>;

export function getDirectionsUrl({ name, lat, lon }: Destination): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.OS === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?daddr=${coordinates}`;
}

export const linking: Linking = {
  openUrl: (url) => attemptNativeCall(openURL(url)),
  openSystemSettings: () => attemptNativeCall(openSettings()),
};
