import type { List } from '@cornerpost/contracts';
import type { AdminLocker } from '@cornerpost/contracts/admin';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { EmptyMessage, QueryResult } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';
import { useApiQuery } from '../hooks/useApi';
import { AddLockersDialog } from './AddLockersDialog';
import classes from './Lockers.module.css';
import { LockerTile } from './LockerTile';

function describeOccupancy(lockers: AdminLocker[] = []): string | undefined {
  const occupiedCount = lockers.filter(({ occupiedBy }) => occupiedBy).length;
  return lockers.length > 0 ? `${occupiedCount} of ${lockers.length} in use` : undefined;
}

export function LockersPanel({ pointId }: { pointId: string }): ReactNode {
  const apiPath = `/admin/points/${pointId}/lockers`;
  const query = useApiQuery<List<AdminLocker>>(apiPath);
  const [isAdding, addDialog] = useDisclosure();

  return (
    <Panel
      title="Lockers"
      subtitle={describeOccupancy(query.data?.items)}
      actions={
        <SmallButton leftSection={<Icon name="add" />} onClick={addDialog.open}>
          Add lockers
        </SmallButton>
      }
    >
      <QueryResult query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <div className={classes.grid}>
              {items.map((locker) => (
                <LockerTile key={locker.id} locker={locker} apiPath={`${apiPath}/${locker.id}`} />
              ))}
            </div>
          ) : (
            <EmptyMessage
              icon="inventory_2"
              title="No lockers yet"
              description="This point cannot store parcels until you add some. Merchants can send to it while it is active."
            />
          )
        }
      </QueryResult>
      {isAdding && <AddLockersDialog apiPath={apiPath} onClose={addDialog.close} />}
    </Panel>
  );
}
