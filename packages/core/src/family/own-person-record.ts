import type { Unsubscribe } from '../ports';
import { restoreRecord } from '../records/edit';
import type { Session } from '../session';

/** Relatives may edit a member's person record, so one could move it to the trash, where it would be purged. */
export function keepOwnPersonRecord(session: Session): Unsubscribe {
  return session.sync.subscribeToSyncs(() => {
    const record = session.records.get(session.memberId);
    // A failed restore is repeated after the next sync.
    if (record?.deletedAt !== undefined) restoreRecord(session, record).catch(() => undefined);
  });
}
