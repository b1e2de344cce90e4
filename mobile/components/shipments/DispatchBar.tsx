import type { ReactElement } from 'react';
import { BottomActionBar, Button, ErrorBanner } from '@/components/core';
import { useShipmentDispatch } from '@/hooks/useShipment';

export function DispatchBar({ shipmentId }: { shipmentId: string }): ReactElement {
  const dispatch = useShipmentDispatch();
  return (
    <BottomActionBar banner={<ErrorBanner error={dispatch.error} onRetry={dispatch.retry} />}>
      <Button
        label="Mark dispatched"
        icon="local-shipping"
        isPending={dispatch.isPending}
        onPress={() => dispatch.submit(shipmentId)}
      />
    </BottomActionBar>
  );
}
