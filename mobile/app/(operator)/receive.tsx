import type { ReactElement } from 'react';
import { LockerStep, ScanStep } from '@/components/receive';
import { useInventory } from '@/hooks/useInventory';
import { useLabelLookup } from '@/hooks/useReceive';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { joinDetails } from '@/lib/format';
import { formatFreeLockers } from '@/lib/inventoryText';

export default function ReceiveRoute(): ReactElement {
  const { data: inventory, refetch } = useInventory();
  useRefetchOnFocus(refetch);
  const lookup = useLabelLookup();
  const subtitle = inventory && joinDetails(inventory.point.name, formatFreeLockers(inventory));

  return lookup.result ? (
    <LockerStep subtitle={subtitle} match={lookup.result} onClose={lookup.reset} />
  ) : (
    <ScanStep subtitle={subtitle} timezone={inventory?.point.timezone} lookup={lookup} />
  );
}
