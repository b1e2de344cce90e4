import type { Parcel } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/core';
import { COLORS } from '@/constants/design';
import { groupParcels } from '@/lib/parcelGroups';

export function ParcelCounts({ parcels }: { parcels: Parcel[] }): ReactElement {
  const { ready, onTheWay } = groupParcels(parcels);
  return (
    <>
      {ready.length > 0 ? (
        <AppText variant="captionStrong" color={COLORS.selection}>{`${ready.length} ready`}</AppText>
      ) : (
        'Nothing to collect'
      )}
      {onTheWay.length > 0 && ` · ${onTheWay.length} on the way`}
    </>
  );
}
