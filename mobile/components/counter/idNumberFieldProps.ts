import { MAX_ID_NUMBER_LENGTH } from '@cornerpost/contracts';

export const ID_NUMBER_FIELD_PROPS = {
  label: 'Document number',
  icon: 'numbers',
  placeholder: 'As printed on the ID',
  maxLength: MAX_ID_NUMBER_LENGTH,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
} as const;
