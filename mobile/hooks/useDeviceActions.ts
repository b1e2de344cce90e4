import { useServices } from '@/context/services';
import { getDirectionsUrl, type Destination } from '@/lib/device/linking';
import { showSnackbar } from '@/store/snackbar';

interface DeviceActions {
  copyText: (text: string, confirmation?: string) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  openDirections: (destination: Destination) => Promise<void>;
  /** Opens a page of the server, such as /privacy, in the browser. */
  openServerPage: (path: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

async function reportFailure(outcome: Promise<boolean>, failureText: string): Promise<void> {
  if (!(await outcome)) {
    showSnackbar(failureText, 'error');
  }
}

/** Hand-offs to the system and to other apps. Each reports its failure in a snackbar. */
export function useDeviceActions(): DeviceActions {
  const { apiUrl, clipboard, linking, shareSheet } = useServices();
  return {
    copyText: async (text, confirmation = 'Copied') => {
      if (await clipboard.copyText(text)) {
        showSnackbar(confirmation);
      } else {
        showSnackbar('Could not copy', 'error');
      }
    },
    shareText: (message) => reportFailure(shareSheet.shareText(message), 'Could not open the share sheet'),
    openDirections: (destination) => reportFailure(linking.openUrl(getDirectionsUrl(destination)), 'No maps app found'),
    openServerPage: (path) => reportFailure(linking.openUrl(apiUrl + path), 'No browser found'),
    openSystemSettings: () => reportFailure(linking.openSystemSettings(), 'Could not open the phone’s settings'),
  };
}
