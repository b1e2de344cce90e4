import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { AuditPage } from './audit/AuditPage';
import { Favicon } from './components/Brand';
import { CrashPage, NotFoundPage } from './components/FallbackPages';
import { Shell } from './components/Shell';
import { getStyleNonce } from './contentSecurity';
import { queryClient } from './lib/queryClient';
import { useSessionStore } from './lib/session';
import { MerchantPage } from './merchants/MerchantPage';
import { MerchantsPage } from './merchants/MerchantsPage';
import { OverviewPage } from './overview/OverviewPage';
import { ImportPage } from './point-import/ImportPage';
import { EditPointPage, NewPointPage } from './points/PointFormPages';
import { PointPage } from './points/PointPage';
import { PointsPage } from './points/PointsPage';
import { ShipmentPage } from './shipments/ShipmentPage';
import { ShipmentsPage } from './shipments/ShipmentsPage';
import { SignInPage } from './sign-in/SignInPage';
import { resolveCssVariables, theme } from './theme';
import { UsersPage } from './users/UsersPage';

/** Sign-in takes the place of the page without changing the URL, so the admin continues where they were. */
function SessionGate(): ReactNode {
  const session = useSessionStore((state) => state.session);
  return session ? <Shell session={session} /> : <SignInPage />;
}

const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: OverviewPage },
        { path: 'shipments', Component: ShipmentsPage },
        { path: 'shipments/:id', Component: ShipmentPage },
        { path: 'points', Component: PointsPage },
        { path: 'points/new', Component: NewPointPage },
        { path: 'points/import', Component: ImportPage },
        { path: 'points/:id', Component: PointPage },
        { path: 'points/:id/edit', Component: EditPointPage },
        { path: 'merchants', Component: MerchantsPage },
        { path: 'merchants/:id', Component: MerchantPage },
        { path: 'users', Component: UsersPage },
        { path: 'audit', Component: AuditPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/back-office' },
);

export function App(): ReactNode {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="dark"
      getStyleNonce={getStyleNonce}
    >
      <Favicon />
      <Notifications position="bottom-center" containerWidth={380} limit={3} />
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  );
}
