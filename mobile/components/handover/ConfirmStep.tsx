import { idNumberSchema } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IdCameraStep } from './IdCameraStep';
import { IdPhotoCard } from './IdPhotoCard';
import { OtherParcelsBanner } from './OtherParcelsBanner';
import { Banner, BottomActionBar, Button, DoubleTapGuard, ErrorBanner, Field, Screen } from '@/components/core';
import { CancelButton, FlowStepper, ID_NUMBER_FIELD_PROPS, LockerCard } from '@/components/counter';
import { COLORS } from '@/constants/design';
import { useHandover, type CodeMatch } from '@/hooks/useHandover';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

/** Returns undefined when nothing is missing. */
function describeMissingId(photo: string | null, idNumber: string): string | undefined {
  const missingParts = [
    ...(photo === null ? ['ID photo'] : []),
    ...(idNumberSchema.safeParse(idNumber).success ? [] : ['document number']),
  ];
  return missingParts.length > 0 ? `Add the ${missingParts.join(' and ')} to confirm` : undefined;
}

interface ConfirmStepProps {
  subtitle: string | undefined;
  match: CodeMatch;
  onHandedOver: () => void;
  onUnanswered: () => void;
  onCancel: () => void;
}

/** Holds the only copy of the ID photo, which therefore goes when the step ends. */
export function ConfirmStep({ subtitle, match, onHandedOver, onUnanswered, onCancel }: ConfirmStepProps): ReactElement {
  const handover = useHandover(match, { onHandedOver, onUnanswered });
  const isCompact = useIsCompact();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [photo, setPhoto] = useState<string | null>(null);
  const [idNumber, setIdNumber] = useState('');
  const missingIdHint = match.requireId ? describeMissingId(photo, idNumber) : undefined;
  const canConfirm = missingIdHint === undefined;

  function confirmHandover(): void {
    Keyboard.dismiss();
    handover.submit(match.requireId ? { idNumber, photo } : {});
  }

  function acceptPhoto(newPhoto: string): void {
    setPhoto(newPhoto);
    setIsCameraOpen(false);
    handover.reset();
  }

  if (isCameraOpen) {
    return <IdCameraStep onPhoto={acceptPhoto} onCancel={() => setIsCameraOpen(false)} />;
  }

  const footer = (
    <DoubleTapGuard>
      <BottomActionBar
        hint={missingIdHint}
        banner={
          !isKeyboardOpen && <ErrorBanner error={handover.error} onRetry={canConfirm ? confirmHandover : undefined} />
        }
      >
        <CancelButton isDisabled={handover.isPending} onCancel={onCancel} />
        <Button
          label={isCompact ? 'Confirm' : 'Confirm hand-over'}
          accessibilityLabel="Confirm hand-over"
          isDisabled={!canConfirm}
          isPending={handover.isPending}
          onPress={confirmHandover}
        />
      </BottomActionBar>
    </DoubleTapGuard>
  );

  return (
    <Screen title="Hand over" subtitle={subtitle} footer={footer}>
      <FlowStepper
        scanLabel="Code"
        currentStep={match.requireId ? { label: 'ID', icon: 'badge' } : { label: 'Parcel', icon: 'inventory-2' }}
      />
      <LockerCard parcel={match} />
      {match.requireId ? (
        <>
          <IdPhotoCard photo={photo} isDisabled={handover.isPending} onOpenCamera={() => setIsCameraOpen(true)} />
          <Field
            {...ID_NUMBER_FIELD_PROPS}
            editable={!handover.isPending}
            value={idNumber}
            onChangeText={setIdNumber}
          />
        </>
      ) : (
        <Banner icon="verified" color={COLORS.success} title="The code is correct" message="No ID is needed." />
      )}
      <OtherParcelsBanner match={match} />
    </Screen>
  );
}
