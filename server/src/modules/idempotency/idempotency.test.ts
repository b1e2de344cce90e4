import { describe, expect, test } from 'vitest';
import { buildShipmentInput, POINT_INPUT, getWrongCode, setUpTestServer } from '../../../test/suite';

const { clock, createPoint, createReadyParcel, createShipment, signInAdmin, signInMerchant, signInOperator } =
  await setUpTestServer();
const KEY_HEADER = { 'Idempotency-Key': 'order-1042' };

describe('shipment creation', () => {
  async function createKeyedShipment() {
    const merchant = await signInMerchant();
    const input = buildShipmentInput(await createPoint());
    return { merchant, input, shipment: (await merchant.post('/shipments', input, KEY_HEADER)).body };
  }

  test('answers a repeat with the first status code and shipment', async () => {
    const { merchant, input, shipment } = await createKeyedShipment();

    expect(await merchant.post('/shipments', input, KEY_HEADER)).toMatchObject({ status: 201, body: shipment });
  });

  test('creates one shipment for concurrent requests', async () => {
    const merchant = await signInMerchant();
    const input = buildShipmentInput(await createPoint());

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => merchant.post('/shipments', input, KEY_HEADER)),
    );

    const { items } = (await merchant.get('/shipments')).body;
    expect(items).toHaveLength(1);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(20).fill(items[0].id));
  });

  test('rejects the key with a different request', async () => {
    const { merchant, input } = await createKeyedShipment();

    expect(await merchant.post('/shipments', { ...input, size: 'L' }, KEY_HEADER)).toMatchObject({
      status: 422,
      body: { code: 'idempotency_key_reused' },
    });
  });

  test("keeps two merchants' keys separate", async () => {
    const { input, shipment } = await createKeyedShipment();
    const otherMerchant = await signInMerchant();

    const response = await otherMerchant.post('/shipments', input, KEY_HEADER);

    expect(response).toMatchObject({ status: 201, body: { id: expect.not.stringContaining(shipment.id) } });
  });

  test('accepts the key for a new request after 24 hours', async () => {
    const { merchant, input } = await createKeyedShipment();
    clock.advance({ hours: 24 });

    expect(await merchant.post('/shipments', { ...input, size: 'L' }, KEY_HEADER)).toMatchObject({
      status: 201,
      body: { size: 'L' },
    });
  });
});

test('answers a repeated receipt with the first result', async () => {
  const point = await createPoint();
  const [operator, { trackingNo }] = await Promise.all([signInOperator({ point }), createShipment({ point })]);
  const input = { trackingNo, lockerId: point.lockerIds.A3 };
  const first = await operator.post('/receive', input, KEY_HEADER);

  expect(await operator.post('/receive', input, KEY_HEADER)).toMatchObject({ status: 200, body: first.body });
});

test('answers a repeated hand-over before checking its used code', async () => {
  const { operator, code } = await createReadyParcel();
  const first = await operator.post('/handover', { code }, KEY_HEADER);

  expect(await operator.post('/handover', { code }, KEY_HEADER)).toMatchObject({ status: 200, body: first.body });
});

test('leaves the key unused after a wrong pickup code', async () => {
  const { operator, code } = await createReadyParcel();
  await operator.post('/handover', { code: getWrongCode(code) }, KEY_HEADER);

  expect((await operator.post('/handover', { code }, KEY_HEADER)).body.status).toBe('delivered');
});

test.each([
  ['/admin/points', POINT_INPUT],
  ['/admin/merchants', { name: 'Librería Norte' }],
])('a repeat of POST %s returns the first resource', async (path, body) => {
  const admin = await signInAdmin();
  const headers = { 'Idempotency-Key': path };
  const first = await admin.post(path, body, headers);

  const repeat = await admin.post(path, body, headers);

  expect(repeat).toMatchObject({ status: 201, body: first.body });
});
