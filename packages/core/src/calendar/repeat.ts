// Converts between an RRULE and the choices that the event form offers.
import { dequal } from 'dequal';
import { addDays, addMonths, getWeekday } from '../days';
import { getDayPart, isAllDay } from './occurrence';
import { formatRule, parseRule, type RuleParts, WEEKDAY_CODES } from './rule';

const SHORTEST_MONTH_LENGTH = 28;

export type MonthlyMode = 'date' | 'last-date' | 'weekday' | 'last-weekday';

export interface Repeat {
  /** "imported" keeps a rule that the other choices cannot express. */
  frequency: 'none' | 'imported' | Exclude<RuleParts['FREQ'], 'HOURLY'>;
  /** Numbers are kept as typed. */
  interval: string;
  /** As from `getWeekday`. The weekday of the start always counts as one of them. */
  weekdays: number[];
  monthlyMode: MonthlyMode;
  ending: 'never' | 'until' | 'count';
  untilDay: string;
  count: string;
}

/** Which of its weekday in the month `day` is, from 1 to 5. */
export function getWeekdayOrdinal(day: string): number {
  return Math.ceil(Number(day.slice(8, 10)) / 7);
}

export function listMonthlyModes(day: string): MonthlyMode[] {
  const isLast = (stepDayCount: number) => addDays(day, stepDayCount).slice(0, 7) !== day.slice(0, 7);
  const modes: MonthlyMode[] = ['date'];
  if (isLast(1)) modes.push('last-date');
  if (getWeekdayOrdinal(day) < 5) modes.push('weekday');
  if (isLast(7)) modes.push('last-weekday');
  return modes;
}

function getMonthlyParts(mode: MonthlyMode, day: string): Partial<RuleParts> {
  const weekdayCode = WEEKDAY_CODES[getWeekday(day)];
  if (mode === 'weekday') return { BYDAY: `${getWeekdayOrdinal(day)}${weekdayCode}` };
  if (mode === 'last-weekday') return { BYDAY: `-1${weekdayCode}` };
  if (mode === 'last-date') return { BYMONTHDAY: '-1' };
  const extraDayCount = Number(day.slice(8)) - SHORTEST_MONTH_LENGTH;
  if (extraDayCount <= 0) return {};
  // A plain monthly rule skips shorter months. This one takes their last day.
  const monthDays = Array.from({ length: extraDayCount + 1 }, (_, index) => SHORTEST_MONTH_LENGTH + index);
  return { BYMONTHDAY: monthDays.join(), BYSETPOS: '-1' };
}

function formatWeekdays(weekdays: readonly number[]): string {
  return WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday)).join();
}

function getPatternParts({ frequency, weekdays, monthlyMode }: Repeat, day: string): Partial<RuleParts> {
  if (frequency === 'WEEKLY') return { BYDAY: formatWeekdays([...weekdays, getWeekday(day)]) };
  if (frequency === 'MONTHLY') return getMonthlyParts(monthlyMode, day);
  return frequency === 'YEARLY' && day.endsWith('02-29') ? { BYMONTH: '2', BYMONTHDAY: '-1' } : {};
}

/** The BY parts, with the defaults that RFC 5545 takes from the start, so that equivalent rules compare equal. */
function normalizePattern(parts: RuleParts, day: string): Partial<RuleParts> {
  const pattern: Partial<RuleParts> = Object.fromEntries(
    Object.entries(parts).filter(([name]) => name.startsWith('BY')),
  );
  const [, month, monthDay] = day.split('-').map((field) => String(Number(field)));
  if (parts.FREQ === 'WEEKLY') return { ...pattern, BYDAY: formatWeekdays(listWeekdays(parts, day)) };
  if (parts.FREQ === 'DAILY' || parts.BYDAY) return pattern;
  if (parts.FREQ === 'YEARLY' && !parts.BYMONTHDAY) return { BYMONTH: month, BYMONTHDAY: monthDay, ...pattern };
  return { BYMONTHDAY: monthDay, ...pattern };
}

function listWeekdays(parts: RuleParts | undefined, day: string): number[] {
  if (parts?.FREQ !== 'WEEKLY' || !parts.BYDAY) return [getWeekday(day)];
  return parts.BYDAY.split(',').map((code) => WEEKDAY_CODES.indexOf(code.slice(-2)));
}

export function toRepeat(rule: string | undefined, start: string): Repeat {
  const day = getDayPart(start);
  const parts = rule === undefined ? undefined : parseRule(rule);
  const { INTERVAL = 1, COUNT, UNTIL } = parts ?? {};
  // An UNTIL before the series' time of day, as splitting leaves, excludes its own day.
  const excludesUntilDay = UNTIL !== undefined && !isAllDay({ start: UNTIL }) && UNTIL.slice(10) < start.slice(10);
  const repeat: Repeat = {
    frequency: parts ? 'imported' : 'none',
    interval: String(INTERVAL),
    weekdays: listWeekdays(parts, day),
    monthlyMode: 'date',
    ending: COUNT ? 'count' : UNTIL ? 'until' : 'never',
    untilDay: UNTIL ? addDays(getDayPart(UNTIL), excludesUntilDay ? -1 : 0) : addMonths(day, 3),
    count: String(COUNT ?? 10),
  };
  if (!parts || parts.FREQ === 'HOURLY') return repeat;
  const { FREQ } = parts;
  const match = listMonthlyModes(day)
    .map((monthlyMode): Repeat => ({ ...repeat, frequency: FREQ, monthlyMode }))
    .find((candidate) =>
      dequal(normalizePattern({ FREQ, ...getPatternParts(candidate, day) }, day), normalizePattern(parts, day)),
    );
  return match ?? repeat;
}

/** `previousRule` supplies what the form does not show: an imported pattern, or the first day of the week. */
export function toRule(repeat: Repeat, start: string, previousRule?: string): string | undefined {
  const { frequency, interval, ending, untilDay, count } = repeat;
  if (frequency === 'none') return undefined;
  if (frequency === 'imported') return previousRule;
  return formatRule({
    FREQ: frequency,
    INTERVAL: Number(interval) === 1 ? undefined : Number(interval),
    ...getPatternParts(repeat, getDayPart(start)),
    WKST: previousRule && parseRule(previousRule)?.WKST,
    COUNT: ending === 'count' ? Number(count) : undefined,
    UNTIL: ending === 'until' ? `${untilDay}T23:59:59`.slice(0, start.length) : undefined,
  });
}
