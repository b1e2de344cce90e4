import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { network, openLink, openTab, pressButton, pressControl, restartApp, server, typeText } from './harness';
import {
  choosePoint,
  createMerchantWithShipments,
  createNamedPoint,
  expectListedOrders,
  fetchShipments,
  fillShipmentForm,
  openApiAccess,
  openShipment,
  openShipmentForm,
  readAllStoredText,
  scrollToText,
  searchShipments,
  startMerchantApp,
  submitShipmentForm,
  waitForPrintedPdf,
} from './merchantSteps';

describe('New shipment', () => {
  test('acceptance check 2: a shipment to an e-mail gets a tracking number, status created and a printed label', async () => {
    const { merchant, point, printer } = await openShipmentForm();
    await fillShipmentForm(point);

    await submitShipmentForm();
    await pressButton('Print label');

    const [shipment] = await fetchShipments(merchant);
    const { trackingNo } = shipment;
    expect(shipment).toMatchObject({ status: 'created', pointId: point.id, recipientEmail: 'marta@example.com' });
    expect(screen.getByText(trackingNo)).toBeVisible();
    expect(screen.getByText('Created')).toBeVisible();
    expect(await server.decodeLabelBarcodes(await waitForPrintedPdf(printer))).toEqual({
      code128: trackingNo,
      qrCode: trackingNo,
    });
  });

  test('sends the chosen size and ID requirement', async () => {
    const { merchant, point } = await openShipmentForm();
    await fillShipmentForm(point);
    await pressControl('radio', 'L');
    await pressControl('switch', 'Require ID');

    await submitShipmentForm();

    expect(await fetchShipments(merchant)).toMatchObject([{ size: 'L', requireId: true }]);
  });

  test('accepts a phone number alone, as people type it', async () => {
    const { merchant, point } = await openShipmentForm();
    await pressButton('Add phone');
    await fillShipmentForm(point, { 'E-mail': '', Phone: '0034 612-34-56-78' });

    await submitShipmentForm();

    expect(await fetchShipments(merchant)).toMatchObject([{ recipientPhone: '+34612345678', recipientEmail: null }]);
  });

  test('names every missing value and sends nothing', async () => {
    await openShipmentForm();

    await pressButton('Create shipment');

    expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
      'Enter a name',
      "Enter the recipient's e-mail or phone number",
      'Enter an order reference',
      'Choose a pickup point',
    ]);
    expect(network.listRequests('POST /shipments')).toEqual([]);
  });

  test('refuses an order reference of 41 characters instead of cutting it', async () => {
    await openShipmentForm();
    await typeText('Order reference', '9'.repeat(41));

    await pressButton('Create shipment');

    expect(await screen.findByText('Use at most 40 characters')).toBeVisible();
  });

  test('clears the missing-contact error once a phone number is typed', async () => {
    await openShipmentForm();
    await pressButton('Create shipment');
    await screen.findByText("Enter the recipient's e-mail or phone number");

    await pressButton('Add phone');
    await typeText('Phone', '+34612345678');

    expect(screen.queryByText("Enter the recipient's e-mail or phone number")).toBeNull();
  });

  test('asks for another point when the chosen one was deactivated', async () => {
    const { merchant, point } = await openShipmentForm();
    const otherPoint = await createNamedPoint();
    await fillShipmentForm(point);
    await (await server.signInAdmin()).patch(`/admin/points/${point.id}`, { active: false });

    await pressButton('Create shipment');
    await screen.findByText('This point is not taking parcels. Choose another one.');
    await choosePoint(otherPoint);
    await submitShipmentForm();

    expect(await fetchShipments(merchant)).toMatchObject([{ pointId: otherPoint.id, orderRef: '#1042' }]);
  });

  test('says so when the merchant is inactive', async () => {
    const { merchant, point } = await openShipmentForm();
    await fillShipmentForm(point);
    await (await server.signInAdmin()).patch(`/admin/merchants/${merchant.user.merchantId}`, { active: false });

    await pressButton('Create shipment');

    expect(await screen.findByText('Merchant account is paused')).toBeVisible();
  });

  test('refuses to create offline, and queues nothing', async () => {
    const { merchant, point } = await openShipmentForm();
    await fillShipmentForm(point);
    network.goOffline();

    await pressButton('Create shipment');
    await screen.findByText('Connection needed');
    network.goOnline();

    expect(await fetchShipments(merchant)).toEqual([]);
    expect(network.listRequests('POST /shipments')).toEqual([]);
  });

  test('sends one request for a double tap', async () => {
    const { point } = await openShipmentForm();
    await fillShipmentForm(point);
    const button = screen.getByRole('button', { name: 'Create shipment' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Shipment created');
    expect(network.listRequests('POST /shipments')).toHaveLength(1);
  });

  test('creates one shipment when a lost response is retried', async () => {
    const { merchant, point } = await openShipmentForm();
    await fillShipmentForm(point);
    network.failNextRequest('POST /shipments', 'lost-response');

    await pressButton('Create shipment');
    await pressButton('Retry');

    await screen.findByText('Shipment created');
    expect(await fetchShipments(merchant)).toMatchObject([{ recipientName: 'Marta García', orderRef: '#1042' }]);
  });

  test('creates a second shipment when the same values are entered again', async () => {
    const { merchant, point } = await openShipmentForm();
    await fillShipmentForm(point);
    await submitShipmentForm();

    await pressButton('Create another');
    await fillShipmentForm(point);
    await submitShipmentForm();

    expect(await fetchShipments(merchant)).toHaveLength(2);
  });

  test('lists the most recently used points first, each once', async () => {
    const bazar = await server.createPoint({ name: 'Tienda Bazar' });
    const flores = await server.createPoint({ name: 'Tienda Flores' });
    const { merchant } = await createMerchantWithShipments([{ point: bazar }, { point: flores }, { point: flores }]);
    await startMerchantApp(merchant);
    await openTab('New');

    await pressButton('Choose pickup point');

    await screen.findByText('Recent');
    const [firstName, secondName] = screen.getAllByText(/^(Tienda|Quiosco|Papelería) /);
    expect(firstName).toHaveTextContent('Tienda Flores');
    expect(secondName).toHaveTextContent('Tienda Bazar');
  });
});

describe('Shipments', () => {
  const TWO_ORDERS = [
    { orderRef: '#1001', recipientName: 'Łucja Núñez' },
    { orderRef: '#1002', recipientName: 'Jordi Puig' },
  ];

  test('leads from the empty list to the form', async () => {
    await startMerchantApp(await server.signInMerchant());
    await screen.findByText('No shipments yet');

    await pressButton('New shipment');

    expect(await screen.findByLabelText('Recipient name')).toBeVisible();
  });

  test('filters by status', async () => {
    const { merchant, shipments } = await createMerchantWithShipments(TWO_ORDERS);
    await merchant.post(`/shipments/${shipments[0].id}/dispatch`);
    await startMerchantApp(merchant);
    await expectListedOrders(['#1002', '#1001']);

    await pressControl('radio', 'In transit');

    await expectListedOrders(['#1001']);
  });

  test('shows every shipment again after a search without matches', async () => {
    const { merchant } = await createMerchantWithShipments(TWO_ORDERS);
    await startMerchantApp(merchant);
    await searchShipments('nobody & 100%');

    await pressButton('Show all shipments');

    await expectListedOrders(['#1002', '#1001']);
  });

  test('prints labels that were selected across searches as one PDF', async () => {
    const { merchant, shipments } = await createMerchantWithShipments([...TWO_ORDERS, { orderRef: '#1003' }]);
    const { printer } = await startMerchantApp(merchant);
    await pressButton('Select labels to print');
    await pressControl('checkbox', /#1001/);
    await searchShipments('jordi');
    await expectListedOrders(['#1002']);
    await pressControl('checkbox', /#1002/);

    await pressButton('Print 2 labels');

    expect(await server.readLabelPages(await waitForPrintedPdf(printer))).toMatchObject([
      { lines: expect.arrayContaining([shipments[0].trackingNo]) },
      { lines: expect.arrayContaining([shipments[1].trackingNo]) },
    ]);
  });

  test('leaves a cancelled shipment out of Select all', async () => {
    const { merchant, shipments } = await createMerchantWithShipments(TWO_ORDERS);
    await merchant.post(`/shipments/${shipments[0].id}/cancel`);
    await startMerchantApp(merchant);
    await pressButton('Select labels to print');

    await pressButton('Select all');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/#1002/);
  });

  test('removes leftover label files at startup', async () => {
    const { printer } = await startMerchantApp(await server.signInMerchant());

    expect(printer.removeLeftoverFiles).toHaveBeenCalledTimes(1);
  });

  describe('after a cold start offline', () => {
    beforeEach(async () => {
      const { merchant } = await createMerchantWithShipments(TWO_ORDERS);
      await startMerchantApp(merchant);
      await expectListedOrders(['#1002', '#1001']);
      network.goOffline();
      await restartApp();
    });

    test('shows the cached list with its age', async () => {
      await expectListedOrders(['#1002', '#1001']);
      expect(screen.getByText(/^Last updated \w+ at \d\d:\d\d$/)).toBeVisible();
    });

    test('searches the cached list, ignoring case and accents', async () => {
      await searchShipments('NUNEZ');

      await expectListedOrders(['#1001']);
    });

    test('opens a shipment that was never opened', async () => {
      await openShipment({ orderRef: '#1001' });

      expect(screen.getByText('Carrer de Girona 84, Barcelona')).toBeVisible();
    });
  });

  describe('with more than one page', () => {
    let merchant;

    // These tests only read, so they share the 101 shipments.
    beforeAll(async () => {
      const newerOrders = Array.from({ length: 100 }, (_, index) => ({ orderRef: `#${2001 + index}` }));
      ({ merchant } = await createMerchantWithShipments([TWO_ORDERS[0], ...newerOrders]));
    });

    beforeEach(async () => {
      await startMerchantApp(merchant);
      await screen.findByText(/^#2100/);
    });

    test('loads the next page at the end of the list, and does not store it', async () => {
      expect(await scrollToText('Łucja Núñez')).toBeVisible();
      expect(await readAllStoredText()).not.toContain('Łucja Núñez');
    });

    test('retries a next page that failed', async () => {
      network.failNextRequest('GET /shipments', 500);
      await scrollToText('Something went wrong');

      await pressButton('Retry');

      expect(await screen.findByText('Łucja Núñez')).toBeVisible();
    });

    test('finds a shipment beyond the first page', async () => {
      await searchShipments('lucja');

      await expectListedOrders(['#1001']);
    });

    test('says that an offline search covers only the newest shipments', async () => {
      network.goOffline();

      await searchShipments('lucja');

      expect(await screen.findByText('Only your 100 newest shipments are saved on this phone.')).toBeVisible();
    });
  });
});

describe('Shipment detail', () => {
  async function openCreatedShipment() {
    const { merchant, point, shipments } = await createMerchantWithShipments([{}]);
    const services = await startMerchantApp(merchant);
    await openShipment(shipments[0]);
    return { merchant, point, shipment: shipments[0], ...services };
  }

  async function openCancelDialog() {
    await pressButton('Cancel shipment');
    await screen.findByText('Cancel this shipment?');
  }

  test('acceptance check 7: an in-transit shipment is cancelled', async () => {
    const { merchant, shipments } = await createMerchantWithShipments([{}]);
    await merchant.post(`/shipments/${shipments[0].id}/dispatch`);
    await startMerchantApp(merchant);
    await openShipment(shipments[0]);

    await openCancelDialog();
    await pressButton('Cancel shipment');

    expect(await screen.findByLabelText(/^Cancelled, /)).toBeVisible();
    expect(await fetchShipments(merchant)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('acceptance check 7: a ready shipment has no Cancel action', async () => {
    const merchant = await server.signInMerchant();
    const { shipment } = await server.createStoredParcel({ merchant });
    await startMerchantApp(merchant);

    await openShipment(shipment);

    expect(screen.getByText('Ready')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
  });

  test('keeps the shipment when the confirmation is declined', async () => {
    const { merchant } = await openCreatedShipment();
    await openCancelDialog();

    await pressButton('Keep it');

    expect(await fetchShipments(merchant)).toMatchObject([{ status: 'created' }]);
  });

  test('shows the new status when the parcel arrived during the confirmation', async () => {
    const { point, shipment } = await openCreatedShipment();
    await openCancelDialog();
    const operator = await server.signInOperator({ point });
    await operator.post('/receive', { trackingNo: shipment.trackingNo, lockerId: point.lockerIds.A3 });

    await pressButton('Cancel shipment');

    expect(await screen.findByText('Ready')).toBeVisible();
    expect(screen.queryByText('Cancel this shipment?')).toBeNull();
  });

  test('marks a shipment dispatched, which the list then shows', async () => {
    await openCreatedShipment();

    await pressButton('Mark dispatched');
    await waitFor(() => expect(screen.queryByText('Mark dispatched')).not.toBeOnTheScreen());
    await pressButton('Back');

    expect(await screen.findByLabelText('Marta García, #1042, Papelería Girona, In transit')).toBeVisible();
  });

  test('shares the public tracking link', async () => {
    const { shipment, shareSheet } = await openCreatedShipment();

    await pressButton('Share tracking');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      `Track your order #1042 to Papelería Girona: ${shipment.trackingUrl}`,
    );
  });

  test('prints the label when a failed download is retried', async () => {
    const { shipment, printer } = await openCreatedShipment();
    network.failNextRequest(`GET /labels/${shipment.trackingNo}`, 500);

    await pressButton('Print label');
    await pressButton('Retry');

    expect(await server.decodeLabelBarcodes(await waitForPrintedPdf(printer))).toMatchObject({
      code128: shipment.trackingNo,
    });
  });

  test('reports a print sheet that fails', async () => {
    const { printer } = await openCreatedShipment();
    printer.printPdf.mockResolvedValue(false);

    await pressButton('Print label');

    expect(await screen.findByText('Could not print. Try again.')).toBeOnTheScreen();
  });

  test('explains a recipient whose account was deleted', async () => {
    const { merchant, shipments } = await createMerchantWithShipments([{}]);
    await (await server.signIn(shipments[0].recipientEmail)).delete('/me');
    await startMerchantApp(merchant);

    await openShipment(shipments[0]);

    expect(screen.getByText('Name removed')).toBeVisible();
    expect(screen.getByText('The recipient had their personal data erased.')).toBeVisible();
  });

  test("answers a link to another merchant's shipment with Not found", async () => {
    const otherShipment = await server.createShipment();
    await startMerchantApp(await server.signInMerchant());

    await openLink(`/shipment/${otherShipment.id}`);

    expect(await screen.findByText('Not found')).toBeVisible();
  });
});

describe('API access', () => {
  // The test server's webhook sender is a fake, so nothing is sent to this address.
  const ENDPOINT_URL = 'https://shop.example/hooks';

  async function addEndpoint(url) {
    await pressButton('Add endpoint');
    await typeText('Endpoint address', url);
    await pressButton('Add');
  }

  async function copySecret(clipboard) {
    await pressButton('Copy');
    return clipboard.copyText.mock.lastCall[0];
  }

  async function signInMerchantWithEndpoint() {
    const merchant = await server.signInMerchant();
    await merchant.post('/webhook-endpoints', { url: ENDPOINT_URL });
    return merchant;
  }

  test('copies a new key that the API accepts', async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());

    await pressButton('Create key');

    expect(await server.sendRequest(await copySecret(clipboard), 'get', '/shipments')).toMatchObject({ status: 200 });
  });

  test('keeps a new key neither on screen after Done nor in storage', async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());
    await pressButton('Create key');
    const key = await copySecret(clipboard);

    await pressButton('Done');

    await screen.findByText(`Key ending in ${key.slice(-4)}`);
    expect(screen.queryByText(key)).toBeNull();
    expect(await readAllStoredText()).not.toContain(key);
  });

  test('revokes a key', async () => {
    const merchant = await server.signInMerchant();
    const { key, lastFour } = (await merchant.post('/api-keys')).body;
    await openApiAccess(merchant);

    await pressButton(`Revoke key ending in ${lastFour}`);
    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText(`Key ending in ${lastFour}`)).not.toBeOnTheScreen());
    expect(await server.sendRequest(key, 'get', '/shipments')).toMatchObject({ status: 401 });
  });

  test("shows a new endpoint's signing secret without storing it", async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());

    await addEndpoint(ENDPOINT_URL);

    await screen.findByText('Nothing sent yet');
    expect(await copySecret(clipboard)).toMatch(/^whsec_/);
    expect(await readAllStoredText()).not.toContain('whsec_');
  });

  test("shows the server's refusal of an address beside the field, and keeps the text", async () => {
    await openApiAccess(await server.signInMerchant());
    const localUrl = (await server.getUrl()).replace('http:', 'https:');

    await addEndpoint(localUrl);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a public address/);
    expect(screen.getByLabelText('Endpoint address')).toHaveDisplayValue(localUrl);
  });

  test('shows a successful last delivery', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await server.createShipment({ merchant });
    await server.runDueJobs();

    await openApiAccess(merchant);

    expect(screen.getByText('Last delivery succeeded')).toBeVisible();
  });

  test('shows why the last delivery failed', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await server.queryRows('update webhook_endpoints set last_delivery = $1 where merchant_id = $2', [
      { at: new Date(), statusCode: 503, error: 'HTTP 503' },
      merchant.user.merchantId,
    ]);

    await openApiAccess(merchant);

    expect(screen.getByText('Last delivery failed: HTTP 503')).toBeVisible();
  });

  test('removes an endpoint', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await openApiAccess(merchant);

    await pressButton(`Remove ${ENDPOINT_URL}`);
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText(ENDPOINT_URL)).not.toBeOnTheScreen());
    expect((await merchant.get('/webhook-endpoints')).body.items).toEqual([]);
  });

  test("copies an embed snippet that loads the app's own server", async () => {
    const { apiUrl, clipboard } = await openApiAccess(await server.signInMerchant());

    await pressButton('Copy snippet');

    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining(`<script src="${apiUrl}/embed.js"`));
  });
});
