import { getInitials, getLocalTime, type DayHistory, type HistoryItem } from '@cornerpost/contracts';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Dependencies } from '../../dependencies';
import { getPoint } from '../points/service';
import { selectPointEvents, type PointEventRow } from './queries';

function toHistoryItem({ at, recipientName, ...row }: PointEventRow): HistoryItem {
  return { ...row, at: at.toISOString(), recipientInitials: recipientName && getInitials(recipientName) };
}

/** `requestedDay` is a YYYY-MM-DD day in the point's time zone; it defaults to today there. */
export async function getDayHistory(
  { db, clock }: Dependencies,
  pointId: string,
  requestedDay?: string,
): Promise<DayHistory> {
  const { timezone } = await getPoint(db, pointId);
  const day = requestedDay ?? getLocalTime(clock.now(), timezone).day;
  const start = parseISO(day, { in: tz(timezone) });
  const rows = await selectPointEvents(db, pointId, start, startOfDay(addDays(start, 1)));
  return { day, items: rows.map(toHistoryItem) };
}
