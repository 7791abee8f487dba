import { importedPasswordsKind, type PastPassword } from '../kinds/imported-passwords';
import { deleteRecord, purgeRecords } from '../records/edit';
import type { Session, SessionTask } from '../session';

/** Newest first. Empty for every member but the one who imported the login. */
export function listImportedPasswords({ records }: Session, loginId: string): PastPassword[] {
  return records.list(importedPasswordsKind).find(({ data }) => data.loginId === loginId)?.data.passwords ?? [];
}

async function purgeImportedPasswords(session: Session, loginIds: ReadonlySet<string>): Promise<void> {
  for (const record of session.records.list(importedPasswordsKind)) {
    if (!loginIds.has(record.data.loginId)) continue;
    await deleteRecord(session, record);
    await purgeRecords(session, [record.id]);
  }
}

/** Purges a login's imported passwords along with it. After a failure they stay stored, private and unlisted. */
export const watchPurgedLogins: SessionTask = (session) =>
  session.records.subscribeToSide('logins', (changedIds) => {
    if (session.records.list(importedPasswordsKind).length === 0) return;
    const removedIds = changedIds.filter((id) => !session.records.get(id));
    if (removedIds.length > 0) purgeImportedPasswords(session, new Set(removedIds)).catch(() => undefined);
  });
