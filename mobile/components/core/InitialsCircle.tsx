import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { COLORS, RADII, SPACING } from '@/constants/design';

interface InitialsCircleProps {
  /** Initials or a locker label. Without it the circle shows `icon`. */
  text?: string | null;
  icon?: IconName;
  color?: string;
}

export function InitialsCircle({
  text,
  icon = 'person-outline',
  color = COLORS.selection,
}: InitialsCircleProps): ReactElement {
  return (
    <View style={[styles.circle, { borderColor: color }]}>
      {text ? (
        <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      ) : (
        <Icon name={icon} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 40,
    maxWidth: 96,
    height: 40,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    backgroundColor: COLORS.background,
  },
});
