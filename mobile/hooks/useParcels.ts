import { parcelListSchema, type List, type Parcel } from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { syncPickupCodes } from './pickupCodeSync';
import { fetchParcels } from '@/apis/parcels';
import { getPersistedOptions } from '@/lib/queryStorage';

export const PARCELS_QUERY_KEY = ['parcels'];

const POLL_INTERVAL_MS = 5000;

// A superseded request must be aborted: its outdated list would remove the code of a parcel that has just arrived.
async function fetchParcelsAndCodes(signal: AbortSignal): Promise<List<Parcel>> {
  const parcelList = await fetchParcels(signal);
  syncPickupCodes(parcelList.items);
  return parcelList;
}

/** The list holds everything that the detail screen shows, so a parcel that was never opened works offline too. */
export function useParcels(openParcelId?: string): UseQueryResult<Parcel[]> {
  return useQuery({
    ...getPersistedOptions(PARCELS_QUERY_KEY, parcelListSchema, { isPinned: true }),
    queryFn: ({ signal }) => fetchParcelsAndCodes(signal),
    // While a code is on screen, polling shows the hand-over without a push.
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ id, status }) => id === openParcelId && status === 'ready') ? POLL_INTERVAL_MS : false,
    select: ({ items }) => items,
  });
}
