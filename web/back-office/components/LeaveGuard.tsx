import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { FormDialog } from './Dialogs';

interface LeaveGuardProps {
  /** Called at the moment of leaving. */
  shouldAsk: () => boolean;
  warning: string;
}

/** Asks before a navigation or a reload. */
export function LeaveGuard({ shouldAsk, warning }: LeaveGuardProps): ReactNode {
  const blocker = useBlocker(shouldAsk);
  useWindowEvent('beforeunload', (event) => {
    if (shouldAsk()) {
      event.preventDefault();
    }
  });
  return (
    blocker.state === 'blocked' && (
      <FormDialog
        icon="error_outline"
        title="Leave this page?"
        description={warning}
        submitLabel="Leave"
        isDestructive
        onSubmit={() => blocker.proceed()}
        onClose={() => blocker.reset()}
      />
    )
  );
}
