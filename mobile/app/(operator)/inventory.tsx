import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function InventoryRoute(): ReactElement {
  return <Screen title="Inventory" />;
}
