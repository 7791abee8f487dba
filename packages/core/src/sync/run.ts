import { DURATIONS, hasErrorCode } from '@vault/protocol';
import { KINDS } from '../kinds/registry';
import { purgeRecords } from '../records/edit';
import type { Session } from '../session';
import { adoptDeferredWrites } from './deferred-writes';
import { addMissingWraps } from './missing-wraps';
import { pullChanges, type PullPage } from './pull';
import { pushOutbox } from './push';
import { reconcileOutbox } from './reconcile';
import { restoreServer } from './restore';

/** A round is a pull and a push. A parent, its children and a re-encryption each take one. */
const MAX_ROUND_COUNT = 6;

export interface SyncResult {
  serverTime: number;
  /** Why each record that is still queued was not accepted. */
  errorsByRecordId: ReadonlyMap<string, unknown>;
  /** Whether the round limit was reached with work left. */
  isUnfinished: boolean;
}

async function pullOrRestore(session: Session): Promise<PullPage> {
  try {
    return await pullChanges(session);
  } catch (error) {
    if (!hasErrorCode(error, 'server-restored')) throw error;
    await restoreServer(session);
    return pullChanges(session);
  }
}

/** Requires both clocks to agree, so neither a fast device nor a lying server shortens the time in the trash alone. */
async function purgeExpiredTrash(session: Session, serverTime: number): Promise<void> {
  const threshold = Math.min(serverTime, session.ports.clock.getTime()) - DURATIONS.trashMs;
  const expired = KINDS.flatMap((kind) => session.records.listTrash(kind)).filter(
    ({ id, ownerId, deletedAt = Infinity }) =>
      ownerId === session.memberId && deletedAt <= threshold && !session.outbox.has(id),
  );
  if (expired.length > 0)
    await purgeRecords(
      session,
      expired.map(({ id }) => id),
    );
}

/** Pulls, then pushes, until there is nothing more to send. */
export async function runSync(session: Session): Promise<SyncResult> {
  let errorsByRecordId: ReadonlyMap<string, unknown> = new Map();
  for (let round = 1; ; round++) {
    const { serverTime, missingWraps, deferredWrites } = await pullOrRestore(session);
    const finish = (isUnfinished = false) => ({ serverTime, errorsByRecordId, isUnfinished });
    if (session.hasOutdatedKey('vault')) return finish();
    if (session.isFormerMember()) {
      await reconcileOutbox(session);
      return finish();
    }
    if (round > MAX_ROUND_COUNT) return finish(true);

    const adoptedCount = await adoptDeferredWrites(session, deferredWrites);
    await purgeExpiredTrash(session, serverTime);
    await reconcileOutbox(session);
    const wrapCount = await addMissingWraps(session, missingWraps);
    const push = await pushOutbox(session);
    // The next pull confirms what was accepted, and may reveal why a write was rejected.
    const hasNewRejection = [...push.errorsByRecordId.keys()].some((id) => !errorsByRecordId.has(id));
    errorsByRecordId = push.errorsByRecordId;
    if (!hasNewRejection && push.acceptedCount + wrapCount + adoptedCount === 0) return finish();
  }
}
