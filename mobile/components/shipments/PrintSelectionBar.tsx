import { formatCount, MAX_LABELS_PER_REQUEST } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { BottomActionBar, Button, ErrorBanner } from '@/components/core';
import { useLabelBatchPrinting } from '@/hooks/useLabelPrinting';
import type { LabelSelection } from '@/hooks/useLabelSelection';
import type { ShipmentListState } from '@/hooks/useShipmentList';
import { canPrintLabel } from '@/lib/shipmentLabels';

interface PrintSelectionBarProps {
  list: ShipmentListState;
  selection: LabelSelection;
}

export function PrintSelectionBar({ list, selection }: PrintSelectionBarProps): ReactElement {
  const printing = useLabelBatchPrinting();
  const selectedNos = selection.trackingNos ?? [];
  const listedNos = (list.data ?? []).filter(canPrintLabel).map(({ trackingNo }) => trackingNo);
  const isAllSelected = selectedNos.length > 0 && listedNos.every((trackingNo) => selectedNos.includes(trackingNo));
  const isOverLimit = selectedNos.length > MAX_LABELS_PER_REQUEST;
  const printLabels = (): void => printing.submit(selectedNos);

  return (
    <BottomActionBar
      banner={<ErrorBanner error={printing.error} onRetry={selectedNos.length > 0 ? printLabels : undefined} />}
      hint={isOverLimit ? `Print up to ${MAX_LABELS_PER_REQUEST} labels at a time` : undefined}
    >
      {isAllSelected ? (
        <Button label="Clear" variant="secondary" size="medium" onPress={selection.start} />
      ) : (
        <Button
          // Pages that are not loaded yet cannot be selected.
          label={list.nextPage ? `Select ${listedNos.length}` : 'Select all'}
          variant="secondary"
          size="medium"
          isDisabled={listedNos.length === 0}
          onPress={() => selection.addAll(listedNos)}
        />
      )}
      <Button
        label={selectedNos.length > 0 ? `Print ${formatCount(selectedNos.length, 'label')}` : 'Print labels'}
        size="medium"
        isDisabled={selectedNos.length === 0 || isOverLimit}
        isPending={printing.isPending}
        onPress={printLabels}
      />
    </BottomActionBar>
  );
}
