import { LIMITS } from '@vault/protocol';
import * as z from 'zod';
import { createRequiredText, originalAuthorIdSchema } from './fields';
import { defineKind } from './kind';

const TITLE_LENGTH = 80;

const postSchema = z.looseObject({
  text: createRequiredText('Write something first', 4_000),
  /** The members whom `text` names after an @. */
  taggedIds: z.array(z.string()).max(LIMITS.activeMembers).default([]),
  /** The time of the latest post that the author had seen. It keeps a reply in order when a clock is slow. */
  previousTime: z.number().default(0),
  originalAuthorId: originalAuthorIdSchema,
});

/** A message or a comment. */
export type Post = z.output<typeof postSchema>;

/** The family thread is the list of all messages. It has no record of its own, so it cannot be started twice. */
export const messageKind = defineKind({
  name: 'message',
  side: 'vault',
  schema: postSchema,
  defaultSharing: 'everyone',
  hasNoConflictCopies: true,
  getTitle: ({ text }) => [...text.replace(/\s+/g, ' ')].slice(0, TITLE_LENGTH).join(''),
  getSearchText: ({ text }) => text,
  getTaggedPersonIds: ({ taggedIds }) => taggedIds,
});

export const commentKind = defineKind({ ...messageKind, name: 'comment', childWriters: 'creator' });
