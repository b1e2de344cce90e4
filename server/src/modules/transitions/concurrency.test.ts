import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const {
  createPoint,
  createReadyParcel,
  createShipment,
  createStoredParcel,
  queryRows,
  signInMerchant,
  signInOperator,
} = server;

async function countBlockedConnections() {
  const rows = await queryRows(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/**
 * Blocks every transition just before its commit until each request waits on its own connection,
 * so that the transactions are certain to overlap. Returns the sorted outcomes.
 */
async function runOverlapping(...sendRequests) {
  const blocker = await server.deps.db.$client.connect();
  await blocker.query('begin; lock table shipment_events in share mode');
  const responses = Promise.all(sendRequests.map((sendRequest) => sendRequest()));
  await vi.waitUntil(async () => (await countBlockedConnections()) === sendRequests.length, 30_000);
  await blocker.query('commit');
  blocker.release();
  return (await responses).map(({ status, body }) => (status < 300 ? 'success' : body.code)).sort();
}

test('stores only one of two parcels in one locker', async () => {
  const point = await createPoint();
  const [operator, first, second] = await Promise.all([
    signInOperator({ point }),
    createShipment({ point }),
    createShipment({ point }),
  ]);

  const outcomes = await runOverlapping(
    () => operator.post('/receive', { trackingNo: first.trackingNo, lockerId: point.lockerIds.A3 }),
    () => operator.post('/receive', { trackingNo: second.trackingNo, lockerId: point.lockerIds.A3 }),
  );

  expect(outcomes).toEqual(['locker_occupied', 'success']);
});

test('stores one parcel in only one of two lockers', async () => {
  const point = await createPoint();
  const [operator, { trackingNo }] = await Promise.all([signInOperator({ point }), createShipment({ point })]);

  const outcomes = await runOverlapping(
    () => operator.post('/receive', { trackingNo, lockerId: point.lockerIds.A3 }),
    () => operator.post('/receive', { trackingNo, lockerId: point.lockerIds.A4 }),
  );

  expect(outcomes).toEqual(['invalid_status', 'success']);
});

test('either cancels or receives a shipment', async () => {
  const [point, merchant] = await Promise.all([createPoint(), signInMerchant()]);
  const [operator, { id, trackingNo }] = await Promise.all([
    signInOperator({ point }),
    createShipment({ point, merchant }),
  ]);

  const outcomes = await runOverlapping(
    () => merchant.post(`/shipments/${id}/cancel`),
    () => operator.post('/receive', { trackingNo, lockerId: point.lockerIds.A3 }),
  );

  expect(outcomes).toEqual(['invalid_status', 'success']);
});

test('lets only one of two operators hand over a parcel', async () => {
  const { point, operator, shipment, code } = await createReadyParcel();
  const colleague = await signInOperator({ point });

  const outcomes = await runOverlapping(
    () => operator.post('/handover', { code, shipmentId: shipment.id }),
    () => colleague.post('/handover', { code, shipmentId: shipment.id }),
  );

  expect(outcomes).toEqual(['invalid_status', 'success']);
});

test.each([
  ['shipments_one_per_locker', 'locker_id = other.locker_id'],
  ['shipments_one_code_per_point', 'pickup_code_hash = other.pickup_code_hash'],
  ['shipments_locker_while_ready', 'locker_id = null'],
  ['shipments_code_while_ready', 'pickup_code_hash = null'],
])('enforces %s in the database', async (constraint, assignment) => {
  const { point, operator, shipment } = await createStoredParcel();
  const other = await createStoredParcel({ point, operator });

  const update = queryRows(
    `update shipments set ${assignment} from shipments as other where shipments.id = $1 and other.id = $2`,
    [shipment.id, other.shipment.id],
  );

  await expect(update).rejects.toMatchObject({ constraint });
});
