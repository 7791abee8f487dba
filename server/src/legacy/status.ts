import type { LegacyProgress, LegacyStatus } from '@vault/protocol/legacy';
import { getNow, type ServerContext } from '../context';
import type { Caller } from '../http/caller';
import { listHeldRecords } from '../records/holds';
import { getPlanHold, type Plan, selectPlans } from './plans';

/** It leaves out when the period ends, since that would tell the trusted member when the owner last opened the app. */
function getProgress({ isDue, releaseAt, isReleased }: Plan): LegacyProgress {
  if (releaseAt) return { stage: isReleased ? 'released' : 'confirmed', releaseAt: releaseAt.getTime() };
  return { stage: isDue ? 'due' : 'waiting' };
}

export async function listStatuses(context: ServerContext, { familyId, memberId }: Caller): Promise<LegacyStatus[]> {
  const rows = await selectPlans(context.db, getNow(context))
    .where((eb) => eb.and({ familyId, isWithdrawn: false }))
    .where((eb) => eb.or({ ownerId: memberId, trustedMemberId: memberId }))
    .execute();
  const statuses: LegacyStatus[] = [];
  for (const plan of rows.filter(({ rehearsedPlanId }) => rehearsedPlanId === null)) {
    const rehearsal = rows.find(({ rehearsedPlanId }) => rehearsedPlanId === plan.id);
    statuses.push({
      id: plan.id,
      inactivityDays: plan.inactivityDays,
      progress: getProgress(plan),
      records: await listHeldRecords(context.db, getPlanHold(plan)),
      rehearsal: rehearsal
        ? { id: rehearsal.id, progress: getProgress(rehearsal), proof: rehearsal.rehearsalProof }
        : null,
    });
  }
  return statuses;
}
