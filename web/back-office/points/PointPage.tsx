import { formatAddress, listHoursRows } from '@cornerpost/contracts';
import type { AdminPoint } from '@cornerpost/contracts/admin';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ActivationButton } from '../components/ActivationButton';
import { ActiveBadge } from '../components/Badges';
import { AuditLogButton } from '../components/Buttons';
import { QueryResult } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { PageLayout, SplitLayout } from '../components/PageLayout';
import { Panel } from '../components/Panel';
import { PropertyList } from '../components/PropertyList';
import { useRouteResource } from '../hooks/useApi';
import { StaffPanel } from '../users/StaffPanel';
import { LockersPanel } from './LockersPanel';
import { PositionMap } from './PositionMap';

function PointDetail({ point }: { point: AdminPoint }): ReactNode {
  const hoursByDays = Object.fromEntries(listHoursRows(point.hours).map((row) => [row.daysLabel, row.hoursLabel]));
  const actions = (
    <>
      <AuditLogButton targetId={point.id} />
      <ActivationButton
        apiPath={`/admin/points/${point.id}`}
        resource={point}
        warning="It leaves the map and takes no new shipments."
      />
      <Button component={Link} to="edit" leftSection={<Icon name="edit" />}>
        Edit
      </Button>
    </>
  );
  const aside = (
    <>
      <Panel title="Opening hours" subtitle={point.timezone}>
        <PropertyList properties={hoursByDays} />
      </Panel>
      <Panel title="Position" subtitle={`${point.lat}, ${point.lon}`}>
        <PositionMap lat={point.lat} lon={point.lon} height={280} />
      </Panel>
    </>
  );
  return (
    <PageLayout
      title={point.name}
      subtitle={formatAddress(point)}
      badges={<ActiveBadge isActive={point.active} />}
      parentPath="/points"
      actions={actions}
    >
      <SplitLayout aside={aside}>
        <LockersPanel pointId={point.id} />
        <StaffPanel
          grant={{ role: 'operator', pointId: point.id }}
          emptyText="Operators receive and hand over this point’s parcels in the app."
        />
      </SplitLayout>
    </PageLayout>
  );
}

export function PointPage(): ReactNode {
  const query = useRouteResource<AdminPoint>('/admin/points');
  return <QueryResult query={query}>{(point) => <PointDetail point={point} />}</QueryResult>;
}
