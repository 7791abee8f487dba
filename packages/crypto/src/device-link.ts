import { concatBytes, decodeBase64, type WebCrypto } from './encoding';
import { type CredentialSecret, deriveBytes, generateRandomBytes, type SideKey } from './keys';
import { deriveKemKeys, type KemKeys, openSealed, sealToPublicKey } from './seal';
import { hashBytes } from './verifier';

const DIGIT_COUNT = 6;

export interface LinkedKeys {
  vault: SideKey<'vault'>;
  logins: SideKey<'logins'>;
}

/** The key pair of a device that asks to be added. It is used once and never stored. */
export function generateLinkKemKeys(crypto: WebCrypto): Promise<KemKeys> {
  return deriveKemKeys(generateRandomBytes(crypto));
}

/** Reduces a random 32-bit `value` to the six digits that two people compare. */
export function formatPairingDigits(value: number): string {
  return String(value % 10 ** DIGIT_COUNT).padStart(DIGIT_COUNT, '0');
}

/** The server lacks `codeSecret`, so it cannot search for another `publicKey` with the same digits. */
export async function derivePairingDigits(
  crypto: WebCrypto,
  codeSecret: CredentialSecret,
  publicKey: string,
): Promise<string> {
  // Node limits HKDF info to 1024 bytes, which is less than a hybrid public key.
  const keyHash = await hashBytes(crypto, decodeBase64(publicKey));
  const bytes = await deriveBytes(crypto, codeSecret, ['pairing-digits', keyHash]);
  return formatPairingDigits(new DataView(bytes.buffer).getUint32(0));
}

export function sealLinkedKeys(publicKey: string, linkId: string, { vault, logins }: LinkedKeys): Promise<string> {
  return sealToPublicKey(publicKey, ['device-link-keys', linkId], concatBytes([vault, logins]));
}

/** Anyone can seal to `kemKeys`, so the caller must compare the result with the public keys in the family log. */
export async function openLinkedKeys(kemKeys: KemKeys, linkId: string, sealed: string): Promise<LinkedKeys> {
  const bytes = await openSealed(kemKeys, ['device-link-keys', linkId], sealed);
  const keyLength = bytes.length / 2;
  return { vault: bytes.slice(0, keyLength) as SideKey<'vault'>, logins: bytes.slice(keyLength) as SideKey<'logins'> };
}
