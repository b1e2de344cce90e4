import { formatRecipientName, STATUS_LABELS, type Shipment } from '@cornerpost/contracts';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecipientInitials } from './RecipientInitials';
import { CompactRow, Icon, StatusBadge, Touchable } from '@/components/core';
import { COLORS } from '@/constants/design';
import { joinDetails } from '@/lib/format';
import { canPrintLabel } from '@/lib/shipmentLabels';

function describeShipment({ recipientName, orderRef, pointName, status }: Shipment): string {
  return [formatRecipientName(recipientName), orderRef, pointName, STATUS_LABELS[status]].join(', ');
}

interface RowCardProps {
  shipment: Shipment;
  leading: ReactElement;
  tintColor?: string;
}

function RowCard({ shipment, ...rowProps }: RowCardProps): ReactElement {
  return (
    <CompactRow
      title={formatRecipientName(shipment.recipientName)}
      titleColor={shipment.recipientName === null ? COLORS.mutedText : undefined}
      subtitle={joinDetails(shipment.orderRef, shipment.pointName)}
      badge={<StatusBadge status={shipment.status} />}
      {...rowProps}
    />
  );
}

export const ShipmentRow = memo(function ShipmentRow({ shipment }: { shipment: Shipment }): ReactElement {
  return (
    <Touchable aria-label={describeShipment(shipment)} onPress={() => router.navigate(`/shipment/${shipment.id}`)}>
      <RowCard shipment={shipment} leading={<RecipientInitials shipment={shipment} />} />
    </Touchable>
  );
});

interface SelectableShipmentRowProps {
  shipment: Shipment;
  isSelected: boolean;
  onToggle: (trackingNo: string) => void;
}

export const SelectableShipmentRow = memo(function SelectableShipmentRow({
  shipment,
  isSelected,
  onToggle,
}: SelectableShipmentRowProps): ReactElement {
  const isDisabled = !isSelected && !canPrintLabel(shipment);
  const checkbox = (
    <View style={styles.checkbox}>
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        size={28}
        color={isSelected ? COLORS.selection : COLORS.mutedText}
      />
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={describeShipment(shipment)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle(shipment.trackingNo)}
      style={isDisabled && styles.disabled}
    >
      <RowCard shipment={shipment} leading={checkbox} tintColor={isSelected ? COLORS.selection : undefined} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The size of the initials that it replaces, so that the rows do not move.
  checkbox: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
