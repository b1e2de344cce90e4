import { expect, test } from 'vitest';
import { buildShipmentInput, generatePhone, setUpTestServer } from '../../../test/suite';

const { client, clock, createPoint, queryRows, runScheduledJob, signInMerchant } = await setUpTestServer();

async function createExpiringRows() {
  const merchant = await signInMerchant();
  await merchant.post('/shipments', buildShipmentInput(await createPoint()), { 'Idempotency-Key': 'order-1042' });
  await client.post('/auth/code', { contact: generatePhone() });
}

async function countRowsAfterErasure(tableName) {
  await runScheduledJob('erase_expired_data');
  return (await queryRows(`select from ${tableName}`)).length;
}

test.each([
  ['sessions', 90],
  ['one_time_codes', 1],
  ['one_time_code_requests', 1],
  ['idempotency_keys', 1],
])('erases %s after exactly %d days', async (tableName, days) => {
  await createExpiringRows();

  clock.advance({ days, seconds: -1 });
  expect(await countRowsAfterErasure(tableName)).toBeGreaterThan(0);
  clock.advance({ seconds: 1 });
  expect(await countRowsAfterErasure(tableName)).toBe(0);
});
