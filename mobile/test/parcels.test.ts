import { formatCode } from '@cornerpost/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  createFakePushGateway,
  network,
  openLink,
  openTab,
  pressButton,
  restartApp,
  server,
  setAppState,
  signInThroughApp,
  startApp,
  stopApp,
} from './harness';

const PARCELS_STORAGE_KEY = 'user:query:["parcels"]';
const CODES_STORAGE_KEY = 'user:pickup-codes';

async function waitUntilCodeIsAcknowledged() {
  await waitFor(async () => expect(await AsyncStorage.getItem(CODES_STORAGE_KEY)).toContain('"isAcknowledged":true'));
}

/** Leaves the app on the Parcels tab, with the code cached and the detail not yet opened. */
async function startWithReadyParcel(parcelOptions = {}) {
  const parcel = await server.createReadyParcel(parcelOptions);
  const services = await startApp({ account: parcel.recipient });
  await waitUntilCodeIsAcknowledged();
  return { ...parcel, services };
}

async function openReadyParcel(parcelOptions) {
  const parcel = await startWithReadyParcel(parcelOptions);
  await pressButton('Show code');
  await screen.findByText(formatCode(parcel.code));
  return parcel;
}

async function startWithEmptyList(services) {
  const account = await server.signIn();
  await startApp({ account, services });
  await screen.findByText(/^No parcels yet/);
  return account;
}

describe('Parcels list', () => {
  test('groups parcels as Ready, On the way and Collected, each under its true status', async () => {
    const collected = await server.createReadyParcel();
    const recipientEmail = collected.recipient.user.email;
    await collected.operator.post('/handover', { code: collected.code });
    await server.advanceClock({ minutes: 1 });
    const merchant = await server.signInMerchant({ name: 'Zapatos Alba' });
    const cancelled = await server.createShipment({ merchant, recipientEmail });
    await merchant.post(`/shipments/${cancelled.id}/cancel`);
    await server.createShipment({ merchant, recipientEmail });
    await server.createStoredParcel({ recipientEmail });

    await startApp({ account: collected.recipient });

    const rows = await screen.findAllByLabelText(/, Papelería Girona$/);
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Librería Norte, Ready, Papelería Girona',
      'Zapatos Alba, Created, Papelería Girona',
      'Zapatos Alba, Cancelled, Papelería Girona',
      'Librería Norte, Collected, Papelería Girona',
    ]);
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Parcels',
      'Ready',
      'On the way',
      'Collected',
    ]);
  });

  test('counts ready parcels on the tab', async () => {
    await startWithReadyParcel();

    expect(await screen.findByLabelText('Parcels, 1 ready')).toBeVisible();
  });

  test('refreshes on pull', async () => {
    const { user } = await startWithEmptyList();
    const shipment = await server.createShipment({ recipientEmail: user.email });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(shipment.trackingNo)).toBeVisible();
  });

  test('refreshes when its tab gains focus', async () => {
    const { user } = await startWithEmptyList();
    await openTab('Settings');
    const shipment = await server.createShipment({ recipientEmail: user.email });

    await openTab('Parcels');

    expect(await screen.findByText(shipment.trackingNo)).toBeVisible();
  });

  test('refreshes on return to the foreground', async () => {
    const { user } = await startWithEmptyList();
    setAppState('background');
    const shipment = await server.createShipment({ recipientEmail: user.email });

    setAppState('active');

    expect(await screen.findByText(shipment.trackingNo)).toBeVisible();
  });

  test('repeats a read after a network error', async () => {
    network.failNextRequest('GET /parcels', 'network');

    await startWithEmptyList();

    expect(network.listRequests('GET /parcels')).toHaveLength(2);
  });

  test('gives up a read after the second network error', async () => {
    network.failNextRequest('GET /parcels', 'network');
    network.failNextRequest('GET /parcels', 'network');

    await startApp({ account: await server.signIn() });

    expect(await screen.findByText('Cannot reach Cornerpost')).toBeVisible();
  });

  test('loads on Retry after a server error', async () => {
    network.failNextRequest('GET /parcels', 500);
    await startApp({ account: await server.signIn() });

    await pressButton('Retry');

    expect(await screen.findByText(/^No parcels yet/)).toBeVisible();
  });
});

describe('Parcel detail', () => {
  test('encodes the pickup code in the QR', async () => {
    const { code } = await openReadyParcel();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(code);
  });

  test('shows that an ID is required', async () => {
    await openReadyParcel({ requireId: true });

    expect(screen.getByText('ID required')).toBeVisible();
  });

  test('shows the done and remaining steps of a parcel on the way', async () => {
    const shipment = await server.createShipment();
    await startApp({ account: await server.signIn(shipment.recipientEmail) });

    await pressButton(/^Librería Norte, Created/);

    expect(await screen.findByLabelText(/^Created, \w{3} \d+ \w{3}, \d\d:\d\d$/)).toBeVisible();
    expect(screen.getByLabelText('Ready to collect, Not yet')).toBeVisible();
  });

  test('changes to collected while it is open, without a push', async () => {
    const { operator, code } = await openReadyParcel();

    await operator.post('/handover', { code });

    expect(await screen.findByText('Parcel collected')).toBeVisible();
  });

  test('shares the code with the address and the deadline', async () => {
    await server.setClock('2049-01-08T10:00:00Z');
    const { code, services } = await openReadyParcel();

    await pressButton('Share code');

    expect(services.shareSheet.shareText.mock.calls[0][0].split('\n')).toEqual([
      `Cornerpost pickup code: ${formatCode(code)}`,
      'Parcel from Librería Norte',
      'Papelería Girona, Carrer de Girona 84, Barcelona',
      'Collect by Fri 22 Jan, 11:00',
    ]);
  });

  test('hands Directions to the maps app of the platform', async () => {
    const { services } = await openReadyParcel({ point: await server.createPoint({ name: 'Pan & Té (Gràcia)' }) });

    await pressButton('Directions');

    expect(services.linking.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=41.395400,2.169900',
        android: 'geo:41.395400,2.169900?q=41.395400,2.169900(Pan%20%26%20T%C3%A9%20Gr%C3%A0cia)',
      }),
    );
  });

  test('says so when the phone has no maps app', async () => {
    const { services } = await openReadyParcel();
    services.linking.openUrl.mockResolvedValue(false);

    await pressButton('Directions');

    expect(await screen.findByText('No maps app found')).toBeOnTheScreen();
  });

  test('keeps the display bright only while the QR is on screen', async () => {
    const { services } = await openReadyParcel();
    expect(services.display.isBright).toBe(true);

    await pressButton('Back');

    expect(services.display.isBright).toBe(false);
  });

  test('restores the brightness when the app leaves the foreground', async () => {
    const { services } = await openReadyParcel();

    setAppState('background');

    expect(services.display.isBright).toBe(false);
  });

  test("shows nothing for a link to someone else's parcel", async () => {
    const { shipment } = await server.createStoredParcel();
    await startWithEmptyList();

    openLink(`/parcel/${shipment.id}`);

    expect(await screen.findByText('Parcel not found')).toBeVisible();
  });

  test('recovers from a crash of the screen', async () => {
    const { services } = await startWithReadyParcel();
    jest.spyOn(services.display, 'keepBright').mockImplementationOnce(() => {
      throw new Error('Simulated crash');
    });
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    await pressButton('Show code').finally(() => errorLog.mockRestore());

    await pressButton('Try again');

    expect(await screen.findByText('Librería Norte')).toBeVisible();
  });
});

describe('pickup code retrieval', () => {
  test('does not acknowledge a code that could not be stored', async () => {
    const { recipient, shipment, code } = await server.createReadyParcel();
    const codeResponse = network.holdNextResponse(`POST /parcels/${shipment.id}/code`);
    await startApp({ account: recipient });
    await codeResponse.handled;
    const rejectWrite = () => Promise.reject(new Error('database or disk is full'));

    await AsyncStorage.setItem.withImplementation(rejectWrite, async () => {
      await codeResponse.release();
      await pressButton('Show code');
      await screen.findByText(formatCode(code));
      await stopApp();
    });
    await startApp();
    await pressButton('Show code');

    expect(await screen.findByText(formatCode(code))).toBeVisible();
  });

  test('asks again after a lost response', async () => {
    const { recipient, shipment, code } = await server.createReadyParcel();
    network.failNextRequest(`POST /parcels/${shipment.id}/code`, 'lost-response');
    await startApp({ account: recipient });
    await waitFor(() => expect(network.listRequests(`POST /parcels/${shipment.id}/code`)).toHaveLength(1));

    await restartApp();
    await pressButton('Show code');

    expect(await screen.findByText(formatCode(code))).toBeVisible();
  });

  test('recovers a damaged code through a new sign-in', async () => {
    const { recipient, code } = await startWithReadyParcel();
    await stopApp();
    await AsyncStorage.setItem(CODES_STORAGE_KEY, '{"codes":[{"co');
    await startApp();

    await pressButton('Show code');
    await pressButton('Sign in again');
    await signInThroughApp(recipient.user.email);
    await pressButton('Show code');

    expect(await screen.findByText(formatCode(code))).toBeVisible();
  });

  test('shows the new code after a contact correction has replaced it', async () => {
    const { recipient, shipment } = await startWithReadyParcel();
    const admin = await server.signInAdmin();
    await admin.put(`/admin/shipments/${shipment.id}/contact`, {
      recipientEmail: shipment.recipientEmail,
      recipientPhone: await server.generatePhone(),
    });
    const newCode = await server.retrievePickupCode(recipient, shipment.id);

    await pressButton('Show code');

    expect(await screen.findByText(formatCode(newCode))).toBeVisible();
  });

  test('removes the code from storage once the parcel is collected', async () => {
    const { operator, code } = await startWithReadyParcel();
    await operator.post('/handover', { code });

    await restartApp();

    await screen.findByLabelText(/^Librería Norte, Collected/);
    expect(await AsyncStorage.getItem(CODES_STORAGE_KEY)).toBe('{"codes":[]}');
  });
});

describe('offline', () => {
  test('acceptance check 9: after a restart in flight mode, a parcel never opened shows its code and last update', async () => {
    const { code } = await startWithReadyParcel();
    network.goOffline();
    await restartApp();

    await pressButton('Show code');

    expect(await screen.findByText(formatCode(code))).toBeVisible();
    expect(screen.getByText(/^Last updated (today|yesterday) at \d\d:\d\d$/)).toBeVisible();
  });

  test('keeps the list through repeated starts without a connection', async () => {
    await startWithReadyParcel();
    network.goOffline();

    await restartApp();
    await restartApp();

    expect(await screen.findByText('You are offline')).toBeVisible();
    expect(screen.getByText('Librería Norte')).toBeVisible();
  });

  test('keeps the list under a banner when a refresh fails', async () => {
    await startWithReadyParcel();
    network.failNextRequest('GET /parcels', 503);

    await restartApp();

    expect(await screen.findByText('Could not refresh')).toBeVisible();
    expect(screen.getByText('Librería Norte')).toBeVisible();
  });

  test('refreshes when the connection returns', async () => {
    const { user } = await startWithEmptyList();
    network.goOffline();
    const shipment = await server.createShipment({ recipientEmail: user.email });

    network.goOnline();

    expect(await screen.findByText(shipment.trackingNo)).toBeVisible();
  });

  test.each([
    ['is cut off', '{"data":{"items":[{"id'],
    ['has another shape', '{"data":{"items":[{"id":7}]},"updatedAt":1,"isPinned":true,"characterCount":20}'],
  ])('starts when the cached list %s', async (_description, storedValue) => {
    await startWithReadyParcel();
    await stopApp();
    await AsyncStorage.setItem(PARCELS_STORAGE_KEY, storedValue);

    await startApp();

    expect(await screen.findByText('Librería Norte')).toBeVisible();
  });
});

describe('push', () => {
  test('registers the device token with the server', async () => {
    await startWithEmptyList({ pushGateway: createFakePushGateway('device-token-1') });

    await waitFor(() =>
      expect(network.listRequests('PUT /me/push-token')).toMatchObject([{ body: { token: 'device-token-1' } }]),
    );
  });

  test('shows a parcel and a snackbar on a ready message', async () => {
    const pushGateway = createFakePushGateway();
    const { user } = await startWithEmptyList({ pushGateway });
    const { shipment } = await server.createStoredParcel({ recipientEmail: user.email });

    act(() => pushGateway.emitMessage({ kind: 'ready', shipmentId: shipment.id }));

    expect(screen.getByText('A parcel is ready to collect')).toBeOnTheScreen();
    expect(await screen.findByText('Show code')).toBeVisible();
  });

  test('replaces the open code on a delivered message', async () => {
    const { operator, shipment, code, services } = await openReadyParcel();
    await operator.post('/handover', { code });

    act(() => services.pushGateway.emitMessage({ kind: 'delivered', shipmentId: shipment.id }));

    expect(await screen.findByText('Parcel collected')).toBeVisible();
    expect(screen.queryByText(formatCode(code))).toBeNull();
  });
});
