import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/navigation';
import { useUser } from '@/store/session';

export default function OperatorLayout(): ReactElement {
  // The key discards the state of the tabs when the operator is moved to another point.
  return (
    <RoleTabs
      key={useUser()?.pointId}
      tabs={[
        { name: 'receive', title: 'Receive', icon: 'qr-code-scanner' },
        { name: 'hand-over', title: 'Hand over', icon: 'how-to-reg' },
        { name: 'inventory', title: 'Inventory', icon: 'grid-view' },
      ]}
    />
  );
}
