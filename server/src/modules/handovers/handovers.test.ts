import { describe, expect, test } from 'vitest';
import { createTestImage, setUpTestServer } from '../../../test/suite';

const { clock, createPoint, createReadyParcel, createStoredParcel, signInOperator } = await setUpTestServer();
const jpeg = await createTestImage().jpeg().toBuffer();
const png = await createTestImage().png().toBuffer();

describe('lookup', () => {
  test('shows the parcel and its locker, and no contact', async () => {
    const { operator, shipment, code } = await createReadyParcel();

    expect((await operator.post('/handover/lookup', { code })).body).toEqual({
      shipmentId: shipment.id,
      trackingNo: shipment.trackingNo,
      recipientName: 'Marta García',
      merchantName: 'Librería Norte',
      lockerLabel: 'A2',
      requireId: false,
      otherParcelCount: 0,
    });
  });

  test("counts the same recipient's other parcels at this point only", async () => {
    const { point, operator, shipment, code } = await createReadyParcel();
    await createStoredParcel({ point, operator, recipientEmail: shipment.recipientEmail });
    await createStoredParcel({ point, operator });
    await createStoredParcel({ recipientEmail: shipment.recipientEmail });

    expect((await operator.post('/handover/lookup', { code })).body.otherParcelCount).toBe(1);
  });

  test("treats another point's code as wrong", async () => {
    const { code } = await createReadyParcel();
    const otherOperator = await signInOperator({ point: await createPoint() });

    expect((await otherOperator.post('/handover/lookup', { code })).body.code).toBe('invalid_pickup_code');
  });

  test("answers 404 for another point's parcel", async () => {
    const { shipment, code } = await createReadyParcel();
    const otherOperator = await signInOperator({ point: await createPoint() });

    expect((await otherOperator.post('/handover/lookup', { code, shipmentId: shipment.id })).status).toBe(404);
  });
});

describe('hand-over', () => {
  test('delivers the parcel', async () => {
    const { operator, recipient, code } = await createReadyParcel();

    await operator.post('/handover', { code });

    expect((await recipient.get('/parcels')).body.items).toMatchObject([{ status: 'delivered' }]);
  });

  test('frees the locker', async () => {
    const { operator, code } = await createReadyParcel();

    await operator.post('/handover', { code });

    expect((await operator.get('/inventory')).body.freeLockers).toHaveLength(5);
  });

  test('works after the deadline until the parcel is released', async () => {
    const { operator, code } = await createReadyParcel();
    clock.advance({ days: 20 });

    expect((await operator.post('/handover', { code })).body.status).toBe('delivered');
  });

  test('delivers a parcel that requires ID when given a photo and a number', async () => {
    const { operator, code } = await createReadyParcel({ requireId: true });

    const { body } = await operator.post('/handover', { code, idNumber: '12345678Z', photo: jpeg.toString('base64') });

    expect(body.status).toBe('delivered');
  });

  test.each([
    ['no photo', '12345678Z', undefined, 'id_required'],
    ['a blank document number', ' ', jpeg, 'id_required'],
    ['a truncated JPEG', '12345678Z', jpeg.subarray(0, jpeg.length / 2), 'invalid_photo'],
    ['a PNG', '12345678Z', png, 'invalid_photo'],
    ['a photo one byte over 1.5 MB', '12345678Z', Buffer.concat([jpeg], 1_500_001), 'payload_too_large'],
    ['a photo of 3 MB', '12345678Z', Buffer.concat([jpeg], 3_000_000), 'payload_too_large'],
  ])('refuses %s and leaves the parcel ready', async (_, idNumber, photo, expectedCode) => {
    const { operator, recipient, code } = await createReadyParcel({ requireId: true });

    const { body } = await operator.post('/handover', { code, idNumber, photo: photo?.toString('base64') });

    expect(body.code).toBe(expectedCode);
    expect((await recipient.get('/parcels')).body.items).toMatchObject([{ status: 'ready' }]);
  });
});
