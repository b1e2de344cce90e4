import type { Shipment } from '@cornerpost/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { NewShipmentForm, ShipmentCreated } from '@/components/new-shipment';

export default function NewShipmentRoute(): ReactElement {
  const [createdShipment, setCreatedShipment] = useState<Shipment | null>(null);
  const [wasPhoneUsed, setWasPhoneUsed] = useState(false);
  const showForm = useCallback(() => setCreatedShipment(null), []);
  // The summary is dropped on leaving the tab, since the shipment can be dispatched or cancelled from the list.
  useFocusEffect(useCallback(() => showForm, [showForm]));

  function handleCreated(shipment: Shipment): void {
    setCreatedShipment(shipment);
    setWasPhoneUsed(shipment.recipientPhone !== null);
  }

  return createdShipment ? (
    <ShipmentCreated shipment={createdShipment} onCreateAnother={showForm} />
  ) : (
    <NewShipmentForm startsWithPhone={wasPhoneUsed} onCreated={handleCreated} />
  );
}
