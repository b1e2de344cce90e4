import type { InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Button } from '@/components/core';
import { useNoticeResend } from '@/hooks/useInventory';

export function ResendNoticeButton({ parcel }: { parcel: InventoryItem }): ReactElement {
  const resend = useNoticeResend(parcel);
  return (
    <Button
      label="Resend notice"
      icon="forward-to-inbox"
      variant="text"
      isPending={resend.isPending}
      onPress={resend.submit}
    />
  );
}
