import { decryptBox, encryptBox } from './box';
import { type Bytes, decodeBase64, encodeBase64, type WebCrypto } from './encoding';
import { type Branded, deriveAesKey, generateRandomBytes, importAesKey, type Side, type SideKey } from './keys';

/** Encrypts what a device keeps for itself: the session token, settings and the record cache. */
export type StorageKey<S extends Side = Side> = Branded<CryptoKey, `${S}-storage-key`>;

export async function deriveStorageKey<S extends Side>(
  crypto: WebCrypto,
  side: S,
  key: SideKey<NoInfer<S>>,
): Promise<StorageKey<S>> {
  return (await deriveAesKey(crypto, key, ['storage-key', side])) as StorageKey<S>;
}

export function encryptForStorage(crypto: WebCrypto, key: StorageKey, name: string, plaintext: Bytes): Promise<Bytes> {
  return encryptBox(crypto, key, ['device-storage', name], plaintext);
}

export function decryptFromStorage(
  crypto: WebCrypto,
  key: StorageKey,
  name: string,
  ciphertext: Bytes,
): Promise<Bytes> {
  return decryptBox(crypto, key, ['device-storage', name], ciphertext);
}

export interface KeystoreWrap {
  /** Goes into the phone's keystore. */
  deviceKey: string;
  /** Goes into the local database. */
  wrappedVaultKey: string;
}

/** The parameter type excludes the logins key, which is never stored on a device. */
export async function wrapVaultKey(
  crypto: WebCrypto,
  memberId: string,
  vaultKey: SideKey<'vault'>,
): Promise<KeystoreWrap> {
  const deviceKey = generateRandomBytes(crypto);
  const box = await encryptBox(crypto, await importAesKey(crypto, deviceKey), ['device-key-wrap', memberId], vaultKey);
  return { deviceKey: encodeBase64(deviceKey), wrappedVaultKey: encodeBase64(box) };
}

export async function unwrapVaultKey(
  crypto: WebCrypto,
  memberId: string,
  wrap: KeystoreWrap,
): Promise<SideKey<'vault'>> {
  const key = await importAesKey(crypto, decodeBase64(wrap.deviceKey));
  return (await decryptBox(
    crypto,
    key,
    ['device-key-wrap', memberId],
    decodeBase64(wrap.wrappedVaultKey),
  )) as SideKey<'vault'>;
}
