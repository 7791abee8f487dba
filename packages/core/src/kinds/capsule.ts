import { idSchema, MINUTE_MS, timeSchema } from '@vault/protocol';
import * as z from 'zod';
import { originalAuthorIdSchema, titleSchema } from './fields';
import { defineKind } from './kind';

export const MAX_VOICE_NOTE_MS = 5 * MINUTE_MS;
export const MAX_VOICE_NOTE_COUNT = 20;
export const MAX_CAPSULE_PHOTO_COUNT = 30;

/** The record is private, with one dated hold for each recipient. */
export const capsuleKind = defineKind({
  name: 'capsule',
  side: 'vault',
  schema: z.looseObject({
    title: titleSchema,
    letter: z.string(),
    recipientIds: z.array(idSchema),
    unlockAt: timeSchema,
    voiceNotes: z
      .array(z.looseObject({ fileId: z.string(), durationMs: z.int().min(0).max(MAX_VOICE_NOTE_MS) }))
      .max(MAX_VOICE_NOTE_COUNT),
    photos: z.array(z.looseObject({ fileId: z.string() })).max(MAX_CAPSULE_PHOTO_COUNT),
    originalAuthorId: originalAuthorIdSchema,
  }),
  defaultSharing: 'private',
  getTitle: ({ title }) => title,
  getSearchText: ({ letter }) => letter,
});
