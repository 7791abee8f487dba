import { type Context, encodeContext } from './context';
import type { Bytes, WebCrypto } from './encoding';

declare const brand: unique symbol;
export type Branded<Value, Name extends string> = Value & { readonly [brand]: Name };

export type Side = 'vault' | 'logins';

/** A member's vault key or logins key, of one generation. */
export type SideKey<S extends Side = Side> = Branded<Bytes, `${S}-key`>;
/** A passkey's PRF output, or a decoded code. */
export type CredentialSecret = Branded<Bytes, 'credential-secret'>;
export type RevisionKey = Branded<Bytes, 'revision-key'>;

const KEY_LENGTH = 32;

export function generateRandomBytes(crypto: WebCrypto, length = KEY_LENGTH): Bytes {
  return crypto.getRandomValues(new Uint8Array(length));
}

/** HKDF-SHA-256 (RFC 5869) with a 256-bit output. */
export async function deriveBytes(
  crypto: WebCrypto,
  secret: SideKey | CredentialSecret,
  context: Context,
  salt: Bytes = new Uint8Array(KEY_LENGTH),
): Promise<Bytes> {
  const inputKey = await crypto.subtle.importKey('raw', secret, 'HKDF', false, ['deriveBits']);
  const parameters = { name: 'HKDF', hash: 'SHA-256', salt, info: encodeContext(context) };
  return new Uint8Array(await crypto.subtle.deriveBits(parameters, inputKey, KEY_LENGTH * 8));
}

export function importAesKey(crypto: WebCrypto, key: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export async function deriveAesKey(...parameters: Parameters<typeof deriveBytes>): Promise<CryptoKey> {
  return importAesKey(parameters[0], await deriveBytes(...parameters));
}
