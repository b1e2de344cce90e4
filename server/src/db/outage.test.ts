import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { createHttpClient } from '../../test/httpClient';
import { buildShipmentInput, generatePhone, setUpTestServer } from '../../test/suite';
import { createApp } from '../app';
import { startServer } from '../server';
import { connectDatabase, runTransaction } from './client';
import { isDatabaseUnavailable } from './errors';

const server = await setUpTestServer();

/** Starts a second replica that reaches the database through a proxy and has one connection open. */
async function startProxiedReplica({ onTestFinished }) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const deps = { ...server.deps, db: connectDatabase(proxy.url, server.deps.logger) };
  const replica = await startServer(deps.config, createApp(deps));
  onTestFinished(() => Promise.all([replica.stop(), deps.db.$client.end(), proxy.stop()]));
  const client = createHttpClient({ baseURL: `http://127.0.0.1:${replica.port}` });
  await client.get('/health');
  return { proxy, client };
}

const REQUESTS = {
  read: (client) => client.get('/health'),
  transaction: (client) => client.post('/auth/code', { contact: generatePhone() }),
};

// Concurrent, so that the waits for the real timeouts overlap.
test.concurrent.for([
  ['read', 'refuseConnections'],
  ['transaction', 'refuseConnections'],
  ['read', 'stopAnswering'],
  ['transaction', 'stopAnswering'],
])('each %s gets a 503 after %s, until the database is back', async ([requestKind, fault], context) => {
  const { proxy, client } = await startProxiedReplica(context);
  const sendRequest = () => REQUESTS[requestKind](client);

  proxy[fault]();
  // More requests than the pool has connections: one reuses a connection, some open one and the rest wait.
  const responses = await Promise.all(Array.from({ length: 30 }, sendRequest));
  proxy.acceptConnections();

  const outcomes = new Set(responses.map(({ status, body }) => `${status} ${body.code}`));
  context.expect(outcomes).toEqual(new Set(['503 database_unavailable']));
  await context.expect.poll(async () => (await sendRequest()).status, { timeout: 30_000 }).toBeLessThan(300);
});

test('a write whose commit was never acknowledged exists once after its retry', async (context) => {
  const { proxy, client } = await startProxiedReplica(context);
  const merchant = client.withToken((await server.signInMerchant()).token);
  const input = buildShipmentInput(await server.createPoint());
  const postShipment = () => merchant.post('/shipments', input, { 'Idempotency-Key': 'order-1042' });

  proxy.dropNextCommitReply();
  const statuses = [(await postShipment()).status, (await postShipment()).status];

  expect(statuses).toEqual([503, 201]);
  expect((await merchant.get('/shipments')).body.items).toHaveLength(1);
});

test('a backend that is terminated inside a transaction counts as an outage', async () => {
  const transaction = runTransaction(server.deps.db, (tx) =>
    tx.execute('select pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
});
