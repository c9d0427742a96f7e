import { createHash, createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

const KEY_BYTE_COUNT = 32;

/** Derives one independent key per purpose, so that no token is valid for another purpose. */
export function deriveKeys(secretKey: string) {
  function deriveKey(purpose: string): Uint8Array {
    return new Uint8Array(hkdfSync('sha256', secretKey, '', purpose, KEY_BYTE_COUNT));
  }
  return {
    accessToken: deriveKey('access-token'),
    refreshToken: deriveKey('refresh-token'),
    encryption: deriveKey('encryption'),
    cookie: deriveKey('cookie'),
    rateLimit: deriveKey('rate-limit'),
  };
}

export type Keys = ReturnType<typeof deriveKeys>;

export function createRandomToken(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function createSignature(key: Uint8Array, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares in constant time. Hashing first makes the lengths equal. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}

export function encryptText(key: Uint8Array, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptText(key: Uint8Array, ciphertext: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, key);
  return Buffer.from(plaintext).toString();
}
