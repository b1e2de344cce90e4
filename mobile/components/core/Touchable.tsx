import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/design';
import { useServices } from '@/context/services';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum target size, a pressed state and a haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playTap();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});
