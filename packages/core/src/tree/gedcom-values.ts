import type { DateQualifier } from '../kinds/person';
import { joinDateParts, type QualifiedDate } from './partial-date';

/** HEAD.SOUR of the files that this app writes. */
export const GEDCOM_SOURCE_NAME = 'FAMILY_VAULT';

const MONTH_CODES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

/** The first of each list is the standard's keyword. Ancestry exports dates as they were typed. */
const QUALIFIER_KEYWORDS: Record<DateQualifier, string[]> = {
  about: ['ABT', 'EST', 'CAL', 'ABOUT', 'CIRCA', 'CA', 'C'],
  before: ['BEF', 'BEFORE'],
  after: ['AFT', 'AFTER'],
};

/** Returns no date for a range, a phrase or another calendar. */
export function parseGedcomDate(value: string): QualifiedDate {
  const words = value
    .toUpperCase()
    .replace(/@#DGREGORIAN@|GREGORIAN/, '')
    .split(/[\s.]+/)
    .filter(Boolean);
  const qualifier = (Object.keys(QUALIFIER_KEYWORDS) as DateQualifier[]).find((name) =>
    QUALIFIER_KEYWORDS[name].includes(words[0] ?? ''),
  );
  const text = words.slice(qualifier ? 1 : 0).join(' ');
  const [, day = '', monthCode, year = ''] = /^(?:(?:(\d+) )?(?!JULIAN)([A-Z]{3})[A-Z]* )?(\d+)$/.exec(text) ?? [];
  const date = joinDateParts(year, monthCode ? String(MONTH_CODES.indexOf(monthCode) + 1) : '', day);
  return date ? { date, qualifier } : {};
}

export function formatGedcomDate(date: string | undefined, qualifier: DateQualifier | undefined): string {
  if (!date) return '';
  const [year, month = 0, day] = date.split('-').map(Number);
  return [qualifier && QUALIFIER_KEYWORDS[qualifier][0], day, MONTH_CODES[month - 1], year].filter(Boolean).join(' ');
}
