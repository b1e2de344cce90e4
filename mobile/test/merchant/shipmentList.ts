import { screen, waitFor } from '@testing-library/react-native';
import { network, openTab, pressButton, pressControl, restartApp, server } from '../harness';
import {
  createMerchantWithShipments,
  expectListedOrders,
  openShipment,
  readAllStoredText,
  scrollToText,
  searchShipments,
  startMerchantApp,
  waitForPrintedPdf,
} from './steps';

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

  test('asks for more characters when a short search finds nothing', async () => {
    const { merchant } = await createMerchantWithShipments([{ orderRef: '#1001' }]);
    await startMerchantApp(merchant);

    await searchShipments('01');

    expect(await screen.findByText('Type at least 3 characters to search inside a number or name.')).toBeVisible();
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

  test("shows none of the previous merchant's shipments after a move to another one", async () => {
    const { merchant } = await createMerchantWithShipments(TWO_ORDERS);
    await startMerchantApp(merchant);
    await expectListedOrders(['#1002', '#1001']);
    const { id: merchantId } = await server.createMerchant('Zapatos Alba');
    await server.assignRoles({ contact: merchant.user.email, roles: ['merchant'], merchantId });

    await openTab('Settings');
    await waitFor(async () => expect(await readAllStoredText()).toContain('Zapatos Alba'));
    network.goOffline();
    await openTab('Shipments');

    await screen.findByText('Zapatos Alba');
    expect(screen.queryByText('Jordi Puig')).toBeNull();
    expect(await readAllStoredText()).not.toContain('Jordi Puig');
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
