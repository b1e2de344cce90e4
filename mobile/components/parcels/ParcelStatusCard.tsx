import { PICKUP_WINDOW_DAYS, STATUS_COLORS, type ShipmentStatus } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, STATUS_ICONS } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';

const TEXT_BY_STATUS = {
  created: { title: 'Being prepared', message: 'Your pickup code appears here when the parcel reaches the point.' },
  in_transit: { title: 'On its way', message: 'Your pickup code appears here when the parcel reaches the point.' },
  delivered: { title: 'Parcel collected', message: 'It was handed over against your pickup code.' },
  cancelled: { title: 'Shipment cancelled', message: 'The merchant cancelled it. Ask them about your order.' },
  returned: {
    title: 'Sent back',
    message: `It was not collected within ${PICKUP_WINDOW_DAYS} days. Ask the merchant about your order.`,
  },
};

/** Takes the position of the pickup code while the parcel is not ready. */
export function ParcelStatusCard({ status }: { status: Exclude<ShipmentStatus, 'ready'> }): ReactElement {
  const { title, message } = TEXT_BY_STATUS[status];
  return (
    <Card tintColor={STATUS_COLORS[status]} style={styles.card}>
      <IconTile icon={STATUS_ICONS[status]} color={STATUS_COLORS[status]} size={56} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color={COLORS.secondaryText} align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
