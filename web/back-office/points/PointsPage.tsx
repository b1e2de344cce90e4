import { formatCount } from '@cornerpost/contracts';
import type { PointSummary, PointSummaryPage } from '@cornerpost/contracts/admin';
import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ActiveBadge } from '../components/Badges';
import { TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { ACTIVE_FILTER_LABELS, ChipFilter, SearchFilter } from '../components/Filters';
import { Icon } from '../components/Icon';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { showErrorSnackbar } from '../components/snackbar';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { saveCsvFile } from '../lib/files';
import { http } from '../lib/http';
import { OccupancyBar } from './OccupancyBar';

const COLUMNS: Column<PointSummary>[] = [
  {
    header: 'Point',
    renderCell: ({ id, name, address }) => <TitleCell title={name} subtitle={address} to={`/points/${id}`} />,
  },
  { header: 'City', width: '24%', renderCell: ({ city }) => city },
  { header: 'Lockers in use', width: '20%', renderCell: (point) => <OccupancyBar {...point} /> },
  { header: 'Status', width: 125, align: 'right', renderCell: ({ active }) => <ActiveBadge isActive={active} /> },
];

export function PointsPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<PointSummaryPage>('/admin/points', filters);
  const csvExport = useMutation({
    mutationFn: () => http.get<Blob>('/admin/points.csv', { responseType: 'blob' }),
    onSuccess: ({ data }) => saveCsvFile('points.csv', data),
    onError: showErrorSnackbar,
  });

  const actions = (
    <>
      <Button
        variant="default"
        leftSection={<Icon name="download" />}
        loading={csvExport.isPending}
        onClick={() => csvExport.mutate()}
      >
        Export all
      </Button>
      <Button component={Link} to="/points/import" variant="default" leftSection={<Icon name="upload_file" />}>
        Import
      </Button>
      <Button component={Link} to="/points/new" leftSection={<Icon name="add" />}>
        New point
      </Button>
    </>
  );
  return (
    <PageLayout
      title="Points"
      subtitle={query.data ? formatCount(query.data.totalCount, 'pickup point') : 'Pickup points'}
      actions={actions}
    >
      <Group>
        <SearchFilter placeholder="Name, address or city" />
        <ChipFilter name="status" labels={ACTIVE_FILTER_LABELS} />
      </Group>
      <PagedTable
        query={query}
        columns={COLUMNS}
        emptyMessage={
          <EmptyMessage
            icon="storefront"
            title="No points yet"
            description="Add your first point, or import a CSV file."
          />
        }
      />
    </PageLayout>
  );
}
