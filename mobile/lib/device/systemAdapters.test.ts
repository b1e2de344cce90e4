import { setImmediate as flushPromises } from 'node:timers/promises';
import * as Brightness from 'expo-brightness';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Platform, Share } from 'react-native';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { display } from './display';
import { haptics } from './haptics';
import { linking } from './linking';
import { shareSheet } from './shareSheet';

jest.mock('expo-brightness');
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-network');

beforeEach(() => {
  jest.resetAllMocks();
});

describe('connectivity', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function recordStates() {
    addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
    const states = [];
    connectivity.subscribe((isOnline) => states.push(isOnline));
    return states;
  }

  test.each([
    ['offline in flight mode', { type: 'NONE', isConnected: false }, false],
    ['online on a transport that Android cannot name', { type: 'UNKNOWN', isConnected: false }, true],
    [
      'online on Wi-Fi that the system has not validated',
      { type: 'WIFI', isConnected: true, isInternetReachable: false },
      true,
    ],
  ])('reports %s', async (_description, state, expectedIsOnline) => {
    getNetworkStateAsync.mockResolvedValue(state);

    const states = recordStates();
    await flushPromises();

    expect(states).toEqual([expectedIsOnline]);
  });

  test('reports online when the state cannot be read', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('React context lost'));

    const states = recordStates();
    await flushPromises();

    expect(states).toEqual([true]);
  });

  test('ignores a read that an event has overtaken', async () => {
    getNetworkStateAsync.mockResolvedValue({ type: 'NONE' });
    const states = recordStates();

    addNetworkStateListener.mock.lastCall[0]({ type: 'WIFI' });
    await flushPromises();

    expect(states).toEqual([true]);
  });

  test('reads the state again on return to the foreground', async () => {
    getNetworkStateAsync.mockResolvedValueOnce({ type: 'NONE' }).mockResolvedValueOnce({ type: 'CELLULAR' });
    const states = recordStates();

    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();

    expect(states).toEqual([false, true]);
  });

  test('corrects a wrong offline reading without an event', async () => {
    getNetworkStateAsync.mockResolvedValueOnce({ type: 'NONE' }).mockResolvedValue({ type: 'WIFI' });
    const states = recordStates();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(states).toEqual([false, true]);
  });
});

describe('display', () => {
  /** Models the native modules: iOS has one value, and Android a window override on top of the system's value. */
  function simulateBrightness(userBrightness) {
    const brightness = { system: userBrightness, windowOverride: null };
    const writtenField = Platform.select({ ios: 'system', android: 'windowOverride' });
    Brightness.getBrightnessAsync.mockImplementation(async () => brightness.windowOverride ?? brightness.system);
    Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness[writtenField] = value));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (brightness.windowOverride = null));
    return brightness;
  }

  test('sets full brightness', async () => {
    simulateBrightness(0.3);

    display.keepBright();
    await flushPromises();

    expect(await Brightness.getBrightnessAsync()).toBe(1);
  });

  test("restores the user's brightness after two uses in quick succession", async () => {
    const brightness = simulateBrightness(0.3);

    display.keepBright()();
    display.keepBright()();
    await flushPromises();

    expect(brightness).toEqual({ system: 0.3, windowOverride: null });
  });

  test('keeps the screen on and releases it when the brightness cannot be set', async () => {
    Brightness.setBrightnessAsync.mockRejectedValue(new Error('The current activity is no longer available'));

    display.keepBright()();
    await flushPromises();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('bright-display');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('bright-display');
  });

  test('restores the brightness when the screen cannot be kept on', async () => {
    const brightness = simulateBrightness(0.3);
    activateKeepAwakeAsync.mockRejectedValue(new Error('Unable to activate keep awake'));

    display.keepBright()();
    await flushPromises();

    expect(brightness).toEqual({ system: 0.3, windowOverride: null });
  });
});

describe('linking', () => {
  test('reports a URL that no app handles', async () => {
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

    expect(await linking.openUrl('geo:41.4,2.2')).toBe(false);
  });

  test('reports that the system settings did not open', async () => {
    openSettings.mockRejectedValue(new Error('Unable to open app settings'));

    expect(await linking.openSystemSettings()).toBe(false);
  });
});

describe('share sheet', () => {
  test('treats a dismissal as no failure', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    expect(await shareSheet.shareText('text')).toBe(true);
  });

  test('reports a sheet that did not open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

    expect(await shareSheet.shareText('text')).toBe(false);
  });
});

test('the clipboard reports that its service is unavailable', async () => {
  setStringAsync.mockRejectedValue(new Error("'CLIPBOARD_SERVICE' is unavailable on this device"));

  expect(await clipboard.copyText('text')).toBe(false);
});

test('haptics handle the rejection of a device that cannot vibrate', async () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const attachHandlers = jest.spyOn(rejection, 'then');
  notificationAsync.mockReturnValue(rejection);

  haptics.playError();

  await expect(attachHandlers.mock.results[0].value).resolves.toBe(false);
});

test('a tap plays the touch feedback of the platform', () => {
  const playFeedback = Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync }).mockResolvedValue();

  haptics.playTap();

  expect(playFeedback).toHaveBeenCalledWith(Platform.select({ ios: 'light', android: 'virtual-key' }));
});
