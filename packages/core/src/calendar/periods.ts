// The days that each view of the calendar covers.
import { addDays, addMonths, type DayRange, getMonthStart, getWeekStart } from '../days';

export type CalendarView = 'month' | 'week' | 'agenda';

/** The most populous regions whose weeks start on Sunday. Hermes has no `Intl.Locale` to ask. */
const SUNDAY_REGION_PATTERN = /-(BR|CA|CO|HK|IL|IN|JP|KR|MX|PE|PH|PT|SG|TH|TW|US|ZA)\b/;

export function getFirstWeekday(locale: string): number {
  return SUNDAY_REGION_PATTERN.test(locale) ? 0 : 1;
}

export function getWeekRange(day: string, firstWeekday: number): DayRange {
  const from = getWeekStart(day, firstWeekday);
  return { from, to: addDays(from, 7) };
}

/** The whole weeks that hold the month of `day`. */
export function getMonthGridRange(day: string, firstWeekday: number): DayRange {
  const firstDay = getMonthStart(day);
  const lastDay = addDays(addMonths(firstDay, 1), -1);
  return { from: getWeekStart(firstDay, firstWeekday), to: getWeekRange(lastDay, firstWeekday).to };
}

/** The day to select after paging by `step` weeks or months. A month opens on its first day, or on `today`. */
export function stepPeriod(view: CalendarView, day: string, step: number, today: string): string {
  if (view === 'week') return addDays(day, step * 7);
  const monthStart = addMonths(getMonthStart(day), step);
  return monthStart === getMonthStart(today) ? today : monthStart;
}
