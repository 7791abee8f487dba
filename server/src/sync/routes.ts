import { randomUUID } from 'node:crypto';
import {
  addWrapsRoute,
  assertRule,
  deleteDeferredWritesRoute,
  getLogHead,
  parseSignedBody,
  pullRoute,
  pushAfterSignOutRoute,
  pushRoute,
  type RecordWrite,
  revisionSchema,
} from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type Subject } from '../context';
import { insertRows } from '../database/connection';
import { changeFamily, type FamilyChange } from '../family/change';
import { applyWrites } from '../records/apply-writes';
import { releaseDueHolds } from '../records/holds';
import { addMissingWraps, storePairKeys } from '../records/wraps';
import { registerChangeSocket } from './change-socket';
import { pullChanges } from './pull';

const MAX_DEFERRED_BYTES = 64 * 1024 * 1024;

async function deferWrites(change: FamilyChange, memberId: string, writes: readonly RecordWrite[]): Promise<void> {
  const rows = writes.map((write) => ({
    id: randomUUID(),
    memberId,
    write: JSON.stringify(write),
    blobIds: write.revisions.flatMap(({ signed }) => parseSignedBody(revisionSchema, signed).blobIds),
  }));
  await insertRows(change.db, 'deferredWrites', rows);
  const { byteCount } = await change.db
    .selectFrom('deferredWrites')
    .select(sql<number>`coalesce(sum(pg_column_size(write)), 0)::float`.as('byteCount'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  assertRule(
    byteCount <= MAX_DEFERRED_BYTES,
    'quota-exceeded',
    `Member ${memberId} has ${byteCount} bytes of deferred writes`,
  );
  change.shouldNotify ||= rows.length > 0;
}

export const syncSubject: Subject = {
  async registerRoutes(router, context) {
    router.addRoute(pullRoute, (request, caller) => pullChanges(context, caller, request));

    router.addRoute(pushRoute, (request, { familyId, memberId }) =>
      changeFamily(context, familyId, async (change) => {
        if (request.logHead !== getLogHead(change.family).hash) {
          change.shouldNotify = false;
          const rejection = { code: 'stale', message: 'logHead is not the latest log entry' } as const;
          return { rejections: request.writes.map(({ recordId }) => ({ ...rejection, recordId })) };
        }
        return { rejections: await applyWrites(context, change, { memberId, isRestoring: false }, request) };
      }),
    );

    router.addRoute(pushAfterSignOutRoute, (batch, { familyId, memberId, tokenAudience }) =>
      changeFamily(context, familyId, async (change) => {
        const writer = { memberId, isRestoring: false, isSigningOut: tokenAudience === 'ticket' };
        const rejections = await applyWrites(context, change, writer, batch);
        const deferredIds = new Set(
          rejections.filter(({ code }) => code !== 'invalid-request').map(({ recordId }) => recordId),
        );
        await deferWrites(
          change,
          memberId,
          batch.writes.filter(({ recordId }) => deferredIds.has(recordId)),
        );
        return {};
      }),
    );

    router.addRoute(deleteDeferredWritesRoute, async ({ ids }, { familyId, memberId }) => {
      // The blobs stay unattached until the device's next push, so their orphan lifetime starts again.
      await sql`
        with deleted as (delete from deferred_writes where member_id = ${memberId} and id = any(${ids}) returning blob_ids)
        update blobs set last_upload_at = ${getNow(context)}
        from deleted where family_id = ${familyId} and id = any(blob_ids)`.execute(context.db);
      return {};
    });

    router.addRoute(addWrapsRoute, ({ pairKeys, wraps }, { familyId, memberId }) =>
      changeFamily(context, familyId, async (change) => {
        const isWrapKept = await storePairKeys(context, change, { memberId, isRestoring: false }, pairKeys);
        await addMissingWraps(change, memberId, wraps, isWrapKept);
        return {};
      }),
    );

    await registerChangeSocket(router.fastify, context);
  },

  runDueTasks: releaseDueHolds,
};
