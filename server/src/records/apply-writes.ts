import { getActiveMember, listRecipients, ProtocolError, type Rejection, type WriteBatch } from '@vault/protocol';
import { sql } from 'kysely';
import { attachBlobs, loadBlobStates } from '../blobs/references';
import type { ServerContext } from '../context';
import { insertRows, isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { addRecordBytes, readFreeBytes } from '../family/quota';
import { replaceRecordJobs } from '../notifications/jobs';
import { listRecordsWithChildren, refreshAccess, revokeUnlistedAccess } from './access';
import { replaceHolds } from './holds';
import { purgeRecords } from './purge';
import { loadRecordStates } from './record-state';
import { storePairKeys, type WrapFilter } from './wraps';
import { type AcceptedWrite, acceptWrite, verifyWrite, type Writer } from './write-rules';

/** Applies each write of `batch` that the rules accept, and returns the others. */
export async function applyWrites(
  context: ServerContext,
  change: FamilyChange,
  writer: Writer,
  batch: WriteBatch,
): Promise<Rejection[]> {
  const { db, family, now } = change;
  getActiveMember(family, writer.memberId);
  const isWrapKept = await storePairKeys(context, change, writer, batch.pairKeys);
  const verifications = await Promise.allSettled(
    batch.writes.map((write) => verifyWrite(context.verifier, family, write)),
  );
  const verified = verifications.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  const records = await loadRecordStates(
    db,
    verified.flatMap(({ recordId, parentId }) => (parentId ? [recordId, parentId] : [recordId])),
  );
  const blobs = await loadBlobStates(
    change,
    verified.flatMap(({ revisions }) => revisions.flatMap(({ body }) => body.blobIds)),
  );

  let freeBytes = await readFreeBytes(db, context.settings, family.id, writer);
  const accepted = new Map<string, AcceptedWrite>();
  const rejections: Rejection[] = [];
  batch.writes.forEach(({ recordId, parentId }, index) => {
    try {
      const verification = verifications[index];
      if (verification?.status !== 'fulfilled') throw verification?.reason;
      if (accepted.has(recordId))
        throw new ProtocolError('invalid-request', `Record ${recordId} has two writes in one request`);
      // The parent's write may hold an unshare that must precede this child.
      if (rejections.some((rejection) => rejection.recordId === parentId))
        throw new ProtocolError('stale', `The write of record ${recordId}'s parent was rejected`);
      const result = acceptWrite({ family, writer, now: now.getTime(), freeBytes, records, blobs }, verification.value);
      freeBytes -= result.byteCount;
      records.set(recordId, result.state);
      accepted.set(recordId, result);
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      rejections.push({ recordId, code: error.code, message: error.message });
    }
  });

  // A restore may bring wraps and ciphertext for revisions that another device has already restored.
  const effective = [...accepted.values()].filter(
    ({ newGrants, newRevisions }) => writer.isRestoring || newGrants.length + newRevisions.length > 0,
  );
  change.shouldNotify = effective.length > 0;
  if (effective.length > 0) await storeWrites(change, writer, effective, isWrapKept);
  return rejections;
}

async function storeWrites(
  change: FamilyChange,
  writer: Writer,
  writes: readonly AcceptedWrite[],
  isWrapKept: WrapFilter,
): Promise<void> {
  const { db, now } = change;
  await storeRecords(change, writes);
  await addRecordBytes(
    db,
    change.family.id,
    writes.reduce((sum, { byteCount }) => sum + byteCount, 0),
  );
  await storeGrants(change, writes);
  await storeRevisions(change, writes);
  if (writer.isRestoring) await fillMissingCiphertext(change, writes);
  await storeWraps(change, writes, isWrapKept);
  await attachBlobs(
    change,
    writer.memberId,
    writes.flatMap(({ newRevisions }) => newRevisions.map(({ body }) => body)),
  );

  const resharedIds = writes
    .filter(({ newGrants }) => newGrants.some(({ body }) => body.index > 0))
    .map(({ write }) => write.recordId);
  const writtenIds = writes.map(({ write }) => write.recordId);
  await refreshAccess(change, [...writtenIds, ...(await listRecordsWithChildren(db, resharedIds))]);
  if (writer.isRestoring) await revokeUnlistedAccess(change, writer.memberId, writtenIds);
  await purgeRecords(
    change,
    writes.flatMap(({ state, newRevisions }) => (state.isPurged ? newRevisions.slice(-1) : [])),
  );
  await replaceRecordJobs(
    db,
    now,
    writes.flatMap(({ write: { recordId, schedule } }) =>
      schedule && !writer.isRestoring ? [{ recordId, schedule }] : [],
    ),
  );
}

async function storeRecords({ db, family }: FamilyChange, writes: readonly AcceptedWrite[]): Promise<void> {
  const rows = writes.map(({ state: { identity, isPurged, updatedAt } }) => ({
    id: identity.id,
    familyId: family.id,
    rootId: identity.parentId ?? identity.id,
    side: identity.side,
    creatorId: identity.creatorId,
    isPurged,
    updatedAt: new Date(updatedAt),
  }));
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ isPurged: sql`excluded.is_purged`, updatedAt: sql`excluded.updated_at` })
        .where('records.familyId', '=', family.id),
    )
    .executeTakeFirst();
  // Another family's transaction can take an id between the rule check and this insert.
  if (Number(numInsertedOrUpdatedRows) !== rows.length)
    throw new ProtocolError('forbidden', 'A record id belongs to another family');
}

async function storeGrants(change: FamilyChange, writes: readonly AcceptedWrite[]): Promise<void> {
  const granted = writes.filter(({ newGrants }) => newGrants.length > 0);
  if (granted.length === 0) return;
  const rows = granted
    .flatMap(({ newGrants }) => newGrants)
    .map(({ signed, hash, body }) => ({
      ...signed,
      hash,
      recordId: body.recordId,
      index: body.index,
      ownerId: body.authorId,
      readerIds: [body.authorId, ...Object.keys(body.sharing.members)],
      isEveryone: body.sharing.everyone !== null,
      changeNumber: change.changeNumber,
    }));
  await insertRows(change.db, 'grants', rows);
  await replaceHolds(
    change,
    granted.map(({ latestGrant }) => latestGrant),
  );
}

async function storeRevisions({ db, changeNumber }: FamilyChange, writes: readonly AcceptedWrite[]): Promise<void> {
  const revisions = writes.flatMap(({ newRevisions }) => newRevisions);
  const rows = revisions.map(({ signed, hash, body, ciphertext, receivedAt }) => ({
    ...signed,
    hash,
    recordId: body.recordId,
    ciphertext,
    blobIds: body.blobIds,
    isHead: true,
    receivedAt: new Date(receivedAt),
    changeNumber,
  }));
  await insertRows(db, 'revisions', rows);
  const parentHashes = revisions.flatMap(({ body }) => body.parentHashes);
  if (parentHashes.length > 0)
    await db.updateTable('revisions').set({ isHead: false }).where(isAnyOf('hash', parentHashes)).execute();
}

async function fillMissingCiphertext(
  { db, changeNumber }: FamilyChange,
  writes: readonly AcceptedWrite[],
): Promise<void> {
  const revisions = writes.flatMap(({ write }) => write.revisions).filter(({ ciphertext }) => ciphertext !== null);
  await sql`
    update revisions set ciphertext = restored.ciphertext, change_number = ${changeNumber}
    from unnest(${revisions.map(({ hash }) => hash)}::text[], ${revisions.map(({ ciphertext }) => ciphertext)}::text[]) restored (hash, ciphertext)
    where revisions.hash = restored.hash and revisions.ciphertext is null`.execute(db);
}

async function storeWraps(
  { db, family, changeNumber }: FamilyChange,
  writes: readonly AcceptedWrite[],
  isWrapKept: WrapFilter,
): Promise<void> {
  const rows = writes.flatMap(({ write, latestGrant }) => {
    const recipientIds = new Set(listRecipients(family, latestGrant).map(({ id }) => id));
    return write.revisions.flatMap(({ hash, body, wraps }) =>
      wraps
        .filter((wrap) => recipientIds.has(wrap.recipientId) && isWrapKept(wrap, body.side))
        .map((wrap) => ({ ...wrap, revisionHash: hash, changeNumber })),
    );
  });
  await insertRows(db, 'wraps', rows, { ignoreDuplicates: true });
}
