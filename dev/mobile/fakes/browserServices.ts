import type { Services } from '@/context/services';
import { clipboard } from '@/lib/device/clipboard';
import { showSnackbar } from '@/store/snackbar';
import { browserCamera } from './browserCamera';
import { browserPrinter } from './browserPrinter';

/** Stand-ins for the device services that the browser preview lacks. */
export const browserServices: Partial<Services> = {
  camera: browserCamera,
  display: { keepBright: () => () => undefined },
  haptics: { playTap: () => undefined, playSuccess: () => undefined, playError: () => undefined },
  linking: {
    openUrl: (url) => Promise.resolve(window.open(url) !== null),
    openSystemSettings: () => Promise.resolve(false),
  },
  // The centre of Barcelona, wherever the developer is.
  location: { getPosition: () => Promise.resolve({ status: 'located', coordinates: { lat: 41.3905, lon: 2.1635 } }) },
  printer: browserPrinter,
  shareSheet: {
    shareText: async (message) => {
      const isCopied = await clipboard.copyText(message);
      showSnackbar(`The preview has no share sheet. Copied instead:\n${message}`, 'info');
      return isCopied;
    },
  },
};
