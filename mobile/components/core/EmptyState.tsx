import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';
import { FONTS } from '@/constants/fonts';

interface EmptyStateProps {
  icon: IconName;
  color?: string;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, color = COLORS.actionText, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.disc, getTint(color)]}>
        <Icon name={icon} size={52} color={color} />
      </View>
      <AppText role="heading" variant="cardTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={COLORS.secondaryText} align="center">
          {message}
        </AppText>
      )}
      {action && <Button variant="secondary" size="medium" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
  disc: { padding: SPACING.lg, marginBottom: SPACING.stack, borderRadius: RADII.pill, borderWidth: 1 },
  title: { fontFamily: FONTS.extraBold },
  action: { marginTop: SPACING.stack, paddingHorizontal: SPACING.lg },
});
