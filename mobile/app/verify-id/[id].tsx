import type { ReactElement } from 'react';
import { IdVerificationForm } from '@/components/handover';
import { HeldParcelBoundary } from '@/components/inventory';

export default function VerifyIdRoute(): ReactElement {
  return (
    <HeldParcelBoundary title="Verify ID">{(parcel) => <IdVerificationForm parcel={parcel} />}</HeldParcelBoundary>
  );
}
