import { getLocalTime, PICKUP_WINDOW_DAYS } from '@cornerpost/contracts';
import { runTransaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { queueNotices } from '../notices/service';
import { selectPointTimezones, selectUnremindedShipmentIds, type ReminderFilter } from './queries';

const REMINDER_DAYS = [3, 7, 12];
const DAYTIME = { start: '10:00', end: '20:00' };
const BATCH_SIZE = 200;

function isDaytime(now: Date, timezone: string): boolean {
  const { time } = getLocalTime(now, timezone);
  return DAYTIME.start <= time && time < DAYTIME.end;
}

/** Returns the number of reminders queued. */
function queueReminderBatch(deps: Dependencies, filter: ReminderFilter): Promise<number> {
  return runTransaction(deps.db, async (tx) => {
    // Without the lock, overlapping runs would select the same shipments.
    await acquireLocks(tx, ['reminders']);
    const shipmentIds = await selectUnremindedShipmentIds(tx, filter);
    for (const shipmentId of shipmentIds) {
      await queueNotices(deps, tx, { shipmentId, kind: 'reminder' });
    }
    return shipmentIds.length;
  });
}

/** A reminder stays due until the next one is, so an outage delays reminders but never sends two at once. */
export async function queueDueReminders(deps: Dependencies): Promise<void> {
  const now = deps.clock.now();
  const timezones = (await selectPointTimezones(deps.db)).filter((timezone) => isDaytime(now, timezone));
  for (const [index, fromDay] of REMINDER_DAYS.entries()) {
    const untilDay = REMINDER_DAYS[index + 1] ?? PICKUP_WINDOW_DAYS;
    let queuedCount: number;
    do {
      queuedCount = await queueReminderBatch(deps, { now, fromDay, untilDay, timezones, limit: BATCH_SIZE });
    } while (queuedCount === BATCH_SIZE);
  }
}
