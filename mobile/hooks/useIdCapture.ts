import { useCallback, useRef, useState, type RefObject } from 'react';
import type { IdCameraHandle } from '@/lib/device/camera';

type CaptureStatus = 'stopped' | 'ready' | 'capturing' | 'failed';

interface IdCapture {
  cameraRef: RefObject<IdCameraHandle | null>;
  status: CaptureStatus;
  handleRunningChange: (isRunning: boolean) => void;
  capturePhoto: () => Promise<void>;
}

export function useIdCapture(onPhoto: (photo: string) => void): IdCapture {
  const cameraRef = useRef<IdCameraHandle>(null);
  const [status, setStatus] = useState<CaptureStatus>('stopped');

  // This also ends `capturing`: on Android, a capture may never settle if the camera is unmounted during it.
  const handleRunningChange = useCallback((isRunning: boolean) => setStatus(isRunning ? 'ready' : 'stopped'), []);

  async function capturePhoto(): Promise<void> {
    setStatus('capturing');
    const photo = await cameraRef.current?.takePhoto().catch(() => undefined);
    // The operator cancelled or left the screen during the capture.
    if (!cameraRef.current) {
      return;
    }
    if (photo === undefined) {
      setStatus('failed');
    } else {
      onPhoto(photo);
    }
  }

  return { cameraRef, status, handleRunningChange, capturePhoto };
}
