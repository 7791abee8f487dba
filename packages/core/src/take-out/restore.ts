import { dequal } from 'dequal';
import { VaultError } from '../errors';
import { createBytesSource, importFile } from '../files/files';
import type { Omission } from '../imports';
import { createRecords, getSavedRecord, type ProgressOptions } from '../records/create';
import { canEditRecord, restoreRecord, updateRecord } from '../records/edit';
import type { StoredFile, VaultRecord } from '../records/record';
import type { Session } from '../session';
import { type ArchivedRecord, listArchivedFiles } from './format';
import { type ArchiveInput, type OpenedArchive, parseRecordLine, readArchive } from './read-archive';
import { mapRestoredIds } from './restored-ids';
import {
  getFollowUp,
  type RestoreChoices,
  type RestoreContext,
  type RestoredRecord,
  type RestoredVersion,
  toRestoredRecord,
} from './restored-record';
import { describeFile } from './snapshot';
import { ArchiveSummary } from './summary';

/** Bounds the parsed records that wait in memory for one save. */
const BATCH_BYTES = 256 * 1024;

export interface RestoreReport {
  restored: ArchiveSummary;
  /** Records that the vault already had. They are left unchanged. */
  duplicateCount: number;
  omissions: Omission[];
  /** What the member must set up again. */
  followUps: Omission[];
  /** Set if the restore stopped early. What was saved is kept, and another restore adds the rest. */
  error?: unknown;
}

type FilesByPath = ReadonlyMap<string, StoredFile>;

interface PendingRecord {
  archived: ArchivedRecord;
  record: RestoredRecord;
  filesByPath: FilesByPath;
}

/** A file keeps its id, by which the record's data refers to it. */
function listStoredFiles({ files }: RestoredVersion, filesByPath: FilesByPath): StoredFile[] {
  return files.flatMap(({ id, path }) => {
    const file = filesByPath.get(path);
    return file ? { ...file, id } : [];
  });
}

class RecordRestorer {
  private readonly pendingById = new Map<string, PendingRecord>();

  constructor(
    private readonly context: RestoreContext,
    private readonly archive: OpenedArchive,
    private readonly report: RestoreReport,
  ) {}

  async restoreRecords(): Promise<void> {
    let pendingByteCount = 0;
    try {
      for (const { line } of this.archive.entries) {
        await this.restoreRecord(parseRecordLine(line));
        pendingByteCount += line.length;
        if (pendingByteCount < BATCH_BYTES) continue;
        await this.savePendingRecords();
        pendingByteCount = 0;
      }
    } finally {
      await this.savePendingRecords();
    }
  }

  private async restoreRecord(archived: ArchivedRecord): Promise<void> {
    const { session } = this.context;
    const record = toRestoredRecord(this.context, archived);
    if ('reason' in record) return this.skipRecord(archived, record);
    const saved = session.records.get(record.id);
    if (saved?.id === session.memberId && saved.id !== archived.id && saved.kind === archived.kind)
      return this.mergeOwnPerson(archived, record, saved);
    if (saved) return this.skipRecord(archived);

    if (record.parentId && this.pendingById.has(record.parentId)) await this.savePendingRecords();
    if (!this.canAttachToParent(record)) {
      const reason = 'It belongs to an item that was left out, or that you can’t change.';
      return this.skipRecord(archived, { item: record.kind.getTitle(record.data), reason });
    }
    const filesByPath = await this.importFiles(archived, record);
    this.pendingById.set(record.id, { archived, record, filesByPath });
    // Files that no saved record lists would be imported again after an interruption.
    if (filesByPath.size > 0) await this.savePendingRecords();
  }

  private canAttachToParent({ kind, parentId }: RestoredRecord): boolean {
    if (!parentId) return true;
    const { session } = this.context;
    const parent = session.records.get(parentId);
    return parent?.side === kind.side && (kind.childWriters === 'creator' || canEditRecord(session, parent));
  }

  /** Without `omission`, the record counts as a duplicate. */
  private async skipRecord(archived: ArchivedRecord, omission?: Omission): Promise<void> {
    for (const file of listArchivedFiles(archived)) await this.archive.readFile(file);
    if (omission) this.report.omissions.push(omission);
    else this.report.duplicateCount++;
  }

  private async importFiles(archived: ArchivedRecord, { kind, data }: RestoredRecord): Promise<FilesByPath> {
    const filesByPath = new Map<string, StoredFile>();
    for (const file of listArchivedFiles(archived)) {
      const bytes = await this.archive.readFile(file);
      if (bytes) {
        const source = createBytesSource(file.name, file.mimeType, bytes);
        filesByPath.set(file.path, await importFile(this.context.session, source));
      } else {
        const item = describeFile(kind.getTitle(data), file.name);
        this.report.omissions.push({ item, reason: 'This file is missing from the archive.' });
      }
    }
    return filesByPath;
  }

  /** The member's person record exists since sign-up. It gains the fields that it lacks. */
  private async mergeOwnPerson(archived: ArchivedRecord, record: RestoredRecord, saved: VaultRecord): Promise<void> {
    const data = { ...record.data, ...saved.data };
    if (dequal(data, saved.data)) return this.skipRecord(archived);
    const files = listStoredFiles(record, await this.importFiles(archived, record));
    const newFiles = files.filter(({ id }) => !saved.files.some((file) => file.id === id));
    await updateRecord(this.context.session, saved, data, [...saved.files, ...newFiles]);
    this.report.restored.addRecord(archived, newFiles);
  }

  /** Edits that all start from the first revision are concurrent. The last one is the winner. */
  private async recreateConflicts({ record, filesByPath }: PendingRecord): Promise<void> {
    const { session } = this.context;
    const base = getSavedRecord(session, record.id);
    for (const version of [record, ...record.conflicts].reverse())
      await restoreRecord(session, base, { ...base, data: version.data, files: listStoredFiles(version, filesByPath) });
  }

  private async savePendingRecords(): Promise<void> {
    const { session } = this.context;
    const batch = [...this.pendingById.values()];
    this.pendingById.clear();
    const newRecords = batch.map(({ record, filesByPath }) => ({
      ...record,
      files: listStoredFiles(record, filesByPath),
    }));
    await createRecords(session, newRecords);
    for (const pending of batch) {
      if (pending.record.conflicts.length > 0) await this.recreateConflicts(pending);
      this.report.restored.addRecord(pending.archived, [...pending.filesByPath.values()]);
      const followUp = getFollowUp(this.context, pending.archived);
      if (followUp) this.report.followUps.push(followUp);
    }
  }
}

/**
 * Adds the archive's records to this family, as the member's own. It asks for the passkey if the archive has logins.
 * It rejects if nothing could be started; a later failure is in the report.
 */
export async function restoreArchive(
  session: Session,
  input: ArchiveInput,
  { selfId, sharesWithEveryone, ...progressOptions }: RestoreChoices & ProgressOptions,
): Promise<RestoreReport> {
  if (session.isFormerMember()) throw new VaultError('read-only', 'A former member cannot restore an archive');
  return readArchive(input, progressOptions, async (archive) => {
    if (archive.summary.hasLogins) await session.logins.unlock();
    // Duplicates are found among the records of this device, so it must be up to date.
    await session.sync.syncNow();
    const newIdsByArchivedId = await mapRestoredIds(session, archive.entries);
    if (selfId) newIdsByArchivedId.set(selfId, session.memberId);

    const context = { session, header: archive.header, newIdsByArchivedId, selfId, sharesWithEveryone };
    const report: RestoreReport = { restored: new ArchiveSummary(), duplicateCount: 0, omissions: [], followUps: [] };
    try {
      await new RecordRestorer(context, archive, report).restoreRecords();
      await archive.verifyRemainder();
      return report;
    } catch (error) {
      return { ...report, error };
    }
  });
}
