import { Box, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

/** Lists values by their labels, leaving out the empty ones. */
export function PropertyList({ properties }: { properties: Record<string, ReactNode> }): ReactNode {
  const entries = Object.entries(properties).filter(([, value]) => Boolean(value));
  return (
    <Stack component="dl" gap={10} m={0}>
      {entries.map(([label, value]) => (
        <Group key={label} justify="space-between" align="baseline" wrap="nowrap">
          <Box component="dt" c="dimmed" flex="none">
            {label}
          </Box>
          <Box component="dd" m={0} miw={0} fw={600} ta="right">
            {value}
          </Box>
        </Group>
      ))}
    </Stack>
  );
}
