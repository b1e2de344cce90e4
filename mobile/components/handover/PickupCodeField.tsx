import { codeSchema } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { CodeInput } from '@/components/core';
import { useScannerField } from '@/hooks/useScannerField';

interface PickupCodeFieldProps {
  /** The code that is being checked. */
  pendingCode: string | undefined;
  onSubmit: (code: string) => void;
}

/** Submits on the last digit and empties itself, so that the next code can be typed or scanned at once. */
export function PickupCodeField({ pendingCode, onSubmit }: PickupCodeFieldProps): ReactElement {
  const { key, inputProps } = useScannerField('numeric');
  const [entry, setEntry] = useState<{ digits: string; error?: string }>({ digits: '' });

  // Digits left at Enter are incomplete, and would corrupt a hardware scanner's next code.
  function discardIncompleteCode(): void {
    setEntry(({ digits }) => ({
      digits: '',
      error: digits === '' ? undefined : codeSchema.safeParse(digits).error?.issues[0]?.message,
    }));
  }

  return (
    <CodeInput
      key={key}
      {...inputProps}
      label="Pickup code"
      value={pendingCode ?? entry.digits}
      error={entry.error}
      onChangeText={(digits) => setEntry({ digits: pendingCode === undefined ? digits : '' })}
      onComplete={(code) => {
        setEntry({ digits: '' });
        onSubmit(code);
      }}
      onSubmitEditing={discardIncompleteCode}
    />
  );
}
