import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { COLORS, SPACING } from '@/constants/design';

interface BottomActionBarProps {
  /** Says why the main button is disabled. */
  hint?: string;
  /** Shown above the buttons, where a failure cannot be scrolled out of view. */
  banner?: ReactNode;
  children: ReactNode;
}

export function BottomActionBar({ hint, banner, children }: BottomActionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {banner}
      {hint !== undefined && (
        <AppText variant="caption" color={COLORS.selection} align="center">
          {hint}
        </AppText>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.stack,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
