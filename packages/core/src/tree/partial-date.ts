import * as z from 'zod';
import { daySchema } from '../days/days';
import { type DateQualifier, dateQualifierSchema } from '../kinds/person';

/** A system date formatter may switch to the Julian calendar before this year, which would shift the day. */
const FIRST_GREGORIAN_YEAR = 1583;

export interface QualifiedDate {
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  date?: string;
  qualifier?: DateQualifier;
}

/** Completes a partial date with the first month and day. */
function getFirstDay(date: string): string {
  return `${date}-01-01`.slice(0, 10);
}

/** Returns undefined unless the parts, of which `month` and `day` may be empty, name a Gregorian date. */
export function joinDateParts(year: string, month: string, day: string): string | undefined {
  if (!/^\d{3,4}$/.test(year) || month.length > 2 || day.length > 2 || (day && !month)) return undefined;
  const date = [year.padStart(4, '0'), ...[month, day].filter(Boolean).map((part) => part.padStart(2, '0'))].join('-');
  return daySchema.safeParse(getFirstDay(date)).success ? date : undefined;
}

export function formatMonthName(month: string, width: 'long' | 'short'): string {
  return new Date(`2000-${month}-15`).toLocaleDateString(undefined, { month: width, timeZone: 'UTC' });
}

function formatKnownParts(date: string): string {
  const [year, month, day] = date.split('-');
  if (!month) return String(Number(year));
  if (Number(year) < FIRST_GREGORIAN_YEAR)
    return [Number(day), formatMonthName(month, 'short'), Number(year)].filter(Boolean).join(' ');
  const options = { year: 'numeric', month: 'short', day: day ? 'numeric' : undefined, timeZone: 'UTC' } as const;
  return new Date(getFirstDay(date)).toLocaleDateString(undefined, options);
}

/** In the device's locale. It is empty without a date. */
export function formatPartialDate(date: string | undefined, qualifier?: DateQualifier): string {
  return date ? [qualifier, formatKnownParts(date)].filter(Boolean).join(' ') : '';
}

/** Whether every day that `a` can mean is before every day that `b` can mean. */
export function isCertainlyBefore(a: QualifiedDate, b: QualifiedDate): boolean {
  if (!a.date || !b.date || a.qualifier || b.qualifier) return false;
  const length = Math.min(a.date.length, b.date.length);
  return a.date.slice(0, length) < b.date.slice(0, length);
}

export const dateInputSchema = z
  .object({
    year: z.string().trim(),
    month: z.string(),
    day: z.string().trim(),
    qualifier: dateQualifierSchema.optional(),
  })
  .transform(({ year, month, day, qualifier }, context): QualifiedDate => {
    if (!year && !month && !day) return {};
    const date = joinDateParts(year, month, day);
    if (!joinDateParts(year, '', '')) context.addIssue('Enter the whole year, such as 1948');
    else if (!date) context.addIssue(month ? 'That month has no such day' : 'Choose the month too, or clear the day');
    return { date, qualifier };
  });

export type DateInput = z.input<typeof dateInputSchema>;

export function toDateInput(date = '', qualifier?: DateQualifier): DateInput {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day: day.replace(/^0/, ''), qualifier };
}
