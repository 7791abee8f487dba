import { assertFormatVersion, type Context, encodeContext, FORMAT_VERSION } from './context';
import { type Bytes, concatBytes, type WebCrypto } from './encoding';
import { generateRandomBytes } from './keys';

export const NONCE_LENGTH = 12;

/** The key or context does not match, or the ciphertext was modified. */
export class DecryptionError extends Error {
  constructor([purpose]: Context, cause?: unknown) {
    super(`Authentication failed for a "${purpose}" ciphertext`, { cause });
  }
}

/** AES-256-GCM with a random nonce. Output: version (1) | nonce (12) | ciphertext | tag (16). */
export async function encryptBox(
  crypto: WebCrypto,
  key: CryptoKey,
  context: Context,
  plaintext: Bytes,
): Promise<Bytes> {
  const iv = generateRandomBytes(crypto, NONCE_LENGTH);
  const parameters = { name: 'AES-GCM', iv, additionalData: encodeContext(context) };
  const ciphertext = await crypto.subtle.encrypt(parameters, key, plaintext);
  return concatBytes([Uint8Array.of(FORMAT_VERSION), iv, new Uint8Array(ciphertext)]);
}

export async function decryptBox(crypto: WebCrypto, key: CryptoKey, context: Context, box: Bytes): Promise<Bytes> {
  assertFormatVersion(box);
  const parameters = { name: 'AES-GCM', iv: box.slice(1, 1 + NONCE_LENGTH), additionalData: encodeContext(context) };
  try {
    return new Uint8Array(await crypto.subtle.decrypt(parameters, key, box.subarray(1 + NONCE_LENGTH)));
  } catch (error) {
    throw new DecryptionError(context, error);
  }
}
