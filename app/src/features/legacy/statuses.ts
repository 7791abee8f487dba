import { getPerson, type Session } from '@vault/core';
import { getLegacyStatuses, type LegacyPlan, type LegacyPlanStatus } from '@vault/core/legacy';
import type { Navigation } from '../../shared/navigation';
import { useObservable } from '../../shared/observable';
import { useSessionWithPeople } from '../../shared/people';
import { useSession } from '../../shared/session';

/** Undefined until the server has answered once. */
export function useLegacyStatuses(): LegacyPlanStatus[] | undefined {
  return useObservable(getLegacyStatuses(useSession()));
}

export function useLegacyStatus(planId: string | undefined): LegacyPlanStatus | undefined {
  return useLegacyStatuses()?.find(({ id }) => id === planId);
}

/** This member's role in `plan`, and the name of the member in the other role. */
export function usePlanRole({ ownerId, trustedMemberId }: LegacyPlan): { isOwner: boolean; otherName: string } {
  const session = useSessionWithPeople();
  const isOwner = ownerId === session.memberId;
  return { isOwner, otherName: getPerson(session, isOwner ? trustedMemberId : ownerId).name };
}

export function openPlan(session: Session, { openScreen }: Navigation, { id, ownerId }: LegacyPlan): void {
  openScreen(ownerId === session.memberId ? 'record' : 'legacy-trusted', { id });
}
