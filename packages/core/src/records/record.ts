import { bytes32Schema, idSchema, LIMITS, type RecordIdentity, type Sharing } from '@vault/protocol';
import * as z from 'zod';

const storedFileSchema = z.looseObject({
  /** What the record's data refers to. It stays the same when the file is re-encrypted into a new blob. */
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  version: z.literal(1),
  blobId: idSchema,
  key: bytes32Schema,
  size: z.int().min(0).max(LIMITS.fileBytes),
  chunkHashes: z.array(bytes32Schema).min(1).max(LIMITS.chunksPerFile),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** The plaintext of a revision. */
export const contentSchema: z.ZodType<Content> = z.looseObject({
  kind: z.string(),
  data: z.looseObject({}),
  files: z.array(storedFileSchema),
  isDeleted: z.literal(true).optional(),
  copyOf: bytes32Schema.optional(),
});

export interface Content {
  kind: string;
  data: object;
  files: StoredFile[];
  isDeleted?: true;
  /** Set in a revision that only re-encrypts, or adds recognized text to, the revision with this hash. */
  copyOf?: string;
}

/** One opened revision. */
export interface RecordVersion<Data extends object = object> {
  revisionHash: string;
  authorId: string;
  updatedAt: number;
  data: Data;
  files: StoredFile[];
  /** The later of the deletion's signed time and its time of arrival. Absent unless this version is in the trash. */
  deletedAt?: number;
}

/** An opened record: its winning version, with the concurrent ones beside it. Treat it as immutable. */
export interface VaultRecord<Data extends object = object> extends RecordIdentity, RecordVersion<Data> {
  kind: string;
  ownerId: string;
  sharing: Sharing;
  createdAt: number;
  /** Absent when there is no conflict. */
  conflicts?: RecordVersion<Data>[];
  /** Concurrent revisions that lost without a conflict copy. The next edit supersedes them too. */
  hiddenHashes?: string[];
}
