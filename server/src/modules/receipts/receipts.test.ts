import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const { createPoint, createShipment, createStoredParcel, signInAdmin, signInMerchant, signInOperator } =
  await setUpTestServer();

async function createIncomingParcel(pointOptions = {}) {
  const [point, merchant] = await Promise.all([createPoint(pointOptions), signInMerchant()]);
  const [operator, shipment] = await Promise.all([
    signInOperator({ point }),
    createShipment({ point, merchant, size: 'M' }),
  ]);
  return {
    point,
    merchant,
    operator,
    shipment,
    receipt: { trackingNo: shipment.trackingNo, lockerId: point.lockerIds.A3 },
  };
}

describe('lookup', () => {
  test('shows initials, and neither name nor contact', async () => {
    const { operator, receipt } = await createIncomingParcel();

    expect((await operator.post('/receive/lookup', receipt)).body).toEqual({
      trackingNo: receipt.trackingNo,
      recipientInitials: 'MG',
      merchantName: 'Librería Norte',
      size: 'M',
      freeLockers: expect.any(Array),
    });
  });

  test('lists the free lockers that fit, smallest first and in natural order', async () => {
    const { point, operator, receipt } = await createIncomingParcel({
      lockerSizes: { A0: 'L', A1: 'M', A10: 'M', A2: 'M', A3: 'S' },
    });
    await createStoredParcel({ point, operator });

    const { body } = await operator.post('/receive/lookup', receipt);

    expect(body.freeLockers.map(({ label }) => label)).toEqual(['A2', 'A10', 'A0']);
  });

  test('ignores case, spaces and hyphens in a typed number', async () => {
    const { operator, shipment } = await createIncomingParcel();
    const trackingNo = ` ${shipment.trackingNo.slice(0, 5)}-${shipment.trackingNo.slice(5)}\n`.toLowerCase();

    expect((await operator.post('/receive/lookup', { trackingNo })).body.trackingNo).toBe(shipment.trackingNo);
  });

  test('reports that no locker fits', async () => {
    const { operator, receipt } = await createIncomingParcel({ lockerSizes: { A3: 'S' } });

    expect(await operator.post('/receive/lookup', receipt)).toMatchObject({
      status: 409,
      body: { code: 'no_free_locker' },
    });
  });
});

describe.each(['/receive/lookup', '/receive'])('%s', (path) => {
  test('rejects an unknown label', async () => {
    const { operator, receipt } = await createIncomingParcel();

    expect(await operator.post(path, { ...receipt, trackingNo: 'ZZZZZZZZZZ' })).toMatchObject({
      status: 404,
      body: { code: 'unknown_label' },
    });
  });

  test("rejects another point's label without revealing its status", async () => {
    const { shipment } = await createStoredParcel();
    const { operator, receipt } = await createIncomingParcel();

    const { body } = await operator.post(path, { ...receipt, trackingNo: shipment.trackingNo });

    expect(body).toEqual({ code: 'point_mismatch', message: expect.any(String), requestId: expect.any(String) });
  });

  test('rejects a cancelled shipment', async () => {
    const { merchant, operator, shipment, receipt } = await createIncomingParcel();
    await merchant.post(`/shipments/${shipment.id}/cancel`);

    expect((await operator.post(path, receipt)).body).toMatchObject({ code: 'invalid_status', status: 'cancelled' });
  });

  test('names the locker of a parcel that is already stored', async () => {
    const { operator, receipt } = await createIncomingParcel();
    await operator.post('/receive', receipt);

    expect((await operator.post(path, receipt)).body).toMatchObject({
      code: 'invalid_status',
      status: 'ready',
      lockerLabel: 'A3',
    });
  });
});

describe('receipt', () => {
  test('stores the parcel in the chosen locker', async () => {
    const { operator, shipment, receipt } = await createIncomingParcel();

    expect((await operator.post('/receive', receipt)).body).toEqual({
      shipmentId: shipment.id,
      status: 'ready',
      lockerLabel: 'A3',
    });
  });

  test('records transit for a shipment that was never dispatched', async () => {
    const { merchant, operator, shipment, receipt } = await createIncomingParcel();
    await operator.post('/receive', receipt);

    const { body } = await merchant.get(`/shipments/${shipment.id}`);

    expect(body.events.map(({ type }) => type)).toEqual(['created', 'in_transit', 'received', 'ready']);
  });

  test('rejects a locker that is too small', async () => {
    const { point, operator, receipt } = await createIncomingParcel();

    expect((await operator.post('/receive', { ...receipt, lockerId: point.lockerIds.A1 })).body.code).toBe(
      'locker_too_small',
    );
  });

  test("answers 404 for another point's locker", async () => {
    const { operator, receipt } = await createIncomingParcel();
    const otherPoint = await createPoint();

    expect((await operator.post('/receive', { ...receipt, lockerId: otherPoint.lockerIds.A3 })).status).toBe(404);
  });

  test('still works at a point that was deactivated after the shipment was created', async () => {
    const { point, operator, receipt } = await createIncomingParcel();
    await (await signInAdmin()).patch(`/admin/points/${point.id}`, { active: false });

    expect((await operator.post('/receive', receipt)).status).toBe(200);
  });
});
