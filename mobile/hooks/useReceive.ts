import type { Locker, ReceiptMatch } from '@cornerpost/contracts';
import { useState } from 'react';
import { HISTORY_QUERY_KEY } from './useHistory';
import { INVENTORY_QUERY_KEY } from './useInventory';
import { useParcelLookup, type ParcelLookup } from './useParcelLookup';
import { useWrite, type Write } from './useWrite';
import { lookUpLabel, receiveParcel } from '@/apis/receipts';
import { useServices } from '@/context/services';
import { hasErrorCode } from '@/lib/requestError';
import { showSnackbar } from '@/store/snackbar';

export type LabelLookup = ParcelLookup<ReceiptMatch>;

export function useLabelLookup(): LabelLookup {
  return useParcelLookup(lookUpLabel);
}

interface ReceiptWrite extends Write<Locker> {
  freeLockers: Locker[];
}

export function useReceipt(match: ReceiptMatch, onStored: () => void): ReceiptWrite {
  const { haptics } = useServices();
  const { trackingNo } = match;
  const [freeLockers, setFreeLockers] = useState(match.freeLockers);

  const lockerRefresh = useWrite({
    send: () => lookUpLabel(trackingNo),
    onSuccess: (currentMatch) => setFreeLockers(currentMatch.freeLockers),
    onError: (error) => {
      if (hasErrorCode(error, 'no_free_locker')) {
        setFreeLockers([]);
      }
    },
  });

  const receipt = useWrite({
    send: (locker: Locker, idempotencyKey) => receiveParcel({ trackingNo, lockerId: locker.id }, idempotencyKey),
    invalidates: [INVENTORY_QUERY_KEY, HISTORY_QUERY_KEY],
    onSuccess: ({ lockerLabel }) => {
      haptics.playSuccess();
      showSnackbar(`Stored in ${lockerLabel}`);
      onStored();
    },
    onError: (error, locker) => {
      haptics.playError();
      if (hasErrorCode(error, 'locker_occupied', 'locker_too_small', 'not_found')) {
        setFreeLockers((lockers) => lockers.filter(({ id }) => id !== locker.id));
        lockerRefresh.submit();
      }
    },
  });

  return { ...receipt, freeLockers };
}
