import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { COLORS } from '@/constants/design';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorValue;
}

/** Decorative: the text or control around it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = COLORS.text }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
