import { canHoldSize, PALETTE, SIZES, type Size } from '@cornerpost/contracts';
import type { AdminLocker } from '@cornerpost/contracts/admin';
import { Menu, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ConfirmDialog } from '../components/Dialogs';
import { showErrorSnackbar } from '../components/snackbar';
import { useApiMutation } from '../hooks/useApi';
import { http } from '../lib/http';
import classes from './Lockers.module.css';

export function LockerTile({ locker, apiPath }: { locker: AdminLocker; apiPath: string }): ReactNode {
  const [isRemoving, removeDialog] = useDisclosure();
  const resize = useApiMutation((size: Size) => http.patch(apiPath, { size }), `Locker ${locker.label} resized`);
  const isOccupied = locker.occupiedBy !== null;

  return (
    <>
      <Menu position="bottom-start" width={220}>
        <Menu.Target>
          <UnstyledButton className={classes.tile} mod={{ occupied: isOccupied }}>
            {locker.label}
            <Text span display="block" fz="xs" fw={500} c="dark.1">
              {locker.size} · {isOccupied ? 'In use' : 'Free'}
            </Text>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          {isOccupied && (
            <Menu.Item component={Link} to={`/shipments/${locker.occupiedBy}`}>
              Open {locker.trackingNo}
            </Menu.Item>
          )}
          {SIZES.filter((size) => size !== locker.size).map((size) => (
            <Menu.Item
              key={size}
              disabled={isOccupied && !canHoldSize(size, locker.size)}
              onClick={() => resize.mutate(size, { onError: showErrorSnackbar })}
            >
              Change size to {size}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item color={PALETTE.dangerText} disabled={isOccupied} onClick={removeDialog.open}>
            Remove
          </Menu.Item>
          {isOccupied && <Menu.Label>A locker in use cannot be removed or made smaller.</Menu.Label>}
        </Menu.Dropdown>
      </Menu>
      {isRemoving && (
        <ConfirmDialog
          icon="delete"
          title={`Remove locker ${locker.label}?`}
          description="Operators can no longer store parcels in it. Past parcels keep its label in their history."
          submitLabel="Remove"
          sendRequest={() => http.delete(apiPath)}
          successMessage={`Locker ${locker.label} removed`}
          onClose={removeDialog.close}
        />
      )}
    </>
  );
}
