import { parcelListSchema, type List, type Parcel } from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { syncPickupCodes } from './pickupCodeSync';
import { fetchParcels } from '@/apis/parcels';
import { getPersistedOptions } from '@/lib/queryStorage';

export const PARCELS_QUERY_KEY = ['parcels'];

// A superseded request must be aborted: its outdated list would remove the code of a parcel that has just arrived.
async function fetchParcelsAndCodes(signal: AbortSignal): Promise<List<Parcel>> {
  const parcelList = await fetchParcels(signal);
  syncPickupCodes(parcelList.items);
  return parcelList;
}

/** The list holds everything that the detail screen shows, so a parcel that was never opened works offline too. */
export function useParcels(): UseQueryResult<Parcel[]> {
  return useQuery({
    ...getPersistedOptions(PARCELS_QUERY_KEY, parcelListSchema, { isPinned: true }),
    queryFn: ({ signal }) => fetchParcelsAndCodes(signal),
    select: ({ items }) => items,
  });
}
