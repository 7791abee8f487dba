import { isActiveFounder } from '../family/membership';
import { documentKind } from '../kinds/document';
import { emergencyContactKind } from '../kinds/emergency-contact';
import { eventKind } from '../kinds/event';
import { familyProfileKind } from '../kinds/family-profile';
import type { Kind } from '../kinds/kind';
import { medicalKind } from '../kinds/medical';
import { listOwnPlanRecords } from '../legacy/plans';
import { updateRecord } from '../records/edit';
import type { Session } from '../session';

function hasRecords({ records }: Session, kind: Kind): boolean {
  return records.list(kind).length > 0;
}

/** Each step is derived from the vault, so no progress is stored. */
const STEP_PREDICATES = {
  invite: (session) => session.family.getValue().members.length > 1,
  document: (session) => hasRecords(session, documentKind),
  event: (session) => hasRecords(session, eventKind),
  emergency: (session) => hasRecords(session, medicalKind) || hasRecords(session, emergencyContactKind),
  legacy: (session) => listOwnPlanRecords(session).length > 0,
} satisfies Record<string, (session: Session) => boolean>;

export type SetupStep = keyof typeof STEP_PREDICATES;
export const SETUP_STEPS = Object.keys(STEP_PREDICATES) as SetupStep[];

export function listRemainingSetupSteps(session: Session): SetupStep[] {
  return SETUP_STEPS.filter((step) => !STEP_PREDICATES[step](session));
}

export function isSetupOffered(session: Session): boolean {
  const [profile] = session.records.list(familyProfileKind);
  if (!profile || profile.data.isSetupDismissed || !isActiveFounder(session)) return false;
  return listRemainingSetupSteps(session).length > 0;
}

/** Applies to every founder's devices. */
export async function setSetupDismissed(session: Session, isSetupDismissed: boolean): Promise<void> {
  const [profile] = session.records.list(familyProfileKind);
  if (profile) await updateRecord(session, profile, { isSetupDismissed });
}
