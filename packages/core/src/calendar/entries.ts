import { addDays, type DayRange, listDeclaredDays } from '../days';
import type { EventData, EventType } from '../kinds/event';
import type { Kind } from '../kinds/kind';
import { personKind } from '../kinds/person';
import type { VaultRecord } from '../records/record';
import { getDayPart, getLocalTimes, isAllDay, type Occurrence } from './occurrence';

/** One thing that the calendar shows: an occurrence of an event, or a date that another kind declares. */
export interface CalendarEntry {
  key: string;
  recordId: string;
  kind: string;
  type: EventType | 'declared';
  title: string;
  place: string;
  personIds: readonly string[];
  /** Days, or local times in the viewer's zone. */
  start: string;
  end: string;
  originalStart: string;
}

export function createEventEntry(
  record: VaultRecord<EventData>,
  occurrence: Occurrence,
  viewerZone: string,
): CalendarEntry {
  const { originalStart, title, place, attendeeIds } = occurrence;
  return {
    key: `${record.id}/${originalStart}`,
    recordId: record.id,
    kind: record.kind,
    type: record.data.type,
    title,
    place,
    personIds: attendeeIds,
    originalStart,
    ...getLocalTimes(occurrence, viewerZone),
  };
}

export function listDeclaredEntries(kind: Kind, { id, data }: VaultRecord, range: DayRange): CalendarEntry[] {
  return (kind.getDates?.(data) ?? []).flatMap((declared, index) =>
    listDeclaredDays(declared, range).map((day): CalendarEntry => ({
      key: `${id}/${index}/${day}`,
      recordId: id,
      kind: kind.name,
      type: 'declared',
      title: declared.label,
      place: '',
      personIds: declared.personIds ?? (kind === personKind ? [id] : []),
      start: day,
      end: day,
      originalStart: day,
    })),
  );
}

/** The last day that a span touches. A timed span that ends at midnight does not touch the day that then begins. */
export function getLastDay(span: Pick<CalendarEntry, 'start' | 'end'>): string {
  const { start, end } = span;
  return !isAllDay(span) && end > start && end.endsWith('T00:00:00') ? addDays(getDayPart(end), -1) : getDayPart(end);
}

/** A day sorts before the local times on it, so all-day entries come first. */
export function compareEntries(a: CalendarEntry, b: CalendarEntry): number {
  if (a.start !== b.start) return a.start < b.start ? -1 : 1;
  if (a.title !== b.title) return a.title < b.title ? -1 : 1;
  return a.key < b.key ? -1 : 1;
}

/** Entries that name nobody belong to the whole family, so every person's filter keeps them. */
export function filterEntries(
  entries: readonly CalendarEntry[],
  personId: string | undefined,
): readonly CalendarEntry[] {
  if (personId === undefined) return entries;
  return entries.filter(({ personIds }) => personIds.length === 0 || personIds.includes(personId));
}
