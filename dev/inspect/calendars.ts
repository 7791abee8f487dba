import { type EventData, isAllDay, type Occurrence, readCalendarFile } from '@vault/core/calendar';
import { addDays, daySchema, formatLocalTime } from '@vault/core/days';
import { listOccurrences, widenRange, ZONE_MARGIN_DAYS } from '../../packages/core/src/calendar/expansion';
import type { InspectFile } from './main';

/** Zoned times in UTC, floating times without a Z, and all-day dates with an exclusive end. */
function formatOccurrence(event: EventData, occurrence: Occurrence) {
  const { title: summary, start, end, startTime, endTime } = occurrence;
  if (isAllDay(occurrence)) return { start, end: addDays(end, 1), summary };
  const suffix = event.timeZone ? 'Z' : '';
  return { start: formatLocalTime(startTime) + suffix, end: formatLocalTime(endTime) + suffix, summary };
}

/** Lists the occurrences that start on a day from FROM up to TO. What is left out goes to standard error. */
export const inspectFile: InspectFile = async (bytes, { from = '', to = '' }) => {
  if (![from, to].every((day) => daySchema.safeParse(day).success)) throw new Error('FROM and TO must be YYYY-MM-DD');
  const { events, omissions } = await readCalendarFile(bytes, 'UTC');
  for (const { item, reason } of omissions) console.error(`${item}: ${reason}`);
  const range = widenRange({ from, to }, ZONE_MARGIN_DAYS);
  return events
    .flatMap((event) => listOccurrences(event, range, 'UTC').map((occurrence) => formatOccurrence(event, occurrence)))
    .filter(({ start }) => start >= from && start < to)
    .sort((a, b) => a.start.localeCompare(b.start));
};
