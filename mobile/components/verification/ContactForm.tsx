import { codeRequestSchema, type Contact } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { LockBanner } from './LockBanner';
import { Button, ErrorBanner, FormField } from '@/components/core';
import { useCodeRequest, type VerificationPurpose } from '@/hooks/useVerification';

const PHONE_FIELD = {
  label: 'Phone number',
  icon: 'phone-iphone',
  placeholder: '+34 612 34 56 78',
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;
const EMAIL_FIELD = {
  label: 'E-mail',
  icon: 'alternate-email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
} as const;
const FIELD_BY_KIND = {
  phone: PHONE_FIELD,
  email: EMAIL_FIELD,
  either: { ...EMAIL_FIELD, label: 'Phone number or e-mail', placeholder: PHONE_FIELD.placeholder },
};

interface ContactFormProps {
  purpose: VerificationPurpose;
  kind: Contact['kind'] | 'either';
  onSent: () => void;
}

export function ContactForm({ purpose, kind, onSent }: ContactFormProps): ReactElement {
  const { requestCode, isPending, error, lockSecondsLeft } = useCodeRequest(purpose, onSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { contact: '' },
  });
  const submitForm = handleSubmit(({ contact }) => requestCode(contact));

  return (
    <>
      <FormField
        {...FIELD_BY_KIND[kind]}
        control={control}
        name="contact"
        autoFocus={kind !== 'either'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <LockBanner secondsLeft={lockSecondsLeft} />
      <ErrorBanner error={error} />
      <Button label="Send code" isPending={isPending} onPress={submitForm} />
    </>
  );
}
