import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network, pressButton, pressControl, restartApp, server, typeText } from '../harness';
import { scanBarcode } from '../harness/fakeCamera';
import { createIncomingParcel, getInventoryItems, listNotices, pressBackButton, startOperatorApp } from './steps';

async function getShipment({ merchant, shipment }) {
  return (await merchant.get(`/shipments/${shipment.id}`)).body;
}

async function decodeLabel({ merchant, shipment }) {
  const { body: pdf } = await merchant.get(`/labels/${shipment.trackingNo}`);
  // Arguments reach the server process as JSON, so the PDF goes as an array of bytes.
  return server.decodeLabelBarcodes([...pdf]);
}

async function openLockerStep({ operator, shipment }) {
  await startOperatorApp(operator);
  await scanBarcode(shipment.trackingNo);
  await screen.findByText('Best fit');
}

describe('Receive', () => {
  test('acceptance check 3: a label scanned into A3 makes the parcel ready, with a code and a notice', async () => {
    const { operator, merchant, shipment } = await createIncomingParcel();
    const { code128 } = await decodeLabel({ merchant, shipment });
    await startOperatorApp(operator);

    await scanBarcode(code128);
    await pressControl('radio', 'Locker A3, size M');
    await pressButton('Store in A3');
    await screen.findByText('Stored in A3');

    expect(await getShipment({ merchant, shipment })).toMatchObject({ status: 'ready' });
    expect(await getInventoryItems(operator)).toMatchObject([{ lockerLabel: 'A3' }]);
    expect(await listNotices(shipment, 'ready')).toEqual([{ status: 'queued' }]);

    await restartApp({ account: await server.signIn(shipment.recipientEmail) });
    await pressButton(/^Show code/);
    expect(await screen.findByText(/^\d{3} \d{3}$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('QR of the pickup code')).toBeOnTheScreen();
  });

  test('acceptance check 4: a label scanned at another point is refused and nothing changes', async () => {
    const { merchant, shipment } = await createIncomingParcel();
    const { qrCode } = await decodeLabel({ merchant, shipment });
    await startOperatorApp(await server.signInOperator({ point: await server.createPoint() }));

    await scanBarcode(qrCode);

    expect(await screen.findByText('Parcel is for another point')).toBeOnTheScreen();
    expect(await getShipment({ merchant, shipment })).toEqual(shipment);
  });

  test('shows the recipient by initials only', async () => {
    await openLockerStep(await createIncomingParcel());

    expect(screen.getByText('M. G. · Librería Norte')).toBeOnTheScreen();
    expect(screen.queryByText(/Marta/)).toBeNull();
  });

  test('offers the lockers that fit in natural order, with the smallest selected', async () => {
    await openLockerStep(await createIncomingParcel({ lockerSizes: { A1: 'L', A10: 'M', A2: 'M', B1: 'S' } }));

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Locker A2, size M',
      'Locker A10, size M',
      'Locker A1, size L',
    ]);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Locker A2, size M');
  });

  test('counts a stored parcel in the header and in today’s list', async () => {
    await openLockerStep(await createIncomingParcel());

    await pressButton('Store in A2');

    expect(await screen.findByText('Papelería Girona · 4 of 5 lockers free')).toBeOnTheScreen();
    expect(await screen.findByText('Received today · 1')).toBeOnTheScreen();
  });

  test('accepts a number typed in lower case with separators', async () => {
    const { operator, shipment } = await createIncomingParcel();
    await startOperatorApp(operator);

    await typeText('Tracking number', shipment.trackingNo.toLowerCase().replace(/(...)(...)/, ' $1-$2 '));
    await pressButton('Find');

    expect(await screen.findByText('Store in A2')).toBeOnTheScreen();
  });

  test('reports an unknown label with an error haptic', async () => {
    const { operator } = await createIncomingParcel();
    const { haptics } = await startOperatorApp(operator);

    await scanBarcode('ZZZZZZZZZZ');

    expect(await screen.findByText('Unknown label')).toBeOnTheScreen();
    expect(haptics.playError).toHaveBeenCalledTimes(1);
  });

  test('reports a cancelled shipment', async () => {
    const { operator, merchant, shipment } = await createIncomingParcel();
    await merchant.post(`/shipments/${shipment.id}/cancel`);
    await startOperatorApp(operator);

    await scanBarcode(shipment.trackingNo);

    expect(await screen.findByText('Shipment was cancelled')).toBeOnTheScreen();
  });

  test('reports a parcel that is already received, with its locker', async () => {
    const { operator, shipment } = await server.createStoredParcel();
    await startOperatorApp(operator);

    await scanBarcode(shipment.trackingNo);

    expect(await screen.findByText('Already received')).toBeOnTheScreen();
    expect(screen.getByText('This parcel is in locker A2.')).toBeOnTheScreen();
  });

  test('reports that no locker fits', async () => {
    const { operator, shipment } = await createIncomingParcel({ lockerSizes: { A1: 'S' } });
    await startOperatorApp(operator);

    await scanBarcode(shipment.trackingNo);

    expect(await screen.findByText('No free locker')).toBeOnTheScreen();
  });

  test('offers the lockers that are left when a colleague has just taken the selected one', async () => {
    const { point, operator, merchant, shipment } = await createIncomingParcel();
    await openLockerStep({ operator, shipment });
    await server.createStoredParcel({ point, merchant });
    await server.createStoredParcel({ point, merchant });

    await pressButton('Store in A2');

    expect(await screen.findByText('Store in A4')).toBeOnTheScreen();
    expect(screen.getByText('Locker was just taken')).toBeOnTheScreen();
    expect(await getShipment({ merchant, shipment })).toEqual(shipment);
  });

  test('fails at once offline and sends nothing on reconnection', async () => {
    await openLockerStep(await createIncomingParcel());
    network.goOffline();

    await pressButton('Store in A2');
    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
    const refresh = network.holdNextResponse('GET /inventory');
    network.goOnline();
    await refresh.handled;

    expect(network.listRequests('POST /receive')).toEqual([]);
  });

  test.each([500, 'lost-response'])('retries with the same idempotency key after %s', async (failure) => {
    await openLockerStep(await createIncomingParcel());
    network.failNextRequest('POST /receive', failure);

    await pressButton('Store in A2');
    await pressButton('Retry');

    expect(await screen.findByText('Stored in A2')).toBeOnTheScreen();
    const keys = network.listRequests('POST /receive').map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  if (Platform.OS === 'android') {
    test('the back button returns from the lockers to the scanner', async () => {
      await openLockerStep(await createIncomingParcel());

      pressBackButton();

      expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
    });
  }
});
