import type { ComponentType, Ref } from 'react';

export type BarcodeType = 'code128' | 'qr';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady: () => void;
  /** The camera could not start, for example because another app holds it. */
  onError: () => void;
}

export interface ScannerProps extends CameraPreviewProps {
  barcodeTypes: BarcodeType[];
  /** Called repeatedly for as long as a barcode stays in view. */
  onScan: (text: string) => void;
}

export interface IdCameraHandle {
  /** Resolves with a JPEG in base64, and leaves no file behind. Call it only after onReady. */
  takePhoto: () => Promise<string>;
}

export interface IdCameraProps extends CameraPreviewProps {
  ref: Ref<IdCameraHandle>;
}

/** Both components fill their parent. Mount one at a time: on Android, mounting or unmounting one stops all others. */
export interface Camera {
  /** Resolves with whether the app may use the camera. */
  checkPermission: (options: { canPrompt: boolean }) => Promise<boolean>;
  Scanner: ComponentType<ScannerProps>;
  IdCamera: ComponentType<IdCameraProps>;
}
