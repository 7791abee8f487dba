import { decryptContent } from '@vault/crypto';
import { getPermission } from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import type { DataOf } from '../kinds/kind';
import { findKind } from '../kinds/registry';
import { unopenedKind } from '../kinds/unopened';
import type { Session } from '../session';
import { isPurged, type LocalRecord } from './local-record';
import { type Content, contentSchema, type RecordVersion, type VaultRecord } from './record';
import type { StoredRevision } from './stored-record';
import { getEffectiveTime, type OpenedRevision, rankHeads, selectHeads } from './winner';

export function canDecrypt(keyring: Keyring, { content }: StoredRevision): boolean {
  return content !== null && content.wrap.recipientGeneration <= keyring.generation;
}

export async function decryptRevision(
  session: Session,
  keyring: Keyring,
  { hash, body, content }: StoredRevision,
): Promise<Content> {
  if (!content || !body.contentHash) throw new Error(`Revision ${hash} has no content on this device`);
  const key = await session.pairKeys.unwrapKey(keyring, hash, content.wrap);
  return contentSchema.parse(
    await decryptContent(session.ports.crypto, body, key, {
      ciphertext: content.ciphertext,
      contentHash: body.contentHash,
    }),
  );
}

/** The rules that depend on the kind, which the server cannot see. */
function isPermittedByKind(
  { identity, grants }: LocalRecord,
  { revision: { body }, content }: OpenedRevision,
): boolean {
  const kind = findKind(content.kind);
  if (!kind) return true;
  if (kind.side !== identity.side || (kind.childWriters === undefined) !== (identity.parentId === null)) return false;
  if (kind.childWriters === undefined) return true;
  if (kind.childWriters === 'creator') return body.authorId === identity.creatorId;
  const grant = grants.find(({ hash }) => hash === body.grantHash);
  return grant !== undefined && getPermission(grant.body, body.authorId) !== 'view';
}

/** Some kinds speak for the owner, as a time capsule does, so an editor must not turn a record into one. */
async function changesKind(
  session: Session,
  keyring: Keyring,
  { identity, revisions }: LocalRecord,
  { revision, content }: OpenedRevision,
): Promise<boolean> {
  if (revision.body.authorId === identity.creatorId) return false;
  const firstRevision = revisions.find(({ body }) => body.parentHashes.length === 0);
  const firstContent = firstRevision && (await decryptRevision(session, keyring, firstRevision).catch(() => undefined));
  return firstContent !== undefined && firstContent.kind !== content.kind;
}

/** Returns undefined when the kind is unknown to this app, or the data does not fit its schema. */
export function toRecordVersion({ revision, content }: OpenedRevision): RecordVersion | undefined {
  const data = findKind(content.kind)?.schema.safeParse(content.data).data;
  if (!data) return undefined;
  const version: RecordVersion = {
    revisionHash: revision.hash,
    authorId: revision.body.authorId,
    updatedAt: getEffectiveTime(revision),
    data,
    files: content.files,
  };
  if (content.isDeleted) version.deletedAt = Math.max(revision.receivedAt ?? 0, revision.body.time);
  return version;
}

/** Decrypts `revisions`, leaving out those that fail or that break their kind's rules. */
export async function openRevisions(
  session: Session,
  keyring: Keyring,
  local: LocalRecord,
  revisions: readonly StoredRevision[],
) {
  const opened: OpenedRevision[] = [];
  const damagedHashes: string[] = [];
  for (const revision of revisions) {
    const content = await decryptRevision(session, keyring, revision).catch(() => undefined);
    if (!content) {
      damagedHashes.push(revision.hash);
      continue;
    }
    const entry = { revision, content };
    if (isPermittedByKind(local, entry) && !(await changesKind(session, keyring, local, entry))) opened.push(entry);
  }
  return { opened, damagedHashes };
}

/** Opens the latest usable revisions. Where a head is unusable, its parents take its place. */
export async function openHeads(
  session: Session,
  keyring: Keyring,
  local: LocalRecord,
): Promise<{ heads: OpenedRevision[]; damagedHashes: string[] }> {
  let candidates = local.revisions.filter((revision) => canDecrypt(keyring, revision));
  const damagedHashes: string[] = [];
  for (;;) {
    const heads = selectHeads(local.revisions, candidates);
    const result = await openRevisions(session, keyring, local, heads);
    if (result.opened.length === heads.length) return { heads: result.opened, damagedHashes };
    damagedHashes.push(...result.damagedHashes);
    const unusable = heads.filter((head) => !result.opened.some(({ revision }) => revision === head));
    candidates = candidates.filter((revision) => !unusable.includes(revision));
  }
}

export async function openRecord(
  session: Session,
  keyring: Keyring,
  local: LocalRecord,
): Promise<{ record?: VaultRecord; damagedHashes: string[] }> {
  const [firstRevision] = local.revisions;
  if (!firstRevision || isPurged(local)) return { damagedHashes: [] };
  const { heads, damagedHashes } = await openHeads(session, keyring, local);
  const [winner, ...losers] = rankHeads(local.revisions, heads);
  const createdAt = getEffectiveTime(firstRevision);
  const common = { ...local.identity, ownerId: local.audience.authorId, sharing: local.audience.sharing, createdAt };
  const version = winner && toRecordVersion(winner);
  if (!version) {
    const isHeld = getPermission(local.audience, session.memberId) === undefined;
    const data: DataOf<typeof unopenedKind> = { reason: winner ? 'unsupported' : isHeld ? 'held' : 'key-missing' };
    const placeholder = {
      kind: unopenedKind.name,
      data,
      files: [],
      revisionHash: firstRevision.hash,
      authorId: firstRevision.body.authorId,
      updatedAt: createdAt,
    };
    return { record: { ...common, ...placeholder }, damagedHashes };
  }

  const record: VaultRecord = { ...common, kind: winner.content.kind, ...version };
  const conflicts = findKind(record.kind)?.hasNoConflictCopies
    ? []
    : losers.flatMap((loser) => toRecordVersion(loser) ?? []);
  const shownHashes = [version, ...conflicts].map(({ revisionHash }) => revisionHash);
  const hiddenHashes = heads.map(({ revision }) => revision.hash).filter((hash) => !shownHashes.includes(hash));
  if (conflicts.length > 0) record.conflicts = conflicts;
  if (hiddenHashes.length > 0) record.hiddenHashes = hiddenHashes;
  return { record, damagedHashes };
}
