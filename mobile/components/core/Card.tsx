import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import { applyOpacity, COLORS, getTint, RADII, SPACING } from '@/constants/design';

interface CardProps {
  /** `list` is a large list card, `panel` a block of a detail screen, and `row` a compact row. */
  variant?: 'list' | 'panel' | 'row';
  tintColor?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'panel',
  tintColor,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const tint = tintColor !== undefined && { ...getTint(tintColor), backgroundColor: applyOpacity(tintColor, 0.07) };
  const cardStyle = [styles.card, styles[variant], tint, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.stack, borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  list: { padding: SPACING.screen, borderRadius: RADII.card },
  panel: { padding: SPACING.md, borderRadius: RADII.panel },
  row: { padding: 14, borderRadius: RADII.row },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
