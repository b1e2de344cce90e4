import {
  EVENT_LABELS,
  getPendingEvents,
  isFinalStatus,
  STATUS_COLORS,
  type ShipmentEvent,
  type ShipmentEventType,
  type ShipmentStatus,
} from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SectionLabel } from './SectionLabel';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';
import { formatDateTime } from '@/lib/format';

export const STATUS_ICONS: Record<ShipmentStatus, IconName> = {
  created: 'receipt-long',
  in_transit: 'local-shipping',
  ready: 'inventory-2',
  delivered: 'done-all',
  cancelled: 'close',
  returned: 'undo',
};

interface TimelineStep {
  type: ShipmentEventType;
  color: string;
  /** Absent, like `icon`, on a future step. */
  at?: string;
  icon?: IconName;
}

function listSteps(events: ShipmentEvent[], status: ShipmentStatus): TimelineStep[] {
  const doneLook = { color: COLORS.success, icon: 'check' } as const;
  const currentLook = {
    color: isFinalStatus(status) ? STATUS_COLORS[status] : COLORS.selection,
    icon: STATUS_ICONS[status],
  };
  return [
    ...events.map((event, index) => ({ ...event, ...(index === events.length - 1 ? currentLook : doneLook) })),
    ...getPendingEvents(status).map((type) => ({ type, color: COLORS.mutedText })),
  ];
}

interface TimelineProps {
  /** Oldest first. */
  events: ShipmentEvent[];
  status: ShipmentStatus;
  labels?: Record<ShipmentEventType, string>;
}

/** A card with the events of a shipment and the steps that remain until its collection. */
export function Timeline({ events, status, labels = EVENT_LABELS }: TimelineProps): ReactElement {
  const steps = listSteps(events, status);
  return (
    <Card>
      <SectionLabel>Timeline</SectionLabel>
      <View>
        {steps.map(({ type, color, at, icon }, index) => {
          const nextStep = steps[index + 1];
          const time = at ? formatDateTime(at) : 'Not yet';
          return (
            <View key={type} accessible aria-label={`${labels[type]}, ${time}`} style={styles.step}>
              <View style={styles.track}>
                <View style={[styles.node, getTint(color)]}>
                  {icon ? (
                    <Icon name={icon} size={16} color={color} />
                  ) : (
                    <AppText variant="captionStrong" color={color} allowFontScaling={false}>
                      {index + 1}
                    </AppText>
                  )}
                </View>
                {nextStep && <View style={[styles.connector, nextStep.at !== undefined && styles.doneConnector]} />}
              </View>
              <View style={[styles.text, nextStep && styles.spacedText]}>
                <AppText variant="rowTitle" color={index < events.length - 1 ? COLORS.text : color}>
                  {labels[type]}
                </AppText>
                <AppText variant="caption" color={at ? undefined : color}>
                  {time}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  node: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: COLORS.border },
  doneConnector: { backgroundColor: COLORS.success },
  text: { flex: 1, marginTop: -2 },
  spacedText: { paddingBottom: SPACING.screen },
});
