import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { COLORS } from '@/constants/design';

const TRACK_COLORS = { false: COLORS.fieldBorder, true: COLORS.action };

interface SwitchRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. The system switch inside it only shows the state. */
export function SwitchRow({ icon, color, title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row
        leading={<IconTile icon={icon} color={color} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} trackColor={TRACK_COLORS} thumbColor={COLORS.white} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  indicator: { pointerEvents: 'none' },
});
