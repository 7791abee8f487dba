import { assertRule, getKeyGeneration, getMember } from '@vault/protocol';
import { type ApprovedAction, isActionApproved } from '@vault/protocol/devices';
import type { ServerContext } from '../context';
import type { FamilyChange } from '../family/change';

/** Requires a signature by the member's current logins-side key, which a session token alone cannot produce. */
export async function assertActionIsApproved(
  { verifier }: ServerContext,
  { family }: FamilyChange,
  memberId: string,
  action: ApprovedAction,
  signature: string,
): Promise<void> {
  const currentKeys = getKeyGeneration(getMember(family, memberId));
  assertRule(
    await isActionApproved(verifier, [currentKeys], action, signature),
    'forbidden',
    `Member ${memberId} has not signed action "${action[0]}"`,
  );
}
