import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Stepper, type IconName } from '@/components/core';

const MIN_WINDOW_HEIGHT = 700;

interface FlowStepperProps {
  scanLabel: string;
  currentStep: { label: string; icon: IconName };
}

/** The step between the scan and the confirmation. Left out where it would push that step's controls off the screen. */
export function FlowStepper({ scanLabel, currentStep }: FlowStepperProps): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <Stepper
      steps={[{ label: scanLabel, icon: 'qr-code-scanner' }, currentStep, { label: 'Done', icon: 'done-all' }]}
      currentIndex={1}
    />
  );
}
