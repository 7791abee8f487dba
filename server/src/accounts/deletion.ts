import { assertRule, getMember } from '@vault/protocol';
import { sql } from 'kysely';
import { markUnreferencedBlobs } from '../blobs/references';
import { emitEvent, type ServerContext } from '../context';
import { type Database, insertRows, isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { listRecordsWithChildren, refreshAccess } from '../records/access';
import { revokeAllDevices } from './devices';

/** Deletes a former member's credentials, wraps and unshared records. Their log entries and device rows stay. */
export async function deleteAccount(context: ServerContext, change: FamilyChange, memberId: string): Promise<void> {
  const { db, family } = change;
  const { departedAt } = getMember(family, memberId);
  assertRule(departedAt !== undefined, 'forbidden', `Member ${memberId} has not left the family`);
  await insertRows(db, 'deletedAccounts', [{ memberId }], { ignoreDuplicates: true });
  await revokeAllDevices(context, change, memberId);
  await db.deleteFrom('credentials').where('memberId', '=', memberId).execute();
  await db.deleteFrom('deferredWrites').where('memberId', '=', memberId).execute();
  await db.deleteFrom('recordAccess').where('memberId', '=', memberId).execute();
  await db.deleteFrom('pairKeys').where('recipientId', '=', memberId).execute();
  await db.deleteFrom('wraps').where('recipientId', '=', memberId).execute();
  await deleteUndatedHolds(change, memberId);
  await deleteRecordsWithoutRecipients(change);
  await emitEvent(context, change, { type: 'account-deleted', memberId });
}

/** Keeps a device that the database has lost from restoring a deleted account from its backup. */
export async function assertAccountIsNotDeleted(db: Database, memberId: string): Promise<void> {
  const row = await db.selectFrom('deletedAccounts').selectAll().where('memberId', '=', memberId).executeTakeFirst();
  assertRule(!row, 'device-revoked', `The account of member ${memberId} is deleted`);
}

/** A legacy plan ends with the account. A time capsule, whose hold has a date, is still delivered. */
async function deleteUndatedHolds(change: FamilyChange, ownerId: string): Promise<void> {
  const holds = await change.db
    .deleteFrom('holds')
    .where('ownerId', '=', ownerId)
    .where('releaseAt', 'is', null)
    .where('isReleased', '=', false)
    .returning('recordId')
    .execute();
  const rootIds = holds.map(({ recordId }) => recordId);
  await refreshAccess(change, await listRecordsWithChildren(change.db, rootIds));
}

async function deleteRecordsWithoutRecipients({ db, family }: FamilyChange): Promise<void> {
  const records = await db
    .updateTable('records')
    .set({ isPurged: true })
    .where('familyId', '=', family.id)
    .where(sql<boolean>`not exists (select from record_access where record_id = records.id and state <> 'revoked')`)
    .returning('id')
    .execute();
  const recordIds = records.map(({ id }) => id);
  await db.deleteFrom('revisions').where(isAnyOf('recordId', recordIds)).execute();
  await markUnreferencedBlobs(db, recordIds);
}
