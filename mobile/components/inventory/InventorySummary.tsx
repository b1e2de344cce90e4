import type { Inventory } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/core';
import { COLORS } from '@/constants/design';
import { formatFreeLockers } from '@/lib/inventoryText';

/** The subtitle of the Inventory tab. */
export function InventorySummary({ inventory }: { inventory: Inventory }): ReactElement {
  const returnCount = inventory.items.filter(({ isReturnDue }) => isReturnDue).length;
  return (
    <AppText variant="caption">
      {formatFreeLockers(inventory)}
      {returnCount > 0 && (
        <>
          {' · '}
          <AppText variant="captionStrong" color={COLORS.warning}>
            {returnCount} to return
          </AppText>
        </>
      )}
    </AppText>
  );
}
