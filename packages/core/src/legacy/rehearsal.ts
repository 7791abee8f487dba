import { startRehearsalRoute } from '@vault/protocol/legacy';
import { rehearsalNoteKind } from '../kinds/rehearsal-note';
import { generateId, generateToken } from '../random';
import { createRecord } from '../records/create';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import { getPlanHold, type LegacyPlan } from './plans';
import { reconcileLegacyPlans } from './reconcile';
import { deleteRehearsalNotes } from './removal';
import { type LegacyPlanStatus, refreshLegacyStatuses } from './status';

const TEST_NOTE_TEXT = 'This is only a rehearsal. You can read this note, so the real plan can reach you too.';

export type RehearsalResult =
  | { state: 'none' | 'awaiting-proof' | 'failed' }
  | { state: 'awaiting-confirmation'; id: string }
  | { state: 'passed'; releasedAt: number; text: string };

/** Holds a test note under a hold of its own, and has the server ask the trusted member to confirm its release. */
export async function startRehearsal(session: Session, plan: LegacyPlan): Promise<void> {
  const { crypto } = session.ports;
  // Fails while offline, before the last rehearsal is deleted.
  await session.sync.syncNow();
  await reconcileLegacyPlans(session);
  await deleteRehearsalNotes(session, plan);
  const id = generateId(crypto);
  await createRecord(
    session,
    rehearsalNoteKind,
    { planId: plan.id, text: TEST_NOTE_TEXT, token: generateToken(crypto) },
    { id, sharing: { ...PRIVATE_SHARING, holds: [getPlanHold({ ...plan, id })] } },
  );
  await session.sync.syncNow();
  await session.api.call(startRehearsalRoute, { id, planId: plan.id });
  await refreshLegacyStatuses(session);
}

/** "passed" needs the token from inside the encrypted note, so the server cannot claim it falsely. */
export function getRehearsalResult(session: Session, status: LegacyPlanStatus): RehearsalResult {
  if (!status.rehearsal) return { state: 'none' };
  const { id, progress, proof } = status.rehearsal;
  if (progress.stage !== 'released') return { state: 'awaiting-confirmation', id };
  const note = session.records.getOfKind(rehearsalNoteKind, id);
  if (proof === null || !note) return { state: 'awaiting-proof' };
  const isProven = note.ownerId === status.ownerId && note.data.planId === status.id && note.data.token === proof;
  return isProven ? { state: 'passed', releasedAt: progress.releaseAt, text: note.data.text } : { state: 'failed' };
}
