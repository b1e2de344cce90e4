import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { COLORS, RADII, SPACING } from '@/constants/design';

const NODE_SIZE = 32;

const STEP_COLORS = {
  done: { node: COLORS.success, icon: COLORS.background, label: COLORS.text },
  current: { node: COLORS.selection, icon: COLORS.background, label: COLORS.selection },
  future: { node: COLORS.raisedHigh, icon: COLORS.mutedText, label: COLORS.mutedText },
};

function getStepState(index: number, currentIndex: number): keyof typeof STEP_COLORS {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'future';
}

interface StepperProps {
  steps: readonly { label: string; icon: IconName }[];
  currentIndex: number;
}

export function Stepper({ steps, currentIndex }: StepperProps): ReactElement {
  const description = `Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]?.label}`;
  return (
    <Card>
      <View accessible aria-label={description} style={styles.steps}>
        {steps.map(({ label, icon }, index) => {
          const state = getStepState(index, currentIndex);
          const colors = STEP_COLORS[state];
          return (
            <Fragment key={label}>
              {index > 0 && <View style={[styles.connector, state !== 'future' && styles.doneConnector]} />}
              <View style={styles.step}>
                <View style={[styles.node, { backgroundColor: colors.node }]}>
                  <Icon name={state === 'done' ? 'check' : icon} size={18} color={colors.icon} />
                </View>
                <AppText variant="small" color={colors.label}>
                  {label}
                </AppText>
              </View>
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { minWidth: 48, alignItems: 'center', gap: SPACING.xs },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  connector: { flex: 1, height: 2, marginTop: NODE_SIZE / 2 - 1, backgroundColor: COLORS.border },
  doneConnector: { backgroundColor: COLORS.success },
});
