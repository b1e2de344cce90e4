import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { HandoverFlow } from '@/components/handover';
import { useInventory } from '@/hooks/useInventory';
import { clearHandoverSelection, useHandoverSelectionStore } from '@/store/handoverSelection';

export default function HandOverRoute(): ReactElement {
  const { data: inventory } = useInventory();
  const { shipmentId, restartCount } = useHandoverSelectionStore();
  const selectedParcel = inventory?.items.find((parcel) => parcel.shipmentId === shipmentId);
  // A selection left behind would count the next collector's code as a wrong code for the selected parcel.
  useFocusEffect(useCallback(() => clearHandoverSelection, []));
  return <HandoverFlow key={restartCount} point={inventory?.point} selectedParcel={selectedParcel} />;
}
