import * as z from 'zod';
import { eventTimeSchema } from './event';
import { originalAuthorIdSchema } from './fields';
import { defineKind } from './kind';

/** Its creator's answer for one occurrence of the parent event. */
export const eventReplyKind = defineKind({
  name: 'event-reply',
  side: 'vault',
  schema: z.looseObject({
    originalStart: eventTimeSchema,
    isGoing: z.boolean(),
    originalAuthorId: originalAuthorIdSchema,
  }),
  defaultSharing: 'everyone',
  childWriters: 'creator',
  hasNoConflictCopies: true,
  getTitle: ({ isGoing }) => (isGoing ? 'Going' : 'Not going'),
});
