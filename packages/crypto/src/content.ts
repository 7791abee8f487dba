import { decryptBox, DecryptionError, encryptBox } from './box';
import type { Context } from './context';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8, type WebCrypto } from './encoding';
import { generateRandomBytes, importAesKey, type RevisionKey, type Side } from './keys';
import { getPaddedLength, padBytes } from './padding';
import { hashBytes } from './verifier';

/** JSON ignores trailing whitespace, so padding with spaces needs no length prefix. */
const SPACE_BYTE = 0x20;

export interface ContentLocation {
  familyId: string;
  recordId: string;
  side: Side;
}

export interface EncryptedContent {
  ciphertext: string;
  /** SHA-256 of the ciphertext; the revision's signature covers it. */
  contentHash: string;
}

function createContentContext({ familyId, recordId, side }: ContentLocation): Context {
  return ['revision-content', familyId, recordId, side];
}

/** Encrypts `value` as padded JSON under a fresh key. */
export async function encryptContent(
  crypto: WebCrypto,
  location: ContentLocation,
  value: object,
): Promise<EncryptedContent & { key: RevisionKey }> {
  const key = generateRandomBytes(crypto) as RevisionKey;
  const json = encodeUtf8(JSON.stringify(value));
  const plaintext = padBytes(json, getPaddedLength(json.length), SPACE_BYTE);
  const box = await encryptBox(crypto, await importAesKey(crypto, key), createContentContext(location), plaintext);
  return { key, ciphertext: encodeBase64(box), contentHash: await hashBytes(crypto, box) };
}

/** Every recipient knows `key` and could forge the GCM tag, so the signed `contentHash` is checked too. */
export async function decryptContent(
  crypto: WebCrypto,
  location: ContentLocation,
  key: RevisionKey,
  { ciphertext, contentHash }: EncryptedContent,
): Promise<unknown> {
  const context = createContentContext(location);
  const box = decodeBase64(ciphertext);
  const [actualHash, aesKey] = await Promise.all([hashBytes(crypto, box), importAesKey(crypto, key)]);
  if (actualHash !== contentHash) throw new DecryptionError(context);
  return JSON.parse(decodeUtf8(await decryptBox(crypto, aesKey, context, box)));
}
