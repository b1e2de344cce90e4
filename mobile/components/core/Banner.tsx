import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: string;
  action?: { label: string; onPress: () => void; isPending?: boolean };
}

export function Banner({
  title,
  message,
  icon = 'info-outline',
  color = COLORS.selection,
  action,
}: BannerProps): ReactElement {
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);

  return (
    <View role="alert" style={[styles.banner, getTint(color)]}>
      {!isTextLarge && <Icon name={icon} size={22} color={color} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {action && isCompact && <Button variant="text" style={styles.stackedAction} {...action} />}
      </View>
      {action && !isCompact && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.stack,
    paddingHorizontal: 14,
    paddingVertical: SPACING.stack,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  text: { flex: 1 },
  stackedAction: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -SPACING.sm,
  },
});
