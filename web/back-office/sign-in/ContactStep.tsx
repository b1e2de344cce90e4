import { codeRequestSchema } from '@cornerpost/contracts';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../components/Feedback';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { getErrorResponse, http } from '../lib/http';

export function ContactStep({ onCodeSent }: { onCodeSent: (contact: string) => void }): ReactNode {
  const form = useSchemaForm(codeRequestSchema, { contact: '' });
  const codeRequest = useMutation({
    mutationFn: (contact: string) => http.post('/auth/code', { contact }),
    onSettled(_response, error, contact) {
      // During the cooldown, the code that was just sent is still valid.
      if (!error || getErrorResponse(error)?.code === 'resend_cooldown_active') {
        onCodeSent(contact);
      }
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ contact }) => codeRequest.mutate(contact.value))}>
      <Stack>
        <Text fz="sm" c="dark.1">
          We will send a one-time code to your admin e-mail or WhatsApp number.
        </Text>
        <TextInput
          label="E-mail or phone number"
          autoComplete="username"
          autoFocus
          {...form.getInputProps('contact')}
        />
        <ErrorBanner error={codeRequest.error} />
        <Button type="submit" size="lg" fz="md" loading={codeRequest.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}
