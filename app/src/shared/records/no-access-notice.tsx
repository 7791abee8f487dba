import type { Sharing } from '@vault/core';
import { listMembersWithoutAccess } from '@vault/core/family';
import { Banner, formatList } from '../../ui';
import { useSessionWithPeople } from '../people';

export interface NoAccessNoticeProps {
  personIds: readonly string[];
  sharing: Sharing;
  ownerId?: string;
  /** Completes the sentence "Ben can’t see this, so". */
  consequence: string;
}

/** Warns that a record names members with whom it is not shared. */
export function NoAccessNotice({ personIds, sharing, ownerId, consequence }: NoAccessNoticeProps) {
  const members = listMembersWithoutAccess(useSessionWithPeople(), personIds, sharing, ownerId);
  if (members.length === 0) return null;
  const names = formatList(members.map(({ name }) => name));
  return <Banner tone="warning" message={`${names} can’t see this, so ${consequence}.`} />;
}
