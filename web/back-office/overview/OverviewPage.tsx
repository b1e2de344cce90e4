import { PALETTE, PICKUP_WINDOW_DAYS } from '@cornerpost/contracts';
import {
  ACTIVITY_CHART_DAYS,
  FAILED_NOTICE_ALERT_DAYS,
  type Overview,
  type PointSummary,
} from '@cornerpost/contracts/admin';
import { SimpleGrid, Skeleton } from '@mantine/core';
import { lazy, Suspense, type ReactNode } from 'react';
import { DataTable, TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage, QueryResult } from '../components/Feedback';
import { PageLayout } from '../components/PageLayout';
import { Panel } from '../components/Panel';
import { useApiQuery } from '../hooks/useApi';
import { BROWSER_TIMEZONE } from '../lib/format';
import { OccupancyBar } from '../points/OccupancyBar';
import { AlertPanel } from './AlertPanel';
import { SetupGuide } from './SetupGuide';
import { StatusCards } from './StatusCards';

const ActivityChart = lazy(() => import('./ActivityChart'));

const REFRESH_INTERVAL_MS = 30_000;
const CHART_HEIGHT = 250;

const POINT_COLUMNS: Column<PointSummary>[] = [
  {
    header: 'Point',
    renderCell: ({ id, name, city }) => <TitleCell title={name} subtitle={city} to={`/points/${id}`} />,
  },
  { header: 'Lockers in use', width: 130, renderCell: (point) => <OccupancyBar {...point} /> },
];

function OverviewContent({ overview }: { overview: Overview }): ReactNode {
  const { statusCounts, dailyActivity, fullestPoints, dueForReturn, failedNotices } = overview;
  const hasShipments = Object.values(statusCounts).some((count) => count > 0);
  return (
    <>
      <StatusCards counts={statusCounts} />
      {hasShipments ? (
        <Panel title="Received and delivered" subtitle={`Last ${ACTIVITY_CHART_DAYS} days, ${BROWSER_TIMEZONE} time`}>
          <Suspense fallback={<Skeleton height={CHART_HEIGHT} />}>
            <ActivityChart days={dailyActivity} height={CHART_HEIGHT} />
          </Suspense>
        </Panel>
      ) : (
        <SetupGuide />
      )}
      <SimpleGrid cols={{ base: 1, lg: 3 }}>
        <Panel title="Fullest points" subtitle="By share of lockers in use" isFlush>
          {fullestPoints.length > 0 ? (
            <DataTable columns={POINT_COLUMNS} rows={fullestPoints} hidesHeaders />
          ) : (
            <EmptyMessage
              icon="storefront"
              title="No parcels in lockers"
              description="Points appear here as they fill up."
            />
          )}
        </Panel>
        <AlertPanel
          alert="return_due"
          sample={dueForReturn}
          color={PALETTE.warning}
          subtitle={`Not collected in ${PICKUP_WINDOW_DAYS} days`}
          emptyText="No parcel is overdue."
        />
        <AlertPanel
          alert="notice_failed"
          sample={failedNotices}
          color={PALETTE.dangerText}
          subtitle={`Not reached, last ${FAILED_NOTICE_ALERT_DAYS} days`}
          emptyText="No notice needs resending."
        />
      </SimpleGrid>
    </>
  );
}

export function OverviewPage(): ReactNode {
  const query = useApiQuery<Overview>('/admin/overview', { timezone: BROWSER_TIMEZONE }, REFRESH_INTERVAL_MS);
  return (
    <PageLayout title="Overview" subtitle="Parcels across the whole network, right now">
      <QueryResult query={query}>{(overview) => <OverviewContent overview={overview} />}</QueryResult>
    </PageLayout>
  );
}
