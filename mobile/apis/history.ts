import type { DayHistory } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchDayHistory(day: string, signal: AbortSignal): Promise<DayHistory> {
  return requestData({ method: 'GET', url: '/history', params: { day }, signal });
}
