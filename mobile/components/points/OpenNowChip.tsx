import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/core';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';

export interface OpenNowChipProps {
  isChecked: boolean;
  onPress: () => void;
}

export function OpenNowChip({ isChecked, onPress }: OpenNowChipProps): ReactElement {
  const color = isChecked ? COLORS.selection : COLORS.secondaryText;
  return (
    <Touchable
      role="checkbox"
      aria-label="Open now"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      <Icon name={isChecked ? 'check' : 'schedule'} size={18} color={color} />
      <AppText variant="control" color={color}>
        Open now
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.stack,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
  checked: getTint(COLORS.selection),
});
