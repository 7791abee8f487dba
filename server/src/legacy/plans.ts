import { assertRule, getMember } from '@vault/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { cancelAlerts } from '../notifications/jobs';
import { listRecordsWithChildren, refreshAccess } from '../records/access';
import { listHeldRecords, type UndatedHold } from '../records/holds';

/**
 * Selects plans with two derived columns. `isDue`: the owner has been inactive for the whole period.
 * `isWithdrawn`: the plan's record no longer carries the hold, which is how an owner ends a plan.
 */
export function selectPlans(db: Database, now: Date) {
  const plans = db
    .selectFrom('legacyPlans')
    .innerJoin('members', 'members.id', 'legacyPlans.ownerId')
    .selectAll('legacyPlans')
    .select([
      sql<boolean>`greatest(started_at, last_active_at) + inactivity_days * interval '24 hours' <= ${now}`.as('isDue'),
      sql<boolean>`not exists (
        select from holds
        where record_id = legacy_plans.id and hold_id = legacy_plans.id and member_id = trusted_member_id)`.as(
        'isWithdrawn',
      ),
    ]);
  return db.selectFrom(plans.as('plans')).selectAll();
}

export type Plan = Awaited<ReturnType<ReturnType<typeof selectPlans>['executeTakeFirstOrThrow']>>;

export function getPlanHold({ id, ownerId, trustedMemberId }: Plan): UndatedHold {
  return { holdId: id, ownerId, memberId: trustedMemberId };
}

/** `filter` names the caller's role, so a plan in which they have another role is not found. */
export async function getPlan(
  { db, now }: FamilyChange,
  filter: { id: string } & ({ ownerId: string } | { trustedMemberId: string }),
): Promise<Plan> {
  const plan = await selectPlans(db, now)
    .where((eb) => eb.and({ ...filter, isWithdrawn: false }))
    .executeTakeFirst();
  assertRule(plan, 'not-found', `The caller has no legacy plan ${filter.id} in that role`);
  return plan;
}

/** Takes the trusted member from the owner's signed grant on record `id`, never from the request. */
async function readParties({ db, family }: FamilyChange, id: string, ownerId: string) {
  const hold = await db
    .selectFrom('holds')
    .select('memberId')
    .where((eb) => eb.and({ recordId: id, holdId: id, ownerId }))
    .where('memberId', '<>', ownerId)
    .where('releaseAt', 'is', null)
    .executeTakeFirst();
  assertRule(hold, 'not-found', `Member ${ownerId} has no record ${id} with an undated hold of the same id`);
  const { departedAt } = getMember(family, hold.memberId);
  assertRule(departedAt === undefined, 'forbidden', `Member ${hold.memberId} has left the family`);
  return { familyId: family.id, ownerId, trustedMemberId: hold.memberId };
}

/** Background sync calls this too, so it leaves the clock of an existing plan running. */
export async function registerPlan(
  change: FamilyChange,
  { id, ownerId, inactivityDays }: { id: string; ownerId: string; inactivityDays: number },
): Promise<void> {
  await change.db
    .insertInto('legacyPlans')
    .values({ ...(await readParties(change, id, ownerId)), id, inactivityDays, startedAt: change.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ inactivityDays }))
    .execute();
}

/** Replaces the plan's earlier rehearsal. */
export async function registerRehearsal(change: FamilyChange, plan: Plan, id: string): Promise<void> {
  const { db, now } = change;
  const parties = await readParties(change, id, plan.ownerId);
  assertRule(parties.trustedMemberId === plan.trustedMemberId, 'forbidden', `Record ${id} is held for another member`);
  await db.deleteFrom('legacyPlans').where('rehearsedPlanId', '=', plan.id).execute();
  await db
    .insertInto('legacyPlans')
    .values({ ...parties, id, rehearsedPlanId: plan.id, inactivityDays: 0, startedAt: now })
    .execute();
  // This lists each absent key in `missing_wraps`, which makes the owner's device replace it.
  const incompleteIds = (await listHeldRecords(db, getPlanHold(plan)))
    .filter(({ hasHeldKey }) => !hasHeldKey)
    .map((record) => record.id);
  await refreshAccess(change, await listRecordsWithChildren(db, incompleteIds));
}

export async function deletePlan(db: Database, { id }: Plan): Promise<void> {
  await cancelAlerts(db, id);
  await db.deleteFrom('legacyPlans').where('id', '=', id).execute();
}
