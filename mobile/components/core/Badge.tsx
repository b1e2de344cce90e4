import { STATUS_COLORS, STATUS_LABELS, type ShipmentStatus } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';

interface BadgeProps {
  label: string;
  color?: string;
}

export function Badge({ label, color = COLORS.selection }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, getTint(color)]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

interface StatusBadgeProps {
  status: ShipmentStatus;
  labels?: Record<ShipmentStatus, string>;
}

export function StatusBadge({ status, labels = STATUS_LABELS }: StatusBadgeProps): ReactElement {
  return <Badge label={labels[status]} color={STATUS_COLORS[status]} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill, borderWidth: 1 },
});
