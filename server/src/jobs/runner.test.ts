import { EventEmitter, once } from 'node:events';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../test';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { startJobRunner } from './runner';

const POLL_OPTIONS = { timeout: 30_000 };

let server;
let proxy;
let jobRunner;
let endpoint;
let deliveryCount;

// Only the queue's own connections pass through the proxy. A webhook delivery runs until `endpoint` emits 'respond'.
beforeEach(async () => {
  endpoint = new EventEmitter();
  deliveryCount = 0;
  const response = once(endpoint, 'respond');
  async function send() {
    deliveryCount++;
    await response;
    return { statusCode: 204, error: null };
  }
  server = await startTestServer({ webhookSender: { send }, clock: createTestClock(new Date()) });
  proxy = await startDatabaseProxy(server.databaseUrl);
  jobRunner = await startJobRunner({ ...server.deps, config: { ...server.deps.config, databaseUrl: proxy.url } });
});

afterEach(async () => {
  endpoint.emit('respond');
  await jobRunner?.stop();
  await proxy.stop();
  await server.stop();
});

async function startDeliveries(count) {
  const [merchant, point] = await Promise.all([server.signInMerchant(), server.createPoint()]);
  await merchant.post('/webhook-endpoints', { url: 'https://shop.example/hook' });
  await Promise.all(Array.from({ length: count }, () => server.createShipment({ merchant, point })));
  await expect.poll(() => deliveryCount, POLL_OPTIONS).toBe(count);
}

function listDeliveryJobs() {
  return server.queryRows(`select locked_by from graphile_worker.jobs where task_identifier = 'deliver_webhook'`);
}

async function unlockJobsAfter(interval) {
  await server.queryRows('update graphile_worker._private_jobs set locked_at = locked_at - $1::interval', [interval]);
  const [{ id }] = await server.queryRows(`select id from graphile_worker.add_job('unlock_stalled_jobs')`);
  await expect
    .poll(() => server.queryRows('select from graphile_worker.jobs where id = $1', [id]), POLL_OPTIONS)
    .toEqual([]);
}

test('stop waits for the running jobs and records all their results', async () => {
  await startDeliveries(10);

  const stopping = jobRunner.stop();
  jobRunner = undefined;
  endpoint.emit('respond');
  await stopping;

  expect(await listDeliveryJobs()).toEqual([]);
});

test.each(['dropConnections', 'stopAnswering'])('runs new jobs after %s', async (fault) => {
  proxy[fault]();
  proxy.acceptConnections();
  endpoint.emit('respond');

  await startDeliveries(1);

  await expect.poll(listDeliveryJobs, POLL_OPTIONS).toEqual([]);
  // Spares the clean-up a timeout on the silent listener connections.
  proxy.dropConnections();
});

test('a job whose result was lost in an outage runs again after 2 minutes', async () => {
  await startDeliveries(1);
  proxy.refuseConnections();
  endpoint.emit('respond');
  await expect.poll(() => server.logLines.join(), POLL_OPTIONS).toContain('job result not recorded');
  proxy.acceptConnections();

  await unlockJobsAfter('2 minutes');

  await expect.poll(() => deliveryCount, POLL_OPTIONS).toBe(2);
});

test('a job that has run for one minute stays locked', async () => {
  await startDeliveries(1);

  await unlockJobsAfter('1 minute');

  expect(await listDeliveryJobs()).toEqual([{ locked_by: expect.any(String) }]);
  expect(deliveryCount).toBe(1);
});
