import { PALETTE } from '@cornerpost/contracts';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useApiMutation } from '../hooks/useApi';
import { ErrorBanner } from './Feedback';
import { IconTile, type IconName } from './Icon';

interface DialogProps {
  icon: IconName;
  title: string;
  description?: string;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
}

interface FormDialogProps extends DialogProps {
  request?: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
  children?: ReactNode;
}

/** A modal form that is open while it is mounted. */
export function FormDialog({
  icon,
  title,
  description,
  submitLabel,
  isDestructive,
  request,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  // Mantine returns the focus when `opened` becomes false, but not when the modal unmounts.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  return (
    <Modal opened onClose={onClose} closeOnEscape={!request?.isPending} withCloseButton={false} returnFocus={false}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <Stack>
          <Group wrap="nowrap">
            <IconTile name={icon} color={isDestructive ? PALETTE.dangerText : PALETTE.actionText} size={44} />
            <Modal.Title miw={0}>{title}</Modal.Title>
          </Group>
          {description && (
            <Text fz="sm" c="dark.1">
              {description}
            </Text>
          )}
          {children}
          <ErrorBanner error={request?.error ?? null} />
          <Group grow mt="xs" gap="xs" preventGrowOverflow={false}>
            <Button variant="default" disabled={request?.isPending} onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" color={isDestructive ? PALETTE.danger : PALETTE.action} loading={request?.isPending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

interface ConfirmDialogProps extends DialogProps {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Asks before `sendRequest`, and closes once that has succeeded. */
export function ConfirmDialog({ sendRequest, successMessage, ...dialogProps }: ConfirmDialogProps): ReactNode {
  const mutation = useApiMutation(sendRequest, successMessage);
  return (
    <FormDialog
      isDestructive
      {...dialogProps}
      request={mutation}
      onSubmit={() => mutation.mutate(undefined, { onSuccess: dialogProps.onClose })}
    />
  );
}
