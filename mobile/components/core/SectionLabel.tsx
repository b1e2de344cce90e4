import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from '@/constants/design';

interface SectionLabelProps {
  color?: string;
  children: ReactNode;
}

export function SectionLabel({ color, children }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="label" color={color} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
