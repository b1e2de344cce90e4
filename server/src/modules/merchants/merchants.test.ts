import { expect, test } from 'vitest';
import { buildShipmentInput, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function createMerchantWithKey(name) {
  const merchant = await server.signInMerchant({ name });
  const { body: apiKey } = await merchant.post('/api-keys');
  return { apiKey, keysPath: `/admin/merchants/${merchant.user.merchantId}/api-keys` };
}

test('renames a merchant', async () => {
  const { id } = await server.createMerchant('Old name');

  await admin.patch(`/admin/merchants/${id}`, { name: 'New name' });

  expect((await admin.get(`/admin/merchants/${id}`)).body).toEqual({ id, name: 'New name', active: true });
});

test('a deactivated merchant cannot create shipments', async () => {
  const merchant = await server.signInMerchant();
  await admin.patch(`/admin/merchants/${merchant.user.merchantId}`, { active: false });

  const response = await merchant.post('/shipments', buildShipmentInput(await server.createPoint()));

  expect(response).toMatchObject({ status: 403, body: { code: 'merchant_inactive' } });
});

test('finds a merchant by name, with its staff and key counts', async () => {
  await createMerchantWithKey('Cerámica Sur');

  const { body } = await admin.get('/admin/merchants?search=ceramica');

  expect(body.items).toMatchObject([{ name: 'Cerámica Sur', staffCount: 1, apiKeyCount: 1 }]);
});

test('continues the list after the cursor', async () => {
  await server.createMerchant('Vinos B');
  await server.createMerchant('Vinos A');
  const { nextCursor } = (await admin.get('/admin/merchants?search=vinos&limit=1')).body;

  const { body } = await admin.get(`/admin/merchants?search=vinos&cursor=${nextCursor}`);

  expect(body).toMatchObject({ items: [{ name: 'Vinos B' }], nextCursor: null });
});

test('lists keys without their secret', async () => {
  const { apiKey, keysPath } = await createMerchantWithKey();

  const { body } = await admin.get(keysPath);

  expect(body.items).toEqual([{ id: apiKey.id, lastFour: apiKey.lastFour, createdAt: '2049-01-08T10:00:00.000Z' }]);
});

test('a revoked key stops working', async () => {
  const { apiKey, keysPath } = await createMerchantWithKey();

  await admin.delete(`${keysPath}/${apiKey.id}`);

  expect((await server.client.withToken(apiKey.key).get('/shipments')).status).toBe(401);
});
