import { timeSchema } from '@vault/protocol';
import * as z from 'zod';
import { eventTimeSchema } from './event';
import { defineKind } from './kind';

/** Whether one occurrence of the parent reminder is done or snoozed, for everyone who can see it. */
export const reminderStateKind = defineKind({
  name: 'reminder-state',
  side: 'vault',
  schema: z.looseObject({ originalStart: eventTimeSchema, isDone: z.boolean(), snoozedUntil: timeSchema.optional() }),
  defaultSharing: 'everyone',
  childWriters: 'editors',
  hasNoConflictCopies: true,
  getTitle: ({ isDone }) => (isDone ? 'Done' : 'Not done'),
});
