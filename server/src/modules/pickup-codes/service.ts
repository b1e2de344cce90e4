import { randomBytes } from 'node:crypto';
import { CODE_LENGTH } from '@cornerpost/contracts';
import { computeHmac, hashToken, type Keys } from '../../secrets';

const NONCE_BYTES = 16;
const PICKUP_TOKEN_BYTES = 18;

/** What the database holds of a pickup code and link. Without the keys it reveals neither. */
export interface PickupSecrets {
  pickupNonce: Buffer;
  pickupCodeHash: Buffer;
  pickupTokenHash: Buffer;
}

/** A class of its own, because the log shows an error's type and not its message. */
class SecretKeyMismatchError extends Error {}

export function derivePickupCode(keys: Keys, pickupNonce: Buffer): string {
  // Reducing 64 bits modulo 10^6 has a negligible bias.
  const digits = computeHmac(keys.pickupCode, pickupNonce).readBigUInt64BE() % BigInt(10 ** CODE_LENGTH);
  return String(digits).padStart(CODE_LENGTH, '0');
}

/** The token in the private pickup link. Look it up by `hashToken`. */
export function derivePickupToken(keys: Keys, pickupNonce: Buffer): string {
  return computeHmac(keys.pickupToken, pickupNonce).subarray(0, PICKUP_TOKEN_BYTES).toString('base64url');
}

export function hashPickupCode(keys: Keys, pointId: string, code: string): Buffer {
  return computeHmac(keys.pickupCodeHash, `${pointId}:${code}`);
}

/** Derives the code to show. Another SECRET_KEY would give a wrong code, which the app would cache. */
export function deriveVerifiedPickupCode(
  keys: Keys,
  pickupNonce: Buffer,
  pointId: string,
  pickupCodeHash: Buffer | null,
): string {
  const code = derivePickupCode(keys, pickupNonce);
  if (!pickupCodeHash?.equals(hashPickupCode(keys, pointId, code))) {
    throw new SecretKeyMismatchError('pickupCodeHash was stored under another SECRET_KEY');
  }
  return code;
}

/** If the point already has this code, a unique index refuses it and `runTransaction` starts again. */
export function generatePickupSecrets(keys: Keys, pointId: string): PickupSecrets {
  const pickupNonce = randomBytes(NONCE_BYTES);
  return {
    pickupNonce,
    pickupCodeHash: hashPickupCode(keys, pointId, derivePickupCode(keys, pickupNonce)),
    pickupTokenHash: hashToken(derivePickupToken(keys, pickupNonce)),
  };
}
