import { dayHistorySchema, getLocalTime, type DayHistory, type HistoryItem } from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNow } from './useNow';
import { fetchIdPhoto } from '@/apis/handovers';
import { fetchDayHistory } from '@/apis/history';
import { getPersistedOptions } from '@/lib/queryStorage';

export const HISTORY_QUERY_KEY = ['history'];

/** Storing a parcel records both `received` and `ready`, which are one action to the operator. */
function selectActions({ items }: DayHistory): HistoryItem[] {
  return items.filter(({ type }) => type !== 'ready');
}

/** Returns the current YYYY-MM-DD day in `timezone`. */
export function useToday(timezone: string): string {
  return getLocalTime(useNow(), timezone).day;
}

/** `day` is a YYYY-MM-DD day in the point's time zone. */
export function useDayHistory(day: string): UseQueryResult<HistoryItem[]> {
  return useQuery({
    ...getPersistedOptions([...HISTORY_QUERY_KEY, day], dayHistorySchema),
    queryFn: ({ signal }) => fetchDayHistory(day, signal),
    select: selectActions,
  });
}

/** The photo stays in memory only while its screen is open. The server audits each request, so none is repeated. */
export function useIdPhoto(handoverId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['id-photo', handoverId],
    queryFn: ({ signal }) => fetchIdPhoto(handoverId, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}
