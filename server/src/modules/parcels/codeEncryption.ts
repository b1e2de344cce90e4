import { randomBytes } from 'node:crypto';
import type { EncryptedCode } from '@cornerpost/contracts';
import nacl from 'tweetnacl';

// The client's key pair is new for each request, so one server key pair per process is enough.
const serverKeyPair = nacl.box.keyPair();

export function encryptPickupCode(code: string, clientPublicKey: string): EncryptedCode {
  const nonce = randomBytes(nacl.box.nonceLength);
  const ciphertext = nacl.box(
    Buffer.from(code),
    nonce,
    Buffer.from(clientPublicKey, 'base64'),
    serverKeyPair.secretKey,
  );
  return {
    ciphertext: Buffer.from(ciphertext).toString('base64'),
    nonce: nonce.toString('base64'),
    serverPublicKey: Buffer.from(serverKeyPair.publicKey).toString('base64'),
  };
}
