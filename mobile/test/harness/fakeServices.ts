import { createFakeCamera } from './fakeCamera';
import { createFakeLocation, FakePointsMapView } from './fakeMap';

/** Fresh stand-ins for one start of the app. `startApp` adds apiUrl and connectivity. */
export function createFakeServices() {
  return {
    camera: createFakeCamera(),
    clipboard: { copyText: jest.fn().mockResolvedValue(true) },
    display: createFakeDisplay(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    linking: { openUrl: jest.fn().mockResolvedValue(true), openSystemSettings: jest.fn().mockResolvedValue(true) },
    location: createFakeLocation(),
    PointsMapView: FakePointsMapView,
    printer: { printPdf: jest.fn().mockResolvedValue(true), removeLeftoverFiles: jest.fn() },
    pushGateway: createFakePushGateway(),
    shareSheet: { shareText: jest.fn().mockResolvedValue(true) },
  };
}

function createFakeDisplay() {
  const display = {
    isBright: false,
    keepBright() {
      display.isBright = true;
      return () => {
        display.isBright = false;
      };
    },
  };
  return display;
}

export function createFakePushGateway(token = null) {
  const listeners = new Set();
  return {
    register: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
