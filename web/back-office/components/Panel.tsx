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
        <Box p={20} pb={isFlush ? 8 : 0}>
          <Group justify="space-between" gap={4}>
            <Title order={2}>{title}</Title>
            {actions && (
              <Group gap="xs" my={-6}>
                {actions}
              </Group>
            )}
          </Group>
          {subtitle && (
            <Text fz="sm" c="dimmed" mt={2}>
              {subtitle}
            </Text>
          )}
        </Box>
      )}
      <Box p={isFlush ? 0 : 20}>{children}</Box>
    </Paper>
  );
}
