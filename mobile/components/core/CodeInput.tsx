import { CODE_LENGTH } from '@cornerpost/contracts';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { BASE_INPUT_PROPS, inputStyles } from './inputStyles';
import { useFieldFocus } from './useFieldFocus';
import { SPACING } from '@/constants/design';
import { extractCode } from '@/lib/extractCode';

interface CodeInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (digits: string) => void;
  /** Called when the last digit is typed, pasted or filled in by the system. */
  onComplete?: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One invisible input covers the digit boxes, so paste, autofill and screen readers treat them as one field. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeInputProps): ReactElement {
  const { containerRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  const activeIndex = isFocused && inputProps.editable !== false ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    const digits = extractCode(text);
    onChangeText(digits);
    if (digits.length === CODE_LENGTH && digits !== value) {
      onComplete?.(digits);
    }
  }

  return (
    <View ref={containerRef} style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                error !== undefined && inputStyles.invalid,
                index === activeIndex && inputStyles.focused,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...BASE_INPUT_PROPS}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          inputMode="numeric"
          autoComplete="off"
          style={styles.input}
          {...inputProps}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginTop: SPACING.xs },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingLeft: 0 },
  // iOS delivers no touches below an opacity of 0.01, and caretHidden would remove Android's paste menu.
  // The text is tiny so that a tap on any box puts the caret after the last digit.
  input: { position: 'absolute', inset: 0, padding: 0, fontSize: 1, opacity: 0.02, color: 'transparent' },
});
