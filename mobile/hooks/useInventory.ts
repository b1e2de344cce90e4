import { inventorySchema, type Inventory, type InventoryItem, type Locker } from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { HISTORY_QUERY_KEY } from './useHistory';
import { useWrite, type Write } from './useWrite';
import { fetchInventory, reassignLocker, releaseForReturn, resendNotice, verifyCollectorId } from '@/apis/inventory';
import { getPersistedOptions } from '@/lib/queryStorage';
import { showErrorSnackbar, showSnackbar } from '@/store/snackbar';

export const INVENTORY_QUERY_KEY = ['inventory'];

/** The operator's point with its parcels and free lockers. */
export function useInventory(): UseQueryResult<Inventory> {
  return useQuery({
    ...getPersistedOptions(INVENTORY_QUERY_KEY, inventorySchema),
    queryFn: ({ signal }) => fetchInventory(signal),
  });
}

export function useLockerReassignment(parcel: InventoryItem, onMoved: () => void): Write<Locker> {
  return useWrite({
    send: (locker: Locker) => reassignLocker(parcel.shipmentId, locker.id),
    invalidates: [INVENTORY_QUERY_KEY],
    onSuccess: (_result, locker) => {
      showSnackbar(`Moved to ${locker.label}`);
      onMoved();
    },
  });
}

export function useReturnRelease(parcel: InventoryItem, onReleased: () => void): Write {
  return useWrite({
    send: () => releaseForReturn(parcel.shipmentId),
    invalidates: [INVENTORY_QUERY_KEY, HISTORY_QUERY_KEY],
    onSuccess: () => {
      showSnackbar(`Released for return. ${parcel.lockerLabel} is free`);
      onReleased();
    },
  });
}

export function useIdVerification(parcel: InventoryItem, onVerified: () => void): Write<string> {
  return useWrite({
    send: (idNumber: string) => verifyCollectorId(parcel.shipmentId, idNumber),
    invalidates: [INVENTORY_QUERY_KEY],
    onSuccess: () => {
      showSnackbar('ID verified. Enter the pickup code');
      onVerified();
    },
  });
}

export function useNoticeResend(parcel: InventoryItem): Write {
  return useWrite({
    send: () => resendNotice(parcel.shipmentId),
    onSuccess: () => showSnackbar('The notice is on its way'),
    onError: showErrorSnackbar,
  });
}
