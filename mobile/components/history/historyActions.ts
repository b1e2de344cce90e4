import type { HistoryItem } from '@cornerpost/contracts';
import { COLORS } from '@/constants/design';
import { joinDetails } from '@/lib/format';

export const HISTORY_ACTIONS = [
  { type: 'received', label: 'Received', color: COLORS.actionText },
  { type: 'delivered', label: 'Handed over', color: COLORS.success },
  { type: 'returned', label: 'Returned', color: COLORS.warning },
] as const;

/** Formats as "14 received · 9 handed over". */
export function summarizeActions(items: HistoryItem[]): string {
  const counts = HISTORY_ACTIONS.map(({ type, label }) => {
    const count = items.filter((item) => item.type === type).length;
    return count > 0 ? `${count} ${label.toLowerCase()}` : undefined;
  });
  return joinDetails(...counts);
}
