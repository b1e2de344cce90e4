import { PALETTE } from '@cornerpost/contracts';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';

/** An action of a panel or a row. */
export const SmallButton = Button.withProps({ variant: 'light', color: PALETTE.actionText, size: 'sm', px: 14 });

export function AuditLogButton({ targetId }: { targetId: string }): ReactNode {
  return (
    <Button component={Link} to={`/audit?targetId=${targetId}`} variant="default" leftSection={<Icon name="history" />}>
      History
    </Button>
  );
}
