import { proveRehearsalRoute, registerLegacyPlanRoute } from '@vault/protocol/legacy';
import { rehearsalNoteKind } from '../kinds/rehearsal-note';
import type { Session, SessionTask } from '../session';
import { hasDepartedParty, listOwnPlanRecords, toLegacyPlan } from './plans';
import { refreshLegacyStatuses, type LegacyPlanStatus } from './status';

async function registerChangedPlans(session: Session, statuses: readonly LegacyPlanStatus[]): Promise<void> {
  for (const record of listOwnPlanRecords(session)) {
    const plan = toLegacyPlan(record);
    if (!plan || session.outbox.has(plan.id) || hasDepartedParty(session, plan)) continue;
    const { inactivityDays } = record.data;
    if (statuses.find(({ id }) => id === plan.id)?.inactivityDays !== inactivityDays) {
      await session.api.call(registerLegacyPlanRoute, { id: plan.id, inactivityDays });
    }
  }
}

async function proveOpenedRehearsals(session: Session, statuses: readonly LegacyPlanStatus[]): Promise<void> {
  for (const { rehearsal } of statuses) {
    const note = rehearsal && session.records.getOfKind(rehearsalNoteKind, rehearsal.id);
    // The note's owner never sends the token, whatever the server claims: it would pass for the proof.
    if (note && note.ownerId !== session.memberId && rehearsal.proof === null) {
      await session.api.call(proveRehearsalRoute, { id: note.id, proof: note.data.token });
    }
  }
}

/** Tells the server what it cannot read in the records: each own plan's period, and each opened test note's token. */
export async function reconcileLegacyPlans(session: Session): Promise<void> {
  const statuses = await refreshLegacyStatuses(session);
  await registerChangedPlans(session, statuses);
  await proveOpenedRehearsals(session, statuses);
}

/** A failure is retried after the next sync. Until then the plan shows as not started. */
export const reconcileLegacyPlansAfterSyncs: SessionTask = (session) =>
  session.sync.subscribeToSyncs(() => void reconcileLegacyPlans(session).catch(() => undefined));
