import { createAccountWrite } from '../account/stored-account';
import { createRecordWrite, type StoredRecord } from '../records/stored-record';
import type { Session } from '../session';

/** Forgets ciphertext and wraps that did not decrypt, and marks their records so that the next pull fetches them again. */
export async function discardDamagedContent(
  session: Session,
  storedRecords: ReadonlyMap<string, StoredRecord>,
  hashesByRecordId: ReadonlyMap<string, readonly string[]>,
): Promise<void> {
  const writes = [...hashesByRecordId].flatMap(([id, hashes]) => {
    const record = storedRecords.get(id);
    if (!record) return [];
    const revisions = record.revisions.map((revision) =>
      hashes.includes(revision.hash) ? { ...revision, content: null } : revision,
    );
    return [createRecordWrite(id, { ...record, revisions })];
  });
  const position = {
    ...session.syncPosition,
    rejectedIds: [...new Set([...session.syncPosition.rejectedIds, ...hashesByRecordId.keys()])],
  };
  await session.ports.store.writeRows([...writes, createAccountWrite('syncPosition', position)]);
  session.syncPosition = position;
  session.sync.publishStatus();
}
