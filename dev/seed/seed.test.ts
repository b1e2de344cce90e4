import { createTestClock, startTestServer } from '@cornerpost/server/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_LOGINS } from './logins';
import { seedDatabase } from '.';

// Five minutes past midnight in Madrid, when today's history is hardest to fill.
const server = await startTestServer({ clock: createTestClock('2049-01-07T23:05:00Z') });
beforeAll(() => seedDatabase(server.deps));
afterAll(() => server.stop());

async function fetchAs(login, path) {
  const user = await server.signIn(login.contact);
  return (await user.get(path)).body;
}

test('gives the recipient a parcel in every status', async () => {
  const { items } = await fetchAs(TEST_LOGINS.recipient, '/parcels');

  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['created', 'in_transit', 'ready', 'delivered', 'cancelled', 'returned']),
  );
});

test.each(['isReturnDue', 'isLocked', 'requireId'])(
  "puts a parcel with %s in the operator's inventory",
  async (flag) => {
    const { items } = await fetchAs(TEST_LOGINS.operator, '/inventory');

    expect(items).toContainEqual(expect.objectContaining({ [flag]: true }));
  },
);

test('leaves locker A3, of size M, free', async () => {
  const { freeLockers } = await fetchAs(TEST_LOGINS.operator, '/inventory');

  expect(freeLockers).toContainEqual(expect.objectContaining({ label: 'A3', size: 'M' }));
});

test("puts a hand-over with an ID photo in today's history", async () => {
  const { items } = await fetchAs(TEST_LOGINS.operator, '/history');

  expect(items).toContainEqual(expect.objectContaining({ type: 'delivered', hasIdPhoto: true }));
});

test('leaves no notice for the job runner to send to the inbox', async () => {
  expect(await server.queryRows('select distinct status from notices order by status')).toEqual([
    { status: 'sent' },
    { status: 'failed' },
  ]);
});
