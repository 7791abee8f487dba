// Merges one pulled record into the stored one, keeping only what the family's own keys vouch for.
import {
  assertGrantExtendsChain,
  assertRevisionFitsRecord,
  assertRule,
  claimsLostEditAccess,
  type FamilyState,
  getRecordIdentity,
  type Grant,
  isKeyRetired,
  isRevisionPermitted,
  isTombstone,
  getPermission,
  type RecordIdentity,
  type Parsed,
  ProtocolError,
  type PulledRecord,
  type PulledRevision,
  type Revision,
  type SignatureVerifier,
  verifyGrant,
  verifyRevision,
} from '@vault/protocol';
import type { SyncPosition } from '../account/stored-account';
import { isPurged, toStoredRevision } from '../records/local-record';
import type { OutboxEntry } from '../records/outbox';
import { findBySignedBody, type StoredGrant, type StoredRecord, type StoredRevision } from '../records/stored-record';

export interface VerificationContext {
  verifier: SignatureVerifier;
  family: FamilyState;
  memberId: string;
  position: SyncPosition;
  stored?: StoredRecord;
  parent?: StoredRecord;
  pending?: OutboxEntry;
}

export interface VerificationResult {
  /** Undefined when the device holds nothing of the record, or must forget it. */
  record?: StoredRecord;
  /** Whether any part of the pulled record was refused. */
  isRejected: boolean;
}

export async function verifyPulledRecord(
  context: VerificationContext,
  pulled: PulledRecord,
): Promise<VerificationResult> {
  const { stored, parent, pending } = context;
  if (pulled.access === 'revoked') return verifyRevocation(context);
  if (isPurged(stored) || isPurged(parent)) return { record: stored, isRejected: false };

  let isRejected = false;
  function noteRejection(error: unknown): undefined {
    if (!(error instanceof ProtocolError)) throw error;
    isRejected = true;
  }

  const grants = (await verifyGrants(context, pulled).catch(noteRejection)) ?? stored?.grants ?? [];
  const chain = pulled.parentId === null ? grants : (parent?.grants ?? []);
  const revisions = new Map(stored?.revisions.map((revision) => [revision.hash, revision]));
  let identity: RecordIdentity | undefined = stored ?? pending;
  for (const pulledRevision of pulled.revisions) {
    try {
      const known = findBySignedBody(stored?.revisions, pulledRevision.signed);
      const own = findBySignedBody(pending?.revisions, pulledRevision.signed);
      const revision = known ?? own ?? (await verifyRevision(context.verifier, context.family, pulledRevision.signed));
      if (!known) {
        const claimed = identity ?? { ...getRecordIdentity(revision.body), id: pulled.id, parentId: pulled.parentId };
        assertRevisionFitsRecord(claimed, chain, revision.body);
        if (!own) assertAuthorWasEntitled(context, chain, revision);
        identity = claimed;
      }
      const local = known ?? (own && toStoredRevision(own, context.memberId));
      revisions.set(revision.hash, mergeRevision(revision, local, pulledRevision));
    } catch (error) {
      noteRejection(error);
    }
  }
  if (!identity || revisions.size === 0) return { isRejected };

  const { id, side, parentId, creatorId } = identity;
  const record = {
    id,
    side,
    parentId,
    creatorId,
    grants,
    revisions: selectRetainedRevisions(context, chain, pulled, [...revisions.values()]),
  };
  return { record, isRejected };
}

/** A revocation is unsigned, so it is refused for what this member owns, unless a tombstone explains it. */
function verifyRevocation({ stored, parent, memberId }: VerificationContext): VerificationResult {
  const root = stored?.parentId ? parent : stored;
  const isOwned = stored !== undefined && root?.grants.at(-1)?.body.authorId === memberId && !isPurged(root);
  return isOwned ? { record: stored, isRejected: true } : { isRejected: false };
}

/** Accepts all of the new grants or none, since an old grant is trusted only through a later one that extends it. */
async function verifyGrants(
  { verifier, family, position, stored, pending }: VerificationContext,
  pulled: PulledRecord,
): Promise<StoredGrant[]> {
  const chain = [...(stored?.grants ?? [])];
  const newGrants = pulled.grants.filter((signed) => !findBySignedBody(chain, signed));
  for (const message of newGrants) {
    const { signed, hash, body } =
      findBySignedBody(pending?.grants, message) ?? (await verifyGrant(verifier, family, message));
    assertRule(
      body.recordId === pulled.id && pulled.parentId === null && !stored?.parentId,
      'forbidden',
      `Grant ${hash} is not of root record ${pulled.id}`,
    );
    assertGrantExtendsChain(family, chain, body);
    chain.push({ signed, hash, body, pullNumber: position.completedPullCount });
  }
  const latest = chain.at(-1);
  if (latest && newGrants.length > 0 && !findBySignedBody(pending?.grants, latest.signed)) {
    assertRule(
      !isKeyRetired(family, latest.body, position.settledLogLength),
      'forbidden',
      `Grant ${latest.hash} is signed by a retired key`,
    );
  }
  return chain;
}

/**
 * An honest server had delivered all earlier writes by the last completed pull. So a revision that is new now must
 * come from an author whose key and write access were still valid then, or have been granted since.
 */
function assertAuthorWasEntitled(
  { family, position }: VerificationContext,
  chain: readonly StoredGrant[],
  { hash, body }: Parsed<Revision>,
): void {
  const isEndorsed = chain.some((grant) => grant.body.endorsedHashes.includes(hash));
  if (isEndorsed) return;
  assertRule(
    !isKeyRetired(family, body, position.settledLogLength),
    'forbidden',
    `Revision ${hash} is signed by a retired key`,
  );
  const settledIndex = chain.findLastIndex(({ pullNumber }) => pullNumber < position.completedPullCount);
  const isPermitted = chain
    .slice(Math.max(0, settledIndex))
    .some((grant) => isRevisionPermitted(grant.body, body) && !claimsLostEditAccess(chain, grant.body, body));
  assertRule(isPermitted, 'forbidden', `The author of revision ${hash} has lost write access`);
}

/** Content that the device already holds is never replaced. */
function mergeRevision(
  { signed, hash, body }: Parsed<Revision>,
  local: StoredRevision | undefined,
  pulled: PulledRevision,
): StoredRevision {
  return { signed, hash, body, receivedAt: pulled.receivedAt, content: local?.content ?? pulled.content };
}

function selectRetainedRevisions(
  { memberId }: VerificationContext,
  chain: readonly Parsed<Grant>[],
  pulled: PulledRecord,
  revisions: StoredRevision[],
): StoredRevision[] {
  const tombstone = revisions.find(({ body }) => isTombstone(body));
  if (tombstone) return [tombstone];
  const latestGrant = chain.at(-1)?.body;
  const isOnlyHeld =
    pulled.access === 'held' && latestGrant !== undefined && getPermission(latestGrant, memberId) === undefined;
  return isOnlyHeld ? revisions.map((revision) => ({ ...revision, content: null })) : revisions;
}
