import { setNonce } from 'get-nonce';
import { z } from 'zod';

/** The server writes a new nonce into each copy of index.html. */
export function getStyleNonce(): string {
  return document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')?.nonce ?? '';
}

// The scroll lock of dialogs reads the nonce from this package.
setNonce(getStyleNonce());

// Zod would otherwise try eval when the first schema is declared.
z.config({ jitless: true });
