import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { AppText, FormField, Touchable } from '@/components/core';
import { COLORS } from '@/constants/design';
import type { ShipmentForm } from '@/hooks/useShipmentForm';

// Autofill would offer the details of the phone's owner, who is not the recipient.
const RECIPIENT_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

interface TextFieldsProps extends Pick<ShipmentForm, 'control' | 'setFocus'> {
  startsWithPhone: boolean;
}

export function TextFields({ control, setFocus, startsWithPhone }: TextFieldsProps): ReactElement {
  const [hasPhoneField, setHasPhoneField] = useState(startsWithPhone);
  return (
    <>
      <FormField
        {...RECIPIENT_INPUT_PROPS}
        control={control}
        name="recipientName"
        label="Recipient name"
        icon="person-outline"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('recipientEmail')}
      />
      <View>
        <FormField
          {...RECIPIENT_INPUT_PROPS}
          control={control}
          name="recipientEmail"
          label="E-mail"
          icon="alternate-email"
          inputMode="email"
          autoCapitalize="none"
          onSubmitEditing={() => setFocus(hasPhoneField ? 'recipientPhone' : 'orderRef')}
        />
        {!hasPhoneField && (
          <Touchable aria-label="Add phone" onPress={() => setHasPhoneField(true)} style={styles.addPhoneButton}>
            <AppText variant="captionStrong" color={COLORS.actionText}>
              + Add phone
            </AppText>
          </Touchable>
        )}
      </View>
      {hasPhoneField && (
        <FormField
          {...RECIPIENT_INPUT_PROPS}
          control={control}
          name="recipientPhone"
          dependentField="recipientEmail"
          label="Phone"
          icon="phone"
          hint="With the country code. An e-mail or a phone is enough."
          inputMode="tel"
          autoFocus={!startsWithPhone}
          onSubmitEditing={() => setFocus('orderRef')}
        />
      )}
      <FormField
        control={control}
        name="orderRef"
        label="Order reference"
        icon="receipt-long"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The text is level with the field's label, and the 44 dp target grows upwards, away from the input.
  addPhoneButton: { position: 'absolute', top: -20, right: 0, paddingTop: 22 },
});
