import { contactCorrectionSchema, type ContactCorrection, type ShipmentRecord } from '@cornerpost/contracts/admin';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog } from '../components/Dialogs';
import { Banner } from '../components/Feedback';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { http } from '../lib/http';

export function ContactDialog({ shipment, onClose }: { shipment: ShipmentRecord; onClose: () => void }): ReactNode {
  const form = useSchemaForm(contactCorrectionSchema, {
    recipientEmail: shipment.recipientEmail ?? '',
    recipientPhone: shipment.recipientPhone ?? '',
  });
  const save = useApiMutation(
    (contacts: ContactCorrection) => http.put(`/admin/shipments/${shipment.id}/contact`, contacts),
    'Contact saved',
  );

  return (
    <FormDialog
      icon="edit"
      title="Correct contact"
      description="The parcel moves to the account that holds the new contact."
      submitLabel="Save contact"
      request={save}
      onSubmit={form.onSubmit((contacts) => save.mutate(contacts, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <TextInput
        label="E-mail"
        type="email"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('recipientEmail')}
      />
      <TextInput label="Phone number" type="tel" autoComplete="off" {...form.getInputProps('recipientPhone')} />
      {shipment.status === 'ready' && (
        <Banner>The current code and pickup link stop working, and a new notice goes out.</Banner>
      )}
    </FormDialog>
  );
}
