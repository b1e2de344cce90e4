import type { ShipmentStatus } from '@cornerpost/contracts';
import type { PointSummary } from '@cornerpost/contracts/admin';
import { count, desc, eq, gt, sql, sum } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { activityCounts, lockers, points, statusCounts } from '../../db/schema';

interface ActivityRow {
  dayIndex: number;
  receivedCount: number;
  deliveredCount: number;
}

export function selectStatusCounts(db: Executor): Promise<{ status: ShipmentStatus; shipmentCount: number }[]> {
  return db
    .select({ status: statusCounts.status, shipmentCount: sum(statusCounts.shipmentCount).mapWith(Number) })
    .from(statusCounts)
    .groupBy(statusCounts.status);
}

/** `dayStarts` is ascending, and `dayIndex` is an index into it. */
export function selectActivityByDay(db: Executor, dayStarts: Date[]): Promise<ActivityRow[]> {
  return db
    .select({
      dayIndex: sql<number>`width_bucket(${activityCounts.periodStart}, ${sql.param(dayStarts)}::timestamptz[]) - 1`.as(
        'day_index',
      ),
      receivedCount: sum(activityCounts.receivedCount).mapWith(Number),
      deliveredCount: sum(activityCounts.deliveredCount).mapWith(Number),
    })
    .from(activityCounts)
    .groupBy(({ dayIndex }) => dayIndex);
}

export function selectFullestPoints(db: Executor, limit: number): Promise<PointSummary[]> {
  const occupancy = db
    .select({
      pointId: statusCounts.pointId,
      occupiedCount: sum(statusCounts.shipmentCount).mapWith(Number).as('occupied_count'),
    })
    .from(statusCounts)
    .groupBy(statusCounts.pointId)
    .as('occupancy');
  const capacity = db
    .select({ pointId: lockers.pointId, lockerCount: count().as('locker_count') })
    .from(lockers)
    .groupBy(lockers.pointId)
    .as('capacity');
  const { pointId, occupiedCount } = occupancy;
  const occupiedShare = sql`${occupiedCount}::float / ${capacity.lockerCount}`.as('occupied_share');
  const fullest = db
    .select({ pointId, occupiedCount, lockerCount: capacity.lockerCount, occupiedShare })
    .from(occupancy)
    .innerJoin(capacity, eq(capacity.pointId, pointId))
    .where(gt(occupiedCount, 0))
    .orderBy(desc(occupiedShare), pointId)
    .limit(limit)
    .as('fullest');
  const { id, name, address, city, active } = points;
  return db
    .select({ id, name, address, city, active, occupiedCount: fullest.occupiedCount, lockerCount: fullest.lockerCount })
    .from(fullest)
    .innerJoin(points, eq(id, fullest.pointId))
    .orderBy(desc(fullest.occupiedShare), id);
}

// Each statement below replaces the rows that it sees with their sums. Readers see all of that change or none
// of it, and rows that commit meanwhile stay for the next run.

export async function mergeStatusCounts(db: Executor): Promise<void> {
  await db.execute(sql`
    with removed as (delete from ${statusCounts} returning *)
    insert into ${statusCounts} (status, point_id, shipment_count)
    select status, point_id, sum(shipment_count) from removed
    group by status, point_id
    having sum(shipment_count) <> 0
  `);
}

/** Also discards the periods before `cutoff`. */
export async function mergeActivityCounts(db: Executor, cutoff: Date): Promise<void> {
  await db.execute(sql`
    with removed as (delete from ${activityCounts} returning *)
    insert into ${activityCounts} (period_start, received_count, delivered_count)
    select period_start, sum(received_count), sum(delivered_count) from removed
    where period_start >= ${cutoff}
    group by period_start
  `);
}
