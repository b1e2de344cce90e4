import { ActionIcon, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useEffect, useRef, type ReactNode } from 'react';
import { useGoBack } from '../hooks/useGoBack';
import { Icon } from './Icon';

interface PageLayoutProps {
  title: string;
  subtitle?: string;
  badges?: ReactNode;
  /** Shows a back button. It leads here if the page was opened directly. */
  parentPath?: string;
  actions?: ReactNode;
  children: ReactNode;
}

function BackButton({ parentPath }: { parentPath: string }): ReactNode {
  const goBack = useGoBack(parentPath);
  return (
    <ActionIcon aria-label="Back" variant="default" size={40} onClick={goBack}>
      <Icon name="arrow_back" />
    </ActionIcon>
  );
}

export function PageLayout({ title, subtitle, badges, parentPath, actions, children }: PageLayoutProps): ReactNode {
  const titleRef = useRef<HTMLHeadingElement>(null);
  useDocumentTitle(`${title} · Cornerpost`);
  // Screen readers announce the new page, and Tab continues from its top.
  useEffect(() => titleRef.current?.focus({ preventScroll: true }), []);

  return (
    <Stack gap="md">
      <Group justify="space-between" mb="xs">
        <Group wrap="nowrap" miw={0} flex="auto">
          {parentPath && <BackButton parentPath={parentPath} />}
          <Box miw={0}>
            <Group gap="sm">
              <Title id="page-title" ref={titleRef} tabIndex={-1} miw={0} style={{ outline: 'none' }}>
                {title}
              </Title>
              {badges}
            </Group>
            {subtitle && (
              <Text fz="sm" c="dark.1">
                {subtitle}
              </Text>
            )}
          </Box>
        </Group>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

/** A wide and a narrow column of panels, which stack in a narrow window. */
export function SplitLayout({ children, aside }: { children: ReactNode; aside: ReactNode }): ReactNode {
  return (
    <Group align="start">
      <Stack flex="3 1 30rem" miw={0}>
        {children}
      </Stack>
      <Stack flex="2 1 20rem" miw={0}>
        {aside}
      </Stack>
    </Group>
  );
}
