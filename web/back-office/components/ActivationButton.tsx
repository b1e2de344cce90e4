import { PALETTE } from '@cornerpost/contracts';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useApiMutation } from '../hooks/useApi';
import { http } from '../lib/http';
import { ConfirmDialog } from './Dialogs';
import { Icon } from './Icon';
import { showErrorSnackbar } from './snackbar';

interface ActivationButtonProps {
  apiPath: string;
  resource: { name: string; active: boolean };
  /** What deactivation does. */
  warning: string;
}

/** Deactivates a point or a merchant after a confirmation, or activates it again. */
export function ActivationButton({ apiPath, resource: { name, active }, warning }: ActivationButtonProps): ReactNode {
  const [isConfirming, confirmation] = useDisclosure();
  const activation = useApiMutation(() => http.patch(apiPath, { active: true }), `${name} is active`);
  return (
    <>
      <Button
        variant="light"
        color={active ? PALETTE.dangerText : PALETTE.success}
        leftSection={<Icon name={active ? 'block' : 'check'} />}
        loading={activation.isPending}
        onClick={active ? confirmation.open : () => activation.mutate(undefined, { onError: showErrorSnackbar })}
      >
        {active ? 'Deactivate' : 'Activate'}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          icon="block"
          title={`Deactivate ${name}?`}
          description={`${warning} Existing shipments finish as usual.`}
          submitLabel="Deactivate"
          sendRequest={() => http.patch(apiPath, { active: false })}
          successMessage={`${name} is inactive`}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
