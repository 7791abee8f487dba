import { AEAD_AES_256_GCM, KDF_HKDF_SHA256, KEM_MLKEM768_X25519 } from '@panva/hpke-noble';
import { CipherSuite, type KeyPair } from 'hpke';
import { DecryptionError } from './box';
import { assertFormatVersion, type Context, encodeContext, FORMAT_VERSION } from './context';
import { type Bytes, concatBytes, decodeBase64, encodeBase64 } from './encoding';

/** HPKE (RFC 9180) in base mode, which does not authenticate the sender: callers verify what they open. */
const suite = new CipherSuite(KEM_MLKEM768_X25519, KDF_HKDF_SHA256, AEAD_AES_256_GCM);

export interface KemKeys {
  readonly publicKey: string;
  readonly keyPair: KeyPair;
}

export async function deriveKemKeys(seed: Bytes): Promise<KemKeys> {
  const keyPair = await suite.DeriveKeyPair(seed);
  return { keyPair, publicKey: encodeBase64(await suite.SerializePublicKey(keyPair.publicKey)) };
}

/** Output: version (1) | encapsulated secret (1120) | ciphertext | tag (16). */
export async function sealToPublicKey(publicKey: string, context: Context, plaintext: Bytes): Promise<string> {
  const recipient = await suite.DeserializePublicKey(decodeBase64(publicKey));
  const { encapsulatedSecret, ciphertext } = await suite.Seal(recipient, plaintext, { info: encodeContext(context) });
  return encodeBase64(concatBytes([Uint8Array.of(FORMAT_VERSION), encapsulatedSecret, ciphertext]));
}

export async function openSealed({ keyPair }: KemKeys, context: Context, sealed: string): Promise<Bytes> {
  const bytes = decodeBase64(sealed);
  assertFormatVersion(bytes);
  const encapsulatedSecret = bytes.slice(1, 1 + suite.KEM.Nenc);
  const ciphertext = bytes.slice(1 + suite.KEM.Nenc);
  try {
    return new Uint8Array(await suite.Open(keyPair, encapsulatedSecret, ciphertext, { info: encodeContext(context) }));
  } catch (error) {
    throw new DecryptionError(context, error);
  }
}
