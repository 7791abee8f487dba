import { getPermission, isRevisionPermitted } from '@vault/protocol';
import { VaultError } from '../errors';
import { findKind } from '../kinds/registry';
import { computeSchedule } from '../notifications/schedule';
import type { Session } from '../session';
import { mapInTimeSlices } from '../time-slices';
import { saveEntries } from './commit';
import { getSavedRecord } from './create';
import { loadLocalRecord, type LocalRecord } from './local-record';
import type { OutboxEntry } from './outbox';
import type { Content, RecordVersion, StoredFile, VaultRecord } from './record';
import { appendRevision, type RevisionDraft } from './seal';
import { getAudience } from './sharing';
import { getEffectiveTime, selectHeads } from './winner';

export function canEditRecord(session: Session, record: VaultRecord): boolean {
  const permission = getPermission(getAudience(record), session.memberId);
  if (!permission || session.isFormerMember()) return false;
  return findKind(record.kind)?.childWriters === 'creator'
    ? record.creatorId === session.memberId
    : permission !== 'view';
}

export function isRecordOwner(session: Session, record: VaultRecord): boolean {
  return record.ownerId === session.memberId && !session.isFormerMember();
}

async function appendPermittedRevision(
  session: Session,
  local: LocalRecord,
  draft: Omit<RevisionDraft, 'time'>,
): Promise<OutboxEntry> {
  // Later than every revision seen so far, so a slow clock cannot lose to an older conflict copy.
  const time = local.revisions.reduce(
    (latest, revision) => Math.max(latest, getEffectiveTime(revision) + 1),
    session.ports.clock.getTime(),
  );
  const entry = await appendRevision(session, local, { ...draft, time });
  if (!entry.revisions.slice(-1).every(({ body }) => isRevisionPermitted(local.baseGrant.body, body))) {
    throw new VaultError('read-only', `Member ${session.memberId} may not write record ${local.identity.id}`);
  }
  return entry;
}

interface Edit {
  record: VaultRecord;
  content: Partial<Content>;
  supersedesConflicts?: boolean;
}

async function sealEdit(
  session: Session,
  { record, content: changes, supersedesConflicts }: Edit,
): Promise<OutboxEntry> {
  const kind = findKind(record.kind);
  if (!kind || !canEditRecord(session, record)) throw new VaultError('read-only', `Record ${record.id} is read-only`);
  const content: Content = {
    kind: record.kind,
    files: record.files,
    ...changes,
    data: kind.schema.parse(changes.data ?? record.data),
  };
  const conflictHashes = supersedesConflicts ? (record.conflicts ?? []).map(({ revisionHash }) => revisionHash) : [];
  const local = await loadLocalRecord(session, record.id);
  const parentHashes = [record.revisionHash, ...conflictHashes, ...(record.hiddenHashes ?? [])].map(
    (hash) => session.resealedHashes.get(hash) ?? hash,
  );
  const entry = await appendPermittedRevision(session, local, { content, parentHashes });
  const schedule = await computeSchedule(session, {
    recordId: record.id,
    audience: local.audience,
    content,
    previousData: record.data,
    queued: entry.schedule,
  });
  return { ...entry, schedule };
}

async function saveEdit<Data extends object>(
  session: Session,
  edit: Edit & { record: VaultRecord<Data> },
): Promise<VaultRecord<Data>> {
  await saveEntries(session, async () => [await sealEdit(session, edit)]);
  return getSavedRecord(session, edit.record.id) as VaultRecord<Data>;
}

/**
 * Merges `changes` into the version that the member was looking at. If `record` is no longer the latest version,
 * both edits survive and one of them shows as a conflict copy.
 */
export function updateRecord<Data extends object>(
  session: Session,
  record: VaultRecord<Data>,
  changes: Partial<NoInfer<Data>>,
  files: StoredFile[] = record.files,
): Promise<VaultRecord<Data>> {
  return saveEdit(session, { record, content: { data: { ...record.data, ...changes }, files } });
}

/** Moves the record to the trash. */
export function deleteRecord<Data extends object>(
  session: Session,
  record: VaultRecord<Data>,
): Promise<VaultRecord<Data>> {
  return saveEdit(session, { record, content: { isDeleted: true }, supersedesConflicts: true });
}

/** Makes `version` the latest. Without it, takes the record out of the trash. */
export function restoreRecord<Data extends object>(
  session: Session,
  record: VaultRecord<Data>,
  { data, files }: RecordVersion<Data> = record,
): Promise<VaultRecord<Data>> {
  return saveEdit(session, { record, content: { data, files } });
}

/** Keeps `version` and ends the conflict. The other versions stay in the history. */
export function resolveConflict<Data extends object>(
  session: Session,
  record: VaultRecord<Data>,
  { data, files }: RecordVersion<Data>,
): Promise<VaultRecord<Data>> {
  return saveEdit(session, { record, content: { data, files }, supersedesConflicts: true });
}

/** Deletes records for good, with their history, children and files. Skips any that is no longer in the trash. */
export function purgeRecords(session: Session, recordIds: readonly string[]): Promise<void> {
  return saveEntries(session, () => {
    const trashedIds = recordIds.filter((id) => session.records.get(id)?.deletedAt !== undefined);
    return mapInTimeSlices(session.ports, trashedIds, async (id) => {
      const local = await loadLocalRecord(session, id);
      return appendPermittedRevision(session, local, {
        content: null,
        parentHashes: selectHeads(local.revisions).map(({ hash }) => hash),
      });
    });
  });
}
