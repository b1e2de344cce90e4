import { MIN_INFIX_SEARCH_LENGTH, parseSearch } from '@cornerpost/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { isFilterActive, type ShipmentFilter } from '@/lib/shipmentFilter';

function getNoMatchAdvice({ search }: ShipmentFilter): string {
  const { words, matchesInsideWords } = parseSearch(search);
  return words.length > 0 && !matchesInsideWords
    ? `Type at least ${MIN_INFIX_SEARCH_LENGTH} characters to search inside a number or name.`
    : 'Try another search or status.';
}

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
      message={getNoMatchAdvice(filter)}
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
