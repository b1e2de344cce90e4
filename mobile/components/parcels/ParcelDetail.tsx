import type { Parcel } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { ParcelPointCard } from './ParcelPointCard';
import { ParcelStatusCard } from './ParcelStatusCard';
import { PickupCodeCard } from './PickupCodeCard';
import { EmptyState, goBack, Timeline } from '@/components/core';

export function ParcelDetail({ parcel }: { parcel: Parcel | undefined }): ReactElement {
  if (!parcel) {
    return (
      <EmptyState
        icon="search-off"
        title="Parcel not found"
        message="It is not among the parcels of this account."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  return (
    <>
      {parcel.status === 'ready' ? <PickupCodeCard parcel={parcel} /> : <ParcelStatusCard status={parcel.status} />}
      <ParcelPointCard parcel={parcel} />
      <Timeline events={parcel.events} status={parcel.status} />
    </>
  );
}
