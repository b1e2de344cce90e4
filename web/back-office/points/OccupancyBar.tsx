import { PALETTE } from '@cornerpost/contracts';
import { Progress, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

const NEARLY_FULL_PERCENT = 80;

function getOccupancyColor(percent: number): string {
  if (percent === 100) {
    return PALETTE.dangerText;
  }
  return percent >= NEARLY_FULL_PERCENT ? PALETTE.warning : PALETTE.success;
}

export function OccupancyBar({
  occupiedCount,
  lockerCount,
}: {
  occupiedCount: number;
  lockerCount: number;
}): ReactNode {
  if (lockerCount === 0) {
    return (
      <Text fz="sm" c={PALETTE.warning}>
        No lockers yet
      </Text>
    );
  }
  const percent = (100 * occupiedCount) / lockerCount;
  return (
    <Stack gap={4}>
      <Text fz={13} c="dark.1">
        {occupiedCount} of {lockerCount}
      </Text>
      <Progress value={percent} color={getOccupancyColor(percent)} size={6} aria-hidden />
    </Stack>
  );
}
