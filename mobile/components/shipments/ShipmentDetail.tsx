import {
  canTransition,
  formatAddress,
  formatPhone,
  formatPackage,
  formatRecipientName,
  type Shipment,
} from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { CancelShipmentAction } from './CancelShipmentAction';
import { RecipientInitials } from './RecipientInitials';
import { TrackingNoChip } from './TrackingNoChip';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Divider,
  ErrorBanner,
  IconTile,
  Row,
  StatusBadge,
  SummaryRow,
  Timeline,
} from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useLabelPrinting } from '@/hooks/useLabelPrinting';
import { canPrintLabel } from '@/lib/shipmentLabels';
import { formatTrackingMessage } from '@/lib/shipmentText';

function formatContacts({ recipientEmail, recipientPhone }: Shipment): string {
  const contacts = [recipientEmail, recipientPhone && formatPhone(recipientPhone)].filter(Boolean);
  return contacts.length > 0 ? contacts.join('\n') : 'The recipient had their personal data erased.';
}

export function ShipmentDetail({ shipment }: { shipment: Shipment }): ReactElement {
  const printing = useLabelPrinting();
  const { shareText } = useDeviceActions();
  return (
    <>
      <Card>
        <Row
          showsFullText
          leading={<RecipientInitials shipment={shipment} />}
          title={formatRecipientName(shipment.recipientName)}
          titleVariant="cardTitle"
          badge={<StatusBadge status={shipment.status} />}
        >
          <AppText variant="caption" selectable>
            {formatContacts(shipment)}
          </AppText>
        </Row>
        <TrackingNoChip trackingNo={shipment.trackingNo} />
      </Card>
      <ErrorBanner error={printing.error} onRetry={printing.retry} />
      <ButtonRow>
        {canPrintLabel(shipment) && (
          <Button
            label="Print label"
            icon="print"
            variant="secondary"
            size="medium"
            isPending={printing.isPending}
            onPress={() => printing.submit(shipment.trackingNo)}
          />
        )}
        <Button
          label="Share tracking"
          icon="ios-share"
          variant="secondary"
          size="medium"
          onPress={() => shareText(formatTrackingMessage(shipment))}
        />
      </ButtonRow>
      <Card>
        <Row
          showsFullText
          leading={<IconTile icon="storefront" color={COLORS.success} />}
          title={shipment.pointName}
          subtitle={formatAddress({ address: shipment.pointAddress, city: shipment.pointCity })}
        />
        <Divider />
        <SummaryRow label="Order">{shipment.orderRef}</SummaryRow>
        <SummaryRow label="Size">{formatPackage(shipment)}</SummaryRow>
      </Card>
      <Timeline events={shipment.events} status={shipment.status} />
      {canTransition(shipment.status, 'cancelled') && <CancelShipmentAction shipment={shipment} />}
    </>
  );
}
