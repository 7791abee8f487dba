import { capsuleKind } from '../kinds/capsule';
import { isRecordOwner } from '../records/edit';
import { shareRecords } from '../records/share';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session, SessionTask } from '../session';
import { getCapsuleSharing } from './capsules';

/** The server cannot see that a record is in the trash, and would release it. So its holds go, and return on a restore. */
function updateCapsuleHolds(session: Session): Promise<void> {
  const deleted = session.records
    .listTrash(capsuleKind)
    .filter(({ sharing }) => sharing.holds.length > 0)
    .map((record) => ({ record, sharing: PRIVATE_SHARING }));
  const restored = session.records
    .list(capsuleKind)
    .filter(({ sharing }) => sharing.holds.length === 0)
    .map((record) => ({ record, sharing: getCapsuleSharing(record.id, record.data) }));
  return shareRecords(
    session,
    [...deleted, ...restored].filter(({ record }) => isRecordOwner(session, record)),
  );
}

/** A failure is retried at the next change to any record. */
export const watchCapsuleTrash: SessionTask = (session) =>
  session.records.subscribeToSide('vault', () => void updateCapsuleHolds(session).catch(() => undefined));
