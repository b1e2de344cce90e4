import { router } from 'expo-router';
import { restartHandover } from '@/store/handoverSelection';

/** Closes the screens above the tabs and asks for the code of one parcel. */
export function openHandover(shipmentId: string): void {
  restartHandover(shipmentId);
  router.dismissTo('/hand-over');
}
