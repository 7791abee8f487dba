import type { DeclaredDate } from '../kinds/kind';
import { addMonths, countMonthsBetween, type DayRange, daySchema } from './days';

type RepeatingDate = Pick<DeclaredDate, 'date' | 'repeat' | 'until'>;

const MONTHS_PER_REPEAT = { monthly: 1, yearly: 12 };

/** The days in `range` on which a declared date falls. A date that does not exist, such as 30 February, has none. */
export function listDeclaredDays({ date, repeat, until }: RepeatingDate, { from, to }: DayRange): string[] {
  if (date >= to || !daySchema.safeParse(date).success) return [];
  if (!repeat) return date >= from ? [date] : [];
  const step = MONTHS_PER_REPEAT[repeat];
  const firstIndex = Math.max(0, Math.floor(countMonthsBetween(date, from) / step));
  const lastIndex = Math.floor(countMonthsBetween(date, to) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    addMonths(date, (firstIndex + index) * step),
  ).filter((day) => day >= from && day < to && (until === undefined || day <= until));
}

/** The first day, on or after `from`, on which a declared date falls. */
export function findNextDeclaredDay(declared: RepeatingDate, from: string): string | undefined {
  const start = declared.date > from && daySchema.safeParse(declared.date).success ? declared.date : from;
  return listDeclaredDays(declared, { from: start, to: addMonths(start, 13) })[0];
}
