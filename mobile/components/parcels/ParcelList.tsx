import type { Parcel } from '@cornerpost/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ParcelCard } from './ParcelCard';
import { EmptyState, ScreenList, SectionLabel } from '@/components/core';
import { groupParcels } from '@/lib/parcelGroups';

/** A group title or a parcel. */
type ListItem = string | Parcel;

function listGroupItems(title: string, parcels: Parcel[]): ListItem[] {
  return parcels.length > 0 ? [title, ...parcels] : [];
}

interface ParcelListProps {
  parcels: Parcel[];
  onRefresh: () => Promise<unknown>;
}

export function ParcelList({ parcels, onRefresh }: ParcelListProps): ReactElement {
  const { ready, onTheWay, finished } = groupParcels(parcels);
  return (
    <ScreenList
      data={[
        ...listGroupItems('Ready', ready),
        ...listGroupItems('On the way', onTheWay),
        ...listGroupItems('Collected', finished),
      ]}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <ParcelCard parcel={item} />
      }
      onRefresh={onRefresh}
      ListEmptyComponent={
        <EmptyState
          icon="inventory-2"
          title="No parcels yet — merchants will send them to your contact."
          action={{ label: 'Find a pickup point', icon: 'place', onPress: () => router.navigate('/points') }}
        />
      }
    />
  );
}
