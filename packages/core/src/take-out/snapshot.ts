import type { Side } from '@vault/protocol';
import { getOrCreate } from '../collections';
import { getFamilyName, getPerson } from '../family/people';
import type { Omission } from '../imports';
import { deviceKind } from '../kinds/device';
import { familyProfileKind } from '../kinds/family-profile';
import type { Kind } from '../kinds/kind';
import { KINDS } from '../kinds/registry';
import { rehearsalNoteKind } from '../kinds/rehearsal-note';
import { unopenedKind } from '../kinds/unopened';
import type { RecordVersion, StoredFile, VaultRecord } from '../records/record';
import type { Session } from '../session';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  type ArchivedFile,
  type ArchivedRecord,
  type ArchivedVersion,
  type ArchiveHeader,
} from './format';
import { OPEN_FORMATS } from './open-formats';
import { formatDirectoryPath, formatFileName } from './paths';
import { ArchiveSummary } from './summary';

/** These describe the account, not the family's belongings. The family's name is in the header. */
const UNARCHIVED_KINDS: readonly Kind[] = [deviceKind, familyProfileKind, rehearsalNoteKind];

const UNOPENED_REASONS = {
  held: 'Sealed in a time capsule or legacy plan that hasn’t opened for you.',
  'key-missing': 'Waiting for another family member to open the app.',
  unsupported: 'Made by a newer version of the app. Update it first.',
} as const;

/** Everything of an archive but the bytes of its files. It stays valid after the logins lock again. */
export interface VaultSnapshot {
  header: ArchiveHeader;
  records: ArchivedRecord[];
  /** By path, in the order of `records`. `description` names the file to the member. */
  files: Map<string, { file: StoredFile; description: string }>;
  openFiles: { path: string; description: string; text: string }[];
  summary: ArchiveSummary;
  omissions: Omission[];
}

export function describeFile(recordTitle: string, fileName: string): string {
  return `${recordTitle}: ${fileName}`;
}

/** Logins come first, so that a restore saves them before they lock. Children follow all parents. */
export function listArchivedKinds(): Kind[] {
  const getRank = ({ side, childWriters }: Kind) => (childWriters ? 2 : side === 'logins' ? 0 : 1);
  return KINDS.filter((kind) => !UNARCHIVED_KINDS.includes(kind)).sort((a, b) => getRank(a) - getRank(b));
}

/** Adds the record's files to `files`. */
function archiveRecord(
  record: VaultRecord,
  title: string,
  directory: string,
  files: VaultSnapshot['files'],
): ArchivedRecord {
  const pathsByBlobId = new Map<string, string>();
  function archiveFile(file: StoredFile): ArchivedFile {
    const { id, name, mimeType, size, blobId } = file;
    const path = getOrCreate(pathsByBlobId, blobId, () => `${directory}/${formatFileName(pathsByBlobId.size, name)}`);
    files.set(path, { file, description: describeFile(title, name) });
    return { id, name, mimeType, size, path };
  }
  function archiveVersion({ authorId, updatedAt, data, ...version }: RecordVersion): ArchivedVersion {
    return { authorId, updatedAt, data: { ...data }, files: version.files.map(archiveFile) };
  }
  const { id, kind, parentId, ownerId, createdAt, sharing, conflicts = [] } = record;
  return {
    id,
    kind,
    parentId,
    ownerId,
    createdAt,
    sharing,
    ...archiveVersion(record),
    conflicts: conflicts.map(archiveVersion),
  };
}

function archiveRecords(
  session: Session,
  kinds: readonly Kind[],
): Pick<VaultSnapshot, 'records' | 'files' | 'summary'> {
  const records: ArchivedRecord[] = [];
  const files: VaultSnapshot['files'] = new Map();
  const summary = new ArchiveSummary();
  let directoryIndex = 0;
  for (const kind of kinds) {
    for (const record of session.records.list(kind)) {
      const title = kind.getTitle(record.data);
      const previousFileCount = files.size;
      const archived = archiveRecord(record, title, formatDirectoryPath(directoryIndex, title), files);
      if (files.size > previousFileCount) directoryIndex++;
      records.push(archived);
      summary.addRecord(archived);
    }
  }
  return { records, files, summary };
}

function createHeader(session: Session, recordCount: number): ArchiveHeader {
  const family = session.family.getValue();
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt: Math.round(session.ports.clock.getTime()),
    familyId: family.id,
    familyName: getFamilyName(session),
    exporterId: session.memberId,
    members: family.members.map(({ id, departedAt }) => ({
      id,
      name: getPerson(session, id).name,
      hasLeft: departedAt !== undefined,
    })),
    recordCount,
  };
}

function listUnopenedOmissions(session: Session, sides: readonly Side[]): Omission[] {
  const unopened = session.records.list(unopenedKind).filter(({ side }) => sides.includes(side));
  const groups = [
    ...Object.entries(UNOPENED_REASONS).map(([code, reason]) => ({
      count: unopened.filter(({ data }) => data.reason === code).length,
      reason,
    })),
    {
      count: session.sync.status.getValue().rejectedCount,
      reason: 'The server sent a version that didn’t come from your family. That version was refused.',
    },
  ];
  return groups
    .filter(({ count }) => count > 0)
    .map(({ count, reason }) => ({ item: count === 1 ? '1 item' : `${count} items`, reason }));
}

/** With `includesLogins` it asks for a fresh passkey confirmation. Without, it also works offline. */
export async function createSnapshot(
  session: Session,
  { includesLogins }: { includesLogins: boolean },
): Promise<VaultSnapshot> {
  const omissions: Omission[] = [];
  if (includesLogins) await session.logins.unlock();
  else omissions.push({ item: 'Logins', reason: 'You chose to leave them out.' });
  await session.sync.syncNow().catch(() => {
    omissions.push({ item: 'Recent changes from other devices', reason: 'This device couldn’t sync first.' });
  });

  const sides: Side[] = includesLogins ? ['vault', 'logins'] : ['vault'];
  // Throws if a side has locked during the sync, when its records would be missing without notice.
  for (const side of sides) session.getKeyring(side);
  const kinds = listArchivedKinds().filter(
    (kind) => sides.includes(kind.side) && session.records.list(kind).length > 0,
  );
  const contents = archiveRecords(session, kinds);
  omissions.push(...listUnopenedOmissions(session, sides));
  const formats = OPEN_FORMATS.filter((format) => format.kinds.some((kind) => kinds.includes(kind)));
  return {
    ...contents,
    header: createHeader(session, contents.records.length),
    omissions,
    openFiles: await Promise.all(
      formats.map(async ({ path, description, exportText }) => ({
        path,
        description,
        text: await exportText(session),
      })),
    ),
  };
}
