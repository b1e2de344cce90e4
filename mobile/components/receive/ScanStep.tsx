import { trackingNoSchema } from '@cornerpost/contracts';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { TrackingNoField } from './TrackingNoField';
import { BarcodeScanner, type BarcodeKind } from '@/components/camera';
import { ErrorBanner, OfflineBanner, Screen } from '@/components/core';
import { TodayEvents } from '@/components/counter';
import type { LabelLookup } from '@/hooks/useReceive';

const LABEL_BARCODE: BarcodeKind = {
  barcodeTypes: ['code128', 'qr'],
  schema: trackingNoSchema,
  instruction: 'Point the camera at the label',
  mismatchText: 'Not a Cornerpost label',
};

interface ScanStepProps {
  subtitle: string | undefined;
  /** The point's, once it has loaded. */
  timezone: string | undefined;
  lookup: LabelLookup;
}

export function ScanStep({ subtitle, timezone, lookup }: ScanStepProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Screen title="Receive" subtitle={subtitle}>
      <BarcodeScanner
        kind={LABEL_BARCODE}
        scanFilter={lookup.scanFilter}
        isPending={lookup.isPending}
        fallbackMessage="Type the number from the label instead."
        onScan={lookup.submit}
      />
      {isFocused && <TrackingNoField isPending={lookup.isPending} onSubmit={lookup.submit} onInvalid={lookup.reset} />}
      {lookup.error ? <ErrorBanner error={lookup.error} onRetry={lookup.retry} /> : <OfflineBanner />}
      {timezone !== undefined && <TodayEvents type="received" timezone={timezone} />}
    </Screen>
  );
}
