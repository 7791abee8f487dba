import * as z from 'zod';
import { createRequiredText } from './fields';
import { defineKind } from './kind';

export const MAX_PERSON_NAME_LENGTH = 200;
export const MAX_PARENT_COUNT = 12;
export const MAX_PARTNER_COUNT = 50;

export const personNameSchema = createRequiredText('Enter a name', MAX_PERSON_NAME_LENGTH);

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export const partialDateSchema = z.string().regex(/^\d{4}(-\d{2}){0,2}$/);

export function isFullDate(partialDate: string): boolean {
  return partialDate.length === 'YYYY-MM-DD'.length;
}

export const dateQualifierSchema = z.enum(['about', 'before', 'after']);
export type DateQualifier = z.infer<typeof dateQualifierSchema>;

export const sexSchema = z.enum(['female', 'male', 'other']);

export const parentLinkSchema = z.looseObject({
  personId: z.string(),
  type: z.enum(['birth', 'adoptive', 'step', 'foster']),
});
export type ParentLink = z.infer<typeof parentLinkSchema>;

/** One marriage or partnership. A couple who married twice have two. */
export const partnerLinkSchema = z.looseObject({
  personId: z.string(),
  status: z.enum(['married', 'partners', 'divorced', 'separated']),
  startDate: partialDateSchema.optional(),
  startQualifier: dateQualifierSchema.optional(),
  endDate: partialDateSchema.optional(),
  endQualifier: dateQualifierSchema.optional(),
});
export type PartnerLink = z.infer<typeof partnerLinkSchema>;

export const personKind = defineKind({
  name: 'person',
  side: 'vault',
  schema: z.looseObject({
    name: personNameSchema,
    /** False for a relative who appears only in the family tree. */
    isInHousehold: z.boolean().default(true),
    /** The part of `name` that GEDCOM marks with slashes. */
    surname: z.string().optional(),
    /** The person's id in the GEDCOM file that they came from. */
    gedcomId: z.string().optional(),
    sex: sexSchema.optional(),
    birthDate: partialDateSchema.optional(),
    birthQualifier: dateQualifierSchema.optional(),
    birthPlace: z.string().optional(),
    isDeceased: z.boolean().optional(),
    deathDate: partialDateSchema.optional(),
    deathQualifier: dateQualifierSchema.optional(),
    deathPlace: z.string().optional(),
    notes: z.string().optional(),
    photoFileId: z.string().optional(),
    parents: z
      .array(parentLinkSchema)
      .max(MAX_PARENT_COUNT, `A person can have at most ${MAX_PARENT_COUNT} parents`)
      .optional(),
    /** A link is stored on either one of the two partners. */
    partners: z
      .array(partnerLinkSchema)
      .max(MAX_PARTNER_COUNT, `A person can have at most ${MAX_PARTNER_COUNT} partners`)
      .optional(),
  }),
  defaultSharing: 'everyone',
  getTitle: ({ name }) => name,
  getSearchText: ({ birthPlace, deathPlace, notes }) => [birthPlace, deathPlace, notes].filter(Boolean).join('\n'),
  getDates: ({ name, birthDate = '', isInHousehold, isDeceased }) =>
    isInHousehold && !isDeceased && isFullDate(birthDate)
      ? [{ label: `${name}’s birthday`, date: birthDate, repeat: 'yearly' }]
      : [],
});
