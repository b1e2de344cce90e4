import { screen, waitFor } from '@testing-library/react-native';
import { network, openTab, pressButton, server, typeText } from '../harness';
import { scanBarcode } from '../harness/fakeCamera';
import {
  advanceDeviceClock,
  getInventoryItems,
  listNotices,
  openHeldParcel,
  sendWrongCodes,
  startOperatorApp,
  typePickupCode,
} from './steps';

async function openVerifyId({ operator, shipment, code }) {
  await sendWrongCodes({ operator, code, shipmentId: shipment.id });
  await startOperatorApp(operator);
  await openHeldParcel(shipment);
  await pressButton('Verify ID');
}

describe('wrong codes', () => {
  test('acceptance check 5: after five wrong codes, further entries are refused', async () => {
    const { operator, code } = await server.createReadyParcel();
    const wrongCode = await server.getWrongCode(code);
    const { haptics } = await startOperatorApp(operator, 'Hand over');
    for (const text of ['4 tries left.', '3 tries left.', '2 tries left.', '1 try left.', 'Locked – verify ID']) {
      await typePickupCode(wrongCode);
      await screen.findByText(text);
    }

    await typePickupCode(code);

    await waitFor(() => expect(haptics.playError).toHaveBeenCalledTimes(6));
    expect(await screen.findByText('Locked – verify ID')).toBeOnTheScreen();
  });

  test('a wrong QR costs one try, whether it stays in view or comes back', async () => {
    const { operator, code } = await server.createReadyParcel();
    const wrongCode = await server.getWrongCode(code);
    await startOperatorApp(operator, 'Hand over');
    await scanBarcode(wrongCode);
    await screen.findByText('4 tries left.');

    await scanBarcode(wrongCode, { frameCount: 20 });
    advanceDeviceClock(5000);
    await scanBarcode(wrongCode);

    expect(await screen.findByText('This is the same wrong code')).toBeOnTheScreen();
    expect(network.listRequests('POST /handover/lookup')).toHaveLength(1);
  });

  test('leaving the tab clears the selected parcel', async () => {
    const { point, operator, shipment } = await server.createReadyParcel();
    const otherParcel = await server.createReadyParcel({ point, operator });
    await startOperatorApp(operator);
    await openHeldParcel(shipment);
    await pressButton('Hand over');
    await screen.findByLabelText('Clear selected parcel');

    await openTab('Receive');
    await openTab('Hand over');
    await typePickupCode(otherParcel.code);

    expect(await screen.findByLabelText('Locker A3')).toBeOnTheScreen();
  });

  test.each(['Clear selected parcel', /Check all parcels$/])(
    'another parcel’s QR works right after %s',
    async (buttonName) => {
      const { point, operator, shipment } = await server.createReadyParcel();
      const otherParcel = await server.createReadyParcel({ point, operator });
      await startOperatorApp(operator);
      await openHeldParcel(shipment);
      await pressButton('Hand over');
      await scanBarcode(otherParcel.code);
      await screen.findByText('Wrong code');

      await pressButton(buttonName);
      await scanBarcode(otherParcel.code);

      expect(await screen.findByLabelText('Locker A3')).toBeOnTheScreen();
    },
  );
});

describe('Verify ID', () => {
  test('leads a locked operator back to code entry', async () => {
    const { operator, shipment, code } = await server.createReadyParcel();
    await sendWrongCodes({ operator, code });
    await startOperatorApp(operator, 'Hand over');
    await scanBarcode(code);

    await pressButton('Verify ID');
    await pressButton(new RegExp(shipment.trackingNo));
    await typeText('Document number', '12345678Z');
    await pressButton('Name matches, unlock');
    await screen.findByLabelText('Clear selected parcel');
    await scanBarcode(code);

    expect(await screen.findByLabelText('Confirm hand-over')).toBeEnabled();
  });

  test('unlocks a locked parcel', async () => {
    const parcel = await server.createReadyParcel();
    await openVerifyId(parcel);

    await typeText('Document number', '12345678Z');
    await pressButton('Name matches, unlock');

    expect(await screen.findByLabelText('Pickup code')).toBeOnTheScreen();
    expect(await getInventoryItems(parcel.operator)).toMatchObject([{ isLocked: false }]);
  });

  test('needs the document number', async () => {
    await openVerifyId(await server.createReadyParcel());

    await pressButton('Name matches, unlock');

    expect(await screen.findByText('Enter the document number')).toBeOnTheScreen();
  });

  test('refers to the printed label when the recipient has deleted their account', async () => {
    const parcel = await server.createReadyParcel();
    await parcel.recipient.delete('/me');

    await openVerifyId(parcel);

    expect(await screen.findByText('The name on the label')).toBeOnTheScreen();
  });

  test('can resend the notice', async () => {
    const parcel = await server.createReadyParcel();
    await server.advanceClock({ hours: 1 });
    await openVerifyId(parcel);

    await pressButton('Resend notice');

    expect(await screen.findByText('The notice is on its way')).toBeOnTheScreen();
    expect(await listNotices(parcel.shipment, 'ready')).toHaveLength(2);
  });
});
