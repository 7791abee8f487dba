import { getRecordSyncState, type Kind, type RecordSyncState, type Session, type VaultRecord } from '@vault/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useObservedValue } from '../observable';
import { useSession } from '../session';

/** `select` must return a primitive, a record or one of the index's own lists, which keep their identity. */
export function useRecordIndex<Selected>(select: (records: Session['records']) => Selected): Selected {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () => select(records));
}

export function useRecords<Data extends object>(kind: Kind<Data>): readonly VaultRecord<Data>[] {
  return useRecordIndex((records) => records.list(kind));
}

export function useRecord<Data extends object>(
  kind: Kind<Data>,
  id: string | undefined,
): VaultRecord<Data> | undefined {
  return useRecordIndex((records) => records.getOfKind(kind, id ?? ''));
}

/** Runs `compute`, which must be memoized, again after any record changes. */
export function useRecordQuery<Result>(compute: (session: Session) => Result): Result {
  const session = useSession();
  const version = useRecordIndex((records) => records.getVersion());
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the records that `compute` reads.
  return useMemo(() => compute(session), [compute, session, version]);
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  const session = useSession();
  return useObservedValue(session.sync.status, () => getRecordSyncState(session, recordId));
}
