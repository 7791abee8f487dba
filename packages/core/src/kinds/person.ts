import * as z from 'zod';
import { createRequiredText } from './fields';
import { defineKind } from './kind';

export const personNameSchema = createRequiredText('Enter a name', 200);

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export const partialDateSchema = z.string().regex(/^\d{4}(-\d{2}){0,2}$/);

export const personKind = defineKind({
  name: 'person',
  side: 'vault',
  schema: z.looseObject({
    name: personNameSchema,
    /** False for a relative who appears only in the family tree. */
    isInHousehold: z.boolean().default(true),
    birthDate: partialDateSchema.optional(),
  }),
  defaultSharing: 'everyone',
  getTitle: ({ name }) => name,
  getSearchText: () => '',
  getDates: ({ name, birthDate, isInHousehold }) =>
    isInHousehold && birthDate?.length === 10
      ? [{ label: `${name}’s birthday`, date: birthDate, repeat: 'yearly' }]
      : [],
});
