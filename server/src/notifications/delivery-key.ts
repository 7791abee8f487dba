import { createHmac, hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { deriveServerKey, type ServerContext } from '../context';
import type { AddressOwner } from './tables';

function deriveDeliveryKey(context: ServerContext, label: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', deriveServerKey(context, 'delivery'), '', label, 32));
}

/** Each member and channel has its own key, so a ciphertext that is moved to another row does not decrypt. */
function deriveAddressKey(context: ServerContext, { memberId, channel }: AddressOwner): Uint8Array {
  return deriveDeliveryKey(context, `address/${memberId}/${channel}`);
}

export function encryptAddress(context: ServerContext, owner: AddressOwner, address: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(address))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveAddressKey(context, owner));
}

export async function decryptAddress(
  context: ServerContext,
  row: AddressOwner & { addressCipher: string },
): Promise<string> {
  const { plaintext } = await compactDecrypt(row.addressCipher, deriveAddressKey(context, row), {
    keyManagementAlgorithms: ['dir'],
  });
  return Buffer.from(plaintext).toString();
}

/** Keyed, because a plain hash of a code or a phone number can be reversed by enumeration. */
export function computeDigest(context: ServerContext, text: string): string {
  return createHmac('sha256', deriveDeliveryKey(context, 'digest')).update(text).digest('base64url');
}
