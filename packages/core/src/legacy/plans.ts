import { getMember, type Hold } from '@vault/protocol';
import * as z from 'zod';
import { inactivityDaysSchema, legacyPlanKind } from '../kinds/legacy-plan';
import { unopenedKind } from '../kinds/unopened';
import { generateId } from '../random';
import { createRecord } from '../records/create';
import type { VaultRecord } from '../records/record';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';

/** What the owner's signed grant says about a plan. The trusted member can verify it without opening the record. */
export interface LegacyPlan {
  id: string;
  ownerId: string;
  trustedMemberId: string;
}

export const legacyPlanFormSchema = z.object({
  trustedMemberId: z.string().min(1, 'Choose who you trust with this'),
  inactivityDays: z.string().transform(Number).pipe(inactivityDaysSchema),
  letter: z.string(),
});

export function getPlanHold({ id, trustedMemberId }: Pick<LegacyPlan, 'id' | 'trustedMemberId'>): Hold {
  return { id, memberId: trustedMemberId, releaseAt: null };
}

export function toLegacyPlan({ id, ownerId, sharing }: VaultRecord): LegacyPlan | undefined {
  const hold = sharing.holds.find((candidate) => candidate.id === id && candidate.releaseAt === null);
  return hold && { id, ownerId, trustedMemberId: hold.memberId };
}

/** Whether this member owns a plan or is named in one. If not, there is no need to ask the server. */
export function isInAnyLegacyPlan({ records }: Session): boolean {
  return [...records.list(legacyPlanKind), ...records.list(unopenedKind)].some(toLegacyPlan);
}

export function listOwnPlanRecords({ records, memberId }: Session) {
  return records.list(legacyPlanKind).filter(({ ownerId }) => ownerId === memberId);
}

export function hasDepartedParty(session: Session, { ownerId, trustedMemberId }: LegacyPlan): boolean {
  return [ownerId, trustedMemberId].some((id) => getMember(session.family.getValue(), id).departedAt !== undefined);
}

/** It works offline. The server's clock starts once the record has synced and `reconcileLegacyPlans` has run. */
export async function createLegacyPlan(
  session: Session,
  { trustedMemberId, inactivityDays, letter }: z.output<typeof legacyPlanFormSchema>,
): Promise<LegacyPlan> {
  const plan = { id: generateId(session.ports.crypto), ownerId: session.memberId, trustedMemberId };
  const sharing = { ...PRIVATE_SHARING, holds: [getPlanHold(plan)] };
  await createRecord(session, legacyPlanKind, { inactivityDays, letter }, { id: plan.id, sharing });
  return plan;
}
