import { getInitials, STATUS_COLORS, type Shipment } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { InitialsCircle } from '@/components/core';

export function RecipientInitials({ shipment }: { shipment: Shipment }): ReactElement {
  return <InitialsCircle text={getInitials(shipment.recipientName ?? '')} color={STATUS_COLORS[shipment.status]} />;
}
