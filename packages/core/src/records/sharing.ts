import {
  type Access,
  type FamilyState,
  getPermission,
  type Audience,
  type Hold,
  listActiveMembers,
  listRecipients,
  type Sharing,
} from '@vault/protocol';
import { dequal } from 'dequal';
import type { Kind } from '../kinds/kind';
import type { VaultRecord } from './record';

export const PRIVATE_SHARING: Sharing = { everyone: null, members: {}, holds: [] };
export const EVERYONE_SHARING: Sharing = { everyone: 'edit', members: {}, holds: [] };

export function getAudience({ ownerId, sharing }: VaultRecord): Audience {
  return { authorId: ownerId, sharing };
}

export function getDefaultSharing(kind: Kind): Sharing {
  return kind.defaultSharing === 'everyone' ? EVERYONE_SHARING : PRIVATE_SHARING;
}

function getAccess(sharing: Sharing, memberId: string): Access | undefined {
  return getPermission({ authorId: '', sharing }, memberId) as Access | undefined;
}

function getAccessRank(access: Access | null | undefined): number {
  return access ? ['view', 'edit'].indexOf(access) + 1 : 0;
}

function includesHold(holds: readonly Hold[], hold: Hold): boolean {
  return holds.some((candidate) => dequal(candidate, hold));
}

/** A change of sharing, as the state that the member saw and the state that they chose. */
export interface SharingChange {
  before: Sharing;
  after: Sharing;
}

/** Applies the additions and removals of `change` to `latest`. Where the two disagree about a member, a removal wins. */
export function rebaseSharing(family: FamilyState, ownerId: string, latest: Sharing, change: SharingChange): Sharing {
  const { before, after } = change;
  if (dequal(latest, before)) return after;
  const addedMembers = Object.entries(after.members).filter(
    ([id, access]) => getAccessRank(access) > getAccessRank(getAccess(before, id)),
  );
  const withAdditions: Sharing = {
    everyone: getAccessRank(after.everyone) > getAccessRank(before.everyone) ? after.everyone : latest.everyone,
    members: { ...latest.members, ...Object.fromEntries(addedMembers) },
    holds: [
      ...latest.holds,
      ...after.holds.filter((hold) => !includesHold(before.holds, hold) && !includesHold(latest.holds, hold)),
    ],
  };
  // The second call repeats the removals that `latest` made, which an addition of Everyone would otherwise undo.
  const withOwnRemovals = applyRemovals(family, ownerId, withAdditions, change);
  return applyRemovals(family, ownerId, withOwnRemovals, { before, after: latest });
}

/** Takes from `sharing` whatever `change` takes away, and adds nothing. */
export function applyRemovals(
  family: FamilyState,
  ownerId: string,
  sharing: Sharing,
  { before, after }: SharingChange,
): Sharing {
  const getLower = <Value extends Access | null | undefined>(a: Value, b: Value): Value =>
    getAccessRank(a) <= getAccessRank(b) ? a : b;
  const isEveryoneReduced = getAccessRank(after.everyone) < getAccessRank(before.everyone);
  let everyone = isEveryoneReduced ? getLower(sharing.everyone, after.everyone) : sharing.everyone;
  const accessByMember = new Map<string, Access | undefined>();
  for (const { id } of listActiveMembers(family).filter((member) => member.id !== ownerId)) {
    const isReduced = getAccessRank(getAccess(after, id)) < getAccessRank(getAccess(before, id));
    const access = isReduced ? getLower(getAccess(sharing, id), getAccess(after, id)) : getAccess(sharing, id);
    accessByMember.set(id, access);
    everyone = getLower(everyone, access ?? null);
  }
  const members: Sharing['members'] = {};
  for (const [id, access] of accessByMember) {
    if (access && access !== everyone) members[id] = access;
  }
  const holds = sharing.holds.filter((hold) => !includesHold(before.holds, hold) || includesHold(after.holds, hold));
  return { everyone, members, holds };
}

/** The members who had a wrap, or could read, under `before` and no longer do under `after`. */
export function listRemovedRecipientIds(family: FamilyState, before: Audience, after: Audience): string[] {
  const remainingIds = new Set(listRecipients(family, after).map(({ id }) => id));
  return listRecipients(family, before)
    .map(({ id }) => id)
    .filter((id) => !remainingIds.has(id) || (getPermission(before, id) && !getPermission(after, id)));
}

export function removesRecipient(family: FamilyState, before: Audience, after: Audience): boolean {
  return listRemovedRecipientIds(family, before, after).length > 0;
}
