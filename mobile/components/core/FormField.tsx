import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A field that is validated again when this one changes. */
  dependentField?: FieldPath<Values>;
}

/** A Field bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  dependentField,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentField }}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
