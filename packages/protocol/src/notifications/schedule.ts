import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, timeSchema } from '../primitives';

const memberIdsSchema = z.array(idSchema).max(LIMITS.activeMembers);

export const MAX_REMINDERS_PER_RECORD = 2_000;

export const remindersSchema = z
  .array(z.object({ dueAt: timeSchema, memberIds: memberIdsSchema }))
  .max(MAX_REMINDERS_PER_RECORD);
export type Reminder = z.infer<typeof remindersSchema>[number];

/** All that the server learns about a record's notifications. It is uploaded with the revision. */
export const notificationScheduleSchema = z.object({
  /** Replaces the record's unsent reminders. */
  reminders: remindersSchema,
  /** Members who are tagged by this write and were not tagged before it. */
  taggedMemberIds: memberIdsSchema,
});
export type NotificationSchedule = z.infer<typeof notificationScheduleSchema>;
