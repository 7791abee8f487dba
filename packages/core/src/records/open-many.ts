import type { Keyring } from '../account/keyring';
import { splitIntoBatches } from '../collections';
import type { Session } from '../session';
import { discardDamagedContent } from '../sync/damaged-content';
import { mapInTimeSlices, READ_CONCURRENCY } from '../time-slices';
import type { ProgressOptions } from './create';
import { buildLocalRecord, readWithParents } from './local-record';
import { openRecord } from './open';
import type { VaultRecord } from './record';
import type { StoredRecord } from './stored-record';

const RECORDS_PER_BATCH = 250;

export interface OpenedRecords {
  records: VaultRecord[];
  /** Records that are purged, or no longer on this device. */
  removedIds: string[];
}

interface OpenOptions extends Pick<ProgressOptions, 'onProgress'> {
  /** The records and their parents, if the caller has already read them. */
  storedRecords?: ReadonlyMap<string, StoredRecord>;
}

/** Call it inside `session.runExclusive`. */
export async function openRecords(
  session: Session,
  keyring: Keyring,
  recordIds: readonly string[],
  options: OpenOptions,
): Promise<OpenedRecords> {
  const result: OpenedRecords = { records: [], removedIds: [] };
  for (const batchIds of splitIntoBatches(recordIds, RECORDS_PER_BATCH)) {
    const storedRecords = options.storedRecords ?? (await readWithParents(session, batchIds));
    const damagedHashesById = new Map<string, string[]>();
    async function openById(id: string): Promise<void> {
      const local = buildLocalRecord(session, id, storedRecords);
      const opened = local && (await openRecord(session, keyring, local));
      if (opened?.record) result.records.push(opened.record);
      else result.removedIds.push(id);
      if (opened?.damagedHashes.length) damagedHashesById.set(id, opened.damagedHashes);
    }
    await mapInTimeSlices(session.ports, batchIds, openById, READ_CONCURRENCY);
    if (damagedHashesById.size > 0) await discardDamagedContent(session, storedRecords, damagedHashesById);
    if (recordIds.length > RECORDS_PER_BATCH)
      options.onProgress?.((result.records.length + result.removedIds.length) / recordIds.length);
  }
  return result;
}
