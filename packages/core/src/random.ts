import { encodeBase64, generateRandomBytes, type WebCrypto } from '@vault/crypto';
import { v4 } from 'uuid';

export function generateId(crypto: WebCrypto): string {
  return v4({ random: generateRandomBytes(crypto, 16) });
}

/** 32 random bytes in base64url. */
export function generateToken(crypto: WebCrypto): string {
  return encodeBase64(generateRandomBytes(crypto));
}

/** A uniform integer in `[0, bound)`, by rejection sampling. */
export function generateIndex(crypto: WebCrypto, bound: number): number {
  const limit = 2 ** 32 - (2 ** 32 % bound);
  for (;;) {
    const value = new DataView(generateRandomBytes(crypto, 4).buffer).getUint32(0);
    if (value < limit) return value % bound;
  }
}
