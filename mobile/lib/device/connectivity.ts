import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

const OFFLINE_POLL_INTERVAL_MS = 2000;

// Android reports isConnected false for transports that it cannot name, so only the type NONE counts as offline.
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let eventCount = 0;
    let isOnline = true;

    function reportState(isNowOnline: boolean): void {
      isOnline = isNowOnline;
      listener(isOnline);
    }

    async function readState(): Promise<void> {
      const eventCountBeforeRead = eventCount;
      const isNowOnline = await getNetworkStateAsync().then(hasNetwork, () => true);
      // An event received during the read is more recent.
      if (eventCount === eventCountBeforeRead) {
        reportState(isNowOnline);
      }
    }

    const networkSubscription = addNetworkStateListener((state) => {
      eventCount += 1;
      reportState(hasNetwork(state));
    });
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void readState();
      }
    });
    // Offline blocks every request, and no event corrects a wrong NONE, such as that of an iOS read that timed out.
    const pollTimer = setInterval(() => {
      if (!isOnline) {
        void readState();
      }
    }, OFFLINE_POLL_INTERVAL_MS);
    void readState();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      clearInterval(pollTimer);
    };
  },
};
