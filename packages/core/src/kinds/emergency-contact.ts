import * as z from 'zod';
import { defineKind } from './kind';
import { personNameSchema } from './person';

const MAX_CONTACT_VALUE_COUNT = 20;

export const emergencyContactKind = defineKind({
  name: 'emergency-contact',
  side: 'vault',
  schema: z.looseObject({
    name: personNameSchema,
    /** For example "Neighbour" or "Family doctor". */
    role: z.string().default(''),
    /** The first is the one to call. */
    phones: z
      .array(z.looseObject({ label: z.string(), number: z.string() }))
      .max(MAX_CONTACT_VALUE_COUNT, `Keep at most ${MAX_CONTACT_VALUE_COUNT} phone numbers`),
    emails: z
      .array(z.string())
      .max(MAX_CONTACT_VALUE_COUNT, `Keep at most ${MAX_CONTACT_VALUE_COUNT} email addresses`)
      .default([]),
    address: z.string().default(''),
    notes: z.string().default(''),
  }),
  defaultSharing: 'everyone',
  getTitle: ({ name }) => name,
  getSearchText: ({ role, phones, emails, address, notes }) =>
    [role, ...phones.map(({ number }) => number), ...emails, address, notes].join('\n'),
});
