import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { MaxFontScaleContext } from './LimitedFontScale';
import { COLORS, TEXT_STYLES } from '@/constants/design';

type TextVariant = keyof typeof TEXT_STYLES;

// Text that is already large grows less, as the system's own titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.3,
  heading: 1.5,
  cardTitle: 1.7,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactElement {
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      style={[styles.text, TEXT_STYLES[variant], color !== undefined && { color }, { textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: COLORS.text },
});
