import { MINUTE_MS } from '@vault/core';
import {
  type CalendarEntry,
  type CalendarIndex,
  filterEntries,
  getOccurrenceId,
  getReminderState,
  isSeries,
  eventKind,
  loadCalendarIndex,
  type OccurrenceId,
} from '@vault/core/calendar';
import { type DayRange, getMonthStart, listDays, toLocalTime } from '@vault/core/days';
import { useCallback, useEffect, useState } from 'react';
import { type LoadedValue, useLoadedValue } from '../../shared/async-state';
import { useSaveDraft } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { useRecordIndex, useRecordQuery } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';

export interface CalendarDay {
  day: string;
  entries: readonly CalendarEntry[];
}

/** The device's zone and local time. It is read again each minute, and when the app returns to the foreground. */
export function useLocalClock(): { zone: string; now: string; today: string } {
  const platform = usePlatform();
  const readClock = useCallback(() => {
    const zone = platform.clock.getTimeZone();
    const now = toLocalTime(platform.clock.getTime(), zone);
    return { zone, now, today: now.slice(0, 10) };
  }, [platform]);
  const [reading, setReading] = useState(readClock);
  useEffect(() => platform.clock.setTimer(() => setReading(readClock()), MINUTE_MS), [platform, readClock, reading]);
  useEffect(() => platform.watchForeground(() => setReading(readClock())), [platform, readClock]);
  return reading;
}

export function useCalendarIndex(zone: string): LoadedValue<CalendarIndex> {
  const session = useSession();
  return useLoadedValue(useCallback(() => loadCalendarIndex(session, zone), [session, zone]));
}

/** Undefined until the months of the range are computed. That happens in steps, so a large calendar stalls no screen. */
export function usePrefetchedIndex(zone: string, { from, to }: DayRange): CalendarIndex | undefined {
  const session = useSession();
  const loadIndex = useCallback(
    async (signal: AbortSignal) => {
      const index = await loadCalendarIndex(session, zone);
      await index.prefetchMonths([...new Set(listDays({ from, to }).map(getMonthStart))], signal);
      return index;
    },
    [session, zone, from, to],
  );
  return useLoadedValue(loadIndex).value;
}

export function useCalendarDays(index: CalendarIndex, { from, to }: DayRange, personId?: string): CalendarDay[] {
  return useRecordQuery(
    useCallback(
      () => listDays({ from, to }).map((day) => ({ day, entries: filterEntries(index.listDayEntries(day), personId) })),
      [index, from, to, personId],
    ),
  );
}

export function useOverdueEntries(index: CalendarIndex, today: string, personId?: string): readonly CalendarEntry[] {
  return useRecordQuery(
    useCallback(() => filterEntries(index.listOverdueEntries(today), personId), [index, today, personId]),
  );
}

export function useReminderState(id: OccurrenceId) {
  const session = useSession();
  return useRecordIndex(() => getReminderState(session, id));
}

/** The start travels as a draft, because a date must not appear in the browser's address. */
export function useOpenOccurrence(): (id: OccurrenceId) => void {
  const { openScreen } = useNavigation();
  const saveDraft = useSaveDraft();
  return ({ eventId, originalStart }) => openScreen('occurrence', { id: eventId, draftId: saveDraft(originalStart) });
}

export function useOpenEntry(): (entry: CalendarEntry) => void {
  const { records } = useSession();
  const { openScreen } = useNavigation();
  const openOccurrence = useOpenOccurrence();
  return (entry) => {
    const event = records.getOfKind(eventKind, entry.recordId);
    if (event && isSeries(event.data)) openOccurrence(getOccurrenceId(entry));
    else openScreen('record', { id: entry.recordId });
  };
}
