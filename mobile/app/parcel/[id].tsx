import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryBoundary, Screen, Skeletons } from '@/components/core';
import { ParcelDetail } from '@/components/parcels';
import { useParcels } from '@/hooks/useParcels';

export default function ParcelRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const parcelsQuery = useParcels(id);
  const parcel = parcelsQuery.data?.find((candidate) => candidate.id === id);
  return (
    <Screen
      title={parcel?.merchantName ?? 'Parcel'}
      subtitle={parcel?.trackingNo}
      hasBackButton
      onRefresh={parcelsQuery.refetch}
    >
      <QueryBoundary query={parcelsQuery} skeleton={<Skeletons variant="list" count={2} />}>
        {() => <ParcelDetail parcel={parcel} />}
      </QueryBoundary>
    </Screen>
  );
}
