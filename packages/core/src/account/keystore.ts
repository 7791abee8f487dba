import { DecryptionError, unwrapVaultKey, wrapVaultKey } from '@vault/crypto';
import { getCurrentGeneration, type Member } from '@vault/protocol';
import { isVaultError } from '../errors';
import type { ClientPorts } from '../ports';
import { Keyring } from './keyring';
import { createAccountWrite, readAccountRow } from './stored-account';

/** Lets a phone unlock with biometrics. Without a keystore, or if it declines, the passkey unlocks instead. */
export async function saveToKeystore(
  { crypto, keystore, store }: ClientPorts,
  memberId: string,
  keyring: Keyring<'vault'>,
): Promise<void> {
  if (!keystore) return;
  const { deviceKey, wrappedVaultKey } = await wrapVaultKey(crypto, memberId, keyring.getKey());
  const isSaved = await keystore.saveSecret(deviceKey);
  await store.writeRows([createAccountWrite('wrappedVaultKey', isSaved ? wrappedVaultKey : null)]);
}

/** Resolves to undefined unless the keystore yields the member's current vault key. */
export async function loadFromKeystore(
  { crypto, keystore, store }: ClientPorts,
  member: Member,
): Promise<Keyring<'vault'> | undefined> {
  const wrappedVaultKey = await readAccountRow(store, 'wrappedVaultKey');
  const deviceKey = wrappedVaultKey && (await keystore?.loadSecret());
  if (!wrappedVaultKey || !deviceKey) return undefined;
  try {
    const key = await unwrapVaultKey(crypto, member.id, { deviceKey, wrappedVaultKey });
    return await Keyring.open(crypto, member, 'vault', getCurrentGeneration(member), key);
  } catch (error) {
    // A crash between the two writes of `saveToKeystore`, or a rotation on another device.
    if (error instanceof DecryptionError || isVaultError(error, 'server-untrusted')) return undefined;
    throw error;
  }
}
