import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { COLORS, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface RowProps {
  title: ReactNode;
  titleVariant?: 'rowTitle' | 'cardTitle';
  titleColor?: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Shown at the end of the row, or below the text where the row is too narrow for both. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Removes the line limits of the title and subtitle. */
  showsFullText?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  titleVariant = 'rowTitle',
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  showsFullText,
  children,
}: RowProps): ReactElement {
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const hasLineLimits = !showsFullText && !isTextLarge;

  const text = (
    <>
      <AppText variant={titleVariant} color={titleColor} numberOfLines={hasLineLimits ? 2 : undefined}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" numberOfLines={hasLineLimits ? 3 : undefined}>
          {subtitle}
        </AppText>
      )}
      {children}
      {isCompact && Boolean(badge) && <View style={styles.stackedBadge}>{badge}</View>}
    </>
  );

  if (isTextLarge && leading) {
    return (
      <View>
        <View style={styles.topLine}>
          {leading}
          {trailing}
        </View>
        {text}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>{text}</View>
      {!isCompact && badge}
      {trailing}
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" color={COLORS.mutedText} />;
}

interface CompactRowProps extends RowProps {
  onPress?: () => void;
  tintColor?: string;
  accessibilityLabel?: string;
}

/** A Row in a card of its own. */
export function CompactRow({ onPress, tintColor, accessibilityLabel, ...rowProps }: CompactRowProps): ReactElement {
  return (
    <Card variant="row" onPress={onPress} tintColor={tintColor} accessibilityLabel={accessibilityLabel}>
      <Row trailing={onPress && !rowProps.badge && <Chevron />} {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: SPACING.xs },
  text: { flex: 1, gap: 1 },
  stackedBadge: { flexDirection: 'row', marginTop: SPACING.xs },
});
