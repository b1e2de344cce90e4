import type { ReactElement } from 'react';
import { HandoverFlow } from '@/components/handover';
import { useInventory } from '@/hooks/useInventory';
import { useHandoverSelectionStore } from '@/store/handoverSelection';

export default function HandOverRoute(): ReactElement {
  const { data: inventory } = useInventory();
  const { shipmentId, restartCount } = useHandoverSelectionStore();
  const selectedParcel = inventory?.items.find((parcel) => parcel.shipmentId === shipmentId);
  return <HandoverFlow key={restartCount} point={inventory?.point} selectedParcel={selectedParcel} />;
}
