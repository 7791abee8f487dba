// Text for the member about people and their links.
import type { DateQualifier, ParentLink, PartnerLink } from '../kinds/person';
import type { PersonData } from './graph';
import { formatPartialDate } from './partial-date';

export const PARENT_LABELS: Record<ParentLink['type'], string> = {
  birth: 'Parent',
  adoptive: 'Adoptive parent',
  step: 'Step-parent',
  foster: 'Foster parent',
};

export const CHILD_LABELS: Record<ParentLink['type'], string> = {
  birth: 'Child',
  adoptive: 'Adopted child',
  step: 'Stepchild',
  foster: 'Foster child',
};

export const PARTNER_STATUS_LABELS: Record<PartnerLink['status'], string> = {
  married: 'Married',
  partners: 'Partners',
  divorced: 'Divorced',
  separated: 'Separated',
};

const QUALIFIER_ABBREVIATIONS: Record<DateQualifier, string> = { about: 'c. ', before: 'bef. ', after: 'aft. ' };

export function hasPartnershipEnded({ status }: Pick<PartnerLink, 'status'>): boolean {
  return status === 'divorced' || status === 'separated';
}

export function isMarriage({ status }: Pick<PartnerLink, 'status'>): boolean {
  return status === 'married' || status === 'divorced';
}

function formatYear(date: string | undefined, qualifier: DateQualifier | undefined): string {
  return date ? `${qualifier ? QUALIFIER_ABBREVIATIONS[qualifier] : ''}${Number(date.slice(0, 4))}` : '';
}

/** For example "1921–2004", "Born 1948" or "Died c. 1890". It is empty when nothing is known. */
export function describeLifespan(person: PersonData): string {
  const birthYear = formatYear(person.birthDate, person.birthQualifier);
  const deathYear = formatYear(person.deathDate, person.deathQualifier);
  if (!person.isDeceased) return birthYear && `Born ${birthYear}`;
  return birthYear ? `${birthYear}–${deathYear || '?'}` : `Died ${deathYear}`.trim();
}

/** For example "Married 1 Apr 1911, divorced 1912". */
export function describePartnership(link: PartnerLink): string {
  const startLabel = PARTNER_STATUS_LABELS[isMarriage(link) ? 'married' : 'partners'];
  const start = `${startLabel} ${formatPartialDate(link.startDate, link.startQualifier)}`.trim();
  const end = `${link.status} ${formatPartialDate(link.endDate, link.endQualifier)}`.trim();
  return hasPartnershipEnded(link) ? `${start}, ${end}` : start;
}
