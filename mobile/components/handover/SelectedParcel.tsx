import { formatRecipientName, type InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { CompactRow, IconButton, InitialsCircle } from '@/components/core';
import { COLORS } from '@/constants/design';

interface SelectedParcelProps {
  parcel: InventoryItem;
  onClear: () => void;
}

export function SelectedParcel({ parcel, onClear }: SelectedParcelProps): ReactElement {
  return (
    <CompactRow
      tintColor={COLORS.selection}
      leading={<InitialsCircle text={parcel.lockerLabel} />}
      title={formatRecipientName(parcel.recipientName)}
      subtitle={parcel.trackingNo}
      trailing={<IconButton icon="close" label="Clear selected parcel" onPress={onClear} />}
    />
  );
}
