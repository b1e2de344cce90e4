import { FAVICON_URL, LOGO_PATH, PALETTE } from '@cornerpost/contracts';
import { Group, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';

export function Favicon(): ReactNode {
  return <link rel="icon" href={FAVICON_URL} />;
}

export function Brand({ nameClassName }: { nameClassName?: string }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon variant="light" color={PALETTE.selection} size={42} radius={13}>
        <svg viewBox="0 0 24 24" width={24} height={24} fill="currentColor" aria-hidden>
          <path d={LOGO_PATH} />
        </svg>
      </ThemeIcon>
      <div className={nameClassName}>
        <Text fz="lg" fw={800} lh={1.2}>
          Cornerpost
        </Text>
        <Text fz="xs" c="dimmed">
          Back office
        </Text>
      </div>
    </Group>
  );
}
