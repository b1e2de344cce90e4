import { randomId } from '@mantine/hooks';
import { useState } from 'react';

/** One key for the lifetime of a form, so that saving again after a lost response creates no duplicate. */
export function useIdempotencyHeaders(): Record<string, string> {
  const [key] = useState(randomId);
  return { 'Idempotency-Key': key };
}
