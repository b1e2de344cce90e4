import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildShipmentInput, setUpTestServer, START_TIME } from '../../../test/suite';

const { createPoint, createShipment, createStoredParcel, signInAdmin, signInMerchant } = await setUpTestServer();
const point = await createPoint();

describe('creation', () => {
  test('returns a created shipment with its tracking number and link', async () => {
    const merchant = await signInMerchant();

    const response = await merchant.post('/shipments', buildShipmentInput(point));

    expect(response).toMatchObject({
      status: 201,
      body: {
        status: 'created',
        requireId: false,
        trackingNo: expect.stringMatching(/^[2-9A-HJ-NP-Z]{10}$/),
        trackingUrl: expect.stringMatching(/^https:\/\/cornerpost\.example\/track\/[\w-]{32}$/),
        events: [{ type: 'created', at: START_TIME }],
      },
    });
  });

  test('reads a null requireId as false', async () => {
    const shipment = await createShipment({ point, requireId: null });

    expect(shipment.requireId).toBe(false);
  });

  test('returns the shipment as a later read does', async () => {
    const merchant = await signInMerchant();

    const { body: shipment } = await merchant.post('/shipments', buildShipmentInput(point));

    expect((await merchant.get(`/shipments/${shipment.id}`)).body).toEqual(shipment);
  });

  test('normalizes both contacts', async () => {
    const shipment = await createShipment({
      point,
      recipientEmail: ' Marta@Example.COM ',
      recipientPhone: '0034 612-34-56-78',
    });

    expect(shipment).toMatchObject({ recipientEmail: 'marta@example.com', recipientPhone: '+34612345678' });
  });

  test.each([
    ['no contact', { recipientEmail: '' }, 'recipientEmail'],
    ['a malformed e-mail', { recipientEmail: 'marta@' }, 'recipientEmail'],
    ['a phone number without a country code', { recipientPhone: '612345678' }, 'recipientPhone'],
    ['a blank name', { recipientName: '  ' }, 'recipientName'],
    ['an empty order reference', { orderRef: '' }, 'orderRef'],
    ['an order reference of 41 characters', { orderRef: 'x'.repeat(41) }, 'orderRef'],
    ['an unknown size', { size: 'XL' }, 'size'],
  ])('rejects %s', async (_, overrides, path) => {
    const merchant = await signInMerchant();

    const response = await merchant.post('/shipments', buildShipmentInput(point, overrides));

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', issues: [{ path }] } });
  });

  test('rejects an unknown point', async () => {
    const merchant = await signInMerchant();

    expect((await merchant.post('/shipments', buildShipmentInput({ id: randomUUID() }))).status).toBe(404);
  });

  test('rejects an inactive point', async () => {
    const [admin, merchant, inactivePoint] = await Promise.all([signInAdmin(), signInMerchant(), createPoint()]);
    await admin.patch(`/admin/points/${inactivePoint.id}`, { active: false });

    const response = await merchant.post('/shipments', buildShipmentInput(inactivePoint));

    expect(response).toMatchObject({ status: 409, body: { code: 'point_inactive' } });
  });
});

describe('dispatch and cancellation', () => {
  test('cancels a shipment in transit', async () => {
    const merchant = await signInMerchant();
    const { id } = await createShipment({ point, merchant });
    await merchant.post(`/shipments/${id}/dispatch`);

    const { body } = await merchant.post(`/shipments/${id}/cancel`);

    expect(body).toMatchObject({
      status: 'cancelled',
      events: [{ type: 'created' }, { type: 'in_transit' }, { type: 'cancelled' }],
    });
  });

  test.each(['dispatch', 'cancel'])('changes nothing when %s is repeated', async (action) => {
    const merchant = await signInMerchant();
    const { id } = await createShipment({ point, merchant });
    const first = await merchant.post(`/shipments/${id}/${action}`);

    expect(await merchant.post(`/shipments/${id}/${action}`)).toMatchObject({ status: 200, body: first.body });
  });

  test('refuses to cancel a parcel that has arrived', async () => {
    const merchant = await signInMerchant();
    const { shipment } = await createStoredParcel({ merchant });

    const response = await merchant.post(`/shipments/${shipment.id}/cancel`);

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_status', status: 'ready' } });
  });

  test.each([
    ['GET', ''],
    ['POST', '/dispatch'],
    ['POST', '/cancel'],
  ])("answers 404 to %s /shipments/:id%s for another merchant's shipment", async (method, suffix) => {
    const { id } = await createShipment({ point });
    const otherMerchant = await signInMerchant();

    expect((await otherMerchant.request(method, `/shipments/${id}${suffix}`)).status).toBe(404);
  });

  test.each(['dispatch', 'cancel'])("does not %s another merchant's shipment", async (action) => {
    const [merchant, otherMerchant] = await Promise.all([signInMerchant(), signInMerchant()]);
    const { id } = await createShipment({ point, merchant });

    await otherMerchant.post(`/shipments/${id}/${action}`);

    expect((await merchant.get(`/shipments/${id}`)).body.status).toBe('created');
  });
});

describe('list', () => {
  async function listOrderRefs(merchant, query = {}) {
    const { body } = await merchant.get(`/shipments?${new URLSearchParams(query)}`);
    return body.items.map(({ orderRef }) => orderRef);
  }

  test("omits other merchants' shipments", async () => {
    await createShipment({ point });

    expect(await listOrderRefs(await signInMerchant())).toEqual([]);
  });

  test('pages from newest to oldest', async () => {
    const merchant = await signInMerchant();
    for (const orderRef of ['1', '2', '3']) {
      await createShipment({ point, merchant, orderRef });
    }

    const firstPage = await merchant.get('/shipments?limit=2');
    const lastPage = await merchant.get(`/shipments?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(firstPage.body.items).toMatchObject([{ orderRef: '3' }, { orderRef: '2' }]);
    expect(lastPage.body).toMatchObject({ items: [{ orderRef: '1' }], nextCursor: null });
  });

  test('filters by status', async () => {
    const merchant = await signInMerchant();
    await createShipment({ point, merchant, orderRef: 'waiting' });
    await createStoredParcel({ merchant, orderRef: 'stored' });

    expect(await listOrderRefs(merchant, { status: 'ready' })).toEqual(['stored']);
  });

  test.each([
    ['nunez LUCJA', ['ES-1042']],
    ['Núñez', ['ES-1042']],
    ['es-1042', ['ES-1042']],
    ['jo', ['50%_off']],
    ['0%_', ['50%_off']],
    ['1_42', []],
    ['%%%', []],
    ['10\\', []],
  ])('searches for %j', async (search, expected) => {
    const merchant = await signInMerchant();
    await createShipment({ point, merchant, recipientName: 'Łucja Núñez', orderRef: 'ES-1042' });
    await createShipment({ point, merchant, recipientName: 'Jordi Puig', orderRef: '50%_off' });

    expect(await listOrderRefs(merchant, { search })).toEqual(expected);
  });

  test('finds a tracking number typed in lowercase groups', async () => {
    const merchant = await signInMerchant();
    const { trackingNo } = await createShipment({ point, merchant, orderRef: 'match' });
    await createShipment({ point, merchant, orderRef: 'other' });
    const search = `${trackingNo.slice(0, 4)}-${trackingNo.slice(4, 8)} ${trackingNo.slice(8)}`.toLowerCase();

    expect(await listOrderRefs(merchant, { search })).toEqual(['match']);
  });

  test('finds a short order number without its # sign', async () => {
    const merchant = await signInMerchant();
    await createShipment({ point, merchant, orderRef: '#10' });

    expect(await listOrderRefs(merchant, { search: '10' })).toEqual(['#10']);
  });
});
