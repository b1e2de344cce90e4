import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Lets a table reach the edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Panel({ title, subtitle, actions, isFlush, children }: PanelProps): ReactNode {
  return (
    <Paper
      component="section"
      aria-label={title}
      radius={24}
      bg="var(--card)"
      bd="var(--border)"
      style={{ overflow: 'hidden' }}
    >
      {title && (
        <Group justify="space-between" align="start" p={20} pb={isFlush ? 8 : 0}>
          <Box flex="1 1 8rem" miw={0}>
            <Title order={2}>{title}</Title>
            {subtitle && (
              <Text fz="sm" c="dimmed">
                {subtitle}
              </Text>
            )}
          </Box>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      )}
      <Box p={isFlush ? 0 : 20}>{children}</Box>
    </Paper>
  );
}
