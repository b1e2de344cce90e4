import { formatCount, PALETTE, type Notice, type NoticeChannel, type NoticeKind } from '@cornerpost/contracts';
import type { ShipmentRecord } from '@cornerpost/contracts/admin';
import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { DataTable, TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { IconTile, type IconName } from '../components/Icon';
import { Panel } from '../components/Panel';
import { showErrorSnackbar } from '../components/snackbar';
import { useApiMutation } from '../hooks/useApi';
import { formatTimestamp } from '../lib/format';
import { http } from '../lib/http';

const KIND_LABELS: Record<NoticeKind, string> = {
  ready: 'Ready notice',
  reminder: 'Reminder',
  delivered: 'Delivered notice',
};

const CHANNELS: Record<NoticeChannel, { label: string; icon: IconName }> = {
  email: { label: 'e-mail', icon: 'mail' },
  whatsapp: { label: 'WhatsApp', icon: 'chat' },
  push: { label: 'push', icon: 'notifications' },
};

const NOTICE_STATUS_COLORS: Record<Notice['status'], string> = {
  queued: PALETTE.actionText,
  sent: PALETTE.success,
  failed: PALETTE.dangerText,
};

function renderNotice({ kind, channel, status, createdAt, attempts, lastError }: Notice): ReactNode {
  const details = [
    formatTimestamp(createdAt),
    attempts > 1 && formatCount(attempts, 'attempt'),
    status !== 'sent' && lastError,
  ];
  return (
    <Group gap="sm" wrap="nowrap">
      <IconTile name={CHANNELS[channel].icon} color={NOTICE_STATUS_COLORS[status]} />
      <TitleCell
        title={`${KIND_LABELS[kind]} by ${CHANNELS[channel].label}`}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </Group>
  );
}

function NoticeStatus({ notice, isParcelReady }: { notice: Notice; isParcelReady: boolean }): ReactNode {
  const resend = useApiMutation(() => http.post(`/admin/notices/${notice.id}/resend`), 'Sending the notice again');
  const canResend = notice.status === 'failed' && (isParcelReady || notice.kind === 'delivered');
  return (
    <Group gap="sm" justify="end" wrap="nowrap">
      {canResend && (
        <SmallButton
          loading={resend.isPending}
          onClick={() => resend.mutate(undefined, { onError: showErrorSnackbar })}
        >
          Resend
        </SmallButton>
      )}
      <Badge color={NOTICE_STATUS_COLORS[notice.status]}>{notice.status}</Badge>
    </Group>
  );
}

export function NoticesPanel({ shipment: { notices, status } }: { shipment: ShipmentRecord }): ReactNode {
  const columns: Column<Notice>[] = [
    { header: 'Notice', renderCell: renderNotice },
    {
      header: 'Status',
      width: 200,
      renderCell: (notice) => <NoticeStatus notice={notice} isParcelReady={status === 'ready'} />,
    },
  ];
  return (
    <Panel title="Notices" isFlush>
      {notices.length > 0 ? (
        <DataTable columns={columns} rows={notices} hidesHeaders />
      ) : (
        <EmptyMessage
          icon="notifications_off"
          title="No notices"
          description="The recipient is told when a parcel is ready and when it is delivered."
        />
      )}
    </Panel>
  );
}
