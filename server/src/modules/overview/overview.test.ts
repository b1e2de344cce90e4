import { beforeEach, describe, expect, test } from 'vitest';
import { generateEmail, generatePhone, setUpTestServer } from '../../../test/suite';
import { compactCounts } from './service';

const server = await setUpTestServer();

// The overview covers the whole network, so each test starts without shipments.
beforeEach(() => server.queryRows('truncate shipments, shipment_status_counts, shipment_activity_counts cascade'));

async function getOverview(timezone = 'UTC') {
  const admin = await server.signInAdmin();
  return (await admin.get(`/admin/overview?timezone=${timezone}`)).body;
}

async function listActiveDays(timezone) {
  return (await getOverview(timezone)).dailyActivity.filter((day) => day.receivedCount || day.deliveredCount);
}

async function createDeliveredParcel(options) {
  const { operator, code } = await server.createReadyParcel(options);
  await operator.post('/handover', { code });
}

test('counts each shipment under its current status', async () => {
  await server.createShipment();
  await server.createStoredParcel();
  await createDeliveredParcel();

  expect((await getOverview()).statusCounts).toEqual({
    created: 1,
    in_transit: 0,
    ready: 1,
    delivered: 1,
    cancelled: 0,
    returned: 0,
  });
});

describe('daily activity', () => {
  test('has 30 days and ends today', async () => {
    const days = (await getOverview()).dailyActivity.map(({ day }) => day);

    expect([days.length, days[0], days.at(-1)]).toEqual([30, '2048-12-10', '2049-01-08']);
  });

  test('counts a receipt and a delivery on their own days', async () => {
    const { operator, code } = await server.createReadyParcel();
    server.clock.advance({ days: 2 });
    await operator.post('/handover', { code });

    expect(await listActiveDays()).toEqual([
      { day: '2049-01-08', receivedCount: 1, deliveredCount: 0 },
      { day: '2049-01-10', receivedCount: 0, deliveredCount: 1 },
    ]);
  });

  test.each([
    ['2049-01-08T23:00:00Z', 'Europe/Madrid', '2049-01-09'],
    ['2049-01-08T23:00:00Z', 'Atlantic/Canary', '2049-01-08'],
    ['2049-01-08T18:14:59Z', 'Asia/Kathmandu', '2049-01-08'],
    ['2049-01-08T18:15:00Z', 'Asia/Kathmandu', '2049-01-09'],
  ])('puts a receipt at %s in %s on %s', async (instant, timezone, day) => {
    server.clock.set(instant);
    await server.createStoredParcel();

    expect(await listActiveDays(timezone)).toMatchObject([{ day }]);
  });

  test('leaves out a receipt from 30 days ago', async () => {
    await server.createStoredParcel();
    server.clock.advance({ days: 30 });

    expect(await listActiveDays()).toEqual([]);
  });
});

describe('compaction', () => {
  test('leaves one row for each figure', async () => {
    await createDeliveredParcel();
    await createDeliveredParcel();

    await server.runScheduledJob('compact_counts');

    expect(await server.queryRows('select status, shipment_count from shipment_status_counts')).toEqual([
      { status: 'delivered', shipment_count: 2 },
    ]);
  });

  test('changes no figure, even when two replicas run it at once', async () => {
    await server.createStoredParcel();
    await createDeliveredParcel();
    server.clock.advance({ days: 29 });
    const expectedOverview = await getOverview();

    await Promise.all([compactCounts(server.deps), compactCounts(server.deps)]);

    expect(await getOverview()).toEqual(expectedOverview);
  });
});

test('ranks the points that hold parcels by their share of occupied lockers', async () => {
  const largePoint = await server.createPoint({ name: 'Large' });
  await server.createStoredParcel({ point: largePoint });
  await server.createStoredParcel({ point: largePoint });
  await server.createStoredParcel({ point: await server.createPoint({ name: 'Small', lockerSizes: { A1: 'M' } }) });
  await createDeliveredParcel();

  expect((await getOverview()).fullestPoints).toMatchObject([
    { name: 'Small', occupiedCount: 1, lockerCount: 1 },
    { name: 'Large', occupiedCount: 2, lockerCount: 5 },
  ]);
});

test('lists a parcel as due for return from 14 days after its receipt', async () => {
  const { shipment } = await server.createStoredParcel();
  server.clock.advance({ seconds: 1 });
  await server.createStoredParcel();
  server.clock.advance({ days: 14, seconds: -1 });

  expect((await getOverview()).dueForReturn).toMatchObject({ totalCount: 1, items: [{ id: shipment.id }] });
});

describe('failed notices', () => {
  async function createUnreachedParcel(options) {
    const recipientEmail = generateEmail();
    server.smtpServer.rejectRecipient(recipientEmail, 550);
    const { shipment } = await server.createStoredParcel({ recipientEmail, ...options });
    await server.runDueJobs();
    return shipment;
  }

  test('lists a parcel whose notice failed', async () => {
    const { id } = await createUnreachedParcel();

    expect((await getOverview()).failedNotices).toMatchObject({ totalCount: 1, items: [{ id }] });
  });

  test('omits a parcel whose notice went out on the other channel', async () => {
    await createUnreachedParcel({ recipientPhone: generatePhone() });

    expect((await getOverview()).failedNotices.totalCount).toBe(0);
  });

  test('omits a parcel once its contact is corrected', async () => {
    const { id } = await createUnreachedParcel();
    const admin = await server.signInAdmin();

    await admin.put(`/admin/shipments/${id}/contact`, { recipientEmail: generateEmail() });

    expect((await getOverview()).failedNotices.totalCount).toBe(0);
  });
});
