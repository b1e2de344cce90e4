import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function NewShipmentRoute(): ReactElement {
  return <Screen title="New shipment" />;
}
