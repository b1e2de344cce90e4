import type { ReactElement } from 'react';
import { Button } from '@/components/core';
import { useBackButton } from '@/hooks/useBackButton';

interface CancelButtonProps {
  onCancel: () => void;
  isDisabled?: boolean;
}

/** Leaves a step of a flow. Android's back button does the same, and like it does nothing while disabled. */
export function CancelButton({ onCancel, isDisabled }: CancelButtonProps): ReactElement {
  useBackButton(() => {
    if (!isDisabled) {
      onCancel();
    }
  });
  return <Button label="Cancel" variant="secondary" isDisabled={isDisabled} onPress={onCancel} />;
}
