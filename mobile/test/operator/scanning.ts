import { act, fireEvent, screen } from '@testing-library/react-native';
import { network, openTab, pressButton, server, setAppState } from '../harness';
import { createFakeCamera, scanBarcode } from '../harness/fakeCamera';
import { advanceDeviceClock, createIncomingParcel, sendKeystrokes, startOperatorApp } from './steps';

/** Hidden screens are searched too, since a camera mounted on one would still run. */
function listMountedCameras() {
  return screen
    .queryAllByTestId(/^(scanner|id-camera)$/, { includeHiddenElements: true })
    .map(({ props }) => props.barcodeTypes ?? 'ID camera');
}

async function startWithoutPermission(operator) {
  const camera = createFakeCamera();
  camera.checkPermission.mockResolvedValue(false);
  const services = await startOperatorApp(operator, 'Receive', { camera });
  await screen.findByText('Camera access is off');
  return services;
}

describe('a label in front of the camera', () => {
  test('is looked up and stored once, and the next label follows', async () => {
    const { point, operator, merchant, shipment } = await createIncomingParcel();
    const nextShipment = await server.createShipment({ point, merchant });
    await startOperatorApp(operator);

    await scanBarcode(shipment.trackingNo, { frameCount: 20 });
    await pressButton('Store in A2');
    await scanBarcode(shipment.trackingNo);
    await scanBarcode(nextShipment.trackingNo);

    expect(await screen.findByText(nextShipment.trackingNo)).toBeOnTheScreen();
    expect(network.listRequests('POST /receive/lookup').map(({ body }) => body.trackingNo)).toEqual([
      shipment.trackingNo,
      nextShipment.trackingNo,
    ]);
    expect(network.listRequests('POST /receive')).toHaveLength(1);
  });

  test('raises no error when it is still in view after a slow choice of locker', async () => {
    const { operator, shipment } = await createIncomingParcel();
    await startOperatorApp(operator);
    await scanBarcode(shipment.trackingNo);
    await screen.findByText('Best fit');

    advanceDeviceClock(30_000);
    await pressButton('Store in A2');
    await scanBarcode(shipment.trackingNo);

    expect(screen.getByText('Just scanned. Show the next one')).toBeOnTheScreen();
  });

  test('gives its locker when it is presented again later', async () => {
    const { operator, shipment } = await createIncomingParcel();
    await startOperatorApp(operator);
    await scanBarcode(shipment.trackingNo);
    await pressButton('Store in A2');
    await screen.findByText('Received today · 1');

    advanceDeviceClock(5000);
    await scanBarcode(shipment.trackingNo);

    expect(await screen.findByText('This parcel is in locker A2.')).toBeOnTheScreen();
  });

  test.each([
    ['Receive', 'Not a Cornerpost label', 'POST /receive/lookup'],
    ['Hand over', 'Not a pickup code', 'POST /handover/lookup'],
  ])('costs no request on %s when it is not ours', async (tabTitle, hint, requestName) => {
    const { operator } = await createIncomingParcel();
    await startOperatorApp(operator, tabTitle);

    await scanBarcode('https://example.com/offers/123456');

    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(network.listRequests(requestName)).toEqual([]);
  });
});

describe('the camera', () => {
  test('is mounted on one tab at a time', async () => {
    const { operator } = await createIncomingParcel();
    const { camera } = await startOperatorApp(operator);
    await screen.findByTestId('scanner');

    await openTab('Hand over');
    expect(listMountedCameras()).toEqual([['qr']]);
    await openTab('Receive');
    expect(listMountedCameras()).toEqual([['code128', 'qr']]);
    await openTab('Inventory');
    expect(listMountedCameras()).toEqual([]);
    expect(camera.maxMountedCount).toBe(1);
  });

  test('for the ID is never mounted together with a scanner', async () => {
    const { operator, code } = await server.createReadyParcel({ requireId: true });
    const { camera } = await startOperatorApp(operator, 'Hand over');
    await scanBarcode(code);

    await pressButton('Take photo');
    expect(listMountedCameras()).toEqual(['ID camera']);
    await openTab('Receive');
    expect(listMountedCameras()).toEqual([['code128', 'qr']]);
    expect(camera.maxMountedCount).toBe(1);
  });

  test('is unmounted while the app is in the background', async () => {
    const { operator } = await createIncomingParcel();
    await startOperatorApp(operator);
    await screen.findByTestId('scanner');

    setAppState('background');
    expect(listMountedCameras()).toEqual([]);
    setAppState('active');
    expect(listMountedCameras()).toEqual([['code128', 'qr']]);
  });

  test('keeps its torch on from one parcel to the next', async () => {
    const { operator, shipment } = await createIncomingParcel();
    await startOperatorApp(operator);

    await pressButton('Torch');
    await scanBarcode(shipment.trackingNo);
    await pressButton('Store in A2');

    expect(await screen.findByTestId('scanner')).toHaveProp('isTorchOn', true);
  });

  test('turns its torch off on another tab', async () => {
    const { operator } = await createIncomingParcel();
    await startOperatorApp(operator);

    await pressButton('Torch');
    await openTab('Hand over');

    expect(await screen.findByTestId('scanner')).toHaveProp('isTorchOn', false);
  });

  test('can be started again after it fails', async () => {
    const { operator } = await createIncomingParcel();
    await startOperatorApp(operator);
    const scanner = await screen.findByTestId('scanner');
    act(() => scanner.props.onError());
    await screen.findByText('Camera did not start');

    await pressButton('Try again');

    expect(listMountedCameras()).toEqual([['code128', 'qr']]);
  });
});

describe('without camera permission', () => {
  test('only manual entry is offered', async () => {
    const { operator, shipment } = await createIncomingParcel();
    const { camera } = await startWithoutPermission(operator);

    await sendKeystrokes('Tracking number', shipment.trackingNo);

    expect(await screen.findByText('Store in A2')).toBeOnTheScreen();
    expect(camera.maxMountedCount).toBe(0);
  });

  test('a link opens the system settings', async () => {
    const { operator } = await createIncomingParcel();
    const { linking } = await startWithoutPermission(operator);

    await pressButton('Open settings');

    expect(linking.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the permission is checked again, without a prompt, on return to the app', async () => {
    const { operator } = await createIncomingParcel();
    const { camera } = await startWithoutPermission(operator);

    setAppState('background');
    camera.checkPermission.mockResolvedValue(true);
    setAppState('active');

    expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
    expect(camera.checkPermission.mock.calls).toEqual([[{ canPrompt: true }], [{ canPrompt: false }]]);
  });
});

describe('a hardware scanner', () => {
  test('finds the field focused and empty after each parcel', async () => {
    const { point, operator, merchant, shipment } = await createIncomingParcel();
    const nextShipment = await server.createShipment({ point, merchant });
    await startOperatorApp(operator);

    await sendKeystrokes('Tracking number', shipment.trackingNo);
    await pressButton('Store in A2');
    expect((await screen.findByLabelText('Tracking number')).props).toMatchObject({ autoFocus: true, value: '' });
    await sendKeystrokes('Tracking number', nextShipment.trackingNo);

    expect(await screen.findByText('Store in A3')).toBeOnTheScreen();
  });

  test.each([
    ['ZZZZZZZZZZ', 'Unknown label'],
    ['4006381333931', 'A tracking number has 10 letters and digits'],
    ['4006', 'A tracking number has 10 letters and digits'],
  ])('replaces the refused scan %s with the next one', async (refusedText, errorText) => {
    const { operator, shipment } = await createIncomingParcel();
    await startOperatorApp(operator);
    await sendKeystrokes('Tracking number', refusedText);
    await screen.findByText(errorText);

    await sendKeystrokes('Tracking number', shipment.trackingNo);

    expect(await screen.findByText('Store in A2')).toBeOnTheScreen();
  });

  test('leaves no digits of a label in front of the next pickup code', async () => {
    const { operator, code } = await server.createReadyParcel();
    await startOperatorApp(operator, 'Hand over');

    await sendKeystrokes('Pickup code', '7KQ4M2XD9T');
    await sendKeystrokes('Pickup code', code);

    expect(await screen.findByLabelText('Locker A2')).toBeOnTheScreen();
  });

  test('has the field without the on-screen keyboard until it is tapped', async () => {
    const { operator } = await createIncomingParcel();
    await startOperatorApp(operator, 'Hand over');
    const input = await screen.findByLabelText('Pickup code');
    expect(input).toHaveProp('inputMode', 'none');

    await act(async () => fireEvent.press(input));

    expect(screen.getByLabelText('Pickup code')).toHaveProp('inputMode', 'numeric');
  });
});
