import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

// Android reports isConnected false for transports that it cannot name, so only the type NONE counts as offline.
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let eventCount = 0;

    async function reportCurrentState(): Promise<void> {
      const eventCountBeforeRead = eventCount;
      const isOnline = await getNetworkStateAsync().then(hasNetwork, () => true);
      // On iOS a read can time out after 5 s and report no network; an event received meanwhile is more recent.
      if (eventCount === eventCountBeforeRead) {
        listener(isOnline);
      }
    }

    const networkSubscription = addNetworkStateListener((state) => {
      eventCount += 1;
      listener(hasNetwork(state));
    });
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void reportCurrentState();
      }
    });
    void reportCurrentState();

    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
