import { EVENT_LABELS, getPendingEvents, PALETTE, STATUS_COLORS } from '@cornerpost/contracts';
import type { ShipmentRecord, TimelineEvent } from '@cornerpost/contracts/admin';
import { Avatar, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { TitleCell } from '../components/DataTable';
import { Icon, STATUS_ICONS } from '../components/Icon';
import { Panel } from '../components/Panel';
import { formatTimestamp } from '../lib/format';

const NODE_SIZE = 32;

const TimelineNode = Avatar.withProps({ variant: 'light', size: NODE_SIZE });

function describeEvent({ at, actorName, lockerLabel }: TimelineEvent): string {
  return [formatTimestamp(at), actorName, lockerLabel && `Locker ${lockerLabel}`].filter(Boolean).join(' · ');
}

export function TimelinePanel({ shipment: { events, status } }: { shipment: ShipmentRecord }): ReactNode {
  const currentIndex = events.length - 1;
  return (
    <Panel title="Timeline">
      <Timeline
        active={currentIndex}
        color={PALETTE.success}
        bulletSize={NODE_SIZE}
        lineWidth={2}
        styles={{ itemBullet: { border: 0, background: PALETTE.raisedLow } }}
      >
        {events.map((event, index) => (
          <Timeline.Item
            key={event.type}
            mt={index > 0 ? 'md' : 0}
            bullet={
              <TimelineNode color={index === currentIndex ? STATUS_COLORS[status] : PALETTE.success}>
                <Icon name={index === currentIndex ? STATUS_ICONS[status] : 'check'} size={16} />
              </TimelineNode>
            }
          >
            <TitleCell title={EVENT_LABELS[event.type]} subtitle={describeEvent(event)} />
          </Timeline.Item>
        ))}
        {getPendingEvents(status).map((type, index) => (
          <Timeline.Item
            key={type}
            mt="md"
            bullet={<TimelineNode color={PALETTE.mutedText}>{events.length + index + 1}</TimelineNode>}
          >
            <Text fz="sm" c="dimmed" lh={`${NODE_SIZE}px`}>
              {EVENT_LABELS[type]}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Panel>
  );
}
