import { StyleSheet, type TextInputProps } from 'react-native';
import { COLORS, MAX_FONT_SCALE, RADII, SPACING, TEXT_STYLES } from '@/constants/design';

export const BASE_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: COLORS.mutedText,
  selectionColor: COLORS.action,
  cursorColor: COLORS.selection,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} satisfies TextInputProps;

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingLeft: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    backgroundColor: COLORS.field,
  },
  focused: { borderColor: COLORS.selectionStrong },
  invalid: { borderColor: COLORS.dangerText },
  // No lineHeight: on iOS it shifts the text of a single-line input downwards. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.stack,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
