import {
  type Audience,
  type FamilyState,
  type Grant,
  isTombstone,
  type Parsed,
  type RecordIdentity,
} from '@vault/protocol';
import { VaultError } from '../errors';
import type { Session } from '../session';
import type { OutboxEntry, SealedRevision } from './outbox';
import { rebaseSharing } from './sharing';
import { readStoredRecords, type StoredRecord, type StoredRevision } from './stored-record';

/** A record as this device sees it: what the server has confirmed, with the outbox applied on top. */
export interface LocalRecord {
  identity: RecordIdentity;
  stored?: StoredRecord;
  pending?: OutboxEntry;
  revisions: StoredRevision[];
  /** The root record's confirmed grants, then its pending ones. */
  grants: Parsed<Grant>[];
  /** The grant that a new revision names. It is a confirmed one if possible, so a rebase leaves revisions valid. */
  baseGrant: Parsed<Grant>;
  /** The owner and the sharing, with pending changes applied. */
  audience: Audience;
}

export function isPurged(record: { revisions: readonly Parsed<StoredRevision['body']>[] } | undefined): boolean {
  return record?.revisions.some(({ body }) => isTombstone(body)) ?? false;
}

export function toStoredRevision(
  { signed, hash, body, ciphertext, wraps }: SealedRevision,
  memberId: string,
): StoredRevision {
  const wrap = wraps.find(({ recipientId }) => recipientId === memberId);
  return { signed, hash, body, receivedAt: null, content: ciphertext && wrap ? { ciphertext, wrap } : null };
}

function computeAudience(
  family: FamilyState,
  baseGrant: Parsed<Grant>,
  confirmed: readonly Parsed<Grant>[],
  pending: readonly Parsed<Grant>[],
): Audience {
  const chosen = pending.at(-1)?.body;
  if (!chosen || confirmed.length === 0) return chosen ?? baseGrant.body;
  const before = (confirmed.find(({ hash }) => hash === pending[0]?.body.previousHash) ?? baseGrant).body.sharing;
  return {
    authorId: chosen.authorId,
    sharing: rebaseSharing(family, chosen.authorId, baseGrant.body.sharing, { before, after: chosen.sharing }),
  };
}

/** Returns undefined for a record that is unknown, revoked or purged. `storedRecords` must include its parent. */
export function buildLocalRecord(
  session: Session,
  id: string,
  storedRecords: ReadonlyMap<string, StoredRecord>,
): LocalRecord | undefined {
  const stored = storedRecords.get(id);
  const pending = session.outbox.get(id);
  const source = stored ?? pending;
  if (!source) return undefined;
  const { side, parentId, creatorId } = source;
  const storedRoot = storedRecords.get(parentId ?? id);
  const confirmedGrants = storedRoot?.grants ?? [];
  const pendingGrants = session.outbox.get(parentId ?? id)?.grants ?? [];
  const baseGrant = confirmedGrants.at(-1) ?? pendingGrants.find(({ body }) => body.index === 0);
  if (!baseGrant || isPurged(stored) || isPurged(storedRoot)) return undefined;
  return {
    identity: { id, side, parentId, creatorId },
    stored,
    pending,
    revisions: [
      ...(stored?.revisions ?? []),
      ...(pending?.revisions ?? []).map((revision) => toStoredRevision(revision, session.memberId)),
    ],
    grants: [...confirmedGrants, ...pendingGrants],
    baseGrant,
    audience: computeAudience(session.family.getValue(), baseGrant, confirmedGrants, pendingGrants),
  };
}

export async function readWithParents(session: Session, ids: readonly string[]): Promise<Map<string, StoredRecord>> {
  const records = await readStoredRecords(session.ports.store, ids);
  const parentIds = ids
    .flatMap((id) => (records.get(id) ?? session.outbox.get(id))?.parentId ?? [])
    .filter((id) => !records.has(id));
  return parentIds.length === 0
    ? records
    : new Map([...records, ...(await readStoredRecords(session.ports.store, parentIds))]);
}

export async function loadLocalRecord(session: Session, id: string): Promise<LocalRecord> {
  const local = buildLocalRecord(session, id, await readWithParents(session, [id]));
  if (!local || isPurged(local)) throw new VaultError('record-missing', `Record ${id} is not on this device`);
  return local;
}
