import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Viewfinder } from '@/components/camera';
import { AppText, Banner, BottomActionBar, Button, Screen } from '@/components/core';
import { CancelButton } from '@/components/counter';
import { COLORS } from '@/constants/design';
import { useServices } from '@/context/services';
import { useIdCapture } from '@/hooks/useIdCapture';

// iOS crops the photo to the shape of the preview, so the preview is wider than it is high, like an ID card.
const HEIGHT_PER_WINDOW_WIDTH = 0.74;

interface IdCameraStepProps {
  onPhoto: (photo: string) => void;
  onCancel: () => void;
}

export function IdCameraStep({ onPhoto, onCancel }: IdCameraStepProps): ReactElement {
  const { IdCamera } = useServices().camera;
  const { cameraRef, status, handleRunningChange, capturePhoto } = useIdCapture(onPhoto);
  const window = useWindowDimensions();

  const failureBanner = status === 'failed' && (
    <Banner icon="error-outline" color={COLORS.dangerText} title="Could not take the photo" message="Try again." />
  );
  const footer = (
    <BottomActionBar banner={failureBanner}>
      <CancelButton onCancel={onCancel} />
      <Button
        label="Capture"
        icon="photo-camera"
        isDisabled={status === 'stopped'}
        isPending={status === 'capturing'}
        onPress={capturePhoto}
      />
    </BottomActionBar>
  );

  return (
    <Screen title="Photo of the ID" subtitle="The side with the name and number" footer={footer}>
      <Viewfinder
        height={window.width * HEIGHT_PER_WINDOW_WIDTH}
        hint={{ text: 'Fill the frame with the document' }}
        fallbackMessage="This parcel needs a photo of the ID."
        onRunningChange={handleRunningChange}
        renderCamera={(previewProps) => <IdCamera {...previewProps} ref={cameraRef} />}
      />
      <AppText variant="caption" color={COLORS.mutedText} align="center">
        The photo is not kept on this phone.
      </AppText>
    </Screen>
  );
}
