import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Chevron, Row } from './Row';
import { Touchable } from './Touchable';
import { COLORS, SPACING } from '@/constants/design';

export function SettingsGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SettingsRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, color, title, subtitle, isDestructive, onPress }: SettingsRowProps): ReactElement {
  const dangerColor = isDestructive ? COLORS.dangerText : undefined;
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress} style={styles.row}>
      <Row
        leading={<IconTile icon={icon} color={dangerColor ?? color} />}
        title={title}
        titleColor={dangerColor}
        subtitle={subtitle}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.stack },
});
