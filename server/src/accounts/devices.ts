import { assertRule, type VaultEnvelope } from '@vault/protocol';
import type { AdmittedDevice } from '@vault/protocol/devices';
import { emitEvent, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { issueDeviceTokens, type TokenSubject } from '../http/tokens';

/** Makes the member's devices fetch their envelopes and account backup again. */
export async function markAccountChanged({ db, changeNumber }: FamilyChange, memberId: string): Promise<void> {
  await db.updateTable('members').set({ accountChangeNumber: changeNumber }).where('id', '=', memberId).execute();
}

/** Adds a device, or signs an active one in again. A revoked device id is never reused. */
export async function activateDevice(
  change: FamilyChange,
  { memberId, deviceId }: TokenSubject,
  credentialId: string,
): Promise<void> {
  const { db, now } = change;
  const device = await db
    .insertInto('devices')
    .values({ id: deviceId, memberId, credentialId, status: 'active', createdAt: now, lastActiveAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ credentialId, lastActiveAt: now }))
    .returning(['memberId', 'status'])
    .executeTakeFirstOrThrow();
  assertRule(device.memberId === memberId, 'forbidden', `Device ${deviceId} belongs to another member`);
  assertRule(device.status === 'active', 'device-revoked', `Device ${deviceId} is revoked`);
  await markAccountChanged(change, memberId);
}

/** Activates a device, and returns what it must store. */
export async function admitDevice(
  context: ServerContext,
  change: FamilyChange,
  device: TokenSubject,
  credentialId: string,
): Promise<AdmittedDevice> {
  await activateDevice(change, device, credentialId);
  return {
    tokens: await issueDeviceTokens(context, device),
    envelopes: await readVaultEnvelopes(change.db, device.memberId),
  };
}

export async function revokeDevice(
  context: ServerContext,
  change: FamilyChange,
  { memberId, deviceId }: TokenSubject,
): Promise<void> {
  const { numUpdatedRows } = await change.db
    .updateTable('devices')
    .set({ status: 'revoked' })
    .where('id', '=', deviceId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  assertRule(numUpdatedRows === 1n, 'not-found', `Member ${memberId} has no device ${deviceId}`);
  await markAccountChanged(change, memberId);
  await emitEvent(context, change, { type: 'device-revoked', memberId, deviceId });
}

export async function revokeAllDevices(context: ServerContext, change: FamilyChange, memberId: string): Promise<void> {
  const devices = await change.db
    .selectFrom('devices')
    .select('id')
    .where('memberId', '=', memberId)
    .where('status', '=', 'active')
    .execute();
  for (const { id } of devices) await revokeDevice(context, change, { memberId, deviceId: id });
}

/** Returns passkey envelopes of the vault side only: never a logins envelope, and never the recovery code's. */
export function readVaultEnvelopes(db: Database, memberId: string): Promise<VaultEnvelope[]> {
  return db
    .selectFrom('credentials')
    .select(['id as credentialId', 'generation', 'vaultEnvelope as sealed', 'trustAnchor'])
    .where('memberId', '=', memberId)
    .where('type', '=', 'passkey')
    .execute();
}
