import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/navigation';
import { useUser } from '@/store/session';

export default function MerchantLayout(): ReactElement {
  // The key discards the state of the tabs when the user is moved to another merchant.
  return (
    <RoleTabs
      key={useUser()?.merchantId}
      tabs={[
        { name: 'shipments', title: 'Shipments', icon: 'local-shipping' },
        { name: 'new', title: 'New', icon: 'add-circle-outline' },
      ]}
    />
  );
}
