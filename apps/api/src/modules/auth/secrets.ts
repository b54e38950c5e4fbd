import { createHash, createHmac, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash, suitable only for random values. Passwords use Argon2. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

function deriveEncryptionKey(jwtSecret: string): Buffer {
  return createHmac('sha256', jwtSecret).update('secret encryption').digest();
}

export function encryptSecret(jwtSecret: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(jwtSecret));
}

export async function decryptSecret(jwtSecret: string, encryptedSecret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedSecret, deriveEncryptionKey(jwtSecret));
  return Buffer.from(plaintext).toString();
}
