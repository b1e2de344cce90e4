import { formatAddress, type Point } from '@cornerpost/contracts';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, CompactRow, FieldError, IconTile, SectionLabel, useScrollIntoView } from '@/components/core';
import { PointPicker } from '@/components/points';
import { COLORS } from '@/constants/design';
import type { ShipmentForm } from '@/hooks/useShipmentForm';
import { useRecentPointIds } from '@/hooks/useShipmentList';

export function PointField({ control }: Pick<ShipmentForm, 'control'>): ReactElement {
  const {
    field: { ref: fieldRef, onChange },
    fieldState: { error },
  } = useController({ control, name: 'pointId' });
  const recentPointIds = useRecentPointIds();
  // Kept here, since a point that is deactivated after it was chosen disappears from the list of points.
  const [point, setPoint] = useState<Point>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { ref, scrollIntoView } = useScrollIntoView();

  // The form focuses its first invalid field, which for this one means showing it.
  useImperativeHandle(fieldRef, () => ({ focus: scrollIntoView }));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function selectPoint(selectedPoint: Point): void {
    setPoint(selectedPoint);
    onChange(selectedPoint.id);
    setIsPickerVisible(false);
  }

  return (
    <View ref={ref} style={styles.field}>
      <SectionLabel>Pickup point</SectionLabel>
      <CompactRow
        accessibilityLabel={point ? `Change pickup point, ${point.name}` : 'Choose pickup point'}
        leading={<IconTile icon="storefront" color={point ? COLORS.success : COLORS.mutedText} />}
        title={point?.name ?? 'No point chosen'}
        subtitle={point ? formatAddress(point) : 'From the map or a list'}
        trailing={
          <AppText variant="captionStrong" color={COLORS.actionText}>
            {point ? 'Change' : 'Choose'}
          </AppText>
        }
        tintColor={error && COLORS.dangerText}
        onPress={openPicker}
      />
      {error?.message !== undefined && <FieldError message={error.message} />}
      {isPickerVisible && (
        <PointPicker recentPointIds={recentPointIds} onSelect={selectPoint} onClose={() => setIsPickerVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
