import { PALETTE } from '@cornerpost/contracts';
import { Avatar, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { SmallButton } from '../components/Buttons';
import { Panel } from '../components/Panel';

const STEPS = [
  {
    title: 'Add points and lockers',
    text: 'One at a time, or from a CSV file.',
    path: '/points',
    linkLabel: 'Open points',
  },
  { title: 'Add merchants', text: 'The shops that send parcels.', path: '/merchants', linkLabel: 'Open merchants' },
  {
    title: 'Give staff their roles',
    text: 'They sign in to the app with a code.',
    path: '/users',
    linkLabel: 'Open users',
  },
];

export function SetupGuide(): ReactNode {
  return (
    <Panel title="Set up your network" subtitle="Three steps before the first parcel">
      <SimpleGrid cols={{ base: 1, lg: 3 }} spacing="lg">
        {STEPS.map(({ title, text, path, linkLabel }, index) => (
          <Group key={path} align="start" wrap="nowrap">
            <Avatar variant="outline" color={PALETTE.selection}>
              {index + 1}
            </Avatar>
            <Stack gap={2} align="start">
              <Title order={3}>{title}</Title>
              <Text fz="sm" c="dimmed">
                {text}
              </Text>
              <SmallButton component={Link} to={path} mt="xs">
                {linkLabel}
              </SmallButton>
            </Stack>
          </Group>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
