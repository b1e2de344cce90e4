import type { HandoverMatch, HandoverRequest } from '@cornerpost/contracts';
import { useState } from 'react';
import { HISTORY_QUERY_KEY } from './useHistory';
import { INVENTORY_QUERY_KEY } from './useInventory';
import { useParcelLookup, type ParcelLookup } from './useParcelLookup';
import { useWrite, type Write } from './useWrite';
import { handOverParcel, lookUpPickupCode } from '@/apis/handovers';
import { useServices } from '@/context/services';
import { hasErrorCode } from '@/lib/requestError';
import { clearHandoverSelection } from '@/store/handoverSelection';
import { showSnackbar } from '@/store/snackbar';

export interface CodeMatch extends HandoverMatch {
  code: string;
}

export interface CodeLookup extends ParcelLookup<CodeMatch> {
  /** The hand-over that was just completed, until the next code is sent. */
  lastHandover: CodeMatch | null;
  submitScan: (code: string) => void;
  completeHandover: (match: CodeMatch) => void;
  /** Records a confirmation that got no response, and so may have used up its code. */
  markUnanswered: (match: CodeMatch) => void;
}

/** Finds the parcel of a pickup code. Each wrong code costs a try, so codes known to be useless are not sent. */
export function useCodeLookup(shipmentId: string | undefined): CodeLookup {
  const [lastHandover, setLastHandover] = useState<CodeMatch | null>(null);
  const [lastFailedCode, setLastFailedCode] = useState<string | null>(null);
  const [unansweredMatch, markUnanswered] = useState<CodeMatch | null>(null);

  const lookup = useParcelLookup(
    async (code) => ({ ...(await lookUpPickupCode({ code, shipmentId })), code }),
    handleFailure,
  );

  function handleFailure(code: string, error: Error): void {
    if (code === unansweredMatch?.code && hasErrorCode(error, 'invalid_pickup_code')) {
      completeHandover(unansweredMatch);
      refuseUsedCode(unansweredMatch);
    } else {
      setLastFailedCode(code);
    }
  }

  function refuseCode(code: string, reason: string): void {
    lookup.scanFilter.markHandled(code);
    showSnackbar(reason, 'info');
  }

  function refuseUsedCode({ code, lockerLabel }: CodeMatch): void {
    refuseCode(code, `Already handed over from locker ${lockerLabel}`);
  }

  function submit(code: string): void {
    if (code === lastHandover?.code) {
      refuseUsedCode(lastHandover);
    } else {
      setLastHandover(null);
      lookup.submit(code);
    }
  }

  function submitScan(code: string): void {
    if (code === lastFailedCode && hasErrorCode(lookup.error, 'invalid_pickup_code')) {
      refuseCode(code, 'This is the same wrong code');
    } else {
      submit(code);
    }
  }

  function completeHandover(match: CodeMatch): void {
    setLastHandover(match);
    clearHandoverSelection();
    lookup.reset();
  }

  return { ...lookup, lastHandover, submit, submitScan, completeHandover, markUnanswered };
}

type IdDocument = Pick<HandoverRequest, 'idNumber' | 'photo'>;

export function useHandover(
  { code, shipmentId }: CodeMatch,
  { onHandedOver, onUnanswered }: { onHandedOver: () => void; onUnanswered: () => void },
): Write<IdDocument> {
  const { haptics } = useServices();
  return useWrite({
    send: (idDocument: IdDocument, idempotencyKey) =>
      handOverParcel({ code, shipmentId, ...idDocument }, idempotencyKey),
    invalidates: [INVENTORY_QUERY_KEY, HISTORY_QUERY_KEY],
    onSuccess: () => {
      haptics.playSuccess();
      showSnackbar('Handed over');
      onHandedOver();
    },
    onError: (error) => {
      haptics.playError();
      if (hasErrorCode(error, 'no_response')) {
        onUnanswered();
      }
    },
  });
}
