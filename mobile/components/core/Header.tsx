import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { COLORS, SPACING } from '@/constants/design';

/** A screen opened by a link has no history, so it goes to the first tab instead. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  hasBackButton?: boolean;
}

export function Header({ title, subtitle, action, hasBackButton }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, hasBackButton && styles.detailHeader]}>
      {hasBackButton && <IconButton icon="chevron-left" label="Back" onPress={goBack} />}
      <View style={styles.text}>
        <AppText role="heading" variant={hasBackButton ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={hasBackButton ? COLORS.mutedText : undefined} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.stack,
    paddingBottom: SPACING.xs,
  },
  detailHeader: { paddingTop: SPACING.sm, paddingBottom: 10, borderBottomWidth: 1, borderBottomColor: COLORS.border },
  text: { flex: 1 },
});
