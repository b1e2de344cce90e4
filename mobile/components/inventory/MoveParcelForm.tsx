import { listFittingLockers, type InventoryItem, type Locker } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { BottomActionBar, Button, ErrorBanner, goBack, Screen } from '@/components/core';
import { LockerCard, LockerPicker } from '@/components/counter';
import { useFocusedCallback } from '@/hooks/useFocusedCallback';
import { useLockerReassignment } from '@/hooks/useInventory';

interface MoveParcelFormProps {
  parcel: InventoryItem;
  freeLockers: Locker[];
}

export function MoveParcelForm({ parcel, freeLockers }: MoveParcelFormProps): ReactElement {
  const move = useLockerReassignment(parcel, useFocusedCallback(goBack));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const lockers = listFittingLockers(freeLockers, parcel.size);
  const locker = lockers.find(({ id }) => id === selectedId);

  const footer = (
    <BottomActionBar
      hint={!locker && !move.error && lockers.length > 0 ? 'Choose the new locker' : undefined}
      banner={<ErrorBanner error={move.error} onRetry={move.retry} />}
    >
      <Button
        label={locker ? `Move to ${locker.label}` : 'Move'}
        icon="swap-horiz"
        isDisabled={!locker}
        isPending={move.isPending}
        onPress={() => locker && move.submit(locker)}
      />
    </BottomActionBar>
  );

  return (
    <Screen title="Move parcel" subtitle={`Size ${parcel.size}`} hasBackButton isScrollable={false} footer={footer}>
      <LockerPicker
        lockers={lockers}
        selectedLocker={locker}
        isDisabled={move.isPending}
        onSelect={({ id }) => {
          setSelectedId(id);
          move.reset();
        }}
        header={<LockerCard parcel={parcel} />}
      />
    </Screen>
  );
}
