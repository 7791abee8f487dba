// Takes over the writes that a signed-out device of this member could not apply, because it had no keys left to rebase them.
import {
  deleteDeferredWritesRoute,
  getRecordIdentity,
  type Grant,
  isKeyRetired,
  type Parsed,
  ProtocolError,
  recordWriteSchema,
  verifyGrant,
  verifyRevision,
} from '@vault/protocol';
import { dequal } from 'dequal';
import { commitLocalChange } from '../records/commit';
import { buildLocalRecord, readWithParents, toStoredRevision } from '../records/local-record';
import { decryptRevision } from '../records/open';
import { createOutboxEntry, type SealedRevision } from '../records/outbox';
import { shareRecord } from '../records/share';
import { applyRemovals } from '../records/sharing';
import type { Session } from '../session';
import { replaceWithPrivateCopy } from './private-copy';
import type { PullPage } from './pull';

interface DeferredWrite {
  grants: Parsed<Grant>[];
  revisions: SealedRevision[];
}

/** Returns no messages unless this member signed all of them, for one record. */
async function verifyDeferredWrite({ verifier, family, memberId }: Session, value: unknown): Promise<DeferredWrite> {
  const write = recordWriteSchema.safeParse(value).data;
  try {
    const grants = await Promise.all(
      (write?.grants ?? []).map((signed) => verifyGrant(verifier, family.getValue(), signed)),
    );
    const revisions = await Promise.all(
      (write?.revisions ?? []).map(async ({ signed, ciphertext, wraps }) => ({
        ...(await verifyRevision(verifier, family.getValue(), signed)),
        ciphertext,
        wraps,
      })),
    );
    if ([...grants, ...revisions].every(({ body }) => body.authorId === memberId && body.recordId === write?.recordId))
      return { grants, revisions };
  } catch (error) {
    if (!(error instanceof ProtocolError)) throw error;
  }
  return { grants: [], revisions: [] };
}

/** The server could replay a grant that was never applied, so only its removals are taken over. */
async function adoptRemovals(session: Session, grants: readonly Parsed<Grant>[]): Promise<void> {
  const after = grants.at(-1)?.body;
  const record = after && session.records.get(after.recordId);
  if (!after || record?.ownerId !== session.memberId) return;
  const chain = [...((await readWithParents(session, [record.id])).get(record.id)?.grants ?? [])];
  const firstUnconfirmed = grants.find(({ hash }) => !chain.some((confirmed) => confirmed.hash === hash));
  const before = chain.find(({ hash }) => hash === firstUnconfirmed?.body.previousHash)?.body;
  if (!before) return;
  const sharing = applyRemovals(session.family.getValue(), session.memberId, record.sharing, {
    before: before.sharing,
    after: after.sharing,
  });
  if (!dequal(sharing, record.sharing)) await shareRecord(session, record, sharing);
}

async function adoptRevisions(session: Session, deferred: readonly SealedRevision[]): Promise<void> {
  if (!deferred[0]) return;
  const identity = getRecordIdentity(deferred[0].body);
  const keyring = session.getKeyring(identity.side);
  const storedRecords = await readWithParents(session, [identity.id]);
  const knownHashes = new Set(buildLocalRecord(session, identity.id, storedRecords)?.revisions.map(({ hash }) => hash));
  const revisions: SealedRevision[] = [];
  for (const revision of deferred.filter(({ hash }) => !knownHashes.has(hash))) {
    const content = await decryptRevision(session, keyring, toStoredRevision(revision, session.memberId)).catch(
      () => undefined,
    );
    if (content)
      revisions.push({
        ...revision,
        wraps: revision.wraps.filter(({ recipientId }) => recipientId === session.memberId),
      });
  }
  const entry = session.outbox.get(identity.id) ?? createOutboxEntry(identity);
  // Resealing would turn what a stolen key signed into this member's edit, so such a write stays private.
  const outboxEntries = revisions.some(({ body }) => isKeyRetired(session.family.getValue(), body))
    ? (await replaceWithPrivateCopy(session, { ...createOutboxEntry(identity), revisions })).slice(1)
    : [{ ...entry, revisions: [...entry.revisions, ...revisions] }];
  await commitLocalChange(session, { outboxEntries });
}

/** Writes of a locked side stay on the server until it is unlocked. Returns how many were taken over. */
export async function adoptDeferredWrites(
  session: Session,
  deferredWrites: PullPage['deferredWrites'],
): Promise<number> {
  const ids: string[] = [];
  for (const { id, write } of deferredWrites) {
    const { grants, revisions } = await verifyDeferredWrite(session, write);
    if ([...grants, ...revisions].some(({ body }) => !session.keys.getValue()[body.side])) continue;
    await adoptRemovals(session, grants);
    await session.runExclusive(() => adoptRevisions(session, revisions));
    ids.push(id);
  }
  if (ids.length > 0) await session.api.call(deleteDeferredWritesRoute, { ids });
  return ids.length;
}
