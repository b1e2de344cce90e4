import { normalizeTrackingNo, TRACKING_NO_LENGTH, trackingNoSchema } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Field } from '@/components/core';
import { SPACING } from '@/constants/design';
import { useScannerField } from '@/hooks/useScannerField';

/**
 * Submitted text stays in the field so that it can be corrected, and a hardware scanner types its next scan after it.
 * Returns `text` without that prefix once the two together are too long for a tracking number.
 */
function removeSubmittedPrefix(text: string, submittedText: string): string {
  const isAppended = text !== submittedText && text.startsWith(submittedText);
  return isAppended && normalizeTrackingNo(text).length > TRACKING_NO_LENGTH ? text.slice(submittedText.length) : text;
}

interface TrackingNoFieldProps {
  isPending: boolean;
  onSubmit: (trackingNo: string) => void;
  onInvalid: () => void;
}

export function TrackingNoField({ isPending, onSubmit, onInvalid }: TrackingNoFieldProps): ReactElement {
  const { key, inputProps } = useScannerField('text');
  const [text, setText] = useState('');
  const [submission, setSubmission] = useState<{ text: string; error?: string }>({ text: '' });

  function submitText(inputText: string): void {
    const submittedText = removeSubmittedPrefix(inputText, submission.text);
    const result = trackingNoSchema.safeParse(submittedText);
    setText(submittedText);
    setSubmission({ text: submittedText, error: result.error?.issues[0]?.message });
    if (result.success) {
      onSubmit(result.data);
    } else {
      onInvalid();
    }
  }

  return (
    <Field
      key={key}
      {...inputProps}
      label="Tracking number"
      icon="keyboard"
      placeholder="Type the number"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={text}
      error={text === submission.text ? submission.error : undefined}
      onChangeText={(inputText) => setText(removeSubmittedPrefix(inputText, submission.text))}
      // A scanner's Enter can arrive before its last characters have been rendered into `text`.
      onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      trailing={
        text !== '' && (
          <Button
            label="Find"
            variant="text"
            isPending={isPending}
            onPress={() => submitText(text)}
            style={styles.findButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  findButton: { paddingHorizontal: SPACING.md },
});
