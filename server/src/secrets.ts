import { createCipheriv, createDecipheriv, createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';

const KEY_PURPOSES = [
  'oneTimeCode',
  'pickupCode',
  'pickupCodeHash',
  'pickupToken',
  'idDocument',
  'idempotency',
  'webhookSecret',
] as const;

export type Keys = Record<(typeof KEY_PURPOSES)[number], Buffer>;

export const KEY_BYTES = 32;
const TOKEN_BYTES = 24;
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** The purpose names are HKDF inputs: renaming one makes the data stored under it unreadable. */
export function deriveKeys(secretKey: Buffer): Keys {
  const entries = KEY_PURPOSES.map((purpose) => [
    purpose,
    Buffer.from(hkdfSync('sha256', secretKey, '', `cornerpost:${purpose}`, KEY_BYTES)),
  ]);
  return Object.fromEntries(entries) as Keys;
}

export function computeHmac(key: Buffer, data: string | Buffer): Buffer {
  return createHmac('sha256', key).update(data).digest();
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** For random tokens only. Hash a guessable value with `computeHmac`. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the IV, the authentication tag and the ciphertext, concatenated. `context` is authenticated with them. */
export function encryptBytes(key: Buffer, plaintext: Buffer, context: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv).setAAD(Buffer.from(context));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptBytes(key: Buffer, encrypted: Buffer, context: string): Buffer {
  const ciphertextOffset = IV_BYTES + AUTH_TAG_BYTES;
  const decipher = createDecipheriv(CIPHER, key, encrypted.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(context))
    .setAuthTag(encrypted.subarray(IV_BYTES, ciphertextOffset));
  return Buffer.concat([decipher.update(encrypted.subarray(ciphertextOffset)), decipher.final()]);
}
