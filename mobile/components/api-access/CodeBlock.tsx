import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { COLORS, RADII, SPACING } from '@/constants/design';

export function CodeBlock({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant="caption" color={COLORS.text} selectable style={styles.code}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: SPACING.stack, borderRadius: RADII.control, backgroundColor: COLORS.recessed },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 12 },
});
