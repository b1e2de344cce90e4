import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { COLORS, getTint } from '@/constants/design';

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = COLORS.actionText, size = 38 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, getTint(color), { width: size, height: size, borderRadius: size * 0.32 }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
