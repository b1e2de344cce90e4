import { screen, waitFor } from '@testing-library/react-native';
import { network, openLink, pressButton, server } from '../harness';
import {
  createMerchantWithShipments,
  fetchShipments,
  openShipment,
  startMerchantApp,
  waitForPrintedPdf,
} from './steps';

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
