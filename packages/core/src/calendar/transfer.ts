// Import and export. The iCalendar libraries load on first use.
import { type ImportPlan, planRecord } from '../imports';
import { type EventData, eventKind } from '../kinds/event';
import type { VaultRecord } from '../records/record';
import type { YieldIfDue } from '../time-slices';
import type { ParsedCalendar } from './ics/import';

export type { ParsedCalendar };

export const CALENDAR_MIME_TYPE = 'text/calendar';

/** Throws an `InputError` for a file that is not a calendar. */
export async function readCalendarFile(
  bytes: Uint8Array,
  deviceZone: string,
  yieldIfDue?: YieldIfDue,
): Promise<ParsedCalendar> {
  const { parseCalendarFile } = await import('./lazy-exports');
  return parseCalendarFile(bytes, deviceZone, yieldIfDue);
}

/** The title is part of the key because some apps number their UIDs from 1 in every file. */
function getDuplicateKey({ uid, title, start, end }: EventData): string {
  return JSON.stringify(uid === undefined ? [title, start, end] : [title, uid]);
}

export function planCalendarImport({ events, omissions }: ParsedCalendar, attendeeIds: string[] = []): ImportPlan {
  const records = events.map((event) =>
    planRecord({ kind: eventKind, data: { ...event, attendeeIds }, getDuplicateKey }),
  );
  return { formatName: 'Calendar', records, omissions };
}

/** The text of an .ics file that holds `records`, such as `session.records.list(eventKind)`. */
export async function exportCalendar(records: readonly VaultRecord<EventData>[]): Promise<string> {
  const { formatCalendar } = await import('./lazy-exports');
  return formatCalendar(records);
}
