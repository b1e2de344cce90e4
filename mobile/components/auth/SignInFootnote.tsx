import { CODE_LENGTH } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';

export function SignInFootnote(): ReactElement {
  const { openServerPage } = useDeviceActions();
  return (
    <View style={styles.footnote}>
      <AppText variant="caption" color={COLORS.mutedText} align="center">
        {`We send a ${CODE_LENGTH}-digit code by WhatsApp or e\u2011mail.\nNo password, no ads.`}
      </AppText>
      <Button variant="text" label="Privacy" onPress={() => openServerPage('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'center', marginTop: SPACING.sm },
});
