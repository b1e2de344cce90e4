import { formatRecipientName, type InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, CompactRow, InitialsCircle } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';
import { joinDetails } from '@/lib/format';
import { formatAge } from '@/lib/inventoryText';

const BADGES = [
  { flag: 'isLocked', label: 'Locked', color: COLORS.dangerText },
  { flag: 'isReturnDue', label: 'To return', color: COLORS.warning },
  { flag: 'requireId', label: 'ID', color: COLORS.warning },
] as const;

interface HeldParcelRowProps {
  parcel: InventoryItem;
  onPress: () => void;
}

export function HeldParcelRow({ parcel, onPress }: HeldParcelRowProps): ReactElement {
  const isCompact = useIsCompact();
  const badges = BADGES.filter(({ flag }) => parcel[flag]);
  const name = formatRecipientName(parcel.recipientName);
  const age = formatAge(parcel.ageDays);
  const badgeLabels = badges.map(({ label }) => label);
  return (
    <CompactRow
      accessibilityLabel={[`Locker ${parcel.lockerLabel}`, name, parcel.trackingNo, age, ...badgeLabels].join(', ')}
      onPress={onPress}
      leading={<InitialsCircle text={parcel.lockerLabel} color={parcel.isReturnDue ? COLORS.warning : undefined} />}
      title={name}
      subtitle={joinDetails(parcel.trackingNo, age)}
      badge={
        badges.length > 0 && (
          <View style={isCompact ? styles.badgeRow : styles.badgeColumn}>
            {badges.map(({ label, color }) => (
              <Badge key={label} label={label} color={color} />
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badgeRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  badgeColumn: { alignItems: 'flex-end', gap: SPACING.xs },
});
