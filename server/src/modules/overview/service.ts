import { addFullDays, SHIPMENT_STATUSES } from '@cornerpost/contracts';
import { ACTIVITY_CHART_DAYS, type DailyActivity, type Overview } from '@cornerpost/contracts/admin';
import { TZDate } from '@date-fns/tz';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { Dependencies } from '../../dependencies';
import { sampleAlerts } from '../support/service';
import {
  mergeActivityCounts,
  mergeStatusCounts,
  selectActivityByDay,
  selectFullestPoints,
  selectStatusCounts,
} from './queries';

const LIST_LENGTH = 5;
// A calendar day can last more than 24 hours.
const ACTIVITY_RETENTION_DAYS = ACTIVITY_CHART_DAYS + 1;

async function getStatusCounts({ db }: Dependencies): Promise<Overview['statusCounts']> {
  const rows = await selectStatusCounts(db);
  const entries = SHIPMENT_STATUSES.map((status) => [
    status,
    rows.find((row) => row.status === status)?.shipmentCount ?? 0,
  ]);
  return Object.fromEntries(entries) as Overview['statusCounts'];
}

async function getDailyActivity({ db, clock }: Dependencies, timezone: string): Promise<DailyActivity[]> {
  const today = new TZDate(clock.now(), timezone);
  const days = eachDayOfInterval({ start: subDays(today, ACTIVITY_CHART_DAYS - 1), end: today });
  const dayStarts = days.map((day) => new Date(day));
  const rows = await selectActivityByDay(db, dayStarts);
  return days.map((day, index) => {
    const { receivedCount = 0, deliveredCount = 0 } = rows.find(({ dayIndex }) => dayIndex === index) ?? {};
    return { day: lightFormat(day, 'yyyy-MM-dd'), receivedCount, deliveredCount };
  });
}

export async function getOverview(deps: Dependencies, timezone: string): Promise<Overview> {
  const [statusCounts, dailyActivity, fullestPoints, dueForReturn, failedNotices] = await Promise.all([
    getStatusCounts(deps),
    getDailyActivity(deps, timezone),
    selectFullestPoints(deps.db, LIST_LENGTH),
    sampleAlerts(deps, 'return_due', LIST_LENGTH),
    sampleAlerts(deps, 'notice_failed', LIST_LENGTH),
  ]);
  return { statusCounts, dailyActivity, fullestPoints, dueForReturn, failedNotices };
}

/** Keeps the count tables small. The figures are exact whether or not it has run. */
export async function compactCounts({ db, clock }: Pick<Dependencies, 'db' | 'clock'>): Promise<void> {
  await mergeStatusCounts(db);
  await mergeActivityCounts(db, addFullDays(clock.now(), -ACTIVITY_RETENTION_DAYS));
}
