import { decryptBox, encryptBox } from './box';
import type { Context } from './context';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8, type WebCrypto } from './encoding';
import { type CredentialSecret, deriveAesKey, deriveBytes, type Side, type SideKey } from './keys';
import { deriveKemKeys, type KemKeys, openSealed, sealToPublicKey } from './seal';
import type { SideKeyId } from './side-keys';

/** WebAuthn PRF inputs, in base64url. They are constants because sign-in starts without a user name. */
export const PRF_INPUTS: Readonly<Record<Side, string>> = {
  vault: encodeBase64(encodeUtf8('family-vault/1/prf/vault')),
  logins: encodeBase64(encodeUtf8('family-vault/1/prf/logins')),
};

/** A credential's secret with the public, per-credential HKDF salt. */
export interface SaltedSecret {
  secret: CredentialSecret;
  salt: string;
}

/** What a credential remembers about its family, so that a new device can verify the log it downloads. */
export interface TrustAnchor {
  firstEntryHash: string;
  memberId: string;
}

export function decodePrfOutput(output: string): CredentialSecret {
  const secret = decodeBase64(output);
  if (secret.length !== 32) throw new Error(`PRF output has ${secret.length} bytes, expected 32`);
  return secret as CredentialSecret;
}

export async function deriveCredentialKemKeys(
  crypto: WebCrypto,
  { secret, salt }: SaltedSecret,
  side: Side,
): Promise<KemKeys> {
  return deriveKemKeys(await deriveBytes(crypto, secret, ['credential-kem-seed', side], decodeBase64(salt)));
}

function createEnvelopeContext({ memberId, side, generation }: SideKeyId): Context {
  return ['envelope', memberId, side, generation];
}

export function sealEnvelope<S extends Side>(
  publicKey: string,
  id: SideKeyId<S>,
  key: SideKey<NoInfer<S>>,
): Promise<string> {
  return sealToPublicKey(publicKey, createEnvelopeContext(id), key);
}

/** Anyone can seal an envelope, so the caller must compare the result with the public keys in the family log. */
export async function openEnvelope<S extends Side>(
  keys: KemKeys,
  id: SideKeyId<S>,
  envelope: string,
): Promise<SideKey<S>> {
  return (await openSealed(keys, createEnvelopeContext(id), envelope)) as SideKey<S>;
}

function deriveTrustAnchorKey(crypto: WebCrypto, { secret, salt }: SaltedSecret): Promise<CryptoKey> {
  return deriveAesKey(crypto, secret, ['trust-anchor-key'], decodeBase64(salt));
}

export async function encryptTrustAnchor(
  crypto: WebCrypto,
  secret: SaltedSecret,
  anchor: TrustAnchor,
): Promise<string> {
  const key = await deriveTrustAnchorKey(crypto, secret);
  return encodeBase64(await encryptBox(crypto, key, ['trust-anchor'], encodeUtf8(JSON.stringify(anchor))));
}

export async function decryptTrustAnchor(
  crypto: WebCrypto,
  secret: SaltedSecret,
  ciphertext: string,
): Promise<TrustAnchor> {
  const key = await deriveTrustAnchorKey(crypto, secret);
  return JSON.parse(
    decodeUtf8(await decryptBox(crypto, key, ['trust-anchor'], decodeBase64(ciphertext))),
  ) as TrustAnchor;
}
