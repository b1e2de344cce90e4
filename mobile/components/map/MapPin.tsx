import { formatClusterCount, formatPointCount, type Pin } from '@cornerpost/map-tiles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/core';
import { applyOpacity, COLORS, RADII } from '@/constants/design';

interface MapPinProps {
  pin: Pin;
  isHighlighted: boolean;
  onPress: () => void;
}

export function MapPin({ pin, isHighlighted, onPress }: MapPinProps): ReactElement {
  const label = pin.type === 'point' ? pin.point.name : formatPointCount(pin.pointCount);
  return (
    <Touchable aria-label={label} tabIndex={-1} onPress={onPress} style={styles.target}>
      {pin.type === 'point' ? (
        <View style={[styles.circle, isHighlighted && styles.highlighted]}>
          <Icon
            name="storefront"
            size={isHighlighted ? 20 : 16}
            color={isHighlighted ? COLORS.background : COLORS.actionText}
          />
        </View>
      ) : (
        <View style={[styles.circle, styles.cluster]}>
          <AppText variant="captionStrong" color={COLORS.onAction} allowFontScaling={false}>
            {formatClusterCount(pin)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.actionText,
    backgroundColor: COLORS.background,
  },
  highlighted: {
    width: 40,
    height: 40,
    borderColor: COLORS.selection,
    backgroundColor: COLORS.selection,
    boxShadow: `0 0 16px ${applyOpacity(COLORS.selectionStrong, 0.5)}`,
  },
  cluster: { width: 38, height: 38, backgroundColor: COLORS.action },
});
