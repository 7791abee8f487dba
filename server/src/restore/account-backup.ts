import { ProtocolError } from '@vault/protocol';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Selectable } from 'kysely';
import { deriveServerKey, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { Caller } from '../http/caller';

/** The rows that let a member in. A device keeps them, but cannot read them, since they include the logins and recovery envelopes. */
export interface AccountBackup {
  version: 1;
  familyId: string;
  memberId: string;
  deviceId: string;
  credentials: Selectable<Tables['credentials']>[];
  devices: Pick<Tables['devices'], 'id' | 'status' | 'credentialId'>[];
}

export async function createAccountBackup(
  context: ServerContext,
  db: Database,
  { familyId, memberId, deviceId }: Caller,
): Promise<string> {
  const backup: AccountBackup = {
    version: 1,
    familyId,
    memberId,
    deviceId,
    credentials: await db.selectFrom('credentials').selectAll().where('memberId', '=', memberId).execute(),
    devices: await db
      .selectFrom('devices')
      .select(['id', 'status', 'credentialId'])
      .where('memberId', '=', memberId)
      .execute(),
  };
  return new CompactEncrypt(Buffer.from(JSON.stringify(backup)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveServerKey(context, 'account-backup'));
}

export async function openAccountBackup(context: ServerContext, backup: string): Promise<AccountBackup> {
  try {
    const { plaintext } = await compactDecrypt(backup, deriveServerKey(context, 'account-backup'), {
      keyManagementAlgorithms: ['dir'],
    });
    return JSON.parse(Buffer.from(plaintext).toString()) as AccountBackup;
  } catch {
    throw new ProtocolError('unauthenticated', 'The account backup was not issued by this server');
  }
}
