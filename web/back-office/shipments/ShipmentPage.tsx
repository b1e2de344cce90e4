import { formatPackage, formatPhone, getPickupDeadline, isFinalStatus } from '@cornerpost/contracts';
import type { ShipmentRecord } from '@cornerpost/contracts/admin';
import { Anchor } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { StatusBadge } from '../components/Badges';
import { AuditLogButton, SmallButton } from '../components/Buttons';
import { Banner, QueryResult } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { PageLayout, SplitLayout } from '../components/PageLayout';
import { Panel } from '../components/Panel';
import { PropertyList } from '../components/PropertyList';
import { useRouteResource } from '../hooks/useApi';
import { DELETED_ACCOUNT_LABEL, formatTimestamp } from '../lib/format';
import { ContactDialog } from './ContactDialog';
import { HandoverPanels } from './HandoverPanels';
import { NoticesPanel } from './NoticesPanel';
import { TimelinePanel } from './TimelinePanel';

// Short enough to see a queued notice become sent.
const REFRESH_INTERVAL_MS = 3000;

function RecipientPanel({ shipment }: { shipment: ShipmentRecord }): ReactNode {
  const [isCorrecting, contactDialog] = useDisclosure();
  const { recipientName, recipientEmail, recipientPhone, hasAccount, status } = shipment;
  const correctButton = recipientName && !isFinalStatus(status) && (
    <SmallButton leftSection={<Icon name="edit" size={18} />} onClick={contactDialog.open}>
      Correct contact
    </SmallButton>
  );
  return (
    <Panel title="Recipient" actions={correctButton}>
      <PropertyList
        properties={{
          Name: recipientName ?? DELETED_ACCOUNT_LABEL,
          'E-mail': recipientEmail,
          Phone: recipientPhone && formatPhone(recipientPhone),
          'App account': recipientName && (hasAccount ? 'Linked' : 'None yet'),
        }}
      />
      {isCorrecting && <ContactDialog shipment={shipment} onClose={contactDialog.close} />}
    </Panel>
  );
}

function ParcelPanel({ shipment }: { shipment: ShipmentRecord }): ReactNode {
  const { status, readyAt } = shipment;
  return (
    <Panel title="Parcel">
      <PropertyList
        properties={{
          Merchant: (
            <Anchor component={Link} to={`/merchants/${shipment.merchantId}`} inherit>
              {shipment.merchantName}
            </Anchor>
          ),
          Order: shipment.orderRef,
          'Pickup point': (
            <Anchor component={Link} to={`/points/${shipment.pointId}`} inherit>
              {shipment.pointName}, {shipment.pointCity}
            </Anchor>
          ),
          Size: formatPackage(shipment),
          Locker: shipment.lockerLabel,
          'Collect by': status === 'ready' && readyAt && formatTimestamp(getPickupDeadline(new Date(readyAt))),
        }}
      />
    </Panel>
  );
}

function ShipmentDetail({ shipment }: { shipment: ShipmentRecord }): ReactNode {
  const aside = (
    <>
      <RecipientPanel shipment={shipment} />
      <ParcelPanel shipment={shipment} />
      <HandoverPanels shipment={shipment} />
    </>
  );
  return (
    <PageLayout
      title={shipment.trackingNo}
      subtitle={`${shipment.merchantName} · ${shipment.orderRef}`}
      badges={<StatusBadge status={shipment.status} />}
      parentPath="/shipments"
      actions={<AuditLogButton targetId={shipment.id} />}
    >
      {shipment.isLocked && (
        <Banner>Locked after too many wrong codes. The operator unlocks it by verifying the collector’s ID.</Banner>
      )}
      <SplitLayout aside={aside}>
        <TimelinePanel shipment={shipment} />
        <NoticesPanel shipment={shipment} />
      </SplitLayout>
    </PageLayout>
  );
}

export function ShipmentPage(): ReactNode {
  const query = useRouteResource<ShipmentRecord>('/admin/shipments', REFRESH_INTERVAL_MS);
  return (
    <QueryResult query={query}>{(shipment) => <ShipmentDetail key={shipment.id} shipment={shipment} />}</QueryResult>
  );
}
