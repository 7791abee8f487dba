import { type Bytes, type ByteSource, decodeUtf8 } from '@vault/crypto';
import type * as z from 'zod';
import { assertNotAborted, InputError } from '../errors';
import { parseJson } from '../imports';
import type { ProgressOptions } from '../records/create';
import { decryptAge } from './age';
import {
  ARCHIVE_LIMITS,
  ARCHIVE_VERSION,
  type ArchivedFile,
  type ArchivedRecord,
  type ArchiveHeader,
  assertArchiveLimit,
  createDamagedArchiveError,
  createUnknownFormatError,
  formatSchema,
  headerSchema,
  RECORDS_PATH,
  recordSchema,
} from './format';
import { normalizePassphrase } from './passphrase';
import { ArchiveSummary } from './summary';
import { ZipReader } from './zip-reader';

export interface ArchiveInput {
  source: ByteSource;
  /** As the member typed it. */
  passphrase: string;
}

export interface ArchivePreview {
  header: ArchiveHeader;
  summary: ArchiveSummary;
}

export interface RecordEntry {
  id: string;
  parentId: string | null;
  /** Kept as bytes until it is used, since parsed JSON can take 20 times the memory. */
  line: Bytes;
}

export interface OpenedArchive extends ArchivePreview {
  entries: RecordEntry[];
  /** Call it for every file of every record, in order. Resolves to undefined for a file that the export skipped. */
  readFile(file: ArchivedFile): Promise<Bytes | undefined>;
  /** Rejects if the rest of the archive is damaged or truncated. */
  verifyRemainder(): Promise<void>;
}

function parseLine<Value>(schema: z.ZodType<Value>, line: Bytes): Value {
  const result = schema.safeParse(parseJson(decodeUtf8(line)));
  if (!result.success) throw createDamagedArchiveError();
  return result.data;
}

export function parseRecordLine(line: Bytes): ArchivedRecord {
  return parseLine(recordSchema, line);
}

async function readHeader(zip: ZipReader): Promise<ArchiveHeader> {
  if ((await zip.readEntryStart()) !== RECORDS_PATH) throw createUnknownFormatError();
  const line = await zip.readLine(ARCHIVE_LIMITS.lineBytes);
  if (parseLine(formatSchema, line).version > ARCHIVE_VERSION)
    throw new InputError('This archive was made by a newer version of the app. Update the app, then try again.');
  const header = parseLine(headerSchema, line);
  assertArchiveLimit(header.recordCount, ARCHIVE_LIMITS.recordCount);
  return header;
}

async function readRecordEntries(zip: ZipReader, recordCount: number) {
  const entries: RecordEntry[] = [];
  const summary = new ArchiveSummary();
  const parentIdsById = new Map<string, string | null>();
  let byteCount = 0;
  while (entries.length < recordCount) {
    const line = await zip.readLine(ARCHIVE_LIMITS.lineBytes);
    byteCount += line.length;
    assertArchiveLimit(byteCount, ARCHIVE_LIMITS.recordsFileBytes);
    const record = parseRecordLine(line);
    const { id, parentId } = record;
    const followsItsParent = parentId === null || parentIdsById.get(parentId) === null;
    if (parentIdsById.has(id) || !followsItsParent) throw createDamagedArchiveError();
    parentIdsById.set(id, parentId);
    entries.push({ id, parentId, line });
    summary.addRecord(record);
  }
  await zip.readEntryEnd();
  return { entries, summary };
}

/** Reads and validates records.jsonl, then lets `consume` read the files. Bad input rejects with an `InputError`. */
export async function readArchive<Result>(
  { source, passphrase }: ArchiveInput,
  { onProgress, signal }: ProgressOptions,
  consume: (archive: OpenedArchive) => Result | Promise<Result>,
): Promise<Result> {
  const chunks = decryptAge(source, normalizePassphrase(passphrase));
  let readByteCount = 0;
  const zip = new ZipReader(chunks, (byteCount) => {
    assertNotAborted(signal);
    readByteCount += byteCount;
    onProgress?.(readByteCount / source.size);
  });
  try {
    const header = await readHeader(zip);
    const { entries, summary } = await readRecordEntries(zip, header.recordCount);
    let nextPath = await zip.readEntryStart();
    async function readFile({ path, size }: ArchivedFile): Promise<Bytes | undefined> {
      if (path !== nextPath) return undefined;
      const bytes = await zip.readBytes(size);
      await zip.readEntryEnd();
      nextPath = await zip.readEntryStart();
      return bytes;
    }
    return await consume({ header, summary, entries, readFile, verifyRemainder: () => zip.skipToEnd() });
  } finally {
    await chunks.return();
  }
}

/** Reads only the start of the archive. */
export function previewArchive(input: ArchiveInput): Promise<ArchivePreview> {
  return readArchive(input, {}, ({ header, summary }) => ({ header, summary }));
}
