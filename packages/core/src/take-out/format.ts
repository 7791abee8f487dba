// The contents of records.jsonl. This is a stored format, described in docs/take-out.md: add optional fields only.
import { idSchema, LIMITS, timeSchema } from '@vault/protocol';
import * as z from 'zod';
import { InputError } from '../errors';

export const ARCHIVE_FORMAT = 'family-vault-archive';
export const ARCHIVE_VERSION = 1;
export const RECORDS_PATH = 'records.jsonl';

const MIB = 1024 * 1024;

/** Checked when an archive is read. */
export const ARCHIVE_LIMITS = {
  recordCount: 200_000,
  lineBytes: 4 * MIB,
  recordsFileBytes: 256 * MIB,
  /** scrypt then needs 64 MiB. */
  scryptWorkFactor: 16,
} as const;

export const formatSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().min(1) });

export const headerSchema = formatSchema.extend({
  exportedAt: timeSchema,
  familyId: idSchema,
  familyName: z.string().max(1_000),
  exporterId: idSchema,
  members: z
    .array(z.object({ id: idSchema, name: z.string().max(1_000), hasLeft: z.boolean() }))
    .max(LIMITS.logEntries),
  recordCount: z.int().min(0),
});
export type ArchiveHeader = z.infer<typeof headerSchema>;

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.int().min(0).max(LIMITS.fileBytes),
  path: z.string(),
});
export type ArchivedFile = z.infer<typeof fileSchema>;

const versionSchema = z.object({
  authorId: idSchema,
  updatedAt: timeSchema,
  data: z.looseObject({}),
  files: z.array(fileSchema).max(LIMITS.filesPerRecord),
});
export type ArchivedVersion = z.infer<typeof versionSchema>;

export const recordSchema = versionSchema.extend({
  id: idSchema,
  kind: z.string().max(100),
  parentId: idSchema.nullable(),
  ownerId: idSchema,
  createdAt: timeSchema,
  sharing: z.looseObject({ everyone: z.enum(['view', 'edit']).nullable() }),
  conflicts: z.array(versionSchema).max(LIMITS.parentsPerRevision),
});
export type ArchivedRecord = z.infer<typeof recordSchema>;

/** In the order of the ZIP entries. A file that several versions share is listed once. */
export function listArchivedFiles(record: ArchivedRecord): ArchivedFile[] {
  const files = [record, ...record.conflicts].flatMap((version) => version.files);
  return [...new Map(files.map((file) => [file.path, file])).values()];
}

export function createDamagedArchiveError(cause?: unknown): InputError {
  return new InputError('This archive is damaged or incomplete. Try another copy of it.', { cause });
}

export function createUnknownFormatError(): InputError {
  return new InputError('This isn’t an archive from Take everything out. Choose the file that ends in .zip.age.');
}

export function assertArchiveLimit(value: number, limit: number): void {
  if (value > limit) throw new InputError('This archive holds more than can be brought in.');
}
