import { ActionIcon, Group, Text, Tooltip } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { formatMainContact } from '../lib/format';
import { signOut } from '../lib/http';
import type { AdminSession } from '../lib/session';
import { Brand } from './Brand';
import { Icon, type IconName } from './Icon';
import classes from './Shell.module.css';

// One long timer would fire late after the computer has been asleep.
const EXPIRY_CHECK_INTERVAL_MS = 10_000;

const SECTIONS: { path: string; label: string; icon: IconName }[] = [
  { path: '/', label: 'Overview', icon: 'dashboard' },
  { path: '/shipments', label: 'Shipments', icon: 'local_shipping' },
  { path: '/points', label: 'Points', icon: 'storefront' },
  { path: '/merchants', label: 'Merchants', icon: 'shopping_bag' },
  { path: '/users', label: 'Users', icon: 'group' },
  { path: '/audit', label: 'Audit log', icon: 'history' },
];

export function Shell({ session }: { session: AdminSession }): ReactNode {
  function signOutIfExpired(): void {
    if (Date.now() >= session.expiresAt) {
      signOut(session.token, 'unauthenticated');
    }
  }
  useInterval(signOutIfExpired, EXPIRY_CHECK_INTERVAL_MS, { autoInvoke: true });

  return (
    <div className={classes.shell}>
      <header className={classes.sidebar}>
        <a href="#page-title" className={classes.skipLink}>
          Skip to content
        </a>
        <Brand nameClassName={classes.hiddenInRail} />
        <nav className={classes.navigation}>
          {SECTIONS.map(({ path, label, icon }) => (
            <NavLink key={path} to={path} className={classes.link}>
              <Icon name={icon} size={22} />
              {label}
            </NavLink>
          ))}
        </nav>
        <Group gap="xs" justify="space-between" wrap="nowrap">
          <Text fz="xs" c="dimmed" truncate className={classes.hiddenInRail}>
            {formatMainContact(session.user)}
          </Text>
          <Tooltip label="Sign out">
            <ActionIcon aria-label="Sign out" onClick={() => signOut(session.token)}>
              <Icon name="logout" />
            </ActionIcon>
          </Tooltip>
        </Group>
      </header>
      <main className={classes.main}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
