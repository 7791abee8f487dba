// The steps from an owner's inactivity to the release. Each runs under the family's row lock.
import { assertRule, DAY_MS } from '@vault/protocol';
import { CANCELLATION_DAYS } from '@vault/protocol/legacy';
import type { Updateable } from 'kysely';
import { getNow, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import { changeFamily, type FamilyChange } from '../family/change';
import { cancelAlerts, enqueueAlerts } from '../notifications/jobs';
import { releaseHold } from '../records/holds';
import { deletePlan, getPlanHold, type Plan, selectPlans } from './plans';
import type { LegacyTables } from './tables';

/** Also drops the unsent alerts of the stage that the plan leaves. */
async function changeStage(db: Database, { id }: Plan, values: Updateable<LegacyTables['legacyPlans']>): Promise<void> {
  await cancelAlerts(db, id);
  await db.updateTable('legacyPlans').set(values).where('id', '=', id).execute();
}

export async function confirmRelease({ db, now }: FamilyChange, plan: Plan): Promise<void> {
  assertRule(plan.confirmedAt === null, 'already-handled', `Legacy plan ${plan.id} is already confirmed`);
  assertRule(plan.isDue, 'too-early', `The owner was active within the last ${plan.inactivityDays} days`);
  const addDays = (dayCount: number) => new Date(now.getTime() + dayCount * DAY_MS);
  const cancellationDays = plan.rehearsedPlanId === null ? CANCELLATION_DAYS : 0;
  await changeStage(db, plan, { confirmedAt: now, releaseAt: addDays(cancellationDays) });
  for (let dayIndex = 0; dayIndex < cancellationDays; dayIndex++) {
    await enqueueAlerts(db, { memberIds: [plan.ownerId], reference: plan.id, dueAt: addDays(dayIndex) });
  }
}

/** Voids a confirmation and starts the inactivity period again. */
export async function restartPlan({ db, now }: FamilyChange, plan: Plan): Promise<void> {
  assertRule(!plan.isReleased, 'already-handled', `Legacy plan ${plan.id} is already released`);
  await changeStage(db, plan, { startedAt: now, isConfirmationRequested: false, confirmedAt: null, releaseAt: null });
}

async function releasePlan(change: FamilyChange, plan: Plan): Promise<void> {
  const { db, now } = change;
  await changeStage(db, plan, { isReleased: true });
  const hold = getPlanHold(plan);
  // A rehearsal has no wait and needs no passkey, so it must reach no record but its test note.
  await releaseHold(change, plan.rehearsedPlanId === null ? hold : { ...hold, recordId: plan.id });
  await enqueueAlerts(db, { memberIds: [plan.trustedMemberId, plan.ownerId], reference: plan.id, dueAt: now });
}

/** Asks the trusted member to confirm, or withdraws the request after the owner has returned. */
async function updateConfirmationRequest({ db, now }: FamilyChange, plan: Plan): Promise<void> {
  await changeStage(db, plan, { isConfirmationRequested: plan.isDue });
  if (plan.isDue) await enqueueAlerts(db, { memberIds: [plan.trustedMemberId], reference: plan.id, dueAt: now });
}

function selectPlansToAdvance(db: Database, now: Date) {
  return selectPlans(db, now).where((eb) =>
    eb.or([
      eb('isWithdrawn', '=', true),
      eb('releaseAt', '<=', now).and('isReleased', '=', false),
      eb('confirmedAt', 'is', null).and('isDue', '<>', eb.ref('isConfirmationRequested')),
    ]),
  );
}

export async function advanceFamilyPlans(change: FamilyChange): Promise<void> {
  const { db, now, family } = change;
  for (const plan of await selectPlansToAdvance(db, now).where('familyId', '=', family.id).execute()) {
    if (plan.isWithdrawn) await deletePlan(db, plan);
    else if (plan.confirmedAt) await releasePlan(change, plan);
    else await updateConfirmationRequest(change, plan);
  }
}

export async function advanceAllPlans(context: ServerContext): Promise<void> {
  const plans = await selectPlansToAdvance(context.db, getNow(context)).execute();
  for (const familyId of new Set(plans.map((plan) => plan.familyId))) {
    await changeFamily(context, familyId, advanceFamilyPlans);
  }
}
