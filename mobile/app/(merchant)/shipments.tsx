import { useState, type ReactElement } from 'react';
import { IconButton, QueryBoundary, Screen } from '@/components/core';
import { NoShipments, PrintSelectionBar, ShipmentFilters, ShipmentList } from '@/components/shipments';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLabelSelection } from '@/hooks/useLabelSelection';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useShipmentList } from '@/hooks/useShipmentList';
import type { ShipmentFilter } from '@/lib/shipmentFilter';
import { useUser } from '@/store/session';

const SEARCH_DEBOUNCE_MS = 250;

export default function ShipmentsRoute(): ReactElement {
  const merchantName = useUser()?.merchantName;
  const [typedFilter, setTypedFilter] = useState<ShipmentFilter>({});
  const search = useDebouncedValue(typedFilter.search?.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const filter = { status: typedFilter.status, search };
  const list = useShipmentList(filter);
  const selection = useLabelSelection();
  const isSelecting = selection.trackingNos !== null;
  useRefetchOnFocus(list.refetch);

  return (
    <Screen
      title="Shipments"
      subtitle={isSelecting ? 'Choose the labels to print' : merchantName}
      headerAction={
        isSelecting ? (
          <IconButton icon="close" label="Stop selecting" onPress={selection.stop} />
        ) : (
          <IconButton
            icon="print"
            label="Select labels to print"
            isDisabled={!list.data?.length}
            onPress={selection.start}
          />
        )
      }
      footer={isSelecting && <PrintSelectionBar list={list} selection={selection} />}
      isScrollable={false}
    >
      <ShipmentFilters filter={typedFilter} onChange={setTypedFilter} />
      <QueryBoundary query={list}>
        {() => (
          // The key starts the results of each filter at the top.
          <ShipmentList
            key={JSON.stringify(filter)}
            list={list}
            selection={selection}
            emptyState={<NoShipments filter={filter} onClearFilter={() => setTypedFilter({})} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
