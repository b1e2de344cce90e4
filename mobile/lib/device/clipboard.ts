import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  /** Resolves with false when the text was not copied. */
  copyText: (text: string) => Promise<boolean>;
}

export const clipboard: Clipboard = {
  copyText: (text) => setStringAsync(text).catch(() => false),
};
