import { codeRequestSchema } from '@cornerpost/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { LockBanner } from './LockBanner';
import { Button, ErrorBanner, FormField } from '@/components/core';
import { useFocusedCallback } from '@/hooks/useFocusedCallback';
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
  emailPreferred: { ...EMAIL_FIELD, label: 'E-mail or phone number' },
};

const MESSAGE_BY_KIND = { phone: 'Enter a phone number', email: 'Enter an e-mail address' };

interface ContactFormProps {
  purpose: VerificationPurpose;
  kind: keyof typeof FIELD_BY_KIND;
  onSent: () => void;
}

// The server replaces the contact of whichever kind it receives, so "Change e-mail" must not send a phone number.
function getFormSchema(kind: ContactFormProps['kind']): typeof codeRequestSchema {
  return kind === 'either' || kind === 'emailPreferred'
    ? codeRequestSchema
    : codeRequestSchema.refine(({ contact }) => contact.kind === kind, {
        path: ['contact'],
        error: MESSAGE_BY_KIND[kind],
      });
}

export function ContactForm({ purpose, kind, onSent }: ContactFormProps): ReactElement {
  const { requestCode, isPending, error, lockSecondsLeft } = useCodeRequest(purpose, useFocusedCallback(onSent));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(getFormSchema(kind)),
    defaultValues: { contact: '' },
  });
  const submitForm = handleSubmit(({ contact }) => {
    // The code screen's KeyboardAvoidingView would ignore a keyboard that was already open when it mounted.
    Keyboard.dismiss();
    requestCode(contact);
  });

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
