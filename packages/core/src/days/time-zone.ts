import { DAY_MS } from '@vault/protocol';
import { getOrCreate } from '../collections';
import type { Clock } from '../ports';

const SECOND_MS = 1_000;
/** No zone changes its offset twice within this period. */
const SAMPLE_PERIOD_MS = 6 * DAY_MS;

const FORMAT_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
} as const;

/** Hermes accepts only the names in the phone's own list, which may have a renamed zone under its former name. */
const FORMER_ZONE_NAMES = new Map([
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch (error) {
    const formerName = FORMER_ZONE_NAMES.get(timeZone);
    if (!formerName) throw error;
    return createFormatter(formerName);
  }
}

/**
 * The UTC offsets of one zone, from the system's own database. Each `Intl` call on Hermes crosses into Java or
 * Objective-C, so the offset is sampled once per period and searched for only where two samples differ.
 */
class ZoneOffsets {
  private readonly formatter: Intl.DateTimeFormat;
  private readonly offsetsByTime = new Map<number, number>();

  constructor(timeZone: string) {
    this.formatter = createFormatter(timeZone);
  }

  getOffset(time: number): number {
    let low = Math.floor(time / SAMPLE_PERIOD_MS) * SAMPLE_PERIOD_MS;
    let high = low + SAMPLE_PERIOD_MS;
    while (high - low > SECOND_MS && this.readOffset(low) !== this.readOffset(high)) {
      const middle = low + Math.floor((high - low) / SECOND_MS / 2) * SECOND_MS;
      if (time < middle) high = middle;
      else low = middle;
    }
    return this.readOffset(low);
  }

  /** Uses `format`, because `formatToParts` and the offset forms of `timeZoneName` vary between Hermes platforms. */
  private readOffset(time: number): number {
    return getOrCreate(this.offsetsByTime, time, () => {
      const fields = this.formatter.format(time).match(/\d+/g) ?? [];
      const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = fields.map(Number);
      // With `hour12: false`, some engines print midnight as 24.
      return Date.UTC(year, month - 1, day, hour % 24, minute, second) - time;
    });
  }
}

/** Memoizes a pure function of the zone name, so sessions cannot affect each other through it. */
const OFFSETS_BY_ZONE = new Map<string, ZoneOffsets>();

/** Milliseconds east of UTC. Throws a `RangeError` for an unknown `timeZone`. */
export function getUtcOffset(time: number, timeZone: string): number {
  if (timeZone === 'UTC') return 0;
  return getOrCreate(OFFSETS_BY_ZONE, timeZone, () => new ZoneOffsets(timeZone)).getOffset(time);
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getUtcOffset(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Reads a local time (`YYYY-MM-DDTHH:mm:ss`), or a day's midnight, as if it were UTC, for wall-clock arithmetic. */
export function parseLocalTime(localTime: string): number {
  return Date.parse(localTime.length === 10 ? localTime : `${localTime}Z`);
}

/** The inverse of `parseLocalTime`. */
export function formatLocalTime(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 19);
}

/** What a clock in `timeZone` shows at the Unix time `time`, as `YYYY-MM-DDTHH:mm:ss`. */
export function toLocalTime(time: number, timeZone: string): string {
  return formatLocalTime(time + getUtcOffset(time, timeZone));
}

/**
 * The Unix time of a local time, or of a day's midnight. As in RFC 5545, a time that occurs twice means the first,
 * and a time that a clock change skips takes the offset from before the change.
 */
export function toUnixTime(localTime: string, timeZone: string): number {
  const wallClockMs = parseLocalTime(localTime);
  const offsetBefore = getUtcOffset(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(wallClockMs + DAY_MS, timeZone);
  const isValidOffset = (offset: number) => getUtcOffset(wallClockMs - offset, timeZone) === offset;
  return wallClockMs - ([offsetBefore, offsetAfter].find(isValidOffset) ?? offsetBefore);
}

/** The day that it is in `timeZone` at the Unix time `time`. */
export function toLocalDay(time: number, timeZone: string): string {
  return toLocalTime(time, timeZone).slice(0, 10);
}

export function getToday(clock: Pick<Clock, 'getTime' | 'getTimeZone'>): string {
  return toLocalDay(clock.getTime(), clock.getTimeZone());
}
