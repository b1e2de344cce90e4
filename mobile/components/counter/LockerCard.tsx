import { formatRecipientName, type HandoverMatch } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Card } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';
import { joinDetails } from '@/lib/format';

/** The end of the tracking number is highlighted, for a quick comparison with the label. */
const HIGHLIGHT_LENGTH = 3;

/** Fits a tracking number at a font scale of 1. With less width, the details move below the locker. */
const MIN_DETAILS_WIDTH = 140;

interface LockerCardProps {
  parcel: Omit<HandoverMatch, 'otherParcelCount'>;
}

/** Where a parcel is, in large type, and whose it is. */
export function LockerCard({ parcel }: LockerCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card tintColor={COLORS.selection} style={styles.card}>
      <View accessible aria-label={`Locker ${parcel.lockerLabel}`} style={styles.locker}>
        <AppText variant="label" color={COLORS.selection}>
          Locker
        </AppText>
        <AppText variant="display" color={COLORS.selection}>
          {parcel.lockerLabel}
        </AppText>
      </View>
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        <AppText variant="cardTitle">
          {parcel.trackingNo.slice(0, -HIGHLIGHT_LENGTH)}
          <AppText variant="cardTitle" color={COLORS.selection}>
            {parcel.trackingNo.slice(-HIGHLIGHT_LENGTH)}
          </AppText>
        </AppText>
        <AppText variant="caption">
          {joinDetails(formatRecipientName(parcel.recipientName), parcel.merchantName)}
        </AppText>
        {parcel.requireId && <Badge label="ID required" color={COLORS.warning} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md, rowGap: SPACING.xs },
  locker: { maxWidth: '100%' },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
