import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { COLORS, RADII } from '@/constants/design';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isSelected, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isSelected && styles.selected, isDisabled && styles.disabled]}>
        <Icon name={icon} size={22} color={isSelected ? COLORS.background : color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raisedHigh,
  },
  selected: { backgroundColor: COLORS.selection },
  disabled: { opacity: 0.4 },
});
