import { PALETTE } from '@cornerpost/contracts';
import { Button, Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyMessage } from './Feedback';
import { PageLayout } from './PageLayout';

export function NotFoundPage(): ReactNode {
  return (
    <PageLayout title="Page not found">
      <EmptyMessage
        icon="search_off"
        title="Nothing at this address"
        description="Check the link, or start again from the overview."
        action={
          <Button component={Link} to="/">
            Go to the overview
          </Button>
        }
      />
    </PageLayout>
  );
}

export function CrashPage(): ReactNode {
  return (
    <Center component="main" mih="100dvh">
      <EmptyMessage
        icon="error_outline"
        color={PALETTE.dangerText}
        title="Something went wrong"
        description="Reload the page to continue."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Center>
  );
}
