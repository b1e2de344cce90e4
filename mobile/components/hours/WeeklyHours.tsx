import { getLocalTime, getWeekday, listHoursRows, type Point } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useNow } from '@/hooks/useNow';

/** The hours of the week, with the point's current day emphasised. */
export function WeeklyHours({ point }: { point: Pick<Point, 'hours' | 'timezone'> }): ReactElement {
  const today = getWeekday(getLocalTime(useNow(), point.timezone));
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.rows}>
      {listHoursRows(point.hours).map(({ weekdays, daysLabel, hoursLabel }) => {
        const color = weekdays.includes(today) ? COLORS.text : COLORS.mutedText;
        return (
          <View key={daysLabel} accessible style={styles.row}>
            <AppText variant="control" color={color}>
              {daysLabel}
            </AppText>
            <AppText variant="control" color={color} align="right" style={styles.hours}>
              {isTextLarge ? hoursLabel.replaceAll(', ', '\n') : hoursLabel}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  hours: { flexGrow: 1, maxWidth: '100%' },
});
