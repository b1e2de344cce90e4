import { formatPhone, PALETTE, type Role } from '@cornerpost/contracts';
import type { UserSummary } from '@cornerpost/contracts/admin';
import { Anchor, Badge, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { TitleCell, type Column } from '../components/DataTable';
import { formatMainContact, ROLE_LABELS } from '../lib/format';
import { UserActions } from './UserActions';

const ROLE_COLORS: Record<Role, string> = {
  recipient: PALETTE.secondaryText,
  operator: PALETTE.success,
  merchant: PALETTE.actionText,
  admin: PALETTE.selection,
};

function renderIdentity(user: UserSummary): ReactNode {
  const details = [user.name, user.email && user.phone && formatPhone(user.phone)];
  return <TitleCell title={formatMainContact(user)} subtitle={details.filter(Boolean).join(' · ')} />;
}

function renderRoles({ roles }: UserSummary): ReactNode {
  const shownRoles = roles.filter((role) => role !== 'recipient' || roles.length === 1);
  return (
    <Group gap={6}>
      {shownRoles.map((role) => (
        <Badge key={role} color={ROLE_COLORS[role]}>
          {ROLE_LABELS[role]}
        </Badge>
      ))}
    </Group>
  );
}

function renderEmployers({ pointId, pointName, merchantId, merchantName }: UserSummary): ReactNode {
  return (
    <Stack gap={2}>
      {pointId && (
        <Anchor component={Link} to={`/points/${pointId}`} inherit>
          {pointName}
        </Anchor>
      )}
      {merchantId && (
        <Anchor component={Link} to={`/merchants/${merchantId}`} inherit>
          {merchantName}
        </Anchor>
      )}
    </Stack>
  );
}

export const USER_COLUMNS = {
  identity: { header: 'User', renderCell: renderIdentity },
  roles: { header: 'Roles', width: '15%', renderCell: renderRoles },
  employers: { header: 'Works for', width: '21%', renderCell: renderEmployers },
  sessions: { header: 'Sessions', width: 90, align: 'right', renderCell: ({ sessionCount }) => sessionCount },
  actions: { header: 'Actions', width: 250, align: 'right', renderCell: (user) => <UserActions user={user} /> },
} satisfies Record<string, Column<UserSummary>>;
