import { CODE_LENGTH, removeSeparators } from '@cornerpost/contracts';

const WHOLE_CODE_PATTERN = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

/** Returns the code within a pasted message, or else the digits typed so far. */
export function extractCode(text: string): string {
  return WHOLE_CODE_PATTERN.exec(removeSeparators(text))?.[1] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
