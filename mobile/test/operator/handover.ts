import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network, pressButton, server, setAppState, typeText } from '../harness';
import { scanBarcode } from '../harness/fakeCamera';
import {
  advanceDeviceClock,
  createIdPhoto,
  getParcelStatus,
  listNotices,
  openHeldParcel,
  pressBackButton,
  startOperatorApp,
  typePickupCode,
} from './steps';
import { queryClient } from '@/lib/queryClient';

/** Enters the code of a new parcel that requires ID. The camera then gives a valid JPEG. */
async function openIdStep() {
  const parcel = await server.createReadyParcel({
    point: await server.createPoint({ lockerSizes: { A3: 'M' } }),
    requireId: true,
  });
  const { camera } = await startOperatorApp(parcel.operator, 'Hand over');
  const photo = await createIdPhoto();
  camera.takePhoto.mockResolvedValue(photo);
  await typePickupCode(parcel.code);
  await screen.findByText('ID required');
  return { ...parcel, camera, photo };
}

async function takePhoto(buttonName = 'Take photo') {
  await pressButton(buttonName);
  await pressButton('Capture');
  await screen.findByText('Retake');
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm hand-over' });
}

describe('Hand over', () => {
  test('takes one scan and one tap when no ID is needed', async () => {
    const parcel = await server.createReadyParcel();
    await startOperatorApp(parcel.operator, 'Hand over');

    await scanBarcode(parcel.code);
    expect(await screen.findByLabelText('Locker A2')).toBeOnTheScreen();
    await pressButton('Confirm hand-over');

    expect(await screen.findByText('Handed over')).toBeOnTheScreen();
    expect(await getParcelStatus(parcel)).toBe('delivered');
  });

  test('does not show one parcel’s confirmation over the next parcel', async () => {
    const { point, operator, code } = await server.createReadyParcel();
    const nextParcel = await server.createReadyParcel({ point, operator });
    await startOperatorApp(operator, 'Hand over');
    await scanBarcode(code);
    await pressButton('Confirm hand-over');
    await screen.findByText('Handed over');

    await scanBarcode(nextParcel.code);

    await screen.findByLabelText('Locker A3');
    expect(screen.queryByText('Handed over')).toBeNull();
  });

  test('says when the recipient has more parcels at the point', async () => {
    const { point, operator, shipment, code } = await server.createReadyParcel();
    await server.createStoredParcel({ point, operator, recipientEmail: shipment.recipientEmail });
    await startOperatorApp(operator, 'Hand over');

    await typePickupCode(code);

    expect(await screen.findByText('1 more parcel for Marta García')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Just scanned. Show the next one'],
    [5000, 'Already handed over from locker A2'],
  ])('does not send a used QR that is seen %i ms after its hand-over', async (delayMs, expectedText) => {
    const { operator, code } = await server.createReadyParcel();
    await startOperatorApp(operator, 'Hand over');
    await scanBarcode(code);
    await pressButton('Confirm hand-over');
    await screen.findByText('Handed over');

    advanceDeviceClock(delayMs);
    await scanBarcode(code);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(network.listRequests('POST /handover/lookup')).toHaveLength(1);
  });

  test('sends the shipmentId of a parcel selected in Inventory, for that hand-over only', async () => {
    const { point, operator, shipment, code } = await server.createReadyParcel();
    const nextParcel = await server.createReadyParcel({ point, operator });
    await startOperatorApp(operator);
    await openHeldParcel(shipment);
    await pressButton('Hand over');

    await scanBarcode(code);
    await pressButton('Confirm hand-over');
    await scanBarcode(nextParcel.code);
    await screen.findByLabelText('Locker A3');

    expect(network.listRequests('POST /handover/lookup').map(({ body }) => body)).toEqual([
      { code, shipmentId: shipment.id },
      { code: nextParcel.code },
    ]);
  });

  test('reports a parcel that a colleague handed over meanwhile', async () => {
    const { operator, code } = await server.createReadyParcel();
    await startOperatorApp(operator, 'Hand over');
    await typePickupCode(code);
    await screen.findByLabelText('Locker A2');
    await operator.post('/handover', { code });

    await pressButton('Confirm hand-over');

    expect(await screen.findByText('This parcel is already delivered.')).toBeOnTheScreen();
  });

  test('recognizes the code of a confirmation whose response was lost', async () => {
    const { operator, code } = await server.createReadyParcel();
    await startOperatorApp(operator, 'Hand over');
    await typePickupCode(code);
    network.failNextRequest('POST /handover', 'lost-response');
    await pressButton('Confirm hand-over');
    await screen.findByText('Cannot reach Cornerpost');
    await pressButton('Cancel');

    await typePickupCode(code);

    expect(await screen.findByText('Already handed over from locker A2')).toBeOnTheScreen();
    expect(screen.queryByText('Wrong code')).toBeNull();
  });

  test('fails at once offline', async () => {
    const { operator, code } = await server.createReadyParcel();
    await startOperatorApp(operator, 'Hand over');
    network.goOffline();

    await typePickupCode(code);

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
    expect(network.listRequests('POST /handover/lookup')).toEqual([]);
  });
});

describe('Hand over with ID', () => {
  test('acceptance check 6: confirming needs photo and number, then delivers, frees A3 and notifies', async () => {
    const parcel = await openIdStep();
    expect(getConfirmButton()).toBeDisabled();
    await takePhoto();
    expect(getConfirmButton()).toBeDisabled();
    await typeText('Document number', '12345678Z');

    await pressButton('Confirm hand-over');
    await screen.findByText('Handed over');
    await server.runDueJobs();

    expect(await getParcelStatus(parcel)).toBe('delivered');
    expect((await parcel.operator.get('/inventory')).body.freeLockers).toMatchObject([{ label: 'A3' }]);
    expect(await listNotices(parcel.shipment, 'delivered')).toEqual([{ status: 'sent' }]);
  });

  test('cannot be confirmed with the document number alone', async () => {
    await openIdStep();

    await typeText('Document number', '12345678Z');

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText('Add the ID photo to confirm')).toBeOnTheScreen();
  });

  test('retries a failed confirmation with the same photo, number and idempotency key', async () => {
    const { photo } = await openIdStep();
    await takePhoto();
    await typeText('Document number', '12345678Z');
    network.failNextRequest('POST /handover', 'lost-response');

    await pressButton('Confirm hand-over');
    await pressButton('Retry');

    expect(await screen.findByText('Handed over')).toBeOnTheScreen();
    const requests = network.listRequests('POST /handover');
    const keys = requests.map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(requests[1].body).toMatchObject({ photo, idNumber: '12345678Z' });
  });

  test('lets a photo that the server cannot read be retaken', async () => {
    const { camera } = await openIdStep();
    camera.takePhoto.mockResolvedValueOnce('AAAA');
    await takePhoto();
    await typeText('Document number', '12345678Z');
    await pressButton('Confirm hand-over');
    await screen.findByText('Photo cannot be read');

    await takePhoto('Retake');
    await pressButton('Confirm hand-over');

    expect(await screen.findByText('Handed over')).toBeOnTheScreen();
  });

  test('reports a failed capture and keeps the camera open', async () => {
    const { camera } = await openIdStep();
    camera.takePhoto.mockRejectedValueOnce(new Error('Image capture failed'));

    await pressButton('Take photo');
    await pressButton('Capture');

    expect(await screen.findByText('Could not take the photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });

  test('can capture again after leaving the app interrupted a capture', async () => {
    const { camera } = await openIdStep();
    camera.takePhoto.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take photo');
    await pressButton('Capture');

    setAppState('background');
    setAppState('active');
    await pressButton('Capture');

    expect(await screen.findByText('Retake')).toBeOnTheScreen();
  });

  test('points to the system settings when the camera is not permitted', async () => {
    const { camera } = await openIdStep();
    camera.checkPermission.mockResolvedValue(false);

    await pressButton('Take photo');

    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Capture', disabled: true })).toBeOnTheScreen();
  });

  test('releases the sent photo from the mutation cache', async () => {
    const { photo } = await openIdStep();
    await takePhoto();
    await typeText('Document number', '12345678Z');

    await pressButton('Confirm hand-over');
    await screen.findByText('Handed over');

    const mutationCache = queryClient.getMutationCache();
    await waitFor(() => expect(JSON.stringify(mutationCache.getAll().map(({ state }) => state))).not.toContain(photo));
  });

  if (Platform.OS === 'android') {
    test('the back button steps from the camera to the parcel, then to code entry', async () => {
      await openIdStep();
      await pressButton('Take photo');

      pressBackButton();
      expect(await screen.findByLabelText('Locker A3')).toBeOnTheScreen();
      pressBackButton();
      expect(await screen.findByLabelText('Pickup code')).toBeOnTheScreen();
    });
  }
});
