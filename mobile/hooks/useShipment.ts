import type { NewShipment, Page, Shipment } from '@cornerpost/contracts';
import { useQuery, useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { flattenPages, useShipmentsQueryKey, useStoredShipmentPage } from './useShipmentList';
import { useWrite, type Write } from './useWrite';
import { cancelShipment, createShipment, dispatchShipment, fetchShipment } from '@/apis/shipments';
import { hasErrorCode } from '@/lib/requestError';
import { showErrorSnackbar, showSnackbar } from '@/store/snackbar';

/** Finds the most recently fetched copy of a shipment in the stored page and in the lists that are in memory. */
function useListedShipment(shipmentId: string): { shipment?: Shipment; updatedAt: number } | undefined {
  const client = useQueryClient();
  const storedQuery = useStoredShipmentPage();
  const loadedLists = client
    .getQueriesData<InfiniteData<Page<Shipment>>>({ queryKey: [...useShipmentsQueryKey(), 'list'] })
    .map(([queryKey, data]) => ({
      items: data && flattenPages(data),
      updatedAt: client.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }));

  return [{ items: storedQuery.data?.items, updatedAt: storedQuery.dataUpdatedAt }, ...loadedLists]
    .map(({ items, updatedAt }) => ({ shipment: items?.find(({ id }) => id === shipmentId), updatedAt }))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .find(({ shipment }) => shipment);
}

/** Starts from the copy in a list, so a listed shipment opens at once, and offline. */
export function useShipment(shipmentId: string): UseQueryResult<Shipment> {
  const listed = useListedShipment(shipmentId);
  return useQuery({
    queryKey: [...useShipmentsQueryKey(), 'detail', shipmentId],
    queryFn: ({ signal }) => fetchShipment(shipmentId, signal),
    initialData: listed?.shipment,
    initialDataUpdatedAt: listed?.updatedAt,
    // Without a cached detail, each visit starts from the lists, which are refreshed more often.
    gcTime: 0,
  });
}

/** Keeps one idempotency key across edits, so that editing after a lost response cannot create a duplicate unnoticed. */
export function useShipmentCreation(callbacks: {
  onSuccess: (shipment: Shipment) => void;
  onError: (error: Error) => void;
}): Write<NewShipment> {
  const idempotencyKeyRef = useRef<string>(null);

  async function sendShipment(newShipment: NewShipment): Promise<Shipment> {
    idempotencyKeyRef.current ??= randomUUID();
    try {
      const shipment = await createShipment(newShipment, idempotencyKeyRef.current);
      idempotencyKeyRef.current = null;
      return shipment;
    } catch (error) {
      // The error tells the user of the earlier shipment, so their next attempt asks for a second one.
      if (hasErrorCode(error, 'idempotency_key_reused')) {
        idempotencyKeyRef.current = null;
      }
      throw error;
    }
  }

  return useWrite({ send: sendShipment, invalidates: [useShipmentsQueryKey()], ...callbacks });
}

function useStatusChange(send: (shipmentId: string) => Promise<Shipment>, confirmation: string): Write<string> {
  const client = useQueryClient();
  const queryKey = useShipmentsQueryKey();
  return useWrite({
    send,
    invalidates: [queryKey],
    onSuccess: (shipment) => {
      client.setQueryData([...queryKey, 'detail', shipment.id], shipment);
      showSnackbar(confirmation);
    },
    onError: (error) => {
      // The refetched status removes the action from the screen, and its error banner with it.
      if (hasErrorCode(error, 'invalid_status')) {
        showErrorSnackbar(error);
      }
    },
  });
}

export function useShipmentDispatch(): Write<string> {
  return useStatusChange(dispatchShipment, 'Marked as dispatched');
}

export function useShipmentCancellation(): Write<string> {
  return useStatusChange(cancelShipment, 'Shipment cancelled');
}
