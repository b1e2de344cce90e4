import type { Page } from '@cornerpost/contracts';
import type { UserSummary } from '@cornerpost/contracts/admin';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { SmallButton } from '../components/Buttons';
import { DataTable } from '../components/DataTable';
import { EmptyMessage, QueryResult } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';
import { useApiQuery } from '../hooks/useApi';
import { AddStaffDialog } from './AddStaffDialog';
import type { RoleGrant } from './RolesDialog';
import { USER_COLUMNS } from './userColumns';

/** Lists the users who hold `grant`. */
export function StaffPanel({ grant, emptyText }: { grant: RoleGrant; emptyText: string }): ReactNode {
  const query = useApiQuery<Page<UserSummary>>('/admin/users', grant);
  const [isAdding, addDialog] = useDisclosure();

  const actions = (
    <>
      {query.data?.nextCursor && (
        <SmallButton component={Link} to={`/users?${new URLSearchParams(grant)}`} variant="subtle">
          See all
        </SmallButton>
      )}
      <SmallButton leftSection={<Icon name="add" />} onClick={addDialog.open}>
        Add staff
      </SmallButton>
    </>
  );
  return (
    <Panel title="Staff" actions={actions} isFlush>
      <QueryResult query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable columns={[USER_COLUMNS.identity, USER_COLUMNS.actions]} rows={items} hidesHeaders />
          ) : (
            <EmptyMessage icon="group" title="No staff yet" description={emptyText} />
          )
        }
      </QueryResult>
      {isAdding && <AddStaffDialog grant={grant} onClose={addDialog.close} />}
    </Panel>
  );
}
