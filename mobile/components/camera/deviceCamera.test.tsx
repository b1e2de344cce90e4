import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { createRef, Profiler } from 'react';
import { deviceCamera } from './deviceCamera';
import { encodeIdPhoto } from '@/lib/device/encodeIdPhoto';

jest.mock('@/lib/device/encodeIdPhoto', () => ({ encodeIdPhoto: jest.fn() }));

const { checkPermission, Scanner, IdCamera } = deviceCamera;

afterEach(() => jest.restoreAllMocks());

function mockPermission(current, answer) {
  jest.spyOn(ExpoCamera, 'getCameraPermissionsAsync').mockResolvedValue(current);
  return jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync').mockResolvedValue(answer);
}

function renderIdCamera() {
  const ref = createRef();
  render(<IdCamera ref={ref} />);
  return { takePhoto: ref.current.takePhoto, takePicture: jest.spyOn(CameraView.prototype, 'takePictureAsync') };
}

test.each([true, false])('returns the answer %s to the permission prompt', async (granted) => {
  mockPermission({ granted: false, canAskAgain: true }, { granted });

  expect(await checkPermission({ canPrompt: true })).toBe(granted);
});

test.each([
  { granted: true, canAskAgain: true, canPrompt: true },
  { granted: false, canAskAgain: false, canPrompt: true },
  { granted: false, canAskAgain: true, canPrompt: false },
])('does not prompt with %j', async ({ granted, canAskAgain, canPrompt }) => {
  const requestPermission = mockPermission({ granted, canAskAgain });

  expect(await checkPermission({ canPrompt })).toBe(granted);
  expect(requestPermission).not.toHaveBeenCalled();
});

test('the scanner passes its barcode types and torch to the camera', () => {
  render(<Scanner barcodeTypes={['code128', 'qr']} isTorchOn />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    barcodeScannerSettings: { barcodeTypes: ['code128', 'qr'] },
    enableTorch: true,
  });
});

test('the native camera is created one commit after its component mounts', () => {
  const renderCamera = jest.spyOn(CameraView.prototype, 'render');
  const renderCountsByCommit = [];

  render(
    <Profiler id="scanner" onRender={() => renderCountsByCommit.push(renderCamera.mock.calls.length)}>
      <Scanner barcodeTypes={['qr']} />
    </Profiler>,
  );

  expect(renderCountsByCommit).toEqual([0, 1]);
});

test('the scanner reports the text of a native barcode event', () => {
  const onScan = jest.fn();
  render(<Scanner barcodeTypes={['qr']} onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: '012345' } });

  expect(onScan).toHaveBeenCalledWith('012345');
});

test.each([
  ['scanner', Scanner],
  ['ID camera', IdCamera],
])('the %s reports a camera that cannot start', (_name, Component) => {
  const onError = jest.fn();
  render(<Component onError={onError} />);

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera could not be started' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('the ID camera encodes a picture that it keeps in memory', async () => {
  const { takePhoto, takePicture } = renderIdCamera();
  takePicture.mockResolvedValue({ width: 4000, height: 3000 });
  encodeIdPhoto.mockResolvedValue('/9j/');

  expect(await takePhoto()).toBe('/9j/');
  expect(takePicture).toHaveBeenCalledWith({ pictureRef: true });
});

test('the ID camera rejects when the capture fails', async () => {
  const { takePhoto, takePicture } = renderIdCamera();
  takePicture.mockRejectedValue(new Error('Image capture failed'));

  await expect(takePhoto()).rejects.toThrow('Image capture failed');
});

test('the ID camera rejects once it is unmounted', async () => {
  const { takePhoto } = renderIdCamera();
  screen.unmount();

  await expect(takePhoto()).rejects.toThrow('not mounted');
});
