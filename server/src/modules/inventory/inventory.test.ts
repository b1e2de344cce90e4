import { expect, test } from 'vitest';
import { setUpTestServer, START_TIME } from '../../../test/suite';

const { clock, createPoint, createReadyParcel, createStoredParcel, signInOperator } = await setUpTestServer();

test("lists only the own point's parcels, with locker and age and no contact", async () => {
  await createStoredParcel();
  const { operator, shipment } = await createStoredParcel();
  clock.advance({ hours: 71 });

  expect((await operator.get('/inventory')).body.items).toEqual([
    {
      shipmentId: shipment.id,
      trackingNo: shipment.trackingNo,
      recipientName: 'Marta García',
      merchantName: 'Librería Norte',
      lockerLabel: 'A2',
      size: 'M',
      requireId: false,
      readyAt: START_TIME,
      ageDays: 2,
      isReturnDue: false,
      isLocked: false,
    },
  ]);
});

test('lists the free lockers out of the total', async () => {
  const { operator } = await createStoredParcel();

  const { freeLockers, lockerCount } = (await operator.get('/inventory')).body;

  expect([freeLockers.map(({ label }) => label), lockerCount]).toEqual([['A1', 'A3', 'A4', 'A5'], 5]);
});

test('finds a moved parcel in its new locker by the same code', async () => {
  const { point, operator, shipment, code } = await createReadyParcel();

  await operator.post(`/inventory/${shipment.id}/reassign-locker`, { lockerId: point.lockerIds.A5 });

  expect((await operator.post('/handover/lookup', { code })).body.lockerLabel).toBe('A5');
});

test('refuses a return one second before 14 days have passed', async () => {
  const { operator, shipment } = await createStoredParcel();
  clock.advance({ days: 14, seconds: -1 });

  expect(await operator.post(`/inventory/${shipment.id}/return`)).toMatchObject({
    status: 409,
    body: { code: 'return_not_due' },
  });
});

test('returns a parcel after exactly 14 days', async () => {
  const { operator, recipient, shipment } = await createReadyParcel();
  clock.advance({ days: 14 });

  await operator.post(`/inventory/${shipment.id}/return`);

  expect((await recipient.get('/parcels')).body.items).toMatchObject([{ status: 'returned' }]);
});

test.each(['verify-id', 'reassign-locker', 'return'])(
  "answers 404 to %s for another point's parcel",
  async (action) => {
    const { point, shipment } = await createStoredParcel();
    const otherOperator = await signInOperator({ point: await createPoint() });

    const response = await otherOperator.post(`/inventory/${shipment.id}/${action}`, {
      idNumber: '12345678Z',
      lockerId: point.lockerIds.A5,
    });

    expect(response.status).toBe(404);
  },
);
