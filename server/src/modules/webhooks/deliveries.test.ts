import { randomUUID } from 'node:crypto';
import { webhookPayloadSchema } from '@cornerpost/contracts';
import { Webhook } from 'standardwebhooks';
import { afterAll, expect, test } from 'vitest';
import { buildShipmentInput, setUpTestServer, START_TIME } from '../../../test/suite';
import { createLoopbackWebhookSender, startWebhookReceiver } from '../../../test/webhookReceiver';

const receiver = await startWebhookReceiver();
const server = await setUpTestServer({ webhookSender: createLoopbackWebhookSender(receiver.port) });
afterAll(() => receiver.stop());

async function createEndpoint(owner) {
  const merchant = owner ?? (await server.signInMerchant());
  const path = `/${randomUUID()}`;
  const { body } = await merchant.post('/webhook-endpoints', { url: `https://shop.example${path}` });
  return {
    ...body,
    merchant,
    setStatusCode: (statusCode) => receiver.setResponder(path, (response) => response.writeHead(statusCode).end()),
    /** Runs the due jobs and returns every request that the endpoint has received. */
    async collectRequests() {
      await server.runDueJobs();
      return receiver.getRequestsTo(path);
    },
  };
}

function listEventTypes(requests) {
  return requests.map(({ payload }) => payload.type);
}

test('the standardwebhooks library verifies a delivery', async () => {
  server.clock.set(new Date());
  const { merchant, secret, collectRequests } = await createEndpoint();
  const shipment = await server.createShipment({ merchant, recipientName: 'Łucja Núñez' });

  const [{ body, headers }] = await collectRequests();

  expect(new Webhook(secret).verify(body, headers)).toEqual({
    type: 'shipment.created',
    timestamp: shipment.createdAt,
    data: shipment,
  });
});

test('reports dispatch and cancellation', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  const { id } = await server.createShipment({ merchant });

  await merchant.post(`/shipments/${id}/dispatch`);
  await merchant.post(`/shipments/${id}/cancel`);

  expect(listEventTypes(await collectRequests())).toEqual([
    'shipment.created',
    'shipment.in_transit',
    'shipment.cancelled',
  ]);
});

test('reports receipt and hand-over', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  const { operator, code } = await server.createReadyParcel({ merchant });

  await operator.post('/handover', { code });

  expect(listEventTypes(await collectRequests())).toEqual(['shipment.created', 'shipment.ready', 'shipment.delivered']);
});

test('reports a return', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  const { operator, shipment } = await server.createStoredParcel({ merchant });
  server.clock.advance({ days: 14 });

  await operator.post(`/inventory/${shipment.id}/return`);

  expect(listEventTypes(await collectRequests())).toEqual(['shipment.created', 'shipment.ready', 'shipment.returned']);
});

test('the ready event holds only the documented fields', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  await server.createReadyParcel({ merchant });

  const [, { payload }] = await collectRequests();

  expect(payload).toEqual(webhookPayloadSchema.parse(payload));
});

test('sends nothing for a replayed creation', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  const input = buildShipmentInput(await server.createPoint());

  await merchant.post('/shipments', input, { 'Idempotency-Key': 'order-1' });
  await merchant.post('/shipments', input, { 'Idempotency-Key': 'order-1' });

  expect(listEventTypes(await collectRequests())).toEqual(['shipment.created']);
});

test('sends nothing for a refused transition', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  const { shipment } = await server.createStoredParcel({ merchant });

  await merchant.post(`/shipments/${shipment.id}/cancel`);

  expect(listEventTypes(await collectRequests())).toEqual(['shipment.created', 'shipment.ready']);
});

test("sends nothing for another merchant's shipment", async () => {
  const { collectRequests } = await createEndpoint();

  await server.createShipment();

  expect(await collectRequests()).toEqual([]);
});

test("delivers to each of a merchant's endpoints", async () => {
  const first = await createEndpoint();
  const second = await createEndpoint(first.merchant);

  await server.createShipment({ merchant: first.merchant });

  expect(await first.collectRequests()).toHaveLength(1);
  expect(await second.collectRequests()).toHaveLength(1);
});

test('drops the pending deliveries of a removed endpoint', async () => {
  const { id, merchant, collectRequests } = await createEndpoint();
  await server.createShipment({ merchant });

  await merchant.delete(`/webhook-endpoints/${id}`);

  expect(await collectRequests()).toEqual([]);
});

/** Returns an endpoint that answers 503 and has received one attempt, and the shipment of that attempt. */
async function createFailedDelivery() {
  const endpoint = await createEndpoint();
  endpoint.setStatusCode(503);
  const shipment = await server.createShipment({ merchant: endpoint.merchant });
  await server.runDueJobs();
  return { ...endpoint, shipment };
}

test('lists the result of a failed delivery', async () => {
  const { merchant } = await createFailedDelivery();

  const { body } = await merchant.get('/webhook-endpoints');

  expect(body.items[0].lastDelivery).toEqual({ at: START_TIME, statusCode: 503, error: 'HTTP 503' });
});

test('lists the result of a successful retry', async () => {
  const { merchant, setStatusCode } = await createFailedDelivery();
  setStatusCode(200);
  server.clock.advance({ seconds: 10 });
  await server.runDueJobs();

  const { body } = await merchant.get('/webhook-endpoints');

  expect(body.items[0].lastDelivery).toEqual({ at: '2049-01-08T10:00:10.000Z', statusCode: 200, error: null });
});

test('a retry repeats the webhook-id and the body, although the status has changed since', async () => {
  const { merchant, shipment, collectRequests } = await createFailedDelivery();
  await merchant.post(`/shipments/${shipment.id}/dispatch`);
  await server.runDueJobs();
  server.clock.advance({ seconds: 10 });

  const requests = await collectRequests();

  const [first, retry] = requests.filter(({ payload }) => payload.type === 'shipment.created');
  expect([retry.headers['webhook-id'], retry.body]).toEqual([first.headers['webhook-id'], first.body]);
});

test('two events of a shipment have different webhook-ids', async () => {
  const { merchant, collectRequests } = await createEndpoint();
  await server.createStoredParcel({ merchant });

  const [created, ready] = await collectRequests();

  expect(ready.headers['webhook-id']).not.toBe(created.headers['webhook-id']);
});

test('retries for a day and then stops', async () => {
  const { collectRequests } = await createFailedDelivery();

  for (let hour = 1; hour <= 48; hour++) {
    server.clock.advance({ hours: 1 });
    await server.runDueJobs();
  }

  const timestamps = (await collectRequests()).map(({ headers }) => Number(headers['webhook-timestamp']));
  expect(timestamps.map((timestamp) => (timestamp - timestamps[0]) / 3600)).toEqual([0, 1, 2, 3, 4, 6, 10, 18, 28]);
});

test("a retry after the recipient's account deletion holds no name or contact", async () => {
  const { shipment, collectRequests } = await createFailedDelivery();
  await (await server.signIn(shipment.recipientEmail)).delete('/me');
  server.clock.advance({ seconds: 10 });

  const [, retry] = await collectRequests();

  expect(retry.payload.data).toMatchObject({ recipientName: null, recipientEmail: null, recipientPhone: null });
});
