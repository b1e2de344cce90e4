import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function listLockers(point) {
  return (await admin.get(`/admin/points/${point.id}/lockers`)).body.items;
}

/** Creates a point whose only locker is A1, of size M. */
async function createLocker() {
  const point = await server.createPoint({ lockerSizes: { A1: 'M' } });
  return { point, path: `/admin/points/${point.id}/lockers/${point.lockerIds.A1}` };
}

async function createOccupiedLocker() {
  const { point, path } = await createLocker();
  return { ...(await server.createStoredParcel({ point })), path };
}

test('lists lockers in natural label order', async () => {
  const point = await server.createPoint({ lockerSizes: { A10: 'S', B1: 'S', A2: 'S' } });

  expect((await listLockers(point)).map(({ label }) => label)).toEqual(['A2', 'A10', 'B1']);
});

test('names the shipment in an occupied locker', async () => {
  const { point, shipment } = await createOccupiedLocker();

  expect(await listLockers(point)).toMatchObject([{ occupiedBy: shipment.id, trackingNo: shipment.trackingNo }]);
});

test('adds no locker when one label exists in any letter case', async () => {
  const { point } = await createLocker();
  const lockers = ['B1', 'a1'].map((label) => ({ label, size: 'S' }));

  const response = await admin.post(`/admin/points/${point.id}/lockers`, { lockers });

  expect(response.body.issues).toEqual([{ path: 'lockers', message: 'This point already has a locker a1' }]);
  expect(await listLockers(point)).toHaveLength(1);
});

test('shrinks a free locker', async () => {
  const { point, path } = await createLocker();

  await admin.patch(path, { size: 'S' });

  expect(await listLockers(point)).toMatchObject([{ size: 'S' }]);
});

test('enlarges an occupied locker', async () => {
  const { path } = await createOccupiedLocker();

  expect(await admin.patch(path, { size: 'L' })).toMatchObject({ status: 200, body: { size: 'L' } });
});

test('refuses to shrink an occupied locker', async () => {
  const { path } = await createOccupiedLocker();

  expect(await admin.patch(path, { size: 'S' })).toMatchObject({ status: 409, body: { code: 'locker_occupied' } });
});

test('refuses to remove an occupied locker', async () => {
  const { path } = await createOccupiedLocker();

  expect(await admin.delete(path)).toMatchObject({ status: 409, body: { code: 'locker_occupied' } });
});

test('removes a locker whose parcel was collected', async () => {
  const { point, path } = await createLocker();
  const { operator, code } = await server.createReadyParcel({ point });
  await operator.post('/handover', { code });

  await admin.delete(path);

  expect(await listLockers(point)).toEqual([]);
});

test("answers 404 for another point's locker", async () => {
  const { point } = await createLocker();
  const otherPoint = await server.createPoint();

  expect((await admin.delete(`/admin/points/${otherPoint.id}/lockers/${point.lockerIds.A1}`)).status).toBe(404);
});
