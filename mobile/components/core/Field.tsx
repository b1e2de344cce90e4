import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { BASE_INPUT_PROPS, inputStyles } from './inputStyles';
import { useFieldFocus } from './useFieldFocus';
import { COLORS, SPACING } from '@/constants/design';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, icon, hint, error, trailing, onBlur, ...inputProps }: FieldProps): ReactElement {
  const { containerRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  return (
    <View ref={containerRef} style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[inputStyles.box, isFocused && inputStyles.focused, error !== undefined && inputStyles.invalid]}>
        {icon && <Icon name={icon} size={18} color={COLORS.mutedText} />}
        <TextInput
          {...BASE_INPUT_PROPS}
          aria-label={label}
          onFocus={handleFocus}
          onBlur={(event) => {
            handleBlur();
            onBlur?.(event);
          }}
          style={inputStyles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color={COLORS.mutedText}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: SPACING.xs },
});
