import { formatAddress, type Parcel } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText, Button, ButtonRow, Card, Divider, IconTile, Row } from '@/components/core';
import { OpenStateText, WeeklyHours } from '@/components/hours';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { formatPickupInstructions } from '@/lib/parcelText';
import { useCachedCode } from '@/store/pickupCodes';

export function ParcelPointCard({ parcel }: { parcel: Parcel }): ReactElement {
  const { openDirections, shareText } = useDeviceActions();
  const code = useCachedCode(parcel);
  const { point } = parcel;
  return (
    <Card>
      <Row leading={<IconTile icon="storefront" color={COLORS.success} />} title={point.name}>
        <AppText variant="caption" selectable>
          {formatAddress(point)}
        </AppText>
        <OpenStateText point={point} />
      </Row>
      <ButtonRow>
        {code !== undefined && (
          <Button
            label="Share code"
            icon="ios-share"
            variant="secondary"
            size="medium"
            onPress={() => shareText(formatPickupInstructions(parcel, code))}
          />
        )}
        <Button label="Directions" icon="directions-walk" size="medium" onPress={() => openDirections(point)} />
      </ButtonRow>
      <Divider />
      <WeeklyHours point={point} />
    </Card>
  );
}
