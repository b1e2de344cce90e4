import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { applyOpacity, COLORS, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/design';

const LABEL_COLORS = {
  primary: COLORS.onAction,
  secondary: COLORS.text,
  danger: COLORS.white,
  text: COLORS.actionText,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'medium';
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons on a screen share one. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const color = isDisabled ? COLORS.mutedText : LABEL_COLORS[variant];
  const variantStyle = isDisabled && variant !== 'text' ? styles.disabled : styles[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyle, style]}
    >
      {isPending ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'large' && variant !== 'text' ? 'button' : 'rowTitle'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 54, paddingHorizontal: SPACING.screen },
  medium: { minHeight: 46, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: COLORS.action, boxShadow: `0 4px 14px ${applyOpacity(COLORS.action, 0.3)}` },
  secondary: { backgroundColor: COLORS.control, borderWidth: 1, borderColor: COLORS.controlBorder },
  danger: { backgroundColor: COLORS.danger },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.xs },
  disabled: { backgroundColor: COLORS.raisedHigh },
  label: { flexShrink: 1 },
});
