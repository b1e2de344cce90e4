import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function ReceiveRoute(): ReactElement {
  return <Screen title="Receive" />;
}
