import { getInitials, isFinalStatus, RECIPIENT_STATUS_LABELS, STATUS_COLORS, type Parcel } from '@cornerpost/contracts';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  CompactRow,
  Divider,
  Icon,
  InitialsCircle,
  Row,
  StatusBadge,
  Touchable,
} from '@/components/core';
import { OpenStateText } from '@/components/hours';
import { COLORS, getTint, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/format';
import { getLastEventTime } from '@/lib/parcelGroups';
import { formatDeadline } from '@/lib/parcelText';

interface ParcelCardProps {
  parcel: Parcel;
}

function openParcel({ id }: Parcel): void {
  router.navigate(`/parcel/${id}`);
}

function describeParcel({ merchantName, status, point }: Parcel): string {
  return `${merchantName}, ${RECIPIENT_STATUS_LABELS[status]}, ${point.name}`;
}

function ParcelSummary({ parcel: { merchantName, trackingNo, status, point } }: ParcelCardProps): ReactElement {
  const isReady = status === 'ready';
  const pointIcon = !useIsTextLarge() && <Icon name="storefront" color={isReady ? COLORS.success : COLORS.mutedText} />;
  return (
    <>
      <Row
        leading={<InitialsCircle text={getInitials(merchantName)} color={STATUS_COLORS[status]} />}
        title={merchantName}
        titleVariant="cardTitle"
        subtitle={trackingNo}
        badge={<StatusBadge status={status} />}
      />
      <Row leading={pointIcon} title={point.name}>
        {isReady && <OpenStateText point={point} />}
      </Row>
    </>
  );
}

// The summary and the button are siblings: VoiceOver cannot reach a button inside another.
function ReadyParcelCard({ parcel }: ParcelCardProps): ReactElement {
  const now = useNow();
  const isCompact = useIsCompact();
  return (
    <Card variant="list" style={styles.readyCard}>
      <Touchable aria-label={describeParcel(parcel)} onPress={() => openParcel(parcel)} style={styles.summary}>
        <ParcelSummary parcel={parcel} />
      </Touchable>
      <Divider />
      <View style={styles.actions}>
        <AppText variant="caption" style={styles.deadline}>
          {formatDeadline(parcel, now, isCompact ? ' ' : '\n')}
        </AppText>
        <Button
          label="Show code"
          icon="qr-code-2"
          size="medium"
          onPress={() => openParcel(parcel)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

export function ParcelCard({ parcel }: ParcelCardProps): ReactElement {
  if (parcel.status === 'ready') {
    return <ReadyParcelCard parcel={parcel} />;
  }
  if (isFinalStatus(parcel.status)) {
    return (
      <CompactRow
        leading={<InitialsCircle text={getInitials(parcel.merchantName)} color={COLORS.mutedText} />}
        title={parcel.merchantName}
        subtitle={joinDetails(parcel.point.name, format(getLastEventTime(parcel), 'd\u00A0MMM'))}
        badge={<StatusBadge status={parcel.status} labels={RECIPIENT_STATUS_LABELS} />}
        accessibilityLabel={describeParcel(parcel)}
        onPress={() => openParcel(parcel)}
      />
    );
  }
  return (
    <Card variant="list" accessibilityLabel={describeParcel(parcel)} onPress={() => openParcel(parcel)}>
      <ParcelSummary parcel={parcel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  readyCard: { borderColor: getTint(COLORS.selection).borderColor },
  summary: { gap: SPACING.stack },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // The deadline takes the spare width of a shared line; a button that wraps fills its own.
  deadline: { flexGrow: 100 },
  button: { flexGrow: 1 },
});
