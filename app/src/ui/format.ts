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

export function formatDate(time: number): string {
  return new Date(time).toLocaleDateString(undefined, DATE_OPTIONS);
}

export function formatTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, TIME_OPTIONS);
}

export function formatDateTime(time: number): string {
  return new Date(time).toLocaleString(undefined, { ...DATE_OPTIONS, ...TIME_OPTIONS });
}

export function formatDay(day: string, options: Intl.DateTimeFormatOptions = DATE_OPTIONS): string {
  return new Date(`${day}T12:00Z`).toLocaleDateString(undefined, { ...options, timeZone: 'UTC' });
}

export function formatTimeOfDay(timeOfDay: string): string {
  return new Date(`2000-01-01T${timeOfDay}Z`).toLocaleTimeString(undefined, { ...TIME_OPTIONS, timeZone: 'UTC' });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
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
