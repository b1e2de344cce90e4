import type { ReactElement } from 'react';
import { NearbyPoints } from '@/components/points';

export default function PointsRoute(): ReactElement {
  return <NearbyPoints />;
}
