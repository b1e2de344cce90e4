import type { InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Dialog, ErrorBanner, goBack } from '@/components/core';
import { useReturnRelease } from '@/hooks/useInventory';

export function ReturnDialog({ parcel, onClose }: { parcel: InventoryItem; onClose: () => void }): ReactElement {
  const release = useReturnRelease(parcel, () => {
    onClose();
    goBack();
  });
  return (
    <Dialog
      isDestructive
      icon="assignment-return"
      title="Release for return?"
      message={`Take ${parcel.trackingNo} out of locker ${parcel.lockerLabel} to go back to ${parcel.merchantName}. Its pickup code stops working. This cannot be undone.`}
      confirmLabel="Release"
      isPending={release.isPending}
      onConfirm={release.submit}
      onCancel={onClose}
    >
      <ErrorBanner error={release.error} />
    </Dialog>
  );
}
