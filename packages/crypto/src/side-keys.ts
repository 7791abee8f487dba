import { decryptBox, encryptBox } from './box';
import type { Context } from './context';
import { decodeBase64, encodeBase64, type WebCrypto } from './encoding';
import { deriveAesKey, deriveBytes, generateRandomBytes, type Side, type SideKey } from './keys';
import { deriveKemKeys, type KemKeys } from './seal';
import { createSigner, type Signer } from './signer';

/** Identifies one side key. */
export interface SideKeyId<S extends Side = Side> {
  memberId: string;
  side: S;
  generation: number;
}

export function generateSideKey<S extends Side>(crypto: WebCrypto): SideKey<S> {
  return generateRandomBytes(crypto) as SideKey<S>;
}

export async function deriveSideSigner<S extends Side>(
  crypto: WebCrypto,
  side: S,
  key: SideKey<NoInfer<S>>,
): Promise<Signer> {
  return createSigner(crypto, await deriveBytes(crypto, key, ['side-signing-seed', side]));
}

export async function deriveSideKemKeys<S extends Side>(
  crypto: WebCrypto,
  side: S,
  key: SideKey<NoInfer<S>>,
): Promise<KemKeys> {
  return deriveKemKeys(await deriveBytes(crypto, key, ['side-kem-seed', side]));
}

function createChainContext({ memberId, side, generation }: SideKeyId): Context {
  return ['previous-key', memberId, side, generation];
}

/** Encrypts generation `id.generation - 1` under `key`, so the newest key opens every older one. */
export async function encryptPreviousKey<S extends Side>(
  crypto: WebCrypto,
  id: SideKeyId<S>,
  key: SideKey<NoInfer<S>>,
  previousKey: SideKey<NoInfer<S>>,
): Promise<string> {
  const chainKey = await deriveAesKey(crypto, key, ['key-chain-key', id.side]);
  return encodeBase64(await encryptBox(crypto, chainKey, createChainContext(id), previousKey));
}

export async function decryptPreviousKey<S extends Side>(
  crypto: WebCrypto,
  id: SideKeyId<S>,
  key: SideKey<NoInfer<S>>,
  ciphertext: string,
): Promise<SideKey<S>> {
  const chainKey = await deriveAesKey(crypto, key, ['key-chain-key', id.side]);
  return (await decryptBox(crypto, chainKey, createChainContext(id), decodeBase64(ciphertext))) as SideKey<S>;
}
