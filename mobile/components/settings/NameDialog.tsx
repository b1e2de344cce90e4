import { profileUpdateSchema } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Dialog, ErrorBanner, FormField } from '@/components/core';
import { useProfileUpdate } from '@/hooks/useProfile';

export function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const update = useProfileUpdate({ onSuccess: onClose });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(profileUpdateSchema), defaultValues: { name } });
  const submitForm = handleSubmit((values) => update.submit(values));
  return (
    <Dialog
      icon="person-outline"
      title="Your name"
      confirmLabel="Save"
      isPending={update.isPending}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={update.error} />
    </Dialog>
  );
}
