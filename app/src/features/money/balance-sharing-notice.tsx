import type { Sharing } from '@vault/core';
import { listMembersWithoutAccess } from '@vault/core/money';
import { useSessionWithPeople } from '../../shared/people';
import { Banner, formatList } from '../../ui';

interface BalanceSharingNoticeProps {
  personIds: readonly string[];
  sharing: Sharing;
  ownerId?: string;
}

export function BalanceSharingNotice({ personIds, sharing, ownerId }: BalanceSharingNoticeProps) {
  const members = listMembersWithoutAccess(useSessionWithPeople(), personIds, sharing, ownerId);
  if (members.length === 0) return null;
  const names = formatList(members.map(({ name }) => name));
  return (
    <Banner tone="warning" message={`${names} can’t see this, so the balances that they see will leave it out.`} />
  );
}
