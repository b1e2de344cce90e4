import { hasErrorCode } from './requestError';

export interface ServerFieldError<Name> {
  name: Name;
  message: string;
}

/** Returns the issues of a validation_failed response that belong to one of a form's fields. */
export function listFieldErrors<Name extends string>(
  error: unknown,
  fieldNames: readonly Name[],
): ServerFieldError<Name>[] {
  const issues = hasErrorCode(error, 'validation_failed') ? (error.details.issues ?? []) : [];
  return fieldNames.flatMap((name) =>
    issues.filter(({ path }) => path === name).map(({ message }) => ({ name, message })),
  );
}
