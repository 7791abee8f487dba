// Formats in the device's locale and time zone. A "day" is `YYYY-MM-DD`; a "time" is milliseconds since the epoch.
const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');

export function toLocalDay(time: number): string {
  const date = new Date(time);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** `HH:MM`. */
export function toLocalTimeOfDay(time: number): string {
  const date = new Date(time);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
const MINUTE_MS = 60_000;
const NUMBER_FORMATTER = new Intl.NumberFormat();

/** Creating a formatter takes far longer than using one. They are all in UTC, so they outlast a change of zone. */
const utcFormatters = new Map<string, Intl.DateTimeFormat>();

function formatInUtc(time: number, options: Intl.DateTimeFormatOptions): string {
  // `format` throws on a time outside the range of `Date`, which another member's device could have written.
  if (Number.isNaN(new Date(time).getTime())) return '';
  const key = JSON.stringify(options);
  const formatter = utcFormatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  utcFormatters.set(key, formatter);
  return formatter.format(time);
}

function formatInLocalZone(time: number, options: Intl.DateTimeFormatOptions): string {
  return formatInUtc(time - new Date(time).getTimezoneOffset() * MINUTE_MS, options);
}

export function formatDate(time: number): string {
  return formatInLocalZone(time, DATE_OPTIONS);
}

export function formatTime(time: number): string {
  return formatInLocalZone(time, TIME_OPTIONS);
}

export function formatDateTime(time: number): string {
  return formatInLocalZone(time, { ...DATE_OPTIONS, ...TIME_OPTIONS });
}

export function formatDay(day: string, options: Intl.DateTimeFormatOptions = DATE_OPTIONS): string {
  return formatInUtc(Date.parse(`${day}T12:00Z`), options);
}

export function formatTimeOfDay(timeOfDay: string): string {
  return formatInUtc(Date.parse(`2000-01-01T${timeOfDay}Z`), TIME_OPTIONS);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_FORMATTER.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  if (kilobytes < 1000) return `${Math.ceil(kilobytes).toLocaleString()} KB`;
  return `${(kilobytes / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}

/** "Ada", "Ada and Ben", "Ada, Ben and Cleo". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}
