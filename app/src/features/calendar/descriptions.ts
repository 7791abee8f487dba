import {
  type CalendarEntry,
  type EventData,
  type EventType,
  getDayPart,
  getLastDay,
  getLocalTimes,
  getOccurrence,
  getWeekdayOrdinal,
  isAllDay,
  isSeries,
  type MonthlyMode,
  type Repeat,
  toRepeat,
} from '@vault/core/calendar';
import { addDays, MINUTES_PER_DAY, parseLocalTime } from '@vault/core/days';
import { formatCount, formatDay, formatList } from '../../ui';

type Span = Pick<CalendarEntry, 'start' | 'end'>;

export const TYPE_LABELS: Record<EventType, string> = { event: 'Event', reminder: 'Reminder', occasion: 'Occasion' };
export const FREQUENCY_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];
const OFFSET_UNITS = [
  ['week', 7 * MINUTES_PER_DAY],
  ['day', MINUTES_PER_DAY],
  ['hour', 60],
] as const;
const SAMPLE_SUNDAY = '2023-01-01';

// A month formats dozens of days at once, and creating a formatter is far slower than using one.
const createFormatter = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
const WEEKDAY_FORMATTERS = { long: createFormatter({ weekday: 'long' }), short: createFormatter({ weekday: 'short' }) };
const LONG_DAY_FORMATTER = createFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
const CLOCK_TIME_FORMATTER = createFormatter({ hour: 'numeric', minute: '2-digit' });

export function formatWeekday(weekday: number, style: 'long' | 'short'): string {
  return WEEKDAY_FORMATTERS[style].format(parseLocalTime(addDays(SAMPLE_SUNDAY, weekday)));
}

export function formatLongDay(day: string): string {
  return LONG_DAY_FORMATTER.format(parseLocalTime(day));
}

export function describeDay(day: string, today: string): string {
  const prefix = day === today ? 'Today · ' : day === addDays(today, 1) ? 'Tomorrow · ' : '';
  return prefix + formatLongDay(day);
}

export function formatClockTime(localTime: string): string {
  return CLOCK_TIME_FORMATTER.format(parseLocalTime(localTime));
}

function formatTimeRange({ start, end }: Span): string {
  return start === end ? formatClockTime(start) : `${formatClockTime(start)} – ${formatClockTime(end)}`;
}

/** The part of a span that falls on `day`. */
export function describeTimeOnDay(span: Span, day: string): string {
  const [isFirstDay, isLastDay] = [getDayPart(span.start) === day, getLastDay(span) === day];
  if (isAllDay(span) || (!isFirstDay && !isLastDay)) return 'All day';
  if (isFirstDay && isLastDay) return formatTimeRange(span);
  return isFirstDay ? `From ${formatClockTime(span.start)}` : `Until ${formatClockTime(span.end)}`;
}

export function describeSpan(span: Span): { days: string; times: string } {
  const days = [...new Set([getDayPart(span.start), getLastDay(span)])];
  return {
    days: days
      .map((day) => formatDay(day, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }))
      .join(' – '),
    times: isAllDay(span) ? 'All day' : formatTimeRange(span),
  };
}

/** "America/New_York" becomes "New York". */
export function describeZone(zone: string): string {
  return zone.replace(/.*\//, '').replace(/_/g, ' ');
}

export function describeOffset(offset: number, isAllDayEvent: boolean): string {
  if (offset === 0) return isAllDayEvent ? 'On the day' : 'At the time';
  const [unit, minuteCount] = OFFSET_UNITS.find(([, length]) => offset % length === 0) ?? ['minute', 1];
  return `${formatCount(Math.abs(offset) / minuteCount, unit)} ${offset > 0 ? 'before' : 'after'}`;
}

export function describeMonthlyMode(mode: MonthlyMode, day: string): string {
  if (mode === 'date') return `day ${Number(day.slice(8))}`;
  if (mode === 'last-date') return 'the last day';
  const ordinal = mode === 'weekday' ? ORDINAL_WORDS[getWeekdayOrdinal(day) - 1] : 'last';
  return `the ${ordinal} ${formatDay(day, { weekday: 'long' })}`;
}

function describePattern({ frequency, weekdays, monthlyMode }: Repeat, day: string): string {
  if (frequency === 'WEEKLY') return ` on ${formatList(weekdays.map((weekday) => formatWeekday(weekday, 'long')))}`;
  return frequency === 'MONTHLY' ? ` on ${describeMonthlyMode(monthlyMode, day)}` : '';
}

export function describeRepeat({ rule, start }: EventData): string {
  const repeat = toRepeat(rule, start);
  const { frequency, interval, ending, untilDay, count } = repeat;
  if (frequency === 'none') return 'On several dates';
  const endingText = {
    never: '',
    until: `, until ${formatDay(untilDay)}`,
    count: `, ${formatCount(Number(count), 'time')}`,
  }[ending];
  if (frequency === 'imported') return `Repeats in its own pattern${endingText}`;
  const unit = FREQUENCY_UNITS[frequency];
  const period = interval === '1' ? unit : formatCount(Number(interval), unit);
  return `Every ${period}${describePattern(repeat, getDayPart(start))}${endingText}`;
}

/** One line for a list of events, as opposed to a list of their occurrences. */
export function describeEvent(event: EventData, viewerZone: string): string {
  if (isSeries(event)) return `${TYPE_LABELS[event.type]} · ${describeRepeat(event)}`;
  const { days, times } = describeSpan(getLocalTimes(getOccurrence(event, event.start, viewerZone), viewerZone));
  return `${days} · ${times}`;
}
