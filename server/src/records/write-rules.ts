// Decides whether one record write is accepted. No function here reads or writes the database.
import { createHash } from 'node:crypto';
import {
  canAdopt,
  claimsLostEditAccess,
  assertGrantExtendsChain,
  assertRevisionFitsRecord,
  assertRule,
  type Attribution,
  type FamilyState,
  findMember,
  getRecordIdentity,
  type Grant,
  isKeyRetired,
  isRevisionPermitted,
  isTombstone,
  isWrappedForOwner,
  type Parsed,
  type PushedRevision,
  type RecordWrite,
  type Revision,
  type SignatureVerifier,
  verifyGrant,
  verifyRevision,
} from '@vault/protocol';
import { SIGN_OUT_ALLOWANCE_BYTES } from '../family/quota';
import type { RecordState } from './record-state';

/** Grants may exceed the quota by this much, so that a full family can still unshare. */
const SHARING_ALLOWANCE_BYTES = SIGN_OUT_ALLOWANCE_BYTES + 10 * 1024 * 1024;

export interface Writer {
  memberId: string;
  /** A restore re-uploads other members' writes, including those signed by keys that are now retired. */
  isRestoring: boolean;
  /** Set for the queue that a device delivers after its sign-out. */
  isSigningOut?: boolean;
}

export interface BlobState {
  uploaderId: string;
  recordId: string | null;
  isComplete: boolean;
}

export interface WriteEnvironment {
  family: FamilyState;
  writer: Writer;
  now: number;
  freeBytes: number;
  records: ReadonlyMap<string, RecordState>;
  blobs: ReadonlyMap<string, BlobState>;
}

export type VerifiedRevision = PushedRevision & Parsed<Revision>;

export interface VerifiedWrite extends Omit<RecordWrite, 'grants' | 'revisions'> {
  grants: Parsed<Grant>[];
  revisions: VerifiedRevision[];
}

export interface AcceptedWrite {
  write: VerifiedWrite;
  state: RecordState;
  latestGrant: Grant;
  byteCount: number;
  newGrants: Parsed<Grant>[];
  newRevisions: (VerifiedRevision & { receivedAt: number })[];
}

export async function verifyWrite(
  verifier: SignatureVerifier,
  family: FamilyState,
  write: RecordWrite,
): Promise<VerifiedWrite> {
  const [grants, revisions] = await Promise.all([
    Promise.all(write.grants.map((signed) => verifyGrant(verifier, family, signed))),
    Promise.all(
      write.revisions.map(async (pushed) => ({
        ...pushed,
        ...(await verifyRevision(verifier, family, pushed.signed)),
      })),
    ),
  ]);
  for (const { body } of [...grants, ...revisions]) {
    assertRule(
      body.recordId === write.recordId,
      'forbidden',
      `A message of record ${body.recordId} is in the write of ${write.recordId}`,
    );
  }
  for (const { ciphertext, body } of revisions) {
    const contentHash = ciphertext && createHash('sha256').update(ciphertext, 'base64url').digest('base64url');
    assertRule(
      contentHash === null || contentHash === body.contentHash,
      'invalid-request',
      'The ciphertext does not match contentHash',
    );
  }
  return { ...write, grants, revisions };
}

/** Skips the grants and revisions that are already stored, which makes a repeated write a no-op. */
export function acceptWrite(environment: WriteEnvironment, write: VerifiedWrite): AcceptedWrite {
  const { family, writer } = environment;
  const state = copyRecordState(environment, write);
  const root = write.parentId === null ? state : environment.records.get(write.parentId);
  assertRule(
    root?.familyId === family.id && root.identity.parentId === null,
    'forbidden',
    `Record ${write.parentId ?? ''} cannot be a parent`,
  );

  const newGrants = write.grants.filter(({ hash }) => !state.grants.some((stored) => stored.hash === hash));
  for (const grant of newGrants) {
    assertRule(root === state && !state.isPurged, 'forbidden', 'A child record or a purged record takes no grant');
    if (!writer.isRestoring) assertGrantIsCurrent(environment, state, grant.body);
    assertGrantExtendsChain(family, state.grants, grant.body);
    state.grants.push(grant);
  }
  const latestGrant = root.grants.at(-1)?.body;
  assertRule(latestGrant, 'forbidden', `Record ${write.recordId} has no grant`);

  const newRevisions: AcceptedWrite['newRevisions'] = [];
  for (const revision of write.revisions) {
    if (state.revisionHashes.has(revision.hash)) continue;
    assertRule(!root.isPurged && !state.isPurged, 'forbidden', `Record ${write.recordId} is purged`);
    assertRevisionFitsRecord(state.identity, root.grants, revision.body);
    if (!writer.isRestoring) {
      assertRevisionIsCurrent(environment, state, latestGrant, revision);
      assertRule(
        !claimsLostEditAccess(root.grants, latestGrant, revision.body),
        'stale',
        'The author has lost edit access',
      );
    }
    // Arrival times increase strictly within a record, so a later edit never ties with an earlier one.
    const receivedAt =
      (writer.isRestoring ? revision.receivedAt : undefined) ?? Math.max(environment.now, state.updatedAt + 1);
    addRevision(state, revision, receivedAt);
    newRevisions.push({ ...revision, receivedAt });
  }
  const byteCount =
    sumLengths([...newGrants, ...newRevisions].map(({ signed }) => signed.body)) +
    sumLengths(newRevisions.map(({ ciphertext }) => ciphertext ?? ''));
  // A full family must still be able to purge, and a restore only brings back what was there.
  const isExempt = state.isPurged || writer.isRestoring || byteCount === 0;
  const allowance = newRevisions.length === 0 ? SHARING_ALLOWANCE_BYTES : 0;
  assertRule(
    isExempt || byteCount <= environment.freeBytes + allowance,
    'quota-exceeded',
    `The write needs ${byteCount} bytes`,
  );
  return { write, state, latestGrant, byteCount, newGrants, newRevisions };
}

function sumLengths(texts: readonly string[]): number {
  return texts.reduce((sum, { length }) => sum + length, 0);
}

function copyRecordState({ family, records }: WriteEnvironment, write: VerifiedWrite): RecordState {
  const stored = records.get(write.recordId);
  assertRule(
    !stored || stored.familyId === family.id,
    'forbidden',
    `Record ${write.recordId} belongs to another family`,
  );
  const identity = stored?.identity ?? (write.revisions[0] && getRecordIdentity(write.revisions[0].body));
  assertRule(identity, 'invalid-request', `New record ${write.recordId} has no revision`);
  assertRule(identity.parentId === write.parentId, 'forbidden', `Record ${write.recordId} has another parent`);
  const takesMemberId = !stored && identity.id !== identity.creatorId && findMember(family, identity.id) !== undefined;
  assertRule(!takesMemberId, 'forbidden', `Id ${identity.id} is reserved for that member's person record`);
  return {
    familyId: family.id,
    identity,
    isPurged: stored?.isPurged ?? false,
    updatedAt: stored?.updatedAt ?? 0,
    grants: [...(stored?.grants ?? [])],
    revisionHashes: new Set(stored?.revisionHashes),
    headHashes: new Set(stored?.headHashes),
  };
}

function addRevision(state: RecordState, { hash, body }: VerifiedRevision, receivedAt: number): void {
  for (const parentHash of body.parentHashes) state.headHashes.delete(parentHash);
  state.headHashes.add(hash);
  state.revisionHashes.add(hash);
  state.updatedAt = Math.max(state.updatedAt, receivedAt);
  state.isPurged = isTombstone(body);
}

function assertSignedByCurrentKey({ family, writer }: WriteEnvironment, body: Attribution): void {
  assertRule(
    body.authorId === writer.memberId,
    'forbidden',
    `Member ${writer.memberId} cannot write as ${body.authorId}`,
  );
  assertRule(!isKeyRetired(family, body), 'stale', `Key generation ${body.generation} is retired`);
}

function assertGrantIsCurrent(environment: WriteEnvironment, state: RecordState, grant: Grant): void {
  assertSignedByCurrentKey(environment, grant);
  const previous = state.grants.at(-1)?.body ?? grant;
  const isOwner = previous.authorId === grant.authorId || canAdopt(environment.family, previous, grant.authorId);
  assertRule(isOwner, 'forbidden', `Member ${grant.authorId} does not own record ${grant.recordId}`);
}

function assertRevisionIsCurrent(
  environment: WriteEnvironment,
  state: RecordState,
  latestGrant: Grant,
  { body, ciphertext, wraps }: VerifiedRevision,
): void {
  assertSignedByCurrentKey(environment, body);
  assertRule(
    isRevisionPermitted(latestGrant, body),
    'forbidden',
    `Member ${body.authorId} may no longer write record ${body.recordId}`,
  );
  const hasKnownParents = body.parentHashes.every((hash) => state.revisionHashes.has(hash));
  const isSecondRoot = body.parentHashes.length === 0 && state.revisionHashes.size > 0;
  assertRule(hasKnownParents && !isSecondRoot, 'stale', `The revision's parents are not in record ${body.recordId}`);
  if (isTombstone(body)) {
    const coversEveryHead = [...state.headHashes].every((hash) => body.parentHashes.includes(hash));
    assertRule(coversEveryHead, 'stale', `Record ${body.recordId} was edited after the purge was requested`);
  } else {
    assertRule(ciphertext !== null, 'invalid-request', 'The revision has no ciphertext');
    assertRule(
      isWrappedForOwner(environment.family, latestGrant, wraps),
      'stale',
      "The revision has no wrap for the owner's current key",
    );
  }
  for (const blobId of body.blobIds) assertBlobIsUsable(environment, body, blobId);
}

function assertBlobIsUsable({ blobs }: WriteEnvironment, { authorId, recordId }: Revision, blobId: string): void {
  const blob = blobs.get(blobId);
  if (blob?.recordId === recordId) return;
  assertRule(blob?.isComplete, 'not-found', `Blob ${blobId} is not completely uploaded`);
  assertRule(
    blob.recordId === null && blob.uploaderId === authorId,
    'forbidden',
    `Blob ${blobId} belongs to another record or member`,
  );
}
