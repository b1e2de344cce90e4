import type { Coordinates } from '@cornerpost/contracts';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';

/** `disabled` means that location is off for the whole device, and `unavailable` that there is no fix. */
export type LocationFailure = 'denied' | 'disabled' | 'unavailable';

export type LocationResult = { status: 'located'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationService {
  /** Never rejects. Shows the system's permission prompt only if `canPrompt` is true. */
  getPosition: (options: { canPrompt: boolean }) => Promise<LocationResult>;
}

const FIX_TIMEOUT_MS = 12_000;
const RECENT_FIX = { maxAge: 30_000, requiredAccuracy: 100 };
const FALLBACK_FIX = { maxAge: 15 * 60_000 };

/** expo-location has no timeout option, and rejects on both platforms when there is no fix. */
function requestFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    getCurrentPositionAsync({
      // Android's balanced mode relies on the network, so it finds nothing offline. On iOS it is the quicker one.
      accuracy: Platform.OS === 'android' ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(canPrompt: boolean): Promise<LocationResult> {
  // Checked first, because iOS reports the permission as denied while location is off.
  if (!(await hasServicesEnabledAsync())) {
    return { status: 'disabled' };
  }
  const permission = await (canPrompt ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const fix =
    (await getLastKnownPositionAsync(RECENT_FIX)) ??
    (await requestFix()) ??
    (await getLastKnownPositionAsync(FALLBACK_FIX));
  return fix
    ? { status: 'located', coordinates: { lat: fix.coords.latitude, lon: fix.coords.longitude } }
    : { status: 'unavailable' };
}

export const location: LocationService = {
  getPosition: ({ canPrompt }) => readPosition(canPrompt).catch(() => ({ status: 'unavailable' })),
};
