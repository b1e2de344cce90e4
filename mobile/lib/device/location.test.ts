import * as ExpoLocation from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 41.39, longitude: 2.17 } };
const LOCATED = { status: 'located', coordinates: { lat: 41.39, lon: 2.17 } };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test('returns the current fix', async () => {
  expect(await location.getPosition({ canPrompt: true })).toEqual(LOCATED);
});

test('reports a refused prompt as denied', async () => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition({ canPrompt: true })).toEqual({ status: 'denied' });
});

test('does not prompt without canPrompt', async () => {
  expect(await location.getPosition({ canPrompt: false })).toEqual({ status: 'denied' });
  expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports disabled location services, although iOS then also denies the permission', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition({ canPrompt: true })).toEqual({ status: 'disabled' });
});

test('falls back to a position of ten minutes ago when there is no fix', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  ExpoLocation.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) => (maxAge >= 600_000 ? FIX : null));

  expect(await location.getPosition({ canPrompt: true })).toEqual(LOCATED);
});

test('times out when no fix arrives', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(12_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('reports a native error as unavailable', async () => {
  ExpoLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized to use location services'));

  expect(await location.getPosition({ canPrompt: true })).toEqual({ status: 'unavailable' });
});
