import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useDeferredValue, useImperativeHandle, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, IdCameraProps, ScannerProps } from '@/lib/device/camera';
import { encodeIdPhoto } from '@/lib/device/encodeIdPhoto';

async function checkPermission({ canPrompt }: { canPrompt: boolean }): Promise<boolean> {
  const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
  if (!granted && canPrompt && canAskAgain) {
    return (await ExpoCamera.requestCameraPermissionsAsync()).granted;
  }
  return granted;
}

/**
 * Mounts the camera one commit late. Android creates a native view during the render, before the commit destroys the
 * camera that it replaces, and that destruction unbinds every camera: the new preview would stay black.
 */
function DeferredCameraView(props: ComponentPropsWithRef<typeof CameraView>): ReactElement | null {
  const isCommitted = useDeferredValue(true, false);
  return isCommitted ? <CameraView {...props} /> : null;
}

function Scanner({ barcodeTypes, isTorchOn, onScan, onReady, onError }: ScannerProps): ReactElement {
  return (
    <DeferredCameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function IdCamera({ ref, isTorchOn, onReady, onError }: IdCameraProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // With pictureRef, the full-size picture stays in memory instead of going to the cache directory.
      const picture = await cameraViewRef.current?.takePictureAsync({ pictureRef: true });
      if (!picture) {
        throw new Error('takePhoto was called while the camera was not mounted');
      }
      return encodeIdPhoto(picture);
    },
  }));

  return (
    <DeferredCameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = { checkPermission, Scanner, IdCamera };
