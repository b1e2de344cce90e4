import { createTestClock, requireSuccess, retrievePickupCode, startTestServer } from '@cornerpost/server/test';
import { createLoopbackWebhookSender } from '@cornerpost/server/test/webhookReceiver';

// The real server is an ES module that Jest cannot load, so it runs here and takes commands over IPC.

let storeSender;
const server = await startTestServer({
  clock: createTestClock(new Date()),
  webhookSender: { send: (request) => storeSender.send(request) },
});
const merchant = await server.signInMerchant();

async function receiveParcel({ pointId, trackingNo }) {
  const operator = await server.signInOperator({ point: { id: pointId } });
  const { freeLockers } = requireSuccess(await operator.post('/receive/lookup', { trackingNo }));
  requireSuccess(await operator.post('/receive', { trackingNo, lockerId: freeLockers[0].id }));
  return operator;
}

const commands = {
  async createPluginOptions() {
    const { key } = requireSuccess(await merchant.post('/api-keys'));
    const backendUrl = 'https://store.example';
    const { secret } = requireSuccess(
      await merchant.post('/webhook-endpoints', { url: `${backendUrl}/hooks/cornerpost` }),
    );
    return { apiUrl: server.url, apiKey: key, webhookSecret: secret, backendUrl, hasWhatsAppConsent: true };
  },
  createPoint: () => server.createPoint(),
  async deactivatePoint({ id }) {
    const admin = await server.signInAdmin();
    requireSuccess(await admin.patch(`/admin/points/${id}`, { active: false }));
  },
  createShipment: (input) => server.createShipment({ merchant, ...input }),
  /** Oldest first. */
  async listShipmentsTo(point) {
    const { items } = requireSuccess(await merchant.get('/shipments'));
    return items.filter(({ pointId }) => pointId === point.id).reverse();
  },
  receiveParcel,
  async deliverParcel(shipment) {
    const operator = await receiveParcel(shipment);
    const code = await retrievePickupCode(await server.signIn(shipment.recipientEmail), shipment.id);
    requireSuccess(await operator.post('/handover', { code }));
  },
  async returnParcel(shipment) {
    const operator = await receiveParcel(shipment);
    server.clock.advance({ days: 14 });
    requireSuccess(await operator.post(`/inventory/${shipment.id}/return`));
  },
  advanceClock: (duration) => server.clock.advance(duration),
  /** Sends the queued webhooks to the store on loopback, and returns the result of the last one. */
  async sendWebhooks(storePort) {
    storeSender = createLoopbackWebhookSender(storePort);
    server.clock.set(new Date());
    await server.runDueJobs();
    return requireSuccess(await merchant.get('/webhook-endpoints')).items[0].lastDelivery;
  },
};

process.on('message', async ({ name, argument }) => {
  try {
    process.send({ result: await commands[name](argument) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.on('disconnect', async () => {
  await server.stop();
  process.exit();
});
process.send({ commandNames: Object.keys(commands) });
