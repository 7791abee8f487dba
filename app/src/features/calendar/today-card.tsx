import {
  type CalendarEntry,
  type CalendarIndex,
  getReminderState,
  isAllDay,
  loadCalendarIndex,
} from '@vault/core/calendar';
import { addDays } from '@vault/core/days';
import { useCallback } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Button, RowGroup } from '../../ui';
import { getOccurrenceId, useCalendarDays, useLocalClock, useOverdueEntries } from './calendar-state';
import { DayHeading } from './entry-list';
import { EntryRow } from './entry-row';

const MAX_ROW_COUNT = 2;

function TodayRows({ index, now, today }: { index: CalendarIndex; now: string; today: string }) {
  const session = useSession();
  const { openTab } = useNavigation();
  const remainingEntries = useCalendarDays(index, { from: today, to: addDays(today, 1) })
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.type === 'reminder' || isAllDay(entry) || entry.end >= now);
  const overdueEntries = useOverdueEntries(index, today);
  const isDone = (entry: CalendarEntry) => getReminderState(session, getOccurrenceId(entry))?.isDone === true;
  const entries = [...remainingEntries, ...overdueEntries].sort((a, b) => Number(isDone(a)) - Number(isDone(b)));
  if (entries.length === 0) return null;
  return (
    <RowGroup>
      <DayHeading day={today} today={today} />
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <EntryRow key={entry.key} entry={entry} day={overdueEntries.includes(entry) ? undefined : today} />
      ))}
      {entries.length > MAX_ROW_COUNT && (
        <Button
          label={`${entries.length - MAX_ROW_COUNT} more in the calendar`}
          variant="plain"
          isCompact
          onPress={() => openTab('calendar')}
        />
      )}
    </RowGroup>
  );
}

/** What is left of today, and overdue reminders. It renders nothing on a free day. */
export function TodayCard() {
  const { zone, now, today } = useLocalClock();
  const session = useSession();
  // The month is computed in steps, so that a large calendar does not stall the Vault after unlocking.
  const loadIndex = useCallback(
    async (signal: AbortSignal) => {
      const index = await loadCalendarIndex(session, zone);
      await index.prefetchMonths([today], signal);
      return index;
    },
    [session, zone, today],
  );
  const index = useLoadedValue(loadIndex).value;
  return index ? <TodayRows index={index} now={now} today={today} /> : null;
}
