import * as z from 'zod';
import { parentLinkSchema, type PartnerLink, partnerLinkSchema, personNameSchema, sexSchema } from '../kinds/person';
import { hasPartnershipEnded } from './descriptions';
import { type FamilyGraph, getRelatives, type PersonData, type Relatives } from './graph';
import { dateInputSchema, isCertainlyBefore, toDateInput } from './partial-date';

export type Relation = 'parent' | 'partner' | 'child' | 'sibling';

const personIdSchema = z.string().min(1, 'Choose a person');
const parentInputSchema = parentLinkSchema.extend({ personId: personIdSchema });

const partnerInputSchema = z
  .object({
    personId: personIdSchema,
    status: partnerLinkSchema.shape.status,
    start: dateInputSchema,
    end: dateInputSchema,
  })
  .transform(({ personId, status, start, end }): PartnerLink => {
    const { date: endDate, qualifier: endQualifier } = hasPartnershipEnded({ status }) ? end : {};
    return { personId, status, startDate: start.date, startQualifier: start.qualifier, endDate, endQualifier };
  });

export const personFormSchema = z
  .object({
    name: personNameSchema,
    sex: sexSchema.optional(),
    birth: dateInputSchema,
    birthPlace: z.string().trim(),
    isDeceased: z.boolean(),
    death: dateInputSchema,
    deathPlace: z.string().trim(),
    notes: z.string().trim(),
    parents: z.array(parentInputSchema),
    children: z.array(parentInputSchema),
    partners: z.array(partnerInputSchema),
  })
  .refine(({ isDeceased, birth, death }) => !isDeceased || !isCertainlyBefore(death, birth), {
    path: ['death'],
    message: 'This is before the date of birth',
  });

export type PersonInput = z.input<typeof personFormSchema>;

export function toPartnerInput(link: PartnerLink): PersonInput['partners'][number] {
  return {
    personId: link.personId,
    status: link.status,
    start: toDateInput(link.startDate, link.startQualifier),
    end: toDateInput(link.endDate, link.endQualifier),
  };
}

export function toPersonInput(data: Partial<PersonData>, relatives: Partial<Relatives> = {}): PersonInput {
  const { name = '', sex, birthPlace = '', isDeceased = false, deathPlace = '', notes = '' } = data;
  const { parents = [], children = [], partners = [] } = relatives;
  return {
    name,
    sex,
    birth: toDateInput(data.birthDate, data.birthQualifier),
    birthPlace,
    isDeceased,
    death: toDateInput(data.deathDate, data.deathQualifier),
    deathPlace,
    notes,
    parents,
    children,
    partners: partners.map(toPartnerInput),
  };
}

/** The likely links of a new person who is the `relation` of `relativeId`. The form shows them for correction. */
export function suggestRelatives(graph: FamilyGraph, relativeId: string, relation: Relation): Partial<Relatives> {
  const { parents, partners } = getRelatives(graph, relativeId);
  const currentPartners = partners.filter((link) => !hasPartnershipEnded(link));
  const coParentIds = currentPartners.length === 1 ? currentPartners.map(({ personId }) => personId) : [];
  switch (relation) {
    case 'parent':
      return { children: [{ personId: relativeId, type: 'birth' }] };
    case 'partner':
      return { partners: [{ personId: relativeId, status: 'married' }] };
    case 'child':
      return { parents: [relativeId, ...coParentIds].map((personId) => ({ personId, type: 'birth' })) };
    case 'sibling':
      return { parents };
  }
}
