import { ID_RETENTION_DAYS } from '@cornerpost/contracts';
import type { IdDocumentSummary, ShipmentRecord } from '@cornerpost/contracts/admin';
import { Image, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';
import { PropertyList } from '../components/PropertyList';
import { showErrorSnackbar } from '../components/snackbar';
import { DELETED_ACCOUNT_LABEL, formatTimestamp } from '../lib/format';
import { http } from '../lib/http';

// Each view writes an audit entry, so these reads are mutations: React Query never repeats or caches them.

function IdNumber({ documentId }: { documentId: string }): ReactNode {
  const view = useMutation({
    mutationFn: async () => (await http.get<{ idNumber: string }>(`/admin/id-documents/${documentId}/number`)).data,
    onError: showErrorSnackbar,
  });
  return view.data ? (
    <PropertyList properties={{ 'ID number': view.data.idNumber }} />
  ) : (
    <SmallButton leftSection={<Icon name="visibility" />} loading={view.isPending} onClick={() => view.mutate()}>
      Show ID number
    </SmallButton>
  );
}

function IdPhoto({ handoverId }: { handoverId: string }): ReactNode {
  const {
    data: photoUrl,
    isPending,
    mutate: loadPhoto,
  } = useMutation({
    async mutationFn() {
      const { data } = await http.get<Blob>(`/handovers/${handoverId}/photo`, { responseType: 'blob' });
      return URL.createObjectURL(data);
    },
    onError: showErrorSnackbar,
  });
  useEffect(() => (photoUrl ? () => URL.revokeObjectURL(photoUrl) : undefined), [photoUrl]);

  return photoUrl ? (
    <Image src={photoUrl} alt="The collector’s ID" radius={16} />
  ) : (
    <SmallButton leftSection={<Icon name="badge" />} loading={isPending} onClick={() => loadPhoto()}>
      Show ID photo
    </SmallButton>
  );
}

function IdDocument({
  idDocument: { id, handoverId, hasNumber, hasPhoto },
}: {
  idDocument: IdDocumentSummary;
}): ReactNode {
  return (
    <Stack gap={10} mt={10}>
      {hasNumber && <IdNumber documentId={id} />}
      {hasPhoto && handoverId && <IdPhoto handoverId={handoverId} />}
      <Text fz="xs" c="dimmed">
        Each view goes into the audit log. ID data is erased after {ID_RETENTION_DAYS} days.
      </Text>
    </Stack>
  );
}

export function HandoverPanels({
  shipment: { handover, idDocuments, requireId },
}: {
  shipment: ShipmentRecord;
}): ReactNode {
  const handoverDocument = idDocuments.find(({ handoverId }) => handoverId);
  const verifications = idDocuments.filter(({ handoverId }) => !handoverId);
  return (
    <>
      {handover && (
        <Panel title="Hand-over">
          <PropertyList
            properties={{
              When: formatTimestamp(handover.at),
              Operator: handover.operatorName ?? DELETED_ACCOUNT_LABEL,
              ID: !handoverDocument && (requireId ? 'Erased' : 'Not required'),
            }}
          />
          {handoverDocument && <IdDocument idDocument={handoverDocument} />}
        </Panel>
      )}
      {verifications.map((idDocument) => (
        <Panel key={idDocument.id} title="ID verification">
          <PropertyList properties={{ When: formatTimestamp(idDocument.at) }} />
          <IdDocument idDocument={idDocument} />
        </Panel>
      ))}
    </>
  );
}
