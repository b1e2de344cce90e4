import { codeSchema, type InventoryItem, type Point } from '@cornerpost/contracts';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { OtherParcelsBanner } from './OtherParcelsBanner';
import { PickupCodeField } from './PickupCodeField';
import { ResendNoticeButton } from './ResendNoticeButton';
import { SelectedParcel } from './SelectedParcel';
import { BarcodeScanner, type BarcodeKind } from '@/components/camera';
import { BottomActionBar, Button, ErrorBanner, OfflineBanner, Screen } from '@/components/core';
import { TodayEvents } from '@/components/counter';
import { useBackButton } from '@/hooks/useBackButton';
import type { CodeLookup } from '@/hooks/useHandover';
import { hasErrorCode } from '@/lib/requestError';
import { restartHandover } from '@/store/handoverSelection';

const PICKUP_BARCODE: BarcodeKind = {
  barcodeTypes: ['qr'],
  schema: codeSchema,
  instruction: 'Point the camera at the QR code',
  mismatchText: 'Not a pickup code',
};

interface CodeStepProps {
  point: Point | undefined;
  selectedParcel: InventoryItem | undefined;
  lookup: CodeLookup;
}

export function CodeStep({ point, selectedParcel, lookup }: CodeStepProps): ReactElement {
  const isFocused = useIsFocused();
  const isLocked = hasErrorCode(lookup.error, 'pickup_locked');
  const clearSelection = (): void => restartHandover(null);
  useBackButton(selectedParcel ? clearSelection : null);

  // Code entry stays open while locked: the lock may be one parcel's, and an operator's lock expires.
  const footer = isLocked && (
    <BottomActionBar banner={<ErrorBanner error={lookup.error} />}>
      <Button
        label="Verify ID"
        icon="badge"
        onPress={() => router.navigate(selectedParcel ? `/verify-id/${selectedParcel.shipmentId}` : '/verify-id')}
      />
    </BottomActionBar>
  );

  return (
    <Screen title="Hand over" subtitle={point?.name} footer={footer}>
      {selectedParcel && <SelectedParcel parcel={selectedParcel} onClear={clearSelection} />}
      <BarcodeScanner
        kind={PICKUP_BARCODE}
        scanFilter={lookup.scanFilter}
        isPending={lookup.isPending}
        fallbackMessage="Type the pickup code instead."
        onScan={lookup.submitScan}
      />
      {isFocused && <PickupCodeField pendingCode={lookup.pendingInput} onSubmit={lookup.submit} />}
      {!isLocked && <ErrorBanner error={lookup.error} onRetry={lookup.retry} />}
      {selectedParcel && hasErrorCode(lookup.error, 'invalid_pickup_code') && (
        <Button
          label={`Not here for locker ${selectedParcel.lockerLabel}? Check all parcels`}
          variant="text"
          onPress={clearSelection}
        />
      )}
      {!lookup.error && <OfflineBanner />}
      {selectedParcel && <ResendNoticeButton parcel={selectedParcel} />}
      {lookup.lastHandover && <OtherParcelsBanner match={lookup.lastHandover} />}
      {point && <TodayEvents type="delivered" timezone={point.timezone} />}
    </Screen>
  );
}
