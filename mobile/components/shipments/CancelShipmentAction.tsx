import type { Shipment } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { Dialog, ErrorBanner, SettingsGroup, SettingsRow } from '@/components/core';
import { useShipmentCancellation } from '@/hooks/useShipment';

function CancelDialog({ shipment, onClose }: { shipment: Shipment; onClose: () => void }): ReactElement {
  const cancellation = useShipmentCancellation();
  return (
    <Dialog
      isDestructive
      icon="block"
      title="Cancel this shipment?"
      message={`${shipment.pointName} will refuse the parcel for order ${shipment.orderRef}. This cannot be undone.`}
      confirmLabel="Cancel shipment"
      cancelLabel="Keep it"
      isPending={cancellation.isPending}
      onConfirm={() => cancellation.submit(shipment.id)}
      onCancel={onClose}
    >
      <ErrorBanner error={cancellation.error} />
    </Dialog>
  );
}

export function CancelShipmentAction({ shipment }: { shipment: Shipment }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow icon="block" title="Cancel shipment" isDestructive onPress={() => setIsConfirming(true)} />
      </SettingsGroup>
      {isConfirming && <CancelDialog shipment={shipment} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
