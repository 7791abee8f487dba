import { listActiveMembers, type Parsed, type Revision } from '@vault/protocol';
import { sql } from 'kysely';
import { markUnreferencedBlobs } from '../blobs/references';
import { isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { addRecordBytes } from '../family/quota';
import { listRecordsWithChildren } from './access';

/** Deletes everything that `tombstones` replace: the other revisions, the child records, the holds and the files. */
export async function purgeRecords(change: FamilyChange, tombstones: readonly Parsed<Revision>[]): Promise<void> {
  if (tombstones.length === 0) return;
  const { db, changeNumber } = change;
  const purgedIds = tombstones.map(({ body }) => body.recordId);
  const childIds = (await listRecordsWithChildren(db, purgedIds)).filter((id) => !purgedIds.includes(id));
  const recordIds = [...purgedIds, ...childIds];
  const isReplaced = sql<boolean>`record_id = any(${recordIds}) and hash <> all(${tombstones.map(({ hash }) => hash)})`;

  // A former member keeps their records as they stood, even after a founder has adopted and purged them.
  const { rows } = await sql<{ byteCount: number }>`
    delete from revisions where ${isReplaced} and not exists (
      select from record_access join members on members.id = member_id
      where record_access.record_id = revisions.record_id and state = 'readable'
        and revisions.change_number <= departed_change_number)
    returning octet_length(body) + coalesce(octet_length(ciphertext), 0) as byte_count`.execute(db);
  await addRecordBytes(db, change.family.id, -rows.reduce((sum, { byteCount }) => sum + byteCount, 0));
  await db.updateTable('revisions').set({ isHead: false }).where(isReplaced).execute();
  await db.updateTable('records').set({ isPurged: true }).where(isAnyOf('id', childIds)).execute();
  await db
    .updateTable('recordAccess')
    .set({ state: 'revoked', changeNumber, stateChangeNumber: changeNumber })
    .where(isAnyOf('recordId', childIds))
    .where(
      isAnyOf(
        'memberId',
        listActiveMembers(change.family).map(({ id }) => id),
      ),
    )
    .execute();
  await db.deleteFrom('holds').where(isAnyOf('recordId', purgedIds)).execute();
  await markUnreferencedBlobs(db, recordIds);
}
