import { createUserStore } from './createUserStore';

interface HandoverSelection {
  /** The parcel that codes are checked against. Without one, the code alone finds the parcel. */
  shipmentId: string | null;
  /** The React key of the hand-over flow. */
  restartCount: number;
}

export const useHandoverSelectionStore = createUserStore<HandoverSelection>({ shipmentId: null, restartCount: 0 });

/** Discards the flow's errors and scans, which applied to the previous selection. */
export function restartHandover(shipmentId: string | null): void {
  useHandoverSelectionStore.setState(({ restartCount }) => ({ shipmentId, restartCount: restartCount + 1 }));
}

export function clearHandoverSelection(): void {
  useHandoverSelectionStore.setState({ shipmentId: null });
}
