import { formatCount } from '@cornerpost/contracts';
import type { UserSummary } from '@cornerpost/contracts/admin';
import { Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { ConfirmDialog } from '../components/Dialogs';
import { formatMainContact } from '../lib/format';
import { http } from '../lib/http';
import { RolesDialog } from './RolesDialog';

export function UserActions({ user }: { user: UserSummary }): ReactNode {
  const [isEditing, rolesDialog] = useDisclosure();
  const [isSigningOut, signOutDialog] = useDisclosure();
  const contact = formatMainContact(user);

  return (
    <Group gap={4} justify="end" wrap="nowrap">
      {user.sessionCount > 0 && (
        <SmallButton variant="subtle" onClick={signOutDialog.open}>
          End sessions
        </SmallButton>
      )}
      <SmallButton variant="default" onClick={rolesDialog.open}>
        Edit roles
      </SmallButton>
      {isEditing && <RolesDialog contact={contact} user={user} onClose={rolesDialog.close} />}
      {isSigningOut && (
        <ConfirmDialog
          icon="logout"
          title={`End ${formatCount(user.sessionCount, 'session')}?`}
          description={`${contact} is signed out on every device. They keep their roles and can sign in again.`}
          submitLabel="End sessions"
          sendRequest={() => http.delete(`/admin/users/${user.id}/sessions`)}
          successMessage="Sessions ended"
          onClose={signOutDialog.close}
        />
      )}
    </Group>
  );
}
