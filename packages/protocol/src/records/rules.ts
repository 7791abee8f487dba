// Who may read and write a record. The server and every client apply the same rules.
import { assertRule } from '../errors';
import { foldLogEntries } from '../family-log/reducer';
import { type FamilyState, getCurrentGeneration, getMember, listActiveMembers, type Member } from '../family-log/state';
import type { Parsed, Side } from '../primitives';
import type { Access, Grant, Revision, Wrap } from './formats';

export type Permission = 'owner' | Access;

/** A record's owner and sharing. */
export type Audience = Pick<Grant, 'authorId' | 'sharing'>;

/** The properties that every revision of a record must agree on. */
export interface RecordIdentity {
  id: string;
  side: Side;
  parentId: string | null;
  creatorId: string;
}

export function getRecordIdentity(revision: Revision): RecordIdentity {
  return {
    id: revision.recordId,
    side: revision.side,
    parentId: revision.parentRecordId,
    creatorId: revision.creatorId,
  };
}

export function getPermission({ authorId, sharing }: Audience, memberId: string): Permission | undefined {
  if (memberId === authorId) return 'owner';
  if (sharing.everyone === 'edit') return 'edit';
  return sharing.members[memberId] ?? sharing.everyone ?? undefined;
}

/** The active members who get a wrap: readers, and members under a hold. */
export function listRecipients(family: FamilyState, grant: Audience): Member[] {
  return listActiveMembers(family).filter(
    ({ id }) => getPermission(grant, id) !== undefined || grant.sharing.holds.some((hold) => hold.memberId === id),
  );
}

/** Other missing wraps can be added later, but only the owner is sure to remain a reader until then. */
export function isWrappedForOwner(family: FamilyState, { authorId }: Audience, wraps: readonly Wrap[]): boolean {
  const owner = getMember(family, authorId);
  return (
    owner.departedAt !== undefined ||
    wraps.some((wrap) => wrap.recipientId === authorId && wrap.recipientGeneration === getCurrentGeneration(owner))
  );
}

export function isTombstone(revision: Revision): boolean {
  return revision.contentHash === null;
}

/** A member with view access may still write their own child records, such as comments and replies. */
export function isRevisionPermitted(grant: Audience, revision: Revision): boolean {
  const permission = getPermission(grant, revision.authorId);
  if (permission === undefined) return false;
  const isOwnChild = revision.parentRecordId !== null && revision.creatorId === revision.authorId;
  return permission === 'owner' || isOwnChild || (permission === 'edit' && !isTombstone(revision));
}

/** Whether `revision` names a grant under which its author could edit, although under `grant` they can only view. */
export function claimsLostEditAccess(
  chain: readonly Parsed<Grant>[],
  grant: Audience,
  { authorId, grantHash }: Revision,
): boolean {
  const namedGrant = chain.find(({ hash }) => hash === grantHash)?.body ?? grant;
  return getPermission(grant, authorId) === 'view' && getPermission(namedGrant, authorId) !== 'view';
}

export function assertGrantExtendsChain(family: FamilyState, chain: readonly Parsed<Grant>[], grant: Grant): void {
  const previous = chain.at(-1);
  if (previous) {
    assertRule(
      grant.recordId === previous.body.recordId && grant.side === previous.body.side,
      'forbidden',
      'A grant cannot change the id or side of a record',
    );
    if (grant.authorId !== previous.body.authorId) assertAdoptionIsPermitted(family, previous.body, grant);
  }
  assertRule(
    grant.index === chain.length && grant.previousHash === (previous?.hash ?? null),
    'stale',
    `Grant ${grant.index} does not extend a chain of ${chain.length} grants`,
  );
  assertRule(
    grant.side === 'vault' || grant.sharing.everyone === null,
    'forbidden',
    'A logins-side record cannot be shared with Everyone',
  );
  for (const memberId of Object.keys(grant.sharing.members)) getMember(family, memberId);
  for (const hold of grant.sharing.holds) getMember(family, hold.memberId);
}

/** A founder may take over the Everyone records of a former member. */
export function canAdopt(family: FamilyState, { authorId, sharing }: Audience, memberId: string): boolean {
  const { role, departedAt } = getMember(family, memberId);
  return (
    role === 'founder' &&
    departedAt === undefined &&
    sharing.everyone !== null &&
    getMember(family, authorId).departedAt !== undefined
  );
}

function assertAdoptionIsPermitted(family: FamilyState, previous: Grant, grant: Grant): void {
  // Roles change, so the rule is evaluated at the log head that the grant names.
  const entryCount = family.entries.findIndex(({ hash }) => hash === grant.logHead) + 1;
  const familyAtGrant = foldLogEntries(family.id, family.entries.slice(0, entryCount));
  assertRule(
    canAdopt(familyAtGrant, previous, grant.authorId),
    'forbidden',
    `Member ${grant.authorId} does not own record ${grant.recordId}`,
  );
}

/** Checks `revision` against its record and against the grant that it names. `chain` is the root record's. */
export function assertRevisionFitsRecord(
  record: RecordIdentity,
  chain: readonly Parsed<Grant>[],
  revision: Revision,
): void {
  assertRule(
    revision.recordId === record.id &&
      revision.side === record.side &&
      revision.parentRecordId === record.parentId &&
      revision.creatorId === record.creatorId,
    'forbidden',
    `A revision cannot change the id, side, parent or creator of record ${record.id}`,
  );
  const grant = chain.find(({ hash }) => hash === revision.grantHash)?.body;
  assertRule(
    grant?.recordId === (record.parentId ?? record.id) && grant.side === record.side && record.parentId !== record.id,
    'forbidden',
    `Grant ${revision.grantHash} does not govern record ${record.id}`,
  );
  assertRule(
    isRevisionPermitted(grant, revision),
    'forbidden',
    `Member ${revision.authorId} may not write record ${record.id}`,
  );
  const isFirstRevision = revision.parentHashes.length === 0;
  assertRule(
    (!isFirstRevision || revision.authorId === record.creatorId) &&
      (record.parentId !== null || chain[0]?.body.authorId === record.creatorId),
    'forbidden',
    `Member ${record.creatorId} did not create record ${record.id}`,
  );
}
