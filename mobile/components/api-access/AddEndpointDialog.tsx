import { newWebhookEndpointSchema, type CreatedWebhookEndpoint } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Dialog, ErrorBanner, FormField } from '@/components/core';
import { useEndpointCreation } from '@/hooks/useApiAccess';
import { listFieldErrors } from '@/lib/fieldErrors';

const FIELD_NAMES = ['url'] as const;

interface AddEndpointDialogProps {
  onAdded: (endpoint: CreatedWebhookEndpoint) => void;
  onCancel: () => void;
}

export function AddEndpointDialog({ onAdded, onCancel }: AddEndpointDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(newWebhookEndpointSchema),
    defaultValues: { url: '' },
  });
  const creation = useEndpointCreation({
    onSuccess: onAdded,
    onError: (error) => listFieldErrors(error, FIELD_NAMES).forEach(({ name, message }) => setError(name, { message })),
  });
  const submitForm = handleSubmit(({ url }) => creation.submit(url));

  return (
    <Dialog
      icon="webhook"
      title="Add an endpoint"
      confirmLabel="Add"
      isPending={creation.isPending}
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="url"
        label="Endpoint address"
        placeholder="https://"
        inputMode="url"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {listFieldErrors(creation.error, FIELD_NAMES).length === 0 && <ErrorBanner error={creation.error} />}
    </Dialog>
  );
}
