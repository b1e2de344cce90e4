import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/core';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';

const DAYS_PER_PAGE = 30;

interface DayPickerProps {
  /** Days are YYYY-MM-DD. */
  today: string;
  selectedDay: string;
  onSelect: (day: string) => void;
}

/** A row of days that starts today and scrolls into the past. */
export function DayPicker({ today, selectedDay, onSelect }: DayPickerProps): ReactElement {
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);

  function renderDay({ item: date }: { item: Date }): ReactElement {
    const day = format(date, 'yyyy-MM-dd');
    const weekday = day === today ? 'Today' : format(date, 'EEE');
    const dayAndMonth = format(date, 'd MMM');
    const isSelected = day === selectedDay;
    return (
      <Touchable
        role="radio"
        aria-label={`${weekday} ${dayAndMonth}`}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && getTint(COLORS.selection)]}
      >
        <AppText variant="small" color={isSelected ? COLORS.selection : COLORS.secondaryText}>
          {weekday}
        </AppText>
        <AppText variant="control" color={isSelected ? COLORS.selection : COLORS.text}>
          {dayAndMonth}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      data={Array.from({ length: dayCount }, (_, index) => subDays(parseISO(today), index))}
      renderItem={renderDay}
      onEndReached={() => setDayCount(dayCount + DAYS_PER_PAGE)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  day: {
    alignItems: 'center',
    minWidth: 60,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: COLORS.raised,
  },
});
