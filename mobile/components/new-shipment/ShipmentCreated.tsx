import { formatPackage, formatRecipientName, type Shipment } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BottomActionBar,
  Button,
  ButtonRow,
  Card,
  ErrorBanner,
  Screen,
  StatusBadge,
  SuccessMark,
  SummaryRow,
  useAnnouncement,
} from '@/components/core';
import { TrackingNoChip } from '@/components/shipments';
import { SPACING } from '@/constants/design';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLabelPrinting } from '@/hooks/useLabelPrinting';
import { formatTrackingMessage } from '@/lib/shipmentText';

const TITLE = 'Shipment created';

interface ShipmentCreatedProps {
  shipment: Shipment;
  onCreateAnother: () => void;
}

function NextActions({ shipment, onCreateAnother }: ShipmentCreatedProps): ReactElement {
  const printing = useLabelPrinting();
  const { shareText } = useDeviceActions();
  // Two pills do not fit side by side on a narrow phone.
  const variant = useIsCompact() ? 'text' : 'secondary';
  return (
    <BottomActionBar banner={<ErrorBanner error={printing.error} onRetry={printing.retry} />}>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label="Share tracking"
            variant={variant}
            size="medium"
            onPress={() => shareText(formatTrackingMessage(shipment))}
          />
          <Button label="Create another" variant={variant} size="medium" onPress={onCreateAnother} />
        </ButtonRow>
        {/* In the position of "Create shipment", so that a double tap cannot dismiss the summary. */}
        <Button
          label="Print label"
          icon="print"
          isPending={printing.isPending}
          onPress={() => printing.submit(shipment.trackingNo)}
        />
      </View>
    </BottomActionBar>
  );
}

export function ShipmentCreated({ shipment, onCreateAnother }: ShipmentCreatedProps): ReactElement {
  useAnnouncement(TITLE);
  useBackButton(onCreateAnother);
  return (
    <Screen footer={<NextActions shipment={shipment} onCreateAnother={onCreateAnother} />}>
      <View style={styles.content}>
        <SuccessMark />
        <AppText role="heading" variant="title" align="center">
          {TITLE}
        </AppText>
        <TrackingNoChip trackingNo={shipment.trackingNo} />
        <Card style={styles.summary}>
          <SummaryRow label="Recipient">{formatRecipientName(shipment.recipientName)}</SummaryRow>
          <SummaryRow label="Pickup point">{shipment.pointName}</SummaryRow>
          <SummaryRow label="Order">{shipment.orderRef}</SummaryRow>
          <SummaryRow label="Size">{formatPackage(shipment)}</SummaryRow>
          <SummaryRow label="Status">
            <StatusBadge status={shipment.status} />
          </SummaryRow>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  summary: { alignSelf: 'stretch', marginTop: SPACING.sm },
  actions: { gap: SPACING.sm },
});
