import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function HandOverRoute(): ReactElement {
  return <Screen title="Hand over" />;
}
