import type { ReactElement } from 'react';
import { HeldParcelBoundary, HeldParcelDetail } from '@/components/inventory';

export default function HeldParcelRoute(): ReactElement {
  return (
    <HeldParcelBoundary title="Held parcel">
      {(parcel, { point }) => <HeldParcelDetail parcel={parcel} point={point} />}
    </HeldParcelBoundary>
  );
}
