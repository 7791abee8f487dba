import type { Sharing } from '@vault/protocol';
import { assertNotAborted } from '../errors';
import { createRecords, type ProgressOptions } from '../records/create';
import { updateRecord } from '../records/edit';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import type { ResolvedImport } from './resolve';

/** An aborted or failed call keeps what it has saved; `countSavedRecords` tells how much. */
export async function saveImport(
  session: Session,
  { newRecords, updates }: ResolvedImport,
  { sharing, signal, onProgress }: ProgressOptions & { sharing?: Sharing } = {},
): Promise<void> {
  const parents = newRecords
    .filter(({ parentId }) => !parentId)
    .flatMap(({ privateRecords = [], ...record }) => [
      { ...record, sharing },
      ...privateRecords.map((privateRecord) => ({ ...privateRecord, sharing: PRIVATE_SHARING })),
    ]);
  const children = newRecords.filter(({ parentId }) => parentId);
  const totalCount = parents.length + children.length + updates.length;
  let savedCount = 0;
  for (const records of [parents, children]) {
    await createRecords(session, records, {
      signal,
      onProgress: (fraction) => onProgress?.((savedCount + fraction * records.length) / totalCount),
    });
    savedCount += records.length;
  }
  for (const { record, changes } of updates) {
    assertNotAborted(signal);
    await updateRecord(session, record, changes);
    savedCount++;
    onProgress?.(savedCount / totalCount);
  }
}

/** Counts the new records and the updates that have been saved. */
export function countSavedRecords({ records }: Session, { newRecords, updates }: ResolvedImport): number {
  const created = newRecords.filter(({ id }) => records.get(id));
  const updated = updates.filter(({ record }) => records.get(record.id)?.revisionHash !== record.revisionHash);
  return created.length + updated.length;
}
