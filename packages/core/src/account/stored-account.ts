import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@vault/crypto';
import type { Cursor, PagePosition, RestoreRequest, Signed, VaultEnvelope } from '@vault/protocol';
import type { RecoveryStatus } from '@vault/protocol/recovery';
import type { DeviceStore, StoreWrite } from '../ports';
import type { Keyring } from './keyring';

export interface SyncPosition {
  /** The change number of the last completed pull. */
  since: number;
  /** The next page of an unfinished pull. */
  after: PagePosition | null;
  /** The cursor of the last page received. */
  cursor: Cursor | null;
  completedPullCount: number;
  /** The log length at the last completed pull. Keys that these entries retire may sign nothing new. */
  settledLogLength: number;
  /** Records for which the server sent something invalid. */
  rejectedIds: string[];
}

/** The rows of the `account` table. */
export interface AccountRows {
  device: { version: 1; memberId: string; deviceId: string; ticket: string };
  log: Signed[];
  envelopes: VaultEnvelope[];
  /** Encrypted under the vault-side storage key. */
  sessionToken: string;
  wrappedVaultKey: string;
  serverBackup: string;
  syncPosition: SyncPosition;
  pendingSignOut: { deviceId: string; ticket: string; requestedAt: number; restoreRequest?: RestoreRequest };
  /** A recovery as it was when this device started it. The recovery code is never stored. */
  pendingRecovery: { token: string; recovery: RecoveryStatus; clockOffsetMs: number };
}

export async function readAccountRow<Key extends keyof AccountRows>(
  store: DeviceStore,
  key: Key,
): Promise<AccountRows[Key] | undefined> {
  const value = (await store.readRows('account', [key])).get(key);
  return value === undefined ? undefined : (JSON.parse(value) as AccountRows[Key]);
}

/** What proves to a restored server that it has lost changes. It is undefined before the first pull. */
export async function readRestoreRequest(store: DeviceStore): Promise<RestoreRequest | undefined> {
  const cursor = (await readAccountRow(store, 'syncPosition'))?.cursor;
  const backup = await readAccountRow(store, 'serverBackup');
  const logEntries = await readAccountRow(store, 'log');
  return cursor && backup && logEntries ? { cursor, backup, logEntries } : undefined;
}

export function createAccountWrite<Key extends keyof AccountRows>(
  key: Key,
  value: AccountRows[Key] | null,
): StoreWrite {
  return { table: 'account', key, value: value === null ? null : JSON.stringify(value) };
}

export async function encryptLocalText(keyring: Keyring, name: string, text: string): Promise<string> {
  return encodeBase64(await keyring.encryptLocalValue(name, encodeUtf8(text)));
}

export async function decryptLocalText(keyring: Keyring, name: string, ciphertext: string): Promise<string> {
  return decodeUtf8(await keyring.decryptLocalValue(name, decodeBase64(ciphertext)));
}

export async function createSessionTokenWrite(keyring: Keyring<'vault'>, sessionToken: string): Promise<StoreWrite> {
  return createAccountWrite('sessionToken', await encryptLocalText(keyring, 'session-token', sessionToken));
}

export async function readSessionToken(store: DeviceStore, keyring: Keyring<'vault'>): Promise<string> {
  return decryptLocalText(keyring, 'session-token', (await readAccountRow(store, 'sessionToken')) ?? '');
}
