import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IntegrationCard } from './IntegrationCard';
import { AppText, Divider } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';

const SETUP_STEPS = [
  'Install the Cornerpost plugin in your Medusa v2 store.',
  'Create an API key above and give it to the plugin.',
  'Add an endpoint above: your Medusa address plus /hooks/cornerpost. Give the plugin its signing secret.',
  'Add a Cornerpost shipping option, and put the map in your checkout.',
];

export function StorePluginCard(): ReactElement {
  return (
    <IntegrationCard
      icon="extension"
      color={COLORS.warning}
      title="Store plugin"
      subtitle="Each order that you fulfil in Medusa gets its shipment, label and tracking link."
    >
      <Divider />
      {SETUP_STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="captionStrong" color={COLORS.warning} style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText variant="caption" selectable style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
    </IntegrationCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.stack },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
});
