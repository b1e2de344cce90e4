import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { COLORS, SPACING } from '@/constants/design';

interface SummaryRowProps {
  label: string;
  children: string | ReactElement;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function SummaryRow({ label, children }: SummaryRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color={COLORS.mutedText}>{label}</AppText>
      {typeof children === 'string' ? (
        <AppText variant="rowTitle" selectable style={styles.value}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { maxWidth: '100%' },
});
