import { type Bytes, encodeUtf8 } from './encoding';

/** The first byte of every ciphertext, and a part of every label. */
export const FORMAT_VERSION = 1;

export type SignaturePurpose =
  'log-entry' | 'invite-acceptance' | 'grant' | 'revision' | 'sealed-pair-key' | 'recovery-request' | 'approval';

type DerivationPurpose =
  | 'side-kem-seed'
  | 'side-signing-seed'
  | 'storage-key'
  | 'key-chain-key'
  | 'pair-key'
  | 'credential-kem-seed'
  | 'trust-anchor-key'
  | 'code-lookup-id'
  | 'code-signing-seed'
  | 'code-box-key'
  | 'pairing-digits';

type EncryptionPurpose =
  | 'envelope'
  | 'trust-anchor'
  | 'previous-key'
  | 'pair-key-seal'
  | 'revision-key-wrap'
  | 'revision-content'
  | 'file-chunk'
  | 'code-box'
  | 'device-storage'
  | 'device-key-wrap'
  | 'device-link-keys';

type Purpose = SignaturePurpose | DerivationPurpose | EncryptionPurpose;

/** A purpose label, then the values that bind the operation to one location. */
export type Context = readonly [purpose: DerivationPurpose | EncryptionPurpose, ...values: (string | number)[]];

function formatLabel(purpose: Purpose): string {
  return `family-vault/${FORMAT_VERSION}/${purpose}`;
}

/** Encodes HKDF info or AEAD associated data. A JSON array is injective, so no two contexts share an encoding. */
export function encodeContext([purpose, ...values]: Context): Bytes {
  return encodeUtf8(JSON.stringify([formatLabel(purpose), ...values]));
}

/** Encodes the bytes that are signed and hashed. `body` is used as transmitted, so it needs no canonical form. */
export function encodeMessage(purpose: SignaturePurpose, body: string): Bytes {
  return encodeUtf8(`${formatLabel(purpose)}\n${body}`);
}

export function assertFormatVersion(ciphertext: Bytes): void {
  if (ciphertext[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported ciphertext version ${String(ciphertext[0])}, expected ${FORMAT_VERSION}`);
  }
}
