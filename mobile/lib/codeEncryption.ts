import type { EncryptedCode } from '@cornerpost/contracts';
import { fromByteArray, toByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import { box } from 'tweetnacl';

interface CodeKeyPair {
  /** Base64. */
  publicKey: string;
  secretKey: Uint8Array;
}

export function createCodeKeyPair(): CodeKeyPair {
  // box.keyPair() needs WebCrypto for its random bytes, which Hermes lacks.
  const { publicKey, secretKey } = box.keyPair.fromSecretKey(getRandomValues(new Uint8Array(box.secretKeyLength)));
  return { publicKey: fromByteArray(publicKey), secretKey };
}

export function decryptCode({ ciphertext, nonce, serverPublicKey }: EncryptedCode, secretKey: Uint8Array): string {
  const digits = box.open(toByteArray(ciphertext), toByteArray(nonce), toByteArray(serverPublicKey), secretKey);
  if (!digits) {
    throw new Error('ciphertext failed authentication with serverPublicKey and secretKey');
  }
  return String.fromCharCode(...digits);
}
