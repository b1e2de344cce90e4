import type { ReceiptMatch } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { Badge, BottomActionBar, Button, Card, ErrorBanner, InitialsCircle, Row, Screen } from '@/components/core';
import { CancelButton, FlowStepper, LockerPicker } from '@/components/counter';
import { COLORS } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReceipt } from '@/hooks/useReceive';
import { joinDetails } from '@/lib/format';
import { formatInitials } from '@/lib/inventoryText';

interface LockerStepProps {
  subtitle: string | undefined;
  match: ReceiptMatch;
  /** Called when the parcel is stored or the step is cancelled. */
  onClose: () => void;
}

export function LockerStep({ subtitle, match, onClose }: LockerStepProps): ReactElement {
  const receipt = useReceipt(match, onClose);
  const isCompact = useIsCompact();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const locker = receipt.freeLockers.find(({ id }) => id === selectedId) ?? receipt.freeLockers[0];

  const footer = (
    <BottomActionBar banner={<ErrorBanner error={receipt.error} onRetry={receipt.retry} />}>
      <CancelButton isDisabled={receipt.isPending} onCancel={onClose} />
      {locker && (
        <Button
          label={`Store in ${locker.label}`}
          icon={isCompact ? undefined : 'check'}
          isPending={receipt.isPending}
          onPress={() => receipt.submit(locker)}
        />
      )}
    </BottomActionBar>
  );

  return (
    <Screen title="Receive" subtitle={subtitle} isScrollable={false} footer={footer}>
      <LockerPicker
        lockers={receipt.freeLockers}
        selectedLocker={locker}
        isDisabled={receipt.isPending}
        onSelect={({ id }) => {
          setSelectedId(id);
          // The banner's Retry would send the previous locker.
          receipt.reset();
        }}
        header={
          <>
            <FlowStepper scanLabel="Scan" currentStep={{ label: 'Locker', icon: 'grid-view' }} />
            <Card variant="list">
              <Row
                leading={<InitialsCircle text={match.recipientInitials} />}
                title={match.trackingNo}
                titleVariant="cardTitle"
                subtitle={joinDetails(formatInitials(match.recipientInitials), match.merchantName)}
                badge={<Badge label={`Size ${match.size}`} color={COLORS.actionText} />}
              />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
