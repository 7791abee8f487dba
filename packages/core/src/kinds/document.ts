import * as z from 'zod';
import { titleSchema } from './fields';
import { defineKind } from './kind';

export const documentKind = defineKind({
  name: 'document',
  side: 'vault',
  schema: z.looseObject({
    title: titleSchema,
    ocrText: z.string().default(''),
    /** The record's files, in reading order. */
    pages: z.array(z.looseObject({ fileId: z.string() })),
  }),
  defaultSharing: 'private',
  getTitle: ({ title }) => title,
  getSearchText: ({ ocrText }) => ocrText,
});
