import { newMerchantSchema, type Merchant } from '@cornerpost/contracts/admin';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog } from '../components/Dialogs';
import { useApiMutation } from '../hooks/useApi';
import { useIdempotencyHeaders } from '../hooks/useIdempotencyHeaders';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { http } from '../lib/http';

interface MerchantNameDialogProps {
  /** The merchant to rename. Without it, the dialog creates one. */
  merchant?: Merchant;
  onSaved: (merchant: Merchant) => void;
  onClose: () => void;
}

export function MerchantNameDialog({ merchant, onSaved, onClose }: MerchantNameDialogProps): ReactNode {
  const form = useSchemaForm(newMerchantSchema, { name: merchant?.name ?? '' });
  const headers = useIdempotencyHeaders();
  const save = useApiMutation(
    (body: { name: string }) =>
      merchant
        ? http.patch<Merchant>(`/admin/merchants/${merchant.id}`, body)
        : http.post<Merchant>('/admin/merchants', body, { headers }),
    'Merchant saved',
  );

  return (
    <FormDialog
      icon="shopping_bag"
      title={merchant ? 'Rename merchant' : 'New merchant'}
      submitLabel="Save merchant"
      request={save}
      onSubmit={form.onSubmit((body) => save.mutate(body, { onSuccess: ({ data }) => onSaved(data) }))}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Recipients see it on labels and in notices."
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
