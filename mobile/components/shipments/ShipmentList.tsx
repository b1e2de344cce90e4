import type { Shipment } from '@cornerpost/contracts';
import { useMemo, type ReactElement } from 'react';
import { SelectableShipmentRow, ShipmentRow } from './ShipmentRow';
import { AppText, Button, ErrorBanner, ScreenList, SectionLabel } from '@/components/core';
import { COLORS } from '@/constants/design';
import type { LabelSelection } from '@/hooks/useLabelSelection';
import { useNow } from '@/hooks/useNow';
import { SHIPMENT_PAGE_SIZE, type ShipmentListState } from '@/hooks/useShipmentList';
import { formatDayTitle } from '@/lib/shipmentText';

/** The title of a day or a shipment. */
type ListItem = string | Shipment;

function insertDayTitles(shipments: Shipment[], now: Date): ListItem[] {
  // The set keeps only the first occurrence of each title.
  return [...new Set(shipments.flatMap((shipment) => [formatDayTitle(shipment.createdAt, now), shipment]))];
}

function ListFooter({ list: { isIncomplete, nextPage } }: { list: ShipmentListState }): ReactElement | null {
  if (isIncomplete) {
    return (
      <AppText variant="caption" color={COLORS.mutedText} align="center">
        Only your {SHIPMENT_PAGE_SIZE} newest shipments are saved on this phone.
      </AppText>
    );
  }
  if (nextPage?.error && !nextPage.isPending) {
    return <ErrorBanner error={nextPage.error} onRetry={nextPage.load} />;
  }
  return nextPage && <Button label="Load more" variant="text" isPending={nextPage.isPending} onPress={nextPage.load} />;
}

interface ShipmentListProps {
  list: ShipmentListState;
  selection: LabelSelection;
  emptyState: ReactElement;
}

export function ShipmentList({ list, selection, emptyState }: ShipmentListProps): ReactElement {
  const now = useNow();
  const items = useMemo(() => insertDayTitles(list.data ?? [], now), [list.data, now]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return <SectionLabel>{item}</SectionLabel>;
    }
    return selection.trackingNos ? (
      <SelectableShipmentRow
        shipment={item}
        isSelected={selection.trackingNos.includes(item.trackingNo)}
        onToggle={selection.toggle}
      />
    ) : (
      <ShipmentRow shipment={item} />
    );
  }

  return (
    <ScreenList
      aria-label="Shipment list"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={renderItem}
      onRefresh={list.refetch}
      // After a failure only Retry loads the page: the footer's change of height would repeat the request endlessly.
      onEndReached={list.nextPage?.error ? undefined : list.nextPage?.load}
      onEndReachedThreshold={1}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<ListFooter list={list} />}
    />
  );
}
