import { expect, test } from 'vitest';
import { createTestImage, setUpTestServer } from '../../../test/suite';

const { clock, createPoint, createReadyParcel, createStoredParcel, signInOperator } = await setUpTestServer();

test("lists today's events at the own point, newest first, with their locker", async () => {
  await createStoredParcel();
  const { operator, code } = await createReadyParcel();
  await operator.post('/handover', { code });

  expect((await operator.get('/history')).body).toMatchObject({
    day: '2049-01-08',
    items: [
      { type: 'delivered', lockerLabel: 'A2', hasIdPhoto: false },
      { type: 'ready', lockerLabel: 'A2' },
      { type: 'received', lockerLabel: 'A2' },
    ],
  });
});

test('refers to the ID photo of a hand-over', async () => {
  const { operator, code } = await createReadyParcel({ requireId: true });
  const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');
  const { handoverId } = (await operator.post('/handover', { code, idNumber: '12345678Z', photo })).body;

  expect((await operator.get('/history')).body.items[0]).toMatchObject({ handoverId, hasIdPhoto: true });
});

test.each([
  {
    hourCount: 23,
    timezone: 'Europe/Madrid',
    days: ['2049-03-27', '2049-03-28', '2049-03-29'],
    start: '2049-03-27T23:00Z',
  },
  {
    hourCount: 25,
    timezone: 'Europe/Madrid',
    days: ['2049-10-30', '2049-10-31', '2049-11-01'],
    start: '2049-10-30T22:00Z',
  },
  {
    hourCount: 25,
    timezone: 'Atlantic/Canary',
    days: ['2049-10-30', '2049-10-31', '2049-11-01'],
    start: '2049-10-30T23:00Z',
  },
])(
  'lists each event once around a day of $hourCount hours in $timezone',
  async ({ hourCount, timezone, days, start }) => {
    const startTime = Date.parse(start);
    const endTime = startTime + hourCount * 3_600_000;
    clock.set(startTime - 1);
    const point = await createPoint({ timezone });
    const operator = await signInOperator({ point });
    for (const time of [startTime - 1, startTime, endTime - 1, endTime]) {
      clock.set(time);
      await createStoredParcel({ point, operator });
    }

    const responses = await Promise.all(days.map((day) => operator.get(`/history?day=${day}`)));

    const receiptTimesByDay = responses.map(({ body }) =>
      body.items.filter(({ type }) => type === 'received').map(({ at }) => Date.parse(at)),
    );
    expect(receiptTimesByDay).toEqual([[startTime - 1], [endTime - 1, startTime], [endTime]]);
  },
);
