// The feed is derived from each record's latest version. Nothing is stored for it.
import { HOUR_MS } from '@vault/protocol';
import { budgetKind } from '../kinds/budget';
import { checklistTickKind } from '../kinds/checklist';
import { commentKind, messageKind } from '../kinds/post';
import { findKind } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';
import { isRecordShared } from './posts';

/** A shorter run of similar changes is listed one by one. */
const MIN_GROUP_SIZE = 4;

export type ActivityAction = 'added' | 'changed' | 'deleted' | 'commented' | 'ticked' | 'unticked' | 'joined';

export interface ActivityEntry {
  action: ActivityAction;
  /** The newest of `records`. */
  record: VaultRecord;
  /** Several for a run of similar changes by one member, such as an import. */
  records: VaultRecord[];
}

/** Kinds without search text are settings and other internal data. Messages have their own thread. */
function isActivityKind(kindName: string): boolean {
  if (kindName === checklistTickKind.name || kindName === budgetKind.name) return true;
  return kindName !== messageKind.name && findKind(kindName)?.getSearchText !== undefined;
}

export function isActivityRecord({ records }: Session, record: VaultRecord): boolean {
  return (
    record.side === 'vault' &&
    isActivityKind(record.kind) &&
    isRecordShared(record) &&
    (record.parentId === null || records.isLive(record))
  );
}

function getAction({ records }: Session, record: VaultRecord): ActivityAction {
  const tick = records.getOfKind(checklistTickKind, record.id);
  if (tick) return tick.data.isDone ? 'ticked' : 'unticked';
  if (record.deletedAt !== undefined) return 'deleted';
  if (record.kind === commentKind.name) return 'commented';
  if (record.updatedAt !== record.createdAt) return 'changed';
  // A member's own person record has the member's id, and is created when they join.
  return record.id === record.creatorId ? 'joined' : 'added';
}

function continuesRun(run: ActivityEntry, record: VaultRecord, action: ActivityAction): boolean {
  return (
    action !== 'commented' &&
    action === run.action &&
    record.authorId === run.record.authorId &&
    record.kind === run.record.kind &&
    record.parentId === run.record.parentId &&
    run.record.updatedAt - record.updatedAt < HOUR_MS
  );
}

/** Newest first. */
export function listActivity(session: Session): ActivityEntry[] {
  const records = session.records.listSide('vault').filter((record) => isActivityRecord(session, record));
  const runs: ActivityEntry[] = [];
  for (const record of records.sort(compareNewestFirst)) {
    const action = getAction(session, record);
    const run = runs.at(-1);
    if (run && continuesRun(run, record, action)) run.records.push(record);
    else runs.push({ action, record, records: [record] });
  }
  return runs.flatMap((run) =>
    run.records.length >= MIN_GROUP_SIZE ? run : run.records.map((record) => ({ ...run, record, records: [record] })),
  );
}

/** For a tick, the text of its item. Empty if the record is not on this device. */
export function getRecordTitle({ records }: Session, recordId: string | null): string {
  if (recordId === null) return '';
  const record = records.get(records.getOfKind(checklistTickKind, recordId)?.data.itemId ?? recordId);
  return (record && findKind(record.kind)?.getTitle(record.data)) ?? '';
}

export function isMemberTagged({ memberId }: Session, { kind, data }: VaultRecord): boolean {
  return findKind(kind)?.getTaggedPersonIds?.(data).includes(memberId) ?? false;
}
