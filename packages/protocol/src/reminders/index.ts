import * as z from 'zod';
import { LIMITS } from '../limits';
import { remindersSchema } from '../notifications/schedule';
import { bytes32Schema, idSchema } from '../primitives';
import { defineRoute } from '../route';
import { cursorSchema } from '../sync/pull';

const recordRemindersSchema = z.object({ recordId: idSchema, reminders: remindersSchema });
export type RecordReminders = z.infer<typeof recordRemindersSchema>;

/** Replaces due times without a new revision. Records that the caller may not edit are ignored. */
export const replaceRemindersRoute = defineRoute({
  path: '/api/reminders/replace',
  auth: 'session',
  request: z.object({
    /** The completed pull and the log from which the due times were computed. */
    cursor: cursorSchema,
    logHead: bytes32Schema,
    records: z
      .array(recordRemindersSchema)
      .max(LIMITS.writesPerPush)
      .refine(
        (records) => new Set(records.map(({ recordId }) => recordId)).size === records.length,
        'Duplicate recordId',
      ),
  }),
  /** The records that were left as they are, because they or their children changed after `cursor`. */
  response: z.object({ staleIds: z.array(idSchema).max(LIMITS.writesPerPush) }),
});
