import { expect, test } from 'vitest';
import { findTablesHolding, setUpTestServer, START_TIME } from '../../../test/suite';
import { authenticateApiKey } from './service';

const server = await setUpTestServer();

async function createApiKey() {
  const merchant = await server.signInMerchant();
  const { body } = await merchant.post('/api-keys');
  return { ...body, merchant, keyClient: server.client.withToken(body.key) };
}

test('returns a prefixed key and its last four characters', async () => {
  const merchant = await server.signInMerchant();

  const response = await merchant.post('/api-keys');

  expect(response).toMatchObject({
    status: 201,
    body: { key: expect.stringMatching(/^cpk_[\w-]{32}$/), lastFour: response.body.key.slice(-4) },
  });
});

test('lists a key without its value', async () => {
  const { id, lastFour, merchant } = await createApiKey();

  expect((await merchant.get('/api-keys')).body.items).toEqual([{ id, lastFour, createdAt: START_TIME }]);
});

test('stores the key in no table', async () => {
  const { key } = await createApiKey();

  expect(await findTablesHolding(server.databaseUrl, key.replace('cpk_', ''))).toEqual([]);
});

test("a shipment created with a key belongs to the key's merchant", async () => {
  const { merchant, keyClient } = await createApiKey();

  const shipment = await server.createShipment({ merchant: keyClient });

  expect((await merchant.get('/shipments')).body.items).toEqual([shipment]);
});

test('a key downloads a label', async () => {
  const { merchant, keyClient } = await createApiKey();
  const { trackingNo } = await server.createShipment({ merchant });

  const response = await keyClient.get(`/labels/${trackingNo}`);

  expect(response).toMatchObject({ status: 200, headers: { 'content-type': 'application/pdf' } });
});

test('a revoked key stops at once', async () => {
  const { id, merchant, keyClient } = await createApiKey();
  const responseBefore = await keyClient.get('/shipments');

  await merchant.delete(`/api-keys/${id}`);

  expect([responseBefore.status, (await keyClient.get('/shipments')).status]).toEqual([200, 401]);
});

test('does not list a revoked key', async () => {
  const { id, merchant } = await createApiKey();

  await merchant.delete(`/api-keys/${id}`);

  expect((await merchant.get('/api-keys')).body.items).toEqual([]);
});

test.each([
  ['GET', '/me'],
  ['GET', '/api-keys'],
  ['POST', '/api-keys'],
  ['GET', '/webhook-endpoints'],
  ['POST', '/webhook-endpoints'],
])('a key gets 403 on %s %s', async (method, path) => {
  const { keyClient } = await createApiKey();

  expect(await keyClient.request(method, path)).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test.each([
  ['GET', '/shipments/:id'],
  ['POST', '/shipments/:id/dispatch'],
  ['POST', '/shipments/:id/cancel'],
  ['GET', '/labels/:trackingNo'],
])("a key gets 404 on %s %s for another merchant's shipment", async (method, route) => {
  const { keyClient } = await createApiKey();
  const { id, trackingNo } = await server.createShipment();

  const response = await keyClient.request(method, route.replace(':id', id).replace(':trackingNo', trackingNo));

  expect(response).toMatchObject({ status: 404, body: { message: expect.stringMatching(/^shipment /) } });
});

test("does not list another merchant's key", async () => {
  await createApiKey();
  const otherMerchant = await server.signInMerchant();

  expect((await otherMerchant.get('/api-keys')).body.items).toEqual([]);
});

test("does not revoke another merchant's key", async () => {
  const { id, keyClient } = await createApiKey();
  const otherMerchant = await server.signInMerchant();

  const response = await otherMerchant.delete(`/api-keys/${id}`);

  expect(response.status).toBe(404);
  expect((await keyClient.get('/shipments')).status).toBe(200);
});

test('refuses request 6,001 within a minute, for that key only', async () => {
  const { key, keyClient } = await createApiKey();
  const otherKey = await createApiKey();
  // Counted through the service, which takes a fraction of the time of as many HTTP requests.
  for (let requestCount = 0; requestCount < 6000; requestCount++) {
    await authenticateApiKey(server.deps, key);
  }

  const response = await keyClient.get('/shipments');

  expect(response).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', retryAfter: Number(response.headers['retry-after']) },
  });
  expect((await otherKey.keyClient.get('/shipments')).status).toBe(200);
});
