import { canTransition } from '@cornerpost/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryBoundary, Screen, Skeletons } from '@/components/core';
import { DispatchBar, ShipmentDetail } from '@/components/shipments';
import { useShipment } from '@/hooks/useShipment';

export default function ShipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shipmentQuery = useShipment(id);
  const shipment = shipmentQuery.data;
  return (
    <Screen
      title="Shipment"
      subtitle={shipment && `Order ${shipment.orderRef}`}
      hasBackButton
      onRefresh={shipmentQuery.refetch}
      footer={shipment && canTransition(shipment.status, 'in_transit') && <DispatchBar shipmentId={shipment.id} />}
    >
      <QueryBoundary query={shipmentQuery} skeleton={<Skeletons variant="list" count={2} />}>
        {(data) => <ShipmentDetail shipment={data} />}
      </QueryBoundary>
    </Screen>
  );
}
