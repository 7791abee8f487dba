import { getPermission, SIDES } from '@vault/protocol';
import { capsuleKind } from '../kinds/capsule';
import { importedPasswordsKind } from '../kinds/imported-passwords';
import { legacyPlanKind } from '../kinds/legacy-plan';
import { rehearsalNoteKind } from '../kinds/rehearsal-note';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import { shareRecords } from '../records/share';
import { getAudience } from '../records/sharing';
import type { Session } from '../session';
import { getPlanHold, type LegacyPlan } from './plans';

/** These kinds are internal, or have holds of their own. */
const UNCHOOSABLE_KIND_NAMES = [
  legacyPlanKind.name,
  rehearsalNoteKind.name,
  capsuleKind.name,
  importedPasswordsKind.name,
];

export interface RecordChoice {
  record: Pick<VaultRecord, 'id' | 'side'>;
  isChosen: boolean;
}

export function isRecordChosen({ id, sharing }: VaultRecord, plan: LegacyPlan): boolean {
  return id !== plan.id && sharing.holds.some((hold) => hold.id === plan.id);
}

/** The owner's root records on this device, including the trash. Logins are absent while they are locked. */
function listOwnerRecords({ records }: Session, plan: LegacyPlan): VaultRecord[] {
  return SIDES.flatMap((side) => records.listSide(side)).filter(
    ({ ownerId, parentId }) => ownerId === plan.ownerId && parentId === null,
  );
}

export function listChosenRecords(session: Session, plan: LegacyPlan): VaultRecord[] {
  return listOwnerRecords(session, plan)
    .filter((record) => isRecordChosen(record, plan))
    .sort(compareNewestFirst);
}

/** The chosen records, and the live ones that the trusted member cannot already read. */
export function listChoosableRecords(session: Session, plan: LegacyPlan): VaultRecord[] {
  const isCandidate = (record: VaultRecord) =>
    record.deletedAt === undefined &&
    !UNCHOOSABLE_KIND_NAMES.includes(record.kind) &&
    getPermission(getAudience(record), plan.trustedMemberId) === undefined;
  return listOwnerRecords(session, plan)
    .filter((record) => isRecordChosen(record, plan) || isCandidate(record))
    .sort(compareNewestFirst);
}

/** Adds or removes the plan's hold. It asks for the passkey if a login is among `choices` and logins are locked. */
export async function chooseRecords(
  session: Session,
  plan: LegacyPlan,
  choices: readonly RecordChoice[],
): Promise<void> {
  if (choices.some(({ record }) => !session.keys.getValue()[record.side])) await session.logins.unlock();
  const changes = choices.flatMap((choice) => {
    const record = session.records.get(choice.record.id);
    if (!record || isRecordChosen(record, plan) === choice.isChosen) return [];
    const otherHolds = record.sharing.holds.filter(({ id }) => id !== plan.id);
    const holds = choice.isChosen ? [...otherHolds, getPlanHold(plan)] : otherHolds;
    return { record, sharing: { ...record.sharing, holds } };
  });
  await shareRecords(session, changes);
}
