import * as z from 'zod';
import { vaultEnvelopeSchema } from '../accounts/routes';
import { LIMITS } from '../limits';
import {
  bytes32Schema,
  createBase64Schema,
  idSchema,
  indexSchema,
  sideSchema,
  signedSchema,
  timeSchema,
} from '../primitives';
import { contentCiphertextSchema, wrapSchema } from '../records/formats';
import { defineRoute } from '../route';

/** A position in a family's changes. A restored database reuses numbers, so `token` identifies the change. */
export const cursorSchema = z.object({ changeNumber: indexSchema, token: createBase64Schema(128) });
export type Cursor = z.infer<typeof cursorSchema>;

const pagePositionSchema = z.object({ changeNumber: indexSchema, recordId: idSchema });
export type PagePosition = z.infer<typeof pagePositionSchema>;

const pulledRevisionSchema = z.object({
  signed: signedSchema,
  receivedAt: timeSchema,
  /** Null when the member has no wrap for this revision, or when the wrap is under a hold. */
  content: z.object({ ciphertext: contentCiphertextSchema, wrap: wrapSchema }).nullable(),
});
export type PulledRevision = z.infer<typeof pulledRevisionSchema>;

export const pulledRecordSchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  access: z.enum(['readable', 'held', 'revoked']),
  grants: z.array(signedSchema),
  revisions: z.array(pulledRevisionSchema),
});
export type PulledRecord = z.infer<typeof pulledRecordSchema>;

const missingWrapSchema = z.object({ recordId: idSchema, revisionHash: bytes32Schema, recipientId: idSchema });
export type MissingWrap = z.infer<typeof missingWrapSchema>;

export const pullRoute = defineRoute({
  path: '/api/sync/pull',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({
    /** The change number of the last completed pull. It stays the same for every page of this pull. */
    since: indexSchema,
    /** The cursor of the last page received; the server fails with `server-restored` if it does not know it. */
    cursor: cursorSchema.nullable(),
    after: pagePositionSchema.nullable(),
    logLength: indexSchema,
    /** The sides whose keys the device holds now, and for which it can add missing wraps. */
    unlockedSides: z.array(sideSchema).max(2),
    /** Records that failed verification earlier; the server sends them whole. */
    refetchIds: z.array(idSchema).max(LIMITS.refetchesPerPull),
  }),
  response: z.object({
    serverTime: timeSchema,
    cursor: cursorSchema,
    /** Null on the last page. */
    next: pagePositionSchema.nullable(),
    logHead: bytes32Schema,
    logEntries: z.array(signedSchema),
    /** Sent when the member's credentials or devices changed. Only the server can decrypt `backup`. */
    account: z.object({ envelopes: z.array(vaultEnvelopeSchema), backup: z.string() }).nullable(),
    renewedSessionToken: z.string().nullable(),
    pairKeys: z.array(signedSchema),
    /** Parents precede their children. The client parses each item alone, so one malformed item blocks no other. */
    records: z.array(z.looseObject({ id: idSchema })),
    missingWraps: z.array(missingWrapSchema),
    /** Writes that a signed-out device of this member left, and that need a key before they can be applied. */
    deferredWrites: z.array(z.object({ id: idSchema, write: z.unknown() })),
  }),
});

/** A WebSocket. The client sends its session token; every message from the server means "pull now". */
export const CHANGES_SOCKET_PATH = '/api/sync/changes';
