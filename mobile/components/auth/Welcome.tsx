import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Logo } from '@/components/core';
import { applyOpacity, COLORS, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';

const GRADIENT_COLORS = [
  applyOpacity(COLORS.action, 0.38),
  applyOpacity(COLORS.action, 0.1),
  applyOpacity(COLORS.action, 0),
] as const;

export function WelcomeBackdrop(): ReactElement {
  return <LinearGradient colors={GRADIENT_COLORS} style={styles.backdrop} />;
}

export function Welcome(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.welcome, isCompact && styles.compactWelcome]}>
      <Logo size={isCompact ? 72 : 88} />
      <AppText role="heading" variant="title" style={styles.name}>
        Cornerpost
      </AppText>
      <AppText color={COLORS.secondaryText} align="center" style={styles.tagline}>
        Collect your parcels around the corner, when it suits you.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '48%' },
  welcome: { alignItems: 'center', gap: SPACING.sm, paddingTop: 64, paddingBottom: SPACING.xl },
  compactWelcome: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  name: { marginTop: SPACING.sm },
  tagline: { maxWidth: 300 },
});
