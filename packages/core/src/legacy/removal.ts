import { rehearsalNoteKind } from '../kinds/rehearsal-note';
import { deleteRecord, purgeRecords } from '../records/edit';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { chooseRecords, listChosenRecords } from './chosen-records';
import type { LegacyPlan } from './plans';
import { refreshLegacyStatuses } from './status';

/** A record in the trash keeps its holds, so it is purged at once. */
async function deletePermanently(session: Session, record: VaultRecord): Promise<void> {
  await deleteRecord(session, record);
  await purgeRecords(session, [record.id]);
}

export async function deleteRehearsalNotes(session: Session, plan: LegacyPlan): Promise<void> {
  for (const note of session.records.list(rehearsalNoteKind)) {
    if (note.ownerId === session.memberId && note.data.planId === plan.id) await deletePermanently(session, note);
  }
}

/** Removes the plan's hold from every record, which also ends a released member's access, and deletes the letter. */
export async function endLegacyPlan(session: Session, plan: LegacyPlan): Promise<void> {
  // Only the server can list the chosen logins while they are locked.
  const status = (await refreshLegacyStatuses(session)).find(({ id }) => id === plan.id);
  const chosenRecords = [...(status?.records ?? []), ...listChosenRecords(session, plan)];
  const choicesById = new Map(chosenRecords.map((record) => [record.id, { record, isChosen: false }]));
  await chooseRecords(session, plan, [...choicesById.values()]);
  await deleteRehearsalNotes(session, plan);
  const planRecord = session.records.get(plan.id);
  if (planRecord) await deletePermanently(session, planRecord);
}
