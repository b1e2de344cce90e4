import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

/** Grants the permission, and records the largest number of cameras that were mounted together. */
export function createFakeCamera() {
  let mountedCount = 0;

  function Preview(props) {
    const [onReady] = useState(() => props.onReady);
    useLayoutEffect(() => {
      mountedCount += 1;
      camera.maxMountedCount = Math.max(camera.maxMountedCount, mountedCount);
      onReady();
      return () => {
        mountedCount -= 1;
      };
    }, [onReady]);
    return <View {...props} />;
  }

  function IdCamera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
    return <Preview testID="id-camera" {...props} />;
  }

  const camera = {
    checkPermission: jest.fn().mockResolvedValue(true),
    Scanner: (props) => <Preview testID="scanner" {...props} />,
    IdCamera,
    takePhoto: jest.fn(),
    maxMountedCount: 0,
  };
  return camera;
}

/** Waits for the scanner, then reports `text` once per frame for as long as the scanner stays mounted. */
export async function scanBarcode(text, { frameCount = 1 } = {}) {
  await screen.findByTestId('scanner');
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await act(async () => screen.queryByTestId('scanner')?.props.onScan(text));
  }
}
