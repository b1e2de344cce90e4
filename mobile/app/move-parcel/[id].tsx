import type { ReactElement } from 'react';
import { HeldParcelBoundary, MoveParcelForm } from '@/components/inventory';

export default function MoveParcelRoute(): ReactElement {
  return (
    <HeldParcelBoundary title="Move parcel">
      {(parcel, { freeLockers }) => <MoveParcelForm parcel={parcel} freeLockers={freeLockers} />}
    </HeldParcelBoundary>
  );
}
