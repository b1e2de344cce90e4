import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { AppState, DeviceEventEmitter, StyleSheet } from 'react-native';
import { createFakeServices } from './fakeServices';
import { closeAppConnections, fakeConnectivity, getProxyUrl } from './network';
import { AppProviders } from '@/context/AppProviders';
import { clearUserData, startSession } from '@/lib/session';

configure({ asyncUtilTimeout: 30_000 });

// Loading the routes here keeps their compilation out of the first test's timeout.
const routeContext = requireContext(path.join(__dirname, '../../app'));
routeContext.keys().forEach((key) => routeContext(key));

// React Native loads these on first use. With a cold cache, that would block a pending request past its timeout.
const LAZY_EXPORT_NAMES = ['Animated', 'FlatList', 'Modal', 'Pressable', 'ScrollView', 'Switch', 'Text', 'TextInput'];
LAZY_EXPORT_NAMES.forEach((name) => require('react-native')[name]);

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Ends the app as killing its process does: memory is lost and storage stays. */
export async function stopApp() {
  await cleanupAsync();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearUserData();
  closeAppConnections();
  await AsyncStorage.multiSet(storedEntries);
}

beforeEach(() => {
  // Real responses arrive between a test's steps, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await stopApp();
  await AsyncStorage.clear();
  focusManager.setFocused(undefined);
  DeviceEventEmitter.emit('keyboardDidHide');
});

/**
 * Starts the app on its real routes and returns its services. With `account`, the phone already holds that account's
 * session in `role`; without it, the phone holds whatever an earlier start in the same test left.
 */
export async function startApp({ account, role = 'recipient', services: serviceOverrides } = {}) {
  if (account) {
    await startSession({ token: account.token, user: { ...account.user, activeRole: role } });
  }
  const services = {
    ...createFakeServices(),
    apiUrl: getProxyUrl(),
    connectivity: fakeConnectivity,
    ...serviceOverrides,
  };
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return services;
}

export async function restartApp(options) {
  await stopApp();
  return startApp(options);
}

/** `state` is 'active' or 'background'. */
export function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

export function openKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300, height: 268 } }));
}

function acceptsTouches(element) {
  return (
    !element || (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && acceptsTouches(element.parent))
  );
}

/** Waits for an enabled control and presses it. Of several matches it takes the last, which is the one in a dialog. */
export async function pressControl(role, name) {
  const control = await waitFor(() => {
    const lastMatch = screen.getAllByRole(role, { name, disabled: false }).at(-1);
    expect(acceptsTouches(lastMatch)).toBe(true);
    return lastMatch;
  });
  fireEvent.press(control);
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(title) {
  const tabs = await screen.findAllByLabelText(new RegExp(`^${title}(,|$)`));
  fireEvent.press(tabs.at(-1));
  await flushPromises();
}

export function openLink(href) {
  act(() => router.navigate(href));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  await flushPromises();
}
