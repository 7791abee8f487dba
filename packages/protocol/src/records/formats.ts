import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  bytes32Schema,
  createBase64Schema,
  idSchema,
  indexSchema,
  sealedKeySchema,
  type Side,
  sideSchema,
  timeSchema,
} from '../primitives';

const attributionSchema = z.strictObject({
  version: z.literal(1),
  familyId: idSchema,
  recordId: idSchema,
  side: sideSchema,
  authorId: idSchema,
  /** The generation of the author's key that made the signature. */
  generation: indexSchema,
  logHead: bytes32Schema,
});
export type Attribution = z.infer<typeof attributionSchema>;

const accessSchema = z.enum(['view', 'edit']);
export type Access = z.infer<typeof accessSchema>;

/** The server withholds `memberId`'s wraps until `releaseAt` or, when that is null, until hold `id` is released. */
const holdSchema = z.strictObject({ id: idSchema, memberId: idSchema, releaseAt: timeSchema.nullable() });
export type Hold = z.infer<typeof holdSchema>;

const sharingSchema = z.strictObject({
  /** Covers later members too. */
  everyone: accessSchema.nullable(),
  members: z.record(idSchema, accessSchema),
  holds: z.array(holdSchema).max(4 * LIMITS.activeMembers),
});
export type Sharing = z.infer<typeof sharingSchema>;

/** The author of a record's latest grant is the record's owner. */
export const grantSchema = attributionSchema.extend({
  index: indexSchema,
  previousHash: bytes32Schema.nullable(),
  sharing: sharingSchema,
  /** Revisions signed by retired keys that the owner has accepted; a new recipient accepts no others. */
  endorsedHashes: z.array(bytes32Schema),
});
export type Grant = z.infer<typeof grantSchema>;

export const revisionSchema = attributionSchema.extend({
  /** The record whose grant a child record follows. */
  parentRecordId: idSchema.nullable(),
  creatorId: idSchema,
  parentHashes: z.array(bytes32Schema).max(LIMITS.parentsPerRevision),
  grantHash: bytes32Schema,
  time: timeSchema,
  /** Null in a tombstone, which replaces every other revision of a purged record. */
  contentHash: bytes32Schema.nullable(),
  blobIds: z.array(idSchema).max(LIMITS.filesPerRecord),
});
export type Revision = z.infer<typeof revisionSchema>;

export const contentCiphertextSchema = createBase64Schema(1.5 * LIMITS.contentBytes);

const pairFields = {
  senderId: idSchema,
  senderGeneration: indexSchema,
  recipientId: idSchema,
  recipientGeneration: indexSchema,
};

/** A revision key, encrypted under a pair key. */
export const wrapSchema = z.object({ ...pairFields, ciphertext: createBase64Schema(128) });
export type Wrap = z.infer<typeof wrapSchema>;

export const sealedPairKeySchema = z.strictObject({
  version: z.literal(1),
  familyId: idSchema,
  side: sideSchema,
  ...pairFields,
  sealed: sealedKeySchema,
});
export type SealedPairKey = z.infer<typeof sealedPairKeySchema>;

export function formatPairId(pair: Omit<Wrap, 'ciphertext'>, side: Side): string {
  return [side, pair.senderId, pair.senderGeneration, pair.recipientId, pair.recipientGeneration].join('/');
}
