import type { ReactElement } from 'react';
import { Screen } from '@/components/core';

export default function PointsRoute(): ReactElement {
  return <Screen title="Points" />;
}
