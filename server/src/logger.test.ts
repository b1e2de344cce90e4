import { expect, test } from 'vitest';
import { getNoticeEmails, readPickupPath } from '../test/notices';
import {
  buildShipmentInput,
  createTestImage,
  generateEmail,
  generatePhone,
  requireSuccess,
  setUpTestServer,
} from '../test/suite';

const server = await setUpTestServer({ transportMode: 'proxy' });
const { client, logLines, queryRows } = server;

/** Matches whole words only: six digits can occur inside a random id. The process id can equal them too. */
function listLoggedValues(values) {
  const log = logLines.join('').replace(/"pid":\d+/g, '');
  return values.filter((value) => new RegExp(`(?<![\\da-z])${value.replace(/\W/g, '\\$&')}(?![\\da-z])`).test(log));
}

function getLastSegment(path) {
  return path.split('/').at(-1);
}

test("the log of a parcel's whole life holds no contact, name, code, token or position", async () => {
  const recipientInput = {
    recipientName: 'Ximena Quiroga',
    recipientEmail: generateEmail(),
    recipientPhone: generatePhone(),
  };
  const merchant = await server.signInMerchant();
  const { key } = requireSuccess(await merchant.post('/api-keys'));
  const { secret } = requireSuccess(await merchant.post('/webhook-endpoints', { url: 'https://shop.example/hook' }));
  const { operator, recipient, shipment, code } = await server.createReadyParcel({
    ...recipientInput,
    merchant: client.withToken(key),
  });
  await server.runDueJobs();
  const pickupPath = readPickupPath(getNoticeEmails(server, shipment.recipientEmail)[0]);
  const trackingPath = new URL(shipment.trackingUrl).pathname;
  const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');

  requireSuccess(await client.get(pickupPath));
  requireSuccess(await client.get(trackingPath));
  requireSuccess(await merchant.get('/shipments?search=Quiroga'));
  requireSuccess(await merchant.get(`/labels/${shipment.trackingNo}`));
  requireSuccess(await recipient.put('/me/push-token', { token: 'device-token' }));
  requireSuccess(await recipient.get('/route?from=41.38791,2.16992&to=41.3954,2.1699'));
  server.smtpServer.rejectRecipient(shipment.recipientEmail, 550);
  requireSuccess(await operator.post('/handover', { code, idNumber: 'X1234567L', photo }));
  await server.runDueJobs();

  expect(listLoggedValues(['/pickup/:pickupToken', 'notice not sent'])).toHaveLength(2);
  expect(
    listLoggedValues([
      ...['Ximena', 'Quiroga', 'example.com', shipment.recipientPhone.slice(1), 'X1234567L', '41.38791'],
      ...[code, server.getLastCode(shipment.recipientEmail), getLastSegment(pickupPath), getLastSegment(trackingPath)],
      ...[key, secret, merchant.token, operator.token, recipient.token, 'device-token'],
    ]),
  ).toEqual([]);
});

test('a 500 logs its SQLSTATE but none of the bound parameters', async () => {
  await queryRows(`alter table shipments add check (order_ref <> 'FORCED-FAILURE')`);
  const merchant = await server.signInMerchant();
  // The second line imitates a stack frame.
  const recipientName = 'Yolanda\n    at Zubizarreta';
  const input = buildShipmentInput(await server.createPoint(), { recipientName, orderRef: 'FORCED-FAILURE' });

  const response = await merchant.post('/shipments', input);

  expect(response).toMatchObject({ status: 500, body: { message: 'Internal server error' } });
  expect(listLoggedValues(['23514', 'Yolanda', 'Zubizarreta', input.recipientEmail, input.orderRef])).toEqual([
    '23514',
  ]);
});

test('a failed job leaves its bound parameters neither in the log nor in the queue', async () => {
  await queryRows(`select graphile_worker.add_job('send_email_notice', '{"noticeId": "bound-value", "attempt": 1}')`);

  await server.runDueJobs();

  expect(listLoggedValues(['22P02', 'bound-value'])).toEqual(['22P02']);
  await expect
    .poll(() => queryRows('select last_error from graphile_worker.jobs where last_error is not null'), {
      timeout: 30_000,
    })
    .toEqual([{ last_error: expect.stringMatching(/^send_email_notice failed; see the log entry with jobId \d+$/) }]);
});

test.each([
  ['an accepted request', 'GET', '/points?search=Marta', 'https', '/points', 200],
  ['a preflight', 'OPTIONS', '/points', 'https', '/points', 204],
  ['an unauthenticated request', 'GET', '/parcels/1', 'https', '/parcels/:id', 401],
  ['an unknown token', 'GET', '/pickup/token', 'https', '/pickup/:pickupToken', 404],
  ['a request without TLS', 'GET', '/pickup/token', 'http', '/pickup/:pickupToken', 400],
  ['a missing asset', 'GET', '/assets/missing.js', 'https', '/assets/*', 404],
  ['an unknown path', 'GET', '/marta@example.com', 'https', 'unmatched', 404],
  ['an unknown method', 'PUT', '/pickup/token', 'https', 'unmatched', 404],
])('the line of %s names its route template', async (_, method, url, protocol, route, status) => {
  const { headers } = await client.request(method, url, undefined, { 'X-Forwarded-Proto': protocol });

  expect(JSON.parse(logLines.at(-1))).toMatchObject({ requestId: headers['x-request-id'], method, route, status });
});
