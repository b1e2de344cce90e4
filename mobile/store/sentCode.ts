import type { Contact } from '@cornerpost/contracts';
import { useState } from 'react';
import { createUserStore } from './createUserStore';

export interface SentCode {
  contact: Contact;
  resendAfterSeconds: number;
}

/** Carries the contact from the first step of a verification to the second, so that no link can choose it. */
export const useSentCodeStore = createUserStore<{ sentCode: SentCode | null }>({ sentCode: null });

/** Returns the value at mount. Signing in resets the store while the code screen is still visible. */
export function useSentCode(): SentCode | null {
  const [sentCode] = useState(() => useSentCodeStore.getState().sentCode);
  return sentCode;
}
