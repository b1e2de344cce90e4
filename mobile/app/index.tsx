import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useActiveRole } from '@/store/session';

const FIRST_TAB_BY_ROLE = { recipient: '/parcels', operator: '/receive', merchant: '/shipments' };

export default function IndexRoute(): ReactElement {
  const activeRole = useActiveRole();
  return <Redirect href={activeRole ? FIRST_TAB_BY_ROLE[activeRole] : '/sign-in'} />;
}
