import type { Page } from '@cornerpost/contracts';
import type { UserSummary } from '@cornerpost/contracts/admin';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ChipFilter, LinkedFilter, SearchFilter } from '../components/Filters';
import { Icon } from '../components/Icon';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { AddStaffDialog } from './AddStaffDialog';
import { USER_COLUMNS } from './userColumns';

const ROLE_FILTER_LABELS = { operator: 'Operators', merchant: 'Merchant staff', admin: 'Admins' };

export function UsersPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<Page<UserSummary>>('/admin/users', filters);
  const [isAdding, addDialog] = useDisclosure();

  return (
    <PageLayout
      title="Users"
      subtitle="Staff are listed here. Search to find any account, recipients included."
      actions={
        <Button leftSection={<Icon name="person_add" />} onClick={addDialog.open}>
          Add staff
        </Button>
      }
    >
      <Group>
        <SearchFilter placeholder="E-mail, phone number or name" />
        <LinkedFilter name="pointId" label="One point" />
        <LinkedFilter name="merchantId" label="One merchant" />
        <ChipFilter name="role" labels={ROLE_FILTER_LABELS} />
      </Group>
      <PagedTable query={query} columns={Object.values(USER_COLUMNS)} />
      {isAdding && <AddStaffDialog onClose={addDialog.close} />}
    </PageLayout>
  );
}
