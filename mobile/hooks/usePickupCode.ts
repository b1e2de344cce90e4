import type { Parcel } from '@cornerpost/contracts';
import { useQuery } from '@tanstack/react-query';
import { getCodeQueryOptions } from './pickupCodeSync';
import { useParcels } from './useParcels';
import { useCachedCode } from '@/store/pickupCodes';

interface PickupCode {
  code: string | undefined;
  error: Error | null;
  retry: () => void;
}

export function usePickupCode(parcel: Parcel): PickupCode {
  const parcelsQuery = useParcels();
  // Only a fresh list starts a retrieval. A cached parcel could file a replaced code under its old codeVersion.
  const codeQuery = useQuery({ ...getCodeQueryOptions(parcel), enabled: false });
  return {
    code: useCachedCode(parcel),
    error: parcelsQuery.isFetching ? null : (parcelsQuery.error ?? codeQuery.error),
    retry: () => void parcelsQuery.refetch(),
  };
}
