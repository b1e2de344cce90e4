import { Skeleton } from '@mantine/core';
import { lazy, Suspense, type ReactNode } from 'react';
import type { PositionMapProps } from './LeafletPositionMap';

const LeafletPositionMap = lazy(() => import('./LeafletPositionMap'));

/** Loads Leaflet and the tiles on first use. */
export function PositionMap(props: PositionMapProps): ReactNode {
  return (
    <Suspense fallback={<Skeleton height={props.height} radius={16} />}>
      <LeafletPositionMap {...props} />
    </Suspense>
  );
}
