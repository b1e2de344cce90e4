import { addFullDays } from '@cornerpost/contracts';
import { and, eq, gt, gte, inArray, lte, notExists, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { notices, points, shipments } from '../../db/schema';
import { isShipmentReady } from '../../db/selections';

export interface ReminderFilter {
  now: Date;
  /** The parcel has waited at least this many days, */
  fromDay: number;
  /** and fewer than this many. */
  untilDay: number;
  timezones: string[];
  limit: number;
}

export async function selectPointTimezones(db: Executor): Promise<string[]> {
  const rows = await db.selectDistinct({ timezone: points.timezone }).from(points);
  return rows.map(({ timezone }) => timezone);
}

/** Selects ready shipments that have a recipient to notify and have had no reminder since `fromDay`. */
export async function selectUnremindedShipmentIds(
  db: Executor,
  { now, fromDay, untilDay, timezones, limit }: ReminderFilter,
): Promise<string[]> {
  const reminders = db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        eq(notices.shipmentId, shipments.id),
        eq(notices.kind, 'reminder'),
        gte(notices.createdAt, sql`${shipments.readyAt} + ${fromDay} * interval '24 hours'`),
      ),
    );
  const rows = await db
    .select({ id: shipments.id })
    .from(shipments)
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(
      and(
        isShipmentReady,
        lte(shipments.readyAt, addFullDays(now, -fromDay)),
        gt(shipments.readyAt, addFullDays(now, -untilDay)),
        inArray(points.timezone, timezones),
        sql`num_nonnulls(${shipments.recipientUserId}, ${shipments.recipientEmail}, ${shipments.recipientPhone}) > 0`,
        notExists(reminders),
      ),
    )
    .limit(limit);
  return rows.map(({ id }) => id);
}
