import { formatCode, formatCount, type Parcel } from '@cornerpost/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Banner, CompactRow } from '@/components/core';
import { COLORS } from '@/constants/design';
import { groupParcels } from '@/lib/parcelGroups';
import { useCachedCode } from '@/store/pickupCodes';

function ReadyParcelRow({ parcel }: { parcel: Parcel }): ReactElement {
  const code = useCachedCode(parcel);
  return (
    <CompactRow
      title={parcel.merchantName}
      subtitle={parcel.point.name}
      badge={
        code !== undefined && (
          <AppText variant="heading" color={COLORS.selection}>
            {formatCode(code)}
          </AppText>
        )
      }
      onPress={() => router.navigate(`/parcel/${parcel.id}`)}
    />
  );
}

/** Says what deleting the account means for parcels that are ready or on the way. */
export function OpenParcelsWarning({ parcels }: { parcels: Parcel[] }): ReactElement {
  const { ready, onTheWay } = groupParcels(parcels);
  return (
    <>
      {ready.length > 0 && (
        <Banner
          icon="warning-amber"
          title={`${formatCount(ready.length, 'parcel is', 'parcels are')} waiting for you`}
          message="Save each pickup code first. It keeps working, but you will not see it here again."
        />
      )}
      {ready.map((parcel) => (
        <ReadyParcelRow key={parcel.id} parcel={parcel} />
      ))}
      {onTheWay.length > 0 && (
        <Banner
          icon="local-shipping"
          color={COLORS.warning}
          title={`${formatCount(onTheWay.length, 'parcel is', 'parcels are')} on the way`}
          message="Parcels that have not arrived yet will go back to the merchant."
        />
      )}
    </>
  );
}
