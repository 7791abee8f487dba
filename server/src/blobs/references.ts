import { DAY_MS, LIMITS, type Revision } from '@vault/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import type { BlobState } from '../records/write-rules';

/** A device that returns later finds no chunks on the server, and uploads them again. */
const ORPHAN_LIFETIME_MS = 7 * DAY_MS;
const BLOBS_PER_SWEEP = 100;

export function formatChunkKey(familyId: string, blobId: string, index: number): string {
  return `${familyId}/${blobId}/${index}`;
}

export async function loadBlobStates(
  { db, family }: FamilyChange,
  blobIds: readonly string[],
): Promise<Map<string, BlobState>> {
  if (blobIds.length === 0) return new Map();
  // The row lock keeps the orphan sweep from marking a blob that this transaction attaches.
  const rows = await db
    .selectFrom('blobs')
    .selectAll()
    .where('familyId', '=', family.id)
    .where(isAnyOf('id', blobIds))
    .where('isGarbage', '=', false)
    .forUpdate()
    .execute();
  return new Map(
    rows.map(({ id, uploaderId, recordId, chunkCount, uploadedIndexes }) => [
      id,
      { uploaderId, recordId, isComplete: uploadedIndexes.length === chunkCount },
    ]),
  );
}

/** Binds each blob to the record that first names it. A restore also creates the rows that the database lost. */
export async function attachBlobs(
  { db, family, now }: FamilyChange,
  uploaderId: string,
  revisions: readonly Revision[],
): Promise<void> {
  const recordIds = new Map(
    revisions.flatMap(({ recordId, blobIds }) => blobIds.map((blobId) => [blobId, recordId] as const)),
  );
  if (recordIds.size === 0) return;
  await sql`
    insert into blobs (family_id, id, uploader_id, record_id, chunk_count, last_upload_at)
    select ${family.id}, id, ${uploaderId}, record_id, ${LIMITS.chunksPerFile}, ${now}
    from unnest(${[...recordIds.keys()]}::uuid[], ${[...recordIds.values()]}::uuid[]) named (id, record_id)
    on conflict (family_id, id) do update set record_id = coalesce(blobs.record_id, excluded.record_id)`.execute(db);
}

export async function markUnreferencedBlobs(db: Database, recordIds: readonly string[]): Promise<void> {
  await sql`
    update blobs set is_garbage = true
    where record_id = any(${recordIds})
      and not exists (select from revisions where blob_ids <> '{}' and blob_ids @> array[blobs.id])`.execute(db);
}

/** Deletes the chunks of purged files, and of uploads that no revision ever named. */
export async function deleteGarbageBlobs({ db, clock, blobStore }: ServerContext): Promise<void> {
  await sql`
    update blobs set is_garbage = true
    where record_id is null and last_upload_at < ${new Date(clock.getTime() - ORPHAN_LIFETIME_MS)}
      and not exists (select from deferred_writes where member_id = uploader_id and blob_ids @> array[blobs.id])`.execute(
    db,
  );
  const blobs = await db
    .selectFrom('blobs')
    .select(['familyId', 'id', 'chunkCount'])
    .where('isGarbage', '=', true)
    .limit(BLOBS_PER_SWEEP)
    .execute();
  for (const { familyId, id, chunkCount } of blobs) {
    await blobStore.deleteChunks(Array.from({ length: chunkCount }, (_, index) => formatChunkKey(familyId, id, index)));
    await db
      .deleteFrom('blobs')
      .where('familyId', '=', familyId)
      .where('id', '=', id)
      .where('isGarbage', '=', true)
      .execute();
  }
}
