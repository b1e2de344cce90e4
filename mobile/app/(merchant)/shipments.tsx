import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function ShipmentsRoute(): ReactElement {
  return <Screen title="Shipments" />;
}
