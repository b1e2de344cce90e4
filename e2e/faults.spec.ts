import { queryDatabase } from '@cornerpost/server/test/database';
import { startDatabaseProxy } from '@cornerpost/server/test/databaseProxy';
import {
  buildShipmentInput,
  generateEmail,
  generatePhone,
  requireSuccess,
  retrievePickupCode,
} from '@cornerpost/server/test/fixtures';
import { startProductionServer, startReplica } from '@cornerpost/server/test/productionServer';
import { startWhatsAppApi } from '@cornerpost/server/test/whatsAppApi';
import { expect, test } from '@playwright/test';
import { createFailoverClient } from './support/failoverClient';

// Clients write through two replicas while one fault follows another. Each test then checks one invariant.

const CLIENT_COUNT = 6;
const PARCELS_BETWEEN_FAULTS = 12;
const LOCKER_COUNT = 2000;
const POLL_OPTIONS = { intervals: [20], timeout: 60_000 };

let server;
let whatsAppApi;
let proxies;
let replicas;
const acknowledgedParcels = [];
const retryCauses = [];

const queryRows = (text) => queryDatabase(server.env.DATABASE_URL, text);
const startProxiedReplica = (proxy) => startReplica({ ...server.env, DATABASE_URL: proxy.url });

/** Returns a function that creates and receives a parcel. Every third one is collected too. */
async function createParcelWriter() {
  const labels = Array.from({ length: LOCKER_COUNT }, (_, index) => [index, 'M']);
  const point = await server.createPoint({ lockerSizes: Object.fromEntries(labels) });
  const sessions = await Promise.all([server.signInMerchant(), server.signInOperator({ point }), server.signIn()]);
  const [merchant, operator, recipient] = sessions.map(({ token, user }) => {
    const clients = replicas.map((replica) => server.createClient(replica).withToken(token));
    return { user, ...createFailoverClient(clients, (cause) => retryCauses.push(cause)) };
  });

  return async (index) => {
    const { status, ...contacts } = [
      { status: 'delivered', recipientEmail: recipient.user.email },
      { status: 'ready', recipientEmail: generateEmail() },
      { status: 'ready', recipientEmail: null, recipientPhone: generatePhone() },
    ][index % 3];
    const shipment = requireSuccess(await merchant.post('/shipments', buildShipmentInput(point, contacts)));
    const lockerId = point.lockerIds[index];
    requireSuccess(await operator.post('/receive', { trackingNo: shipment.trackingNo, lockerId }));
    if (status === 'delivered') {
      requireSuccess(await operator.post('/handover', { code: await retrievePickupCode(recipient, shipment.id) }));
    }
    acknowledgedParcels.push({ ...shipment, status, lockerId });
  };
}

async function waitForGrowth(list, itemCount) {
  const expectedLength = list.length + itemCount;
  await expect.poll(() => list.length, POLL_OPTIONS).toBeGreaterThanOrEqual(expectedLength);
}

async function takeDatabaseAway() {
  proxies.forEach((proxy) => proxy.refuseConnections());
  await waitForGrowth(retryCauses, CLIENT_COUNT * 2);
  proxies.forEach((proxy) => proxy.acceptConnections());
}

const FAULTS = [
  () =>
    queryRows(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'cornerpost'`),
  () => Promise.all(proxies.map((proxy) => proxy.dropNextCommitReply())),
  takeDatabaseAway,
  () => Promise.all([server.smtpServer.stop(), whatsAppApi.stop()]),
  () => proxies[0].dropNextCommitReply().then(() => replicas[0].stop('SIGKILL')),
  // WhatsApp never returns.
  () => server.smtpServer.start(),
];

async function writeParcelsDuringFaults(writeParcel) {
  let nextIndex = 0;
  let isFinished = false;
  async function runClient() {
    while (!isFinished) {
      await writeParcel(nextIndex++);
    }
  }
  async function injectFaults() {
    for (const injectFault of FAULTS) {
      await waitForGrowth(acknowledgedParcels, PARCELS_BETWEEN_FAULTS);
      await injectFault();
    }
  }
  await Promise.all([
    injectFaults().finally(() => (isFinished = true)),
    ...Array.from({ length: CLIENT_COUNT }, runClient),
  ]);
}

/** Skips the retry delays, the minutes after which work counts as stalled, and the wait for the crontab. */
function skipJobDelays() {
  return queryRows(`
    update graphile_worker._private_jobs set locked_at = now() - interval '3 minutes'
      where locked_at < now() - interval '2 seconds';
    update notices set due_at = now() - interval '3 minutes'
      where status = 'queued' and due_at < now() - interval '2 seconds';
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at => now());
    select graphile_worker.add_job('unlock_stalled_jobs'), graphile_worker.add_job('requeue_stalled_notices');
  `);
}

test.beforeAll(async () => {
  whatsAppApi = await startWhatsAppApi();
  server = await startProductionServer({
    transportMode: 'proxy',
    env: { WHATSAPP_API_URL: whatsAppApi.config.apiUrl },
  });
  proxies = [await startDatabaseProxy(server.env.DATABASE_URL), await startDatabaseProxy(server.env.DATABASE_URL)];
  replicas = await Promise.all(proxies.map(startProxiedReplica));
  const writeParcel = await createParcelWriter();
  // This replica only served the fixtures.
  await server.replica.stop();

  await writeParcelsDuringFaults(writeParcel);
  acknowledgedParcels.sort((first, second) => (first.id < second.id ? -1 : 1));
});

test.afterAll(async () => {
  await Promise.all(replicas.map((replica) => replica.stop()));
  await Promise.all([server.stop(), ...proxies.map((proxy) => proxy.stop())]);
});

async function waitUntilNoNoticeIsQueued() {
  await expect(async () => {
    await skipJobDelays();
    expect(await queryRows(`select id from notices where status = 'queued'`)).toEqual([]);
  }).toPass({ intervals: [250] });
}

test('clients meet only network errors and 503s', () => {
  expect(new Set(retryCauses)).toEqual(new Set(['network error', 'database_unavailable']));
});

test('every acknowledged write exists exactly once', async () => {
  const expectedRowByStatus = {
    ready: { events: 'created in_transit received ready', handoverCount: 0 },
    delivered: { events: 'created in_transit received ready delivered', handoverCount: 1 },
  };

  const rows = await queryRows(`
    select id, status,
      (select string_agg(type::text, ' ' order by sequence_no) from shipment_events where shipment_id = shipments.id) as events,
      (select count(*)::int from handovers where shipment_id = shipments.id) as "handoverCount"
    from shipments order by id`);

  expect(rows).toEqual(acknowledgedParcels.map(({ id, status }) => ({ id, status, ...expectedRowByStatus[status] })));
});

test('the occupied lockers are those of the ready parcels', async () => {
  const readyParcels = acknowledgedParcels.filter(({ status }) => status === 'ready');

  const rows = await queryRows(
    'select id, locker_id as "lockerId" from shipments where locker_id is not null order by id',
  );

  expect(rows).toEqual(readyParcels.map(({ id, lockerId }) => ({ id, lockerId })));
});

test('every parcel has one notice of its status, sent or failed after all its attempts', async () => {
  await waitUntilNoNoticeIsQueued();

  const rows = await queryRows(`
    select shipments.id from shipments
    join notices on shipment_id = shipments.id and kind::text = shipments.status::text
    where notices.status = 'sent' or (notices.status = 'failed' and attempts >= 4)
    order by shipments.id`);

  expect(rows).toEqual(acknowledgedParcels.map(({ id }) => ({ id })));
});

test('every e-mail arrives once SMTP is back', async () => {
  await waitUntilNoNoticeIsQueued();

  const unannouncedParcels = acknowledgedParcels.filter(
    ({ recipientEmail, trackingNo }) =>
      recipientEmail && !server.smtpServer.getEmailsTo(recipientEmail).some(({ text }) => text.includes(trackingNo)),
  );

  expect(unannouncedParcels).toEqual([]);
});

test('the logs of the faults hold no contact, name or token', () => {
  const logLines = replicas.flatMap((replica) => replica.logLines);

  expect(logLines.join()).toContain('request failed');
  expect(logLines.filter((line) => /example\.com|\+346|Marta|cps_/.test(line))).toEqual([]);
});
