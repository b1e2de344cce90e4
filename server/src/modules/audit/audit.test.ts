import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function listEntries(query) {
  return (await admin.get(`/admin/audit-entries?${new URLSearchParams(query)}`)).body.items;
}

async function listActions(targetId) {
  return (await listEntries({ targetId })).map(({ action }) => action);
}

test('records the changes to a point, newest first', async () => {
  const { id, lockerIds } = await server.createPoint();
  await admin.patch(`/admin/points/${id}/lockers/${lockerIds.A1}`, { size: 'L' });
  await admin.delete(`/admin/points/${id}/lockers/${lockerIds.A1}`);

  expect(await listActions(id)).toEqual([
    'point.locker_removed',
    'point.locker_resized',
    'point.lockers_added',
    'point.created',
  ]);
});

test('records the changes to a merchant', async () => {
  const merchant = await server.signInMerchant();
  const { merchantId } = merchant.user;
  await admin.delete(`/admin/merchants/${merchantId}/api-keys/${(await merchant.post('/api-keys')).body.id}`);
  await admin.patch(`/admin/merchants/${merchantId}`, { active: false });

  expect(await listActions(merchantId)).toEqual(['merchant.updated', 'merchant.api_key_revoked', 'merchant.created']);
});

test('records the changes to a user', async () => {
  const { user } = await server.signInMerchant();
  await admin.delete(`/admin/users/${user.id}/sessions`);

  expect(await listActions(user.id)).toEqual(['user.sessions_ended', 'user.roles_assigned']);
});

test('names the actor, the target and only the fields that changed', async () => {
  const point = await server.createPoint();
  await admin.patch(`/admin/points/${point.id}`, { name: 'Bazar Retiro', city: point.city, hours: point.hours });

  expect(await listEntries({ targetId: point.id, action: 'point.updated' })).toMatchObject([
    {
      actorName: 'admin@cornerpost.example',
      targetName: 'Bazar Retiro',
      details: { fields: ['name'] },
      at: '2049-01-08T10:00:00.000Z',
    },
  ]);
});

test('holds no contact or document number', async () => {
  const { shipment, operator } = await server.createStoredParcel();
  await operator.post(`/inventory/${shipment.id}/verify-id`, { idNumber: '12345678Z' });
  await admin.put(`/admin/shipments/${shipment.id}/contact`, { recipientEmail: 'marta@example.com' });

  const entries = await listEntries({ targetId: shipment.id });

  expect(entries.map(({ action, details }) => [action, details])).toEqual([
    ['shipment.contact_corrected', { fields: ['recipientEmail'] }],
    ['shipment.id_verified', {}],
  ]);
});

test('keeps an entry, without the contact, after its user is deleted', async () => {
  const merchant = await server.signInMerchant();
  await merchant.delete('/me');

  expect(await listEntries({ targetId: merchant.user.id })).toMatchObject([{ targetName: null }]);
});
