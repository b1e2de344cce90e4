import { act, fireEvent, screen } from '@testing-library/react-native';
import { network, openKeyboard, openTab, pressButton, pressControl, server, typeText } from '../harness';
import {
  choosePoint,
  createMerchantWithShipments,
  createNamedPoint,
  fetchShipments,
  fillShipmentForm,
  openShipmentForm,
  startMerchantApp,
  submitShipmentForm,
  waitForPrintedPdf,
} from './steps';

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

  test('hides the failure banner while the keyboard is open', async () => {
    const { point } = await openShipmentForm();
    await fillShipmentForm(point);
    network.failNextRequest('POST /shipments', 'network');
    await pressButton('Create shipment');
    await screen.findByText('Cannot reach Cornerpost');

    openKeyboard();

    expect(screen.queryByText('Cannot reach Cornerpost')).toBeNull();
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

  describe('edited after a lost response', () => {
    async function submitEditAfterLostResponse() {
      const { merchant, point } = await openShipmentForm();
      await fillShipmentForm(point);
      network.failNextRequest('POST /shipments', 'lost-response');
      await pressButton('Create shipment');
      await screen.findByText('Cannot reach Cornerpost');
      await typeText('Order reference', '#1043');
      await pressButton('Create shipment');
      await screen.findByText('Already created, without your changes');
      return merchant;
    }

    test('creates no duplicate', async () => {
      const merchant = await submitEditAfterLostResponse();

      expect(await fetchShipments(merchant)).toMatchObject([{ orderRef: '#1042' }]);
    });

    test('creates the edited shipment on the next attempt', async () => {
      const merchant = await submitEditAfterLostResponse();

      await submitShipmentForm();

      expect(await fetchShipments(merchant)).toMatchObject([{ orderRef: '#1043' }, { orderRef: '#1042' }]);
    });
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

  test('the back button clears the search before it closes the point picker', async () => {
    await startMerchantApp(await server.signInMerchant());
    await openTab('New');
    await pressButton('Choose pickup point');
    await typeText('Search by name, street or city', 'malaga');

    fireEvent(screen.getByLabelText('Choose a pickup point'), 'requestClose');

    expect(screen.getByLabelText('Search by name, street or city')).toHaveDisplayValue('');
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
