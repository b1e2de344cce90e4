import { Box, Center, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Brand } from '../components/Brand';
import { Banner } from '../components/Feedback';
import { Panel } from '../components/Panel';
import { TEXT_BY_ERROR_CODE } from '../lib/errorText';
import { useSessionStore } from '../lib/session';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';

export function SignInPage(): ReactNode {
  const [contact, setContact] = useState<string | null>(null);
  const signOutReason = useSessionStore((state) => state.signOutReason);
  useDocumentTitle('Sign in · Cornerpost');

  return (
    <Center component="main" mih="100dvh" p={20}>
      <Stack w={420} maw="100%" gap="lg">
        <Box mx="auto">
          <Brand />
        </Box>
        <Panel>
          <Stack p="sm">
            <Title>{contact ? 'Enter your code' : 'Sign in'}</Title>
            {!contact && signOutReason && <Banner>{TEXT_BY_ERROR_CODE[signOutReason]}</Banner>}
            {contact ? (
              <CodeStep contact={contact} onRestart={() => setContact(null)} />
            ) : (
              <ContactStep onCodeSent={setContact} />
            )}
          </Stack>
        </Panel>
      </Stack>
    </Center>
  );
}
