import * as z from 'zod';
import { errorResponseSchema } from '../errors';
import { LIMITS } from '../limits';
import { notificationScheduleSchema } from '../notifications/schedule';
import { bytes32Schema, idSchema, signedSchema, timeSchema } from '../primitives';
import { contentCiphertextSchema, wrapSchema } from '../records/formats';
import { defineRoute, emptySchema } from '../route';
import { cursorSchema } from './pull';

const pushedRevisionSchema = z.object({
  signed: signedSchema,
  /** Null in a tombstone, and in a restored revision that the device never could read. */
  ciphertext: contentCiphertextSchema.nullable(),
  wraps: z.array(wrapSchema).max(LIMITS.activeMembers),
  /** Read only by the restore route, which keeps the original time of arrival. */
  receivedAt: timeSchema.optional(),
});
export type PushedRevision = z.infer<typeof pushedRevisionSchema>;

/** The queued changes to one record. The server applies all of them or none. */
export const recordWriteSchema = z.object({
  recordId: idSchema,
  parentId: idSchema.nullable(),
  grants: z.array(signedSchema),
  revisions: z.array(pushedRevisionSchema),
  schedule: notificationScheduleSchema.nullable(),
});
export type RecordWrite = z.infer<typeof recordWriteSchema>;

const writeBatchSchema = z.object({
  /** The sealed pair keys that the request's wraps refer to. */
  pairKeys: z.array(signedSchema).max(LIMITS.wrapsPerPush),
  writes: z.array(recordWriteSchema).max(LIMITS.writesPerPush),
});
export type WriteBatch = z.infer<typeof writeBatchSchema>;

const rejectionSchema = errorResponseSchema.extend({ recordId: idSchema });
export type Rejection = z.infer<typeof rejectionSchema>;
const writeResultSchema = z.object({ rejections: z.array(rejectionSchema) });

/** Rejects every write unless `logHead` is the latest, so nothing is wrapped for a key that was just retired. */
export const pushRoute = defineRoute({
  path: '/api/sync/push',
  auth: 'session',
  request: writeBatchSchema.extend({ logHead: bytes32Schema }),
  response: writeResultSchema,
});

/** The push of a device that has wiped its keys. The server defers what it cannot apply to the member's other devices. */
export const pushAfterSignOutRoute = defineRoute({
  path: '/api/sync/push-after-sign-out',
  auth: 'ticket',
  request: writeBatchSchema,
  response: emptySchema,
});

export const deleteDeferredWritesRoute = defineRoute({
  path: '/api/sync/deferred-writes/delete',
  auth: 'session',
  request: z.object({ ids: z.array(idSchema).max(LIMITS.writesPerPush) }),
  response: emptySchema,
});

const addedWrapSchema = wrapSchema.extend({ revisionHash: bytes32Schema });
export type AddedWrap = z.infer<typeof addedWrapSchema>;

export const addWrapsRoute = defineRoute({
  path: '/api/sync/wraps',
  auth: 'session',
  request: z.object({
    pairKeys: writeBatchSchema.shape.pairKeys,
    wraps: z.array(addedWrapSchema).max(LIMITS.wrapsPerPush),
  }),
  response: emptySchema,
});

/** Anonymous, because a restored database may have lost the device. `backup` authenticates the caller. */
export const restoreAccountRoute = defineRoute({
  path: '/api/restore/account',
  auth: 'none',
  maxRequestBytes: LIMITS.requestBytes,
  request: z.object({
    backup: z.string(),
    cursor: cursorSchema,
    logEntries: z.array(signedSchema).max(LIMITS.logEntries),
  }),
  response: emptySchema,
});
export type RestoreRequest = z.infer<typeof restoreAccountRoute.request>;

export const restoreRecordsRoute = defineRoute({
  path: '/api/restore/records',
  auth: 'session',
  request: writeBatchSchema,
  response: writeResultSchema,
});
