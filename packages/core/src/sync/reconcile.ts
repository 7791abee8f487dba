// Brings queued changes in line with what the last pull revealed: new grants, retired keys, lost access.
import {
  canAdopt,
  claimsLostEditAccess,
  type FamilyState,
  getCurrentGeneration,
  getMember,
  isKeyRetired,
  isRevisionPermitted,
  isTombstone,
  isWrappedForOwner,
} from '@vault/protocol';
import { splitIntoBatches } from '../collections';
import { findKind } from '../kinds/registry';
import { commitLocalChange } from '../records/commit';
import { buildLocalRecord, type LocalRecord, readWithParents, toStoredRevision } from '../records/local-record';
import { decryptRevision } from '../records/open';
import type { OutboxEntry } from '../records/outbox';
import { appendRevision, sealGrant } from '../records/seal';
import { isGrantChainIntact } from '../records/share';
import { removesRecipient } from '../records/sharing';
import { selectHeads } from '../records/winner';
import type { Session } from '../session';
import { replaceWithPrivateCopy } from './private-copy';

const ENTRIES_PER_BATCH = 500;

/** A purge applies only if no edit arrived after it was requested. */
function hasOutdatedTombstone({ revisions }: LocalRecord): boolean {
  const heads = selectHeads(revisions);
  return heads.length > 1 && heads.some(({ body }) => isTombstone(body));
}

/** Two devices can each take over, and reseal, the same deferred write of a new record. */
function hasSecondFirstRevision({ stored, pending }: LocalRecord): boolean {
  return stored !== undefined && (pending?.revisions.some(({ body }) => body.parentHashes.length === 0) ?? false);
}

export function classifyEntry(
  session: Session,
  entry: OutboxEntry,
  local: LocalRecord | undefined,
): 'ready' | 'outdated' | 'forbidden' {
  if (!local || !entry.revisions.every(({ body }) => isRevisionPermitted(local.baseGrant.body, body)))
    return 'forbidden';
  if (entry.revisions.some(({ body }) => claimsLostEditAccess(local.grants, local.baseGrant.body, body))) {
    const kind = findKind(session.records.get(entry.id)?.kind ?? '');
    return kind?.childWriters === 'creator' ? 'outdated' : 'forbidden';
  }
  const family = session.family.getValue();
  const grantHashes = new Set(local.grants.map(({ hash }) => hash));
  const revisionHashes = new Set(local.revisions.map(({ hash }) => hash));
  const isCurrent =
    isGrantChainIntact(local) &&
    !hasOutdatedTombstone(local) &&
    !hasSecondFirstRevision(local) &&
    entry.revisions.every(({ body, wraps }) => isTombstone(body) || isWrappedForOwner(family, local.audience, wraps)) &&
    entry.revisions.every(({ wraps }) =>
      wraps.every((wrap) => wrap.recipientGeneration === getCurrentGeneration(getMember(family, wrap.recipientId))),
    ) &&
    [...entry.grants, ...entry.revisions].every(({ body }) => !isKeyRetired(family, body)) &&
    entry.grants.every(({ body }) => body.index === 0 || !hasRetirementAfter(family, body.logHead)) &&
    entry.revisions.every(
      ({ body }) => grantHashes.has(body.grantHash) && body.parentHashes.every((hash) => revisionHashes.has(hash)),
    );
  return isCurrent ? 'ready' : 'outdated';
}

/** A grant must endorse the revisions of every key that is retired when new recipients get it. */
function hasRetirementAfter(family: FamilyState, logHead: string): boolean {
  const logIndex = family.entries.findLastIndex(({ hash }) => hash === logHead);
  return family.members.some(({ generations }) => generations.some(({ retiredIndex = -1 }) => retiredIndex > logIndex));
}

async function resealGrants(session: Session, entry: OutboxEntry, local: LocalRecord): Promise<OutboxEntry> {
  const { stored, audience, baseGrant } = local;
  const family = session.family.getValue();
  const isAdoptionOutdated =
    baseGrant.body.authorId !== session.memberId && !canAdopt(family, baseGrant.body, session.memberId);
  if (entry.grants.length === 0 || isAdoptionOutdated) return { ...entry, grants: [] };
  return {
    ...entry,
    grants: [await sealGrant(session, local.identity, stored?.grants ?? [], audience.sharing)],
    needsReencryption: entry.needsReencryption || removesRecipient(family, baseGrant.body, audience),
  };
}

/** Signs and encrypts the same changes again, on top of the confirmed state and with the current key. */
async function resealEntry(session: Session, entry: OutboxEntry, local: LocalRecord): Promise<OutboxEntry> {
  const keyring = session.getKeyring(entry.side);
  let resealed: OutboxEntry = { ...(await resealGrants(session, entry, local)), revisions: [] };
  const baseGrant = local.stored ? local.baseGrant : (resealed.grants[0] ?? local.baseGrant);
  const confirmed = local.stored?.revisions ?? [];
  const newHashes = new Map(confirmed.map(({ hash }) => [hash, hash]));
  for (const revision of entry.revisions) {
    if (isTombstone(revision.body) && hasOutdatedTombstone(local)) continue;
    const content = isTombstone(revision.body)
      ? null
      : await decryptRevision(session, keyring, toStoredRevision(revision, session.memberId));
    const knownParentHashes = revision.body.parentHashes.flatMap((hash) => newHashes.get(hash) ?? []);
    // A revision whose parents are lost descends from the first one, and so shows beside the current version.
    const parentHashes = knownParentHashes.length > 0 ? knownParentHashes : [...newHashes.values()].slice(0, 1);
    resealed = await appendRevision(
      session,
      { ...local, baseGrant, pending: resealed },
      {
        content,
        parentHashes,
        time: revision.body.time,
        recipientIds: revision.wraps.map(({ recipientId }) => recipientId),
      },
    );
    for (const { hash } of resealed.revisions.slice(-1)) {
      newHashes.set(revision.hash, hash);
      session.resealedHashes.set(revision.hash, hash);
    }
  }
  return resealed;
}

/** Entries of a locked side stay as they are until it is unlocked. */
export async function reconcileOutbox(session: Session): Promise<void> {
  const entries = [...session.outbox.values()];
  // Resealing a new parent changes the grant that its children name, so parents go first.
  const groups = [
    entries.filter(({ parentId }) => parentId === null),
    entries.filter(({ parentId }) => parentId !== null),
  ];
  for (const batch of groups.flatMap((group) => splitIntoBatches(group, ENTRIES_PER_BATCH))) {
    await session.runExclusive(async () => {
      const storedRecords = await readWithParents(
        session,
        batch.map(({ id }) => id),
      );
      const outboxEntries: OutboxEntry[] = [];
      for (const entry of batch.flatMap(({ id }) => session.outbox.get(id) ?? [])) {
        if (!session.keys.getValue()[entry.side]) continue;
        const local = buildLocalRecord(session, entry.id, storedRecords);
        const state = classifyEntry(session, entry, local);
        if (state === 'forbidden') outboxEntries.push(...(await replaceWithPrivateCopy(session, entry)));
        else if (state === 'outdated' && local && !session.isFormerMember())
          outboxEntries.push(await resealEntry(session, entry, local));
      }
      if (outboxEntries.length > 0) await commitLocalChange(session, { outboxEntries });
    });
  }
}
