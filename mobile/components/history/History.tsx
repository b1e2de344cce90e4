import { useState, type ReactElement } from 'react';
import { DayPicker } from './DayPicker';
import { summarizeActions } from './historyActions';
import { HistoryRow } from './HistoryRow';
import { AppText, EmptyState, QueryBoundary, ScreenList } from '@/components/core';
import { useDayHistory, useToday } from '@/hooks/useHistory';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** The point's events, one day at a time. Days and times are those of `timezone`, wherever the phone is. */
export function History({ timezone }: { timezone: string }): ReactElement {
  const today = useToday(timezone);
  // Null follows today across midnight.
  const [pastDay, setPastDay] = useState<string | null>(null);
  const selectedDay = pastDay ?? today;
  const historyQuery = useDayHistory(selectedDay);
  useRefetchOnFocus(historyQuery.refetch);

  return (
    <>
      <DayPicker today={today} selectedDay={selectedDay} onSelect={(day) => setPastDay(day === today ? null : day)} />
      <QueryBoundary query={historyQuery}>
        {(items) => (
          <ScreenList
            key={selectedDay}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <HistoryRow item={item} timezone={timezone} />}
            ListHeaderComponent={
              items.length > 0 ? <AppText variant="caption">{summarizeActions(items)}</AppText> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="history"
                title="Nothing on this day"
                message="Parcels received, handed over and returned appear here."
              />
            }
            onRefresh={historyQuery.refetch}
          />
        )}
      </QueryBoundary>
    </>
  );
}
