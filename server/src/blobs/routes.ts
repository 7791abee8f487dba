import { assertRule, chunkParametersSchema, formatChunkPath, LIMITS, startUploadRoute } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext, type Subject } from '../context';
import { readFreeBytes } from '../family/quota';
import type { Caller } from '../http/caller';
import { parseRequest } from '../http/router';
import { canRestore } from '../restore/permission';
import { deleteGarbageBlobs, formatChunkKey } from './references';

const CHUNK_PATH = formatChunkPath(':blobId', ':index');

/** A member may download a blob if they can open a revision that names it, or uploaded it and no revision names it yet. */
async function canReadBlob({ db }: ServerContext, { familyId, memberId }: Caller, blobId: string): Promise<boolean> {
  const { rows } = await sql`
    select from blobs
    where family_id = ${familyId} and id = ${blobId} and (
      (record_id is null and uploader_id = ${memberId}) or exists (
        select from revisions
        join wraps on revision_hash = revisions.hash and recipient_id = ${memberId}
        join record_access on record_access.record_id = revisions.record_id and member_id = ${memberId}
        where revisions.record_id = blobs.record_id and blobs.id = any(blob_ids) and state = 'readable'))`.execute(db);
  return rows.length > 0;
}

/** The uploader may add chunks. After a restore, so may any reader who still holds them. */
async function getWritableBlob(context: ServerContext, caller: Caller, blobId: string) {
  const blob = await context.db
    .selectFrom('blobs')
    .selectAll()
    .where('familyId', '=', caller.familyId)
    .where('id', '=', blobId)
    .executeTakeFirst();
  assertRule(blob, 'not-found', `Blob ${blobId} does not exist`);
  assertRule(!blob.isGarbage, 'unavailable', `Blob ${blobId} is being deleted`);
  const isPermitted =
    blob.uploaderId === caller.memberId ||
    ((await canRestore(context, caller)) && (await canReadBlob(context, caller, blobId)));
  assertRule(isPermitted, 'forbidden', `Blob ${blobId} belongs to another member`);
  return blob;
}

async function storeChunk(
  context: ServerContext,
  caller: Caller,
  blobId: string,
  index: number,
  bytes: Buffer,
): Promise<void> {
  const blob = await getWritableBlob(context, caller, blobId);
  assertRule(index < blob.chunkCount, 'invalid-request', `Blob ${blobId} has ${blob.chunkCount} chunks`);
  // A stored chunk is immutable, so a repeated upload cannot damage a shared file.
  if (blob.uploadedIndexes.includes(index)) return;
  const isSigningOut = caller.tokenAudience === 'ticket';
  const freeBytes = await readFreeBytes(context.db, context.settings, caller.familyId, { isSigningOut });
  assertRule(bytes.length <= freeBytes, 'quota-exceeded', `The chunk has ${bytes.length} bytes; ${freeBytes} are free`);
  await context.blobStore.putChunk(formatChunkKey(caller.familyId, blobId, index), bytes);
  await context.db
    .updateTable('blobs')
    .set({
      uploadedIndexes: sql`uploaded_indexes || ${index}::integer`,
      byteCount: sql`byte_count + ${bytes.length}`,
      lastUploadAt: getNow(context),
    })
    .where('familyId', '=', caller.familyId)
    .where('id', '=', blobId)
    .where(sql<boolean>`${index} <> all(uploaded_indexes)`)
    .execute();
}

export const blobsSubject: Subject = {
  registerRoutes(router, context) {
    const { fastify } = router;
    fastify.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });

    router.addRoute(startUploadRoute, async ({ blobId, chunkCount }, caller) => {
      const row = {
        familyId: caller.familyId,
        id: blobId,
        uploaderId: caller.memberId,
        chunkCount,
        lastUploadAt: getNow(context),
      };
      await context.db
        .insertInto('blobs')
        .values(row)
        .onConflict((conflict) => conflict.columns(['familyId', 'id']).doUpdateSet({ lastUploadAt: row.lastUploadAt }))
        .execute();
      const { uploadedIndexes } = await getWritableBlob(context, caller, blobId);
      return { uploadedIndexes };
    });

    fastify.put(
      CHUNK_PATH,
      { ...router.requireCaller({ auth: 'ticket' }), bodyLimit: LIMITS.chunkBytes },
      async (request) => {
        const { blobId, index } = parseRequest(chunkParametersSchema, request.params);
        assertRule(Buffer.isBuffer(request.body), 'invalid-request', 'Expected an application/octet-stream body');
        await storeChunk(context, router.getCaller(request), blobId, index, request.body);
        return {};
      },
    );

    fastify.get(
      CHUNK_PATH,
      router.requireCaller({ auth: 'session', allowsFormerMembers: true }),
      async (request, reply) => {
        const { blobId, index } = parseRequest(chunkParametersSchema, request.params);
        const caller = router.getCaller(request);
        assertRule(
          await canReadBlob(context, caller, blobId),
          'forbidden',
          `Blob ${blobId} is not shared with member ${caller.memberId}`,
        );
        const chunk = await context.blobStore.getChunk(formatChunkKey(caller.familyId, blobId, index));
        assertRule(chunk, 'not-found', `Blob ${blobId} has no chunk ${index}`);
        return reply
          .type('application/octet-stream')
          .header('cache-control', 'no-store')
          .send(Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length));
      },
    );
  },

  runDueTasks: deleteGarbageBlobs,
};
