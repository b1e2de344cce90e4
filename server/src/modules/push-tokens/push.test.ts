import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listNotices } from '../../../test/notices';
import { setUpTestServer } from '../../../test/suite';
import { receiveParcel } from '../receipts/service';

const pushMessages = [];
const server = await setUpTestServer({ pushSender: { send: async (message) => void pushMessages.push(message) } });

async function signInDevice({ contact, deviceToken = randomUUID() } = {}) {
  const session = await server.signIn(contact);
  await session.put('/me/push-token', { token: deviceToken });
  return { session, deviceToken, email: session.user.email };
}

async function notifyRecipient(recipientEmail) {
  await server.createStoredParcel({ recipientEmail });
  await server.runDueJobs();
}

function listPushedKinds({ deviceToken }) {
  return pushMessages.filter((message) => message.deviceToken === deviceToken).map(({ kind }) => kind);
}

test('pushes the ready and the delivered event', async () => {
  const device = await signInDevice();
  const { operator, code } = await server.createReadyParcel({ recipientEmail: device.email });
  await server.runDueJobs();

  await operator.post('/handover', { code });
  await server.runDueJobs();

  expect(listPushedKinds(device)).toEqual(['ready', 'delivered']);
});

test("pushes to each of a user's devices", async () => {
  const phone = await signInDevice();
  const tablet = await signInDevice({ contact: phone.email });

  await notifyRecipient(phone.email);

  expect([phone, tablet].map(listPushedKinds)).toEqual([['ready'], ['ready']]);
});

test("stops pushing the previous user's parcels once another user registers the device", async () => {
  const previous = await signInDevice();
  await signInDevice({ deviceToken: previous.deviceToken });

  await notifyRecipient(previous.email);

  expect(listPushedKinds(previous)).toEqual([]);
});

test("replaces a session's token with its newer one", async () => {
  const device = await signInDevice();
  const deviceToken = randomUUID();
  await device.session.put('/me/push-token', { token: deviceToken });

  await notifyRecipient(device.email);

  expect([device, { deviceToken }].map(listPushedKinds)).toEqual([[], ['ready']]);
});

test('drops a queued push notice on sign-out', async () => {
  const device = await signInDevice();
  await server.createStoredParcel({ recipientEmail: device.email });

  await device.session.post('/auth/sign-out');
  await server.runDueJobs();

  expect(listPushedKinds(device)).toEqual([]);
});

test('queues no push notice while push is disabled', async () => {
  const device = await signInDevice();
  const point = await server.createPoint();
  const { user } = await server.signInOperator({ point });
  const shipment = await server.createShipment({ point, recipientEmail: device.email });

  await receiveParcel(
    { ...server.deps, pushSender: null },
    { userId: user.id, pointId: point.id },
    { trackingNo: shipment.trackingNo, lockerId: point.lockerIds.A3 },
  );

  expect(await listNotices(server, shipment)).toMatchObject([{ channel: 'email' }]);
});
