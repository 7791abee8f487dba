import { addDays, listDays } from '../days';
import { type ExpiringDocument, listExpiringDocuments } from '../documents/expiry';
import { documentKind } from '../kinds/document';
import type { Session } from '../session';
import type { CalendarIndex } from './calendar-index';
import type { CalendarEntry } from './entries';
import { getDayPart, isAllDay } from './occurrence';
import { getOccurrenceId, getReminderState } from './responses';

export const UPCOMING_DAY_COUNT = 90;

export type AttentionItem =
  { type: 'today' | 'overdue'; entry: CalendarEntry } | ({ type: 'expiry' } & ExpiringDocument);

/** In order: what is left of the day at `localTime`, overdue reminders, expiring documents, today's done reminders. */
export function listAttentionItems(session: Session, index: CalendarIndex, localTime: string): AttentionItem[] {
  const today = getDayPart(localTime);
  const todayItems = index
    .listDayEntries(today)
    .filter((entry) => entry.kind !== documentKind.name)
    .filter((entry) => entry.type === 'reminder' || isAllDay(entry) || entry.end >= localTime)
    .map((entry) => ({ type: 'today' as const, entry }));
  const isDone = (entry: CalendarEntry) => getReminderState(session, getOccurrenceId(entry))?.isDone;
  return [
    ...todayItems.filter(({ entry }) => !isDone(entry)),
    ...index.listOverdueEntries(today).map((entry) => ({ type: 'overdue' as const, entry })),
    ...listExpiringDocuments(session).map((document) => ({ type: 'expiry' as const, ...document })),
    ...todayItems.filter(({ entry }) => isDone(entry)),
  ];
}

/** The next entry of each record that names the person, within `UPCOMING_DAY_COUNT` days, earliest first. */
export function listUpcomingEntries(index: CalendarIndex, personId: string, today: string): CalendarEntry[] {
  const entriesByRecordId = new Map<string, CalendarEntry>();
  for (const day of listDays({ from: today, to: addDays(today, UPCOMING_DAY_COUNT) })) {
    for (const entry of index.listDayEntries(day)) {
      if (entry.personIds.includes(personId) && !entriesByRecordId.has(entry.recordId))
        entriesByRecordId.set(entry.recordId, entry);
    }
  }
  return [...entriesByRecordId.values()];
}
