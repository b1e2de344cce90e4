import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { isFilterActive, type ShipmentFilter } from '@/lib/shipmentFilter';

export function NoShipments({
  filter,
  onClearFilter,
}: {
  filter: ShipmentFilter;
  onClearFilter: () => void;
}): ReactElement {
  return isFilterActive(filter) ? (
    <EmptyState
      icon="search-off"
      title="No shipments match"
      message="Try another search or status."
      action={{ label: 'Show all shipments', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="local-shipping"
      title="No shipments yet"
      message="Send your first order to a pickup point."
      action={{ label: 'New shipment', icon: 'add', onPress: () => router.navigate('/new') }}
    />
  );
}
