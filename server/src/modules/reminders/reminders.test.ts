import { expect, test } from 'vitest';
import { listNotices } from '../../../test/notices';
import { setUpTestServer } from '../../../test/suite';
import { queueDueReminders } from './service';

// Every parcel here becomes ready on 8 January at 10:00 UTC.
const server = await setUpTestServer();

async function runRemindersAt(instant) {
  server.clock.set(instant);
  await server.runScheduledJob('queue_reminders');
}

async function countReminders(shipment) {
  return (await listNotices(server, shipment)).filter(({ kind }) => kind === 'reminder').length;
}

test('reminds on days 3, 7 and 12', async () => {
  const { shipment } = await server.createStoredParcel();

  const reminderDays = [];
  for (let day = 1; day <= 15; day++) {
    server.clock.advance({ days: 1 });
    await queueDueReminders(server.deps);
    if ((await countReminders(shipment)) > reminderDays.length) {
      reminderDays.push(day);
    }
  }

  expect(reminderDays).toEqual([3, 7, 12]);
});

test('sends the pickup link with a reminder', async () => {
  const { shipment } = await server.createStoredParcel();

  await runRemindersAt('2049-01-11T10:00Z');

  expect(server.getEmailsTo(shipment.recipientEmail).at(-1).text).toMatch(/is still waiting for you.*\/pickup\//s);
});

test.each([
  ['Europe/Madrid', '09:30', 1],
  ['Atlantic/Canary', '09:30', 0],
  ['Europe/Madrid', '19:30', 0],
  ['Atlantic/Canary', '19:30', 1],
])('a point in %s at %s UTC gets %i reminders', async (timezone, time, expectedCount) => {
  const { shipment } = await server.createStoredParcel({ point: await server.createPoint({ timezone }) });

  await runRemindersAt(`2049-01-12T${time}Z`);

  expect(await countReminders(shipment)).toBe(expectedCount);
});

test('sends one reminder after an outage that spanned two', async () => {
  const { shipment } = await server.createStoredParcel();

  await runRemindersAt('2049-01-16T10:00Z');

  expect(await countReminders(shipment)).toBe(1);
});

test('queues one reminder when two replicas run at once', async () => {
  const { shipment } = await server.createStoredParcel();
  server.clock.advance({ days: 3 });

  await Promise.all([queueDueReminders(server.deps), queueDueReminders(server.deps)]);

  expect(await countReminders(shipment)).toBe(1);
});

test('does not remind of a collected parcel', async () => {
  const { shipment, operator, code } = await server.createReadyParcel();
  await operator.post('/handover', { code });
  server.clock.advance({ days: 3 });

  await queueDueReminders(server.deps);

  expect(await countReminders(shipment)).toBe(0);
});

test('sends a new ready notice before the reminders queued earlier', async () => {
  const { recipientEmail } = (await server.createStoredParcel()).shipment;
  server.clock.advance({ days: 3 });
  await queueDueReminders(server.deps);

  await server.createStoredParcel({ recipientEmail });
  await server.runDueJobs();

  expect(server.getEmailsTo(recipientEmail).at(-1).subject).toContain('is still waiting');
});
