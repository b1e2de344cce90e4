import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ViewfinderOverlay, type ViewfinderHint } from './ViewfinderOverlay';
import { Banner, LimitedFontScale } from '@/components/core';
import { COLORS, RADII } from '@/constants/design';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { CameraPreviewProps } from '@/lib/device/camera';
import { setTorch, useTorchStore } from '@/store/torch';

interface ViewfinderProps {
  height: number;
  hint: ViewfinderHint;
  /** Says what to do without a camera. */
  fallbackMessage: string;
  /** Reports whether the camera delivers frames. Must keep its identity between renders. */
  onRunningChange: (isRunning: boolean) => void;
  renderCamera: (previewProps: CameraPreviewProps) => ReactElement;
}

/** Mounts a camera only while it is permitted, its screen is focused and the app is in the foreground. */
export function Viewfinder({
  height,
  hint,
  fallbackMessage,
  onRunningChange,
  renderCamera,
}: ViewfinderProps): ReactElement {
  const permission = useCameraPermission();
  const { openSystemSettings } = useDeviceActions();
  const { isTorchOn } = useTorchStore();
  const [hasFailed, setHasFailed] = useState(false);
  const isScreenActive = useIsScreenActive();
  const isCameraMounted = isScreenActive && permission === 'granted' && !hasFailed;

  useEffect(() => (isCameraMounted ? () => onRunningChange(false) : undefined), [isCameraMounted, onRunningChange]);

  // A torch left on for labels would otherwise shine at the next collector.
  useEffect(() => {
    if (!isScreenActive) {
      setTorch(false);
    }
  }, [isScreenActive]);

  if (permission === 'denied') {
    const action = { label: 'Open settings', onPress: () => void openSystemSettings() };
    return <Banner icon="no-photography" title="Camera access is off" message={fallbackMessage} action={action} />;
  }
  if (hasFailed) {
    const action = { label: 'Try again', onPress: () => setHasFailed(false) };
    return <Banner icon="no-photography" title="Camera did not start" message={fallbackMessage} action={action} />;
  }
  return (
    <View style={[styles.viewfinder, { minHeight: height }]}>
      {isCameraMounted &&
        renderCamera({ isTorchOn, onReady: () => onRunningChange(true), onError: () => setHasFailed(true) })}
      <LimitedFontScale>
        <ViewfinderOverlay hint={hint} />
      </LimitedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.recessed,
  },
});
