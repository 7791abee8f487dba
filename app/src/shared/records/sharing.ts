import { getPerson, type Session, type Sharing } from '@vault/core';
import { formatList } from '../../ui';

export function isPrivate({ everyone, members }: Sharing): boolean {
  return everyone === null && Object.keys(members).length === 0;
}

/** One sentence on who can see a record. */
export function describeSharing(session: Session, sharing: Sharing, ownerId = session.memberId): string {
  if (sharing.everyone) return 'Everyone in the family can see this';
  const others = [ownerId, ...Object.keys(sharing.members)]
    .filter((id) => id !== session.memberId)
    .map((id) => getPerson(session, id))
    .filter(({ member }) => member?.departedAt === undefined);
  return others.length === 0
    ? 'Only you can see this'
    : `${formatList(['You', ...others.map(({ name }) => name)])} can see this`;
}
