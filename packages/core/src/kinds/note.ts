import * as z from 'zod';
import { titleSchema } from './fields';
import { defineKind } from './kind';

export const noteKind = defineKind({
  name: 'note',
  side: 'vault',
  schema: z.looseObject({ title: titleSchema, text: z.string() }),
  defaultSharing: 'private',
  getTitle: ({ title }) => title,
  getSearchText: ({ text }) => text,
});
