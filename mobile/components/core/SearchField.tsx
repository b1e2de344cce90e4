import { MAX_NAME_LENGTH } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { BASE_INPUT_PROPS, inputStyles } from './inputStyles';
import { Touchable } from './Touchable';
import { useFieldFocus } from './useFieldFocus';
import { COLORS, MIN_TARGET_SIZE, RADII } from '@/constants/design';

// The placeholder is the only label, and it cannot wrap.
const MAX_SEARCH_FONT_SCALE = 1.3;

interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing'> {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { placeholder, value, onChangeText } = props;
  const { containerRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  return (
    <View ref={containerRef} style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <Icon name="search" color={COLORS.mutedText} />
      <TextInput
        {...BASE_INPUT_PROPS}
        role="searchbox"
        aria-label={placeholder}
        onFocus={handleFocus}
        onBlur={handleBlur}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        style={inputStyles.input}
        {...props}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton}>
          <Icon name="cancel" size={18} color={COLORS.mutedText} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The clear button fits inside the 1 dp border, so the height stays the same when it appears.
  box: { minHeight: MIN_TARGET_SIZE + 2, borderRadius: RADII.control },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
