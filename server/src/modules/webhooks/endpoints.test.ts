import { expect, test } from 'vitest';
import { findTablesHolding, setUpTestServer, START_TIME } from '../../../test/suite';

const server = await setUpTestServer();
const url = 'https://shop.example/hooks/cornerpost';

test('returns a signing secret with a new endpoint', async () => {
  const merchant = await server.signInMerchant();

  const response = await merchant.post('/webhook-endpoints', { url: ` ${url}\n` });

  expect(response).toMatchObject({ status: 201, body: { url, secret: expect.stringMatching(/^whsec_[\w+/]{43}=$/) } });
});

test('lists an endpoint without its secret', async () => {
  const merchant = await server.signInMerchant();
  const { body: endpoint } = await merchant.post('/webhook-endpoints', { url });

  const { body } = await merchant.get('/webhook-endpoints');

  expect(body.items).toEqual([{ id: endpoint.id, url, createdAt: START_TIME, lastDelivery: null }]);
});

test('stores the secret in no table', async () => {
  const merchant = await server.signInMerchant();

  const { body } = await merchant.post('/webhook-endpoints', { url });

  expect(await findTablesHolding(server.databaseUrl, body.secret.replace('whsec_', ''))).toEqual([]);
});

test.each([
  'http://shop.example/hook',
  'shop.example/hook',
  'https://localhost/hook',
  'https://LOCALHOST./hook',
  'https://shop.localhost/hook',
  'https://127.0.0.1/hook',
  'https://2130706433/hook',
  'https://[::1]/hook',
  'https://[::ffff:127.0.0.1]/hook',
])('refuses to register %s', async (refusedUrl) => {
  const merchant = await server.signInMerchant();

  const response = await merchant.post('/webhook-endpoints', { url: refusedUrl });

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', issues: [{ path: 'url' }] } });
});

test('accepts 10 of 11 endpoints added at the same time', async () => {
  const merchant = await server.signInMerchant();

  const responses = await Promise.all(Array.from({ length: 11 }, () => merchant.post('/webhook-endpoints', { url })));

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(201), 400]);
});

test('removes an endpoint', async () => {
  const merchant = await server.signInMerchant();
  const { body: endpoint } = await merchant.post('/webhook-endpoints', { url });

  const response = await merchant.delete(`/webhook-endpoints/${endpoint.id}`);

  expect(response.status).toBe(204);
  expect((await merchant.get('/webhook-endpoints')).body.items).toEqual([]);
});

test("does not list another merchant's endpoint", async () => {
  const [owner, otherMerchant] = [await server.signInMerchant(), await server.signInMerchant()];
  await owner.post('/webhook-endpoints', { url });

  expect((await otherMerchant.get('/webhook-endpoints')).body.items).toEqual([]);
});

test("does not remove another merchant's endpoint", async () => {
  const [owner, otherMerchant] = [await server.signInMerchant(), await server.signInMerchant()];
  const { body: endpoint } = await owner.post('/webhook-endpoints', { url });

  const response = await otherMerchant.delete(`/webhook-endpoints/${endpoint.id}`);

  expect(response.status).toBe(404);
  expect((await owner.get('/webhook-endpoints')).body.items).toHaveLength(1);
});
