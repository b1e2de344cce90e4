import type { ReactElement } from 'react';
import { RoleTabs } from '@/components/navigation';
import { useParcels } from '@/hooks/useParcels';

export default function RecipientLayout(): ReactElement {
  const readyCount = useParcels().data?.filter(({ status }) => status === 'ready').length;
  const badge = readyCount ? { count: readyCount, description: 'ready' } : undefined;
  return (
    <RoleTabs
      tabs={[
        { name: 'parcels', title: 'Parcels', icon: 'inventory-2', badge },
        { name: 'points', title: 'Points', icon: 'place' },
      ]}
    />
  );
}
