import { PALETTE, type Page } from '@cornerpost/contracts';
import type { MerchantSummary } from '@cornerpost/contracts/admin';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { ActiveBadge } from '../components/Badges';
import { TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { ACTIVE_FILTER_LABELS, ChipFilter, SearchFilter } from '../components/Filters';
import { Icon } from '../components/Icon';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { MerchantNameDialog } from './MerchantNameDialog';

const COLUMNS: Column<MerchantSummary>[] = [
  {
    header: 'Merchant',
    renderCell: ({ id, name }) => <TitleCell title={name} to={`/merchants/${id}`} ringColor={PALETTE.actionText} />,
  },
  { header: 'Staff', width: 140, align: 'right', renderCell: ({ staffCount }) => staffCount },
  { header: 'API keys', width: 140, align: 'right', renderCell: ({ apiKeyCount }) => apiKeyCount },
  { header: 'Status', width: 180, align: 'right', renderCell: ({ active }) => <ActiveBadge isActive={active} /> },
];

export function MerchantsPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<Page<MerchantSummary>>('/admin/merchants', filters);
  const [isCreating, createDialog] = useDisclosure();
  const navigate = useNavigate();

  return (
    <PageLayout
      title="Merchants"
      subtitle="The shops that send parcels"
      actions={
        <Button leftSection={<Icon name="add" />} onClick={createDialog.open}>
          New merchant
        </Button>
      }
    >
      <Group>
        <SearchFilter placeholder="Merchant name" />
        <ChipFilter name="status" labels={ACTIVE_FILTER_LABELS} />
      </Group>
      <PagedTable
        query={query}
        columns={COLUMNS}
        emptyMessage={
          <EmptyMessage
            icon="shopping_bag"
            title="No merchants yet"
            description="Add a merchant, then the staff who ship for it."
          />
        }
      />
      {isCreating && (
        <MerchantNameDialog onSaved={({ id }) => navigate(`/merchants/${id}`)} onClose={createDialog.close} />
      )}
    </PageLayout>
  );
}
