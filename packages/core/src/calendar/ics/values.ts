// Reads iCalendar times, durations and rules. An `InputError` from here is the reason why one event is left out.
import ICAL from 'ical.js';
import { addDays, toLocalTime, toUnixTime } from '../../days';
import { InputError } from '../../errors';
import { eventTimeSchema, UNSUPPORTED_RULE_MESSAGE } from '../../kinds/event';
import { getDayPart, isAllDay, replaceDayPart } from '../occurrence';
import { formatRule, parseRule, RULE_PART_NAMES } from '../rule';

const SECONDS_PER_DAY = 86_400;
const MAX_DURATION_SECONDS = 100 * 366 * SECONDS_PER_DAY;
/** Some apps write an UNTIL in the year 9999 to mean "for ever". */
const ENDLESS_UNTIL = '9000';

export interface IcsTime {
  /** A day or a local time. */
  start: string;
  /** Absent for a day and for a floating time. */
  zone?: string;
}

export function createUnreadableDateError(): InputError {
  return new InputError('Its date is missing or can’t be read');
}

/** `zone` applies unless the value is a day or in UTC. A DATE without `VALUE=DATE` arrives as `2027-03-01T::`. */
export function parseTime(value: unknown, zone?: string): IcsTime {
  const [, day, timeOfDay = '', utcSuffix] =
    /^(\d{4}-\d\d-\d\d)(?:(T\d\d:\d\d:\d\d)(Z)?|T?[\s:]*)$/.exec(String(value)) ?? [];
  const start = `${day}${timeOfDay}`;
  if (!eventTimeSchema.safeParse(start).success) throw createUnreadableDateError();
  return timeOfDay ? { start, zone: utcSuffix ? 'UTC' : zone } : { start };
}

/** `time` on a clock in the zone of `reference`. A day or a floating time on either side needs no conversion. */
export function convertToZone(time: IcsTime, { zone }: Pick<IcsTime, 'zone'>): string {
  return time.zone && zone && time.zone !== zone ? toLocalTime(toUnixTime(time.start, time.zone), zone) : time.start;
}

/** `time` in the zone and the form of `reference`: a day for a day, else a local time. */
export function alignTime(time: IcsTime, reference: IcsTime): string {
  if (isAllDay(reference) || isAllDay(time)) return replaceDayPart(reference.start, time.start);
  return convertToZone(time, reference);
}

/** Returns undefined for a value that is not a DURATION. */
export function parseDuration(value: unknown): ICAL.Duration | undefined {
  try {
    const duration = ICAL.Duration.fromString(String(value).trim());
    return Math.abs(duration.toSeconds()) <= MAX_DURATION_SECONDS ? duration : undefined;
  } catch {
    return undefined;
  }
}

/** As in RFC 5545, weeks and days count on the calendar, and the rest in elapsed time. */
export function addDuration(time: IcsTime, duration: ICAL.Duration): IcsTime {
  const { start, zone = 'UTC' } = time;
  if (duration.isNegative) return time;
  const dayCount = duration.weeks * 7 + duration.days;
  const afterDays = replaceDayPart(start, addDays(getDayPart(start), dayCount));
  const end = toLocalTime(
    toUnixTime(afterDays, zone) + (duration.toSeconds() - dayCount * SECONDS_PER_DAY) * 1_000,
    zone,
  );
  return { ...time, start: end.slice(0, start.length) };
}

/** Turns a jCal RECUR value into a stored rule, whose UNTIL is in the zone of `seriesStart`. */
export function parseRecurrence(value: unknown, seriesStart: IcsTime): string {
  const { until, count, rscale = 'GREGORIAN', ...fields } = value as Record<string, string | number | undefined>;
  const knownFields = Object.entries(Number(count) > 0 ? { ...fields, count } : fields).filter(([name]) =>
    RULE_PART_NAMES.includes(name.toUpperCase()),
  );
  const line = ICAL.stringify.property(
    ['rrule', {}, 'recur', Object.fromEntries(knownFields)],
    ICAL.design.icalendar,
    true,
  );
  const parts = parseRule(line.replace('RRULE:', ''));
  if (!parts || rscale !== 'GREGORIAN') throw new InputError(UNSUPPORTED_RULE_MESSAGE);
  if (until === undefined || String(until) >= ENDLESS_UNTIL) return formatRule(parts);
  return formatRule({
    ...parts,
    UNTIL: convertToZone(parseTime(until), seriesStart).slice(0, seriesStart.start.length),
  });
}
