import type { InventoryItem } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeldParcelRow } from './HeldParcelRow';
import { Chips, EmptyState, ScreenList, SearchField, type ChoiceOption } from '@/components/core';
import { findHeldParcels, type InventoryFilter } from '@/lib/heldParcels';

const FILTER_OPTIONS: ChoiceOption<InventoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'isReturnDue', label: 'To return' },
  { value: 'requireId', label: 'ID required' },
  { value: 'isLocked', label: 'Locked' },
];

interface HeldParcelListProps {
  parcels: InventoryItem[];
  onSelect: (parcel: InventoryItem) => void;
  onRefresh: () => Promise<unknown>;
}

export function HeldParcelList({ parcels, onSelect, onRefresh }: HeldParcelListProps): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<InventoryFilter>('all');
  const hasParcels = parcels.length > 0;

  function showAllParcels(): void {
    setSearch('');
    setFilter('all');
  }

  const controls = (
    <View style={styles.controls}>
      <SearchField placeholder="Name, number or locker" value={search} onChangeText={setSearch} />
      <Chips label="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
    </View>
  );
  const emptyState = hasParcels ? (
    <EmptyState icon="search-off" title="No parcel matches" action={{ label: 'Show all', onPress: showAllParcels }} />
  ) : (
    <EmptyState icon="inventory-2" title="No parcels held" message="Parcels you receive stay here until collected." />
  );

  return (
    <ScreenList
      data={findHeldParcels(parcels, search, filter)}
      keyExtractor={({ shipmentId }) => shipmentId}
      renderItem={({ item }) => <HeldParcelRow parcel={item} onPress={() => onSelect(item)} />}
      ListHeaderComponent={hasParcels ? controls : null}
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10 },
});
