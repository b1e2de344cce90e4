import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../../test/suite';
import { createLoopbackWebhookSender, startWebhookReceiver } from '../../../test/webhookReceiver';
import { startJobRunner } from '../../jobs/runner';

// More than all the webhook workers together.
const BACKLOG_SIZE = 40;
const POLL_OPTIONS = { timeout: 30_000 };

let receiver;
let server;
let jobRunner;

beforeEach(async () => {
  receiver = await startWebhookReceiver();
  // The timeout outlasts the test, so a worker that waits for the unresponsive endpoint never becomes free.
  const webhookSender = createLoopbackWebhookSender(receiver.port, { timeoutMs: 600_000 });
  server = await startTestServer({ webhookSender, clock: createTestClock(new Date()) });
  jobRunner = await startJobRunner(server.deps);
});

afterEach(async () => {
  await Promise.all([jobRunner.stop(), receiver.stop()]);
  await server.stop();
});

async function signInMerchantWithEndpoint(path) {
  const merchant = await server.signInMerchant();
  await merchant.post('/webhook-endpoints', { url: `https://shop.example${path}` });
  return merchant;
}

async function createUnansweredBacklog(merchant, path) {
  receiver.setResponder(path, () => {});
  const point = await server.createPoint();
  await Promise.all(Array.from({ length: BACKLOG_SIZE }, () => server.createShipment({ merchant, point })));
}

test("a failing endpoint's backlog does not delay another merchant's delivery", async () => {
  const merchant = await signInMerchantWithEndpoint('/failing');
  receiver.setResponder('/failing', (response) => response.destroy());
  await server.createShipment({ merchant });
  await expect
    .poll(async () => (await merchant.get('/webhook-endpoints')).body.items[0].lastDelivery, POLL_OPTIONS)
    .not.toBeNull();
  await createUnansweredBacklog(merchant, '/failing');

  await server.createShipment({ merchant: await signInMerchantWithEndpoint('/healthy') });

  await expect.poll(() => receiver.getRequestsTo('/healthy'), POLL_OPTIONS).toHaveLength(1);
});

test('an unresponsive endpoint does not delay a notice', async () => {
  await createUnansweredBacklog(await signInMerchantWithEndpoint('/unresponsive'), '/unresponsive');

  const { shipment } = await server.createStoredParcel();

  await expect.poll(() => server.getEmailsTo(shipment.recipientEmail), POLL_OPTIONS).toHaveLength(1);
});
