import type { ReactElement } from 'react';
import { QueryBoundary, Screen, Skeletons } from '@/components/core';
import { ParcelCounts, ParcelList } from '@/components/parcels';
import { useParcels } from '@/hooks/useParcels';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

export default function ParcelsRoute(): ReactElement {
  const parcelsQuery = useParcels();
  useRefetchOnFocus(parcelsQuery.refetch);
  return (
    <Screen
      title="Parcels"
      subtitle={parcelsQuery.data && <ParcelCounts parcels={parcelsQuery.data} />}
      isScrollable={false}
    >
      <QueryBoundary query={parcelsQuery} skeleton={<Skeletons variant="list" count={3} />}>
        {(parcels) => <ParcelList parcels={parcels} onRefresh={parcelsQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
