import { codeVerificationSchema, PALETTE, SIGN_IN_CODE_TTL_MINUTES, type Session } from '@cornerpost/contracts';
import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { ErrorBanner } from '../components/Feedback';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { getErrorText } from '../lib/errorText';
import { http, signOut } from '../lib/http';
import { startSession } from '../lib/session';

const CODE_INPUT_STYLE = {
  height: 60,
  color: PALETTE.selection,
  fontSize: 26,
  fontWeight: 800,
  letterSpacing: 8,
  textAlign: 'center',
} as const;

export function CodeStep({ contact, onRestart }: { contact: string; onRestart: () => void }): ReactNode {
  const form = useSchemaForm(codeVerificationSchema, { contact, code: '' });
  const resend = useApiMutation(() => http.post('/auth/code', { contact }), 'We sent a new code');
  const verification = useMutation({
    mutationFn: (code: string) => http.post<Session>('/auth/verify', { contact, code }),
    onSuccess({ data: session }) {
      if (session.user.roles.includes('admin')) {
        startSession(session);
      } else {
        signOut(session.token, 'forbidden');
        onRestart();
      }
    },
    onError: (error) => form.setFieldError('code', getErrorText(error)),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => verification.mutate(code))}>
      <Stack>
        <Text fz="sm" c="dark.1">
          We sent it to <b>{contact}</b>. It works for {SIGN_IN_CODE_TTL_MINUTES} minutes.
        </Text>
        <TextInput
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          styles={{ input: CODE_INPUT_STYLE }}
          {...form.getInputProps('code')}
        />
        <ErrorBanner error={resend.error} />
        <Button type="submit" size="lg" fz="md" loading={verification.isPending}>
          Sign in
        </Button>
        <Group justify="space-between" gap={0}>
          <SmallButton variant="subtle" onClick={onRestart}>
            Use another contact
          </SmallButton>
          <SmallButton variant="subtle" loading={resend.isPending} onClick={() => resend.mutate()}>
            Resend code
          </SmallButton>
        </Group>
      </Stack>
    </form>
  );
}
