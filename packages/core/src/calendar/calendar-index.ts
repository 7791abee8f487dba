import { getOrCreate, splitIntoBatches } from '../collections';
import { addDays, addMonths, type DayRange, getMonthStart, getToday } from '../days';
import { type EventData, eventKind } from '../kinds/event';
import { KINDS } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { type CalendarEntry, compareEntries, createEventEntry, getLastDay, listDeclaredEntries } from './entries';
import { findNextOccurrence, listOccurrences, widenRange, ZONE_MARGIN_DAYS } from './expansion';
import { getDayPart, getOccurrence, isSeries, type Occurrence } from './occurrence';
import { getReminderState } from './responses';

const CACHED_MONTH_COUNT = 18;
const SERIES_PER_PREFETCH_STEP = 10;
/** How far back a missed occurrence of a repeating reminder is looked for. */
const OVERDUE_DAY_COUNT = 31;
const NO_ENTRIES: readonly CalendarEntry[] = [];

type EventRecord = VaultRecord<EventData>;

interface CachedMonth {
  range: DayRange;
  /** `range`, widened to cover the month in any event's own zone. */
  eventRange: DayRange;
  /** Records are immutable, so an edit expands only the edited event again. */
  entriesByRecord: WeakMap<EventRecord, CalendarEntry[]>;
  /** The record lists that `entriesByDay` was built from. */
  sources: (readonly VaultRecord[])[];
  entriesByDay: Map<string, CalendarEntry[]>;
}

function groupByDay(entries: CalendarEntry[], { from, to }: DayRange): Map<string, CalendarEntry[]> {
  const entriesByDay = new Map<string, CalendarEntry[]>();
  for (const entry of entries.sort(compareEntries)) {
    const lastDay = getLastDay(entry);
    for (
      let day = entry.start < from ? from : getDayPart(entry.start);
      day <= lastDay && day < to;
      day = addDays(day, 1)
    )
      getOrCreate(entriesByDay, day, () => []).push(entry);
  }
  return entriesByDay;
}

/** What is on each day, as seen from one time zone. It follows the session's records, a month at a time. */
export class CalendarIndex {
  private readonly declaringKinds = KINDS.filter((kind) => kind.getDates);
  /** By `YYYY-MM`, oldest use first. */
  private readonly months = new Map<string, CachedMonth>();

  constructor(
    private readonly session: Session,
    private readonly viewerZone: string,
  ) {}

  /** The list keeps its identity until a dated record changes. */
  listDayEntries(day: string): readonly CalendarEntry[] {
    const month = this.getMonth(day);
    const { records } = this.session;
    const sources = [eventKind, ...this.declaringKinds].map((kind) => records.list<object>(kind));
    if (sources.some((list, index) => list !== month.sources[index])) {
      const entries = [
        ...records.list(eventKind).flatMap((record) => this.listEventEntries(month, record)),
        ...this.declaringKinds.flatMap((kind) =>
          records.list(kind).flatMap((record) => listDeclaredEntries(kind, record, month.range)),
        ),
      ];
      month.entriesByDay = groupByDay(entries, month.range);
      month.sources = sources;
    }
    return month.entriesByDay.get(day) ?? NO_ENTRIES;
  }

  /** Computes the months of `days` in short steps, so that showing one later costs the same in any size of calendar. */
  async prefetchMonths(days: readonly string[], signal?: AbortSignal): Promise<void> {
    for (const day of days) {
      const month = this.getMonth(day);
      const series = this.session.records
        .list(eventKind)
        .filter((record) => isSeries(record.data) && !month.entriesByRecord.has(record));
      for (const batch of [...splitIntoBatches(series, SERIES_PER_PREFETCH_STEP), []]) {
        await new Promise<void>((resolve) => this.session.ports.clock.setTimer(resolve, 0));
        if (signal?.aborted) return;
        for (const record of batch) this.listEventEntries(month, record);
      }
      this.listDayEntries(day);
    }
  }

  /** The occurrence that an event's own screen shows: today's or the next, else the first. */
  getCurrentOccurrence(event: EventData): Occurrence {
    const today = getToday(this.session.ports.clock);
    const next = isSeries(event) ? findNextOccurrence(event, today, this.viewerZone) : undefined;
    return next ?? getOccurrence(event, event.start, this.viewerZone);
  }

  /** Reminders from before `today` that are neither done nor snoozed. Of a series, only the latest can be overdue. */
  listOverdueEntries(today: string): CalendarEntry[] {
    const { session, viewerZone } = this;
    const tomorrow = addDays(today, 1);
    const range = { from: addDays(today, -OVERDUE_DAY_COUNT), to: addDays(tomorrow, ZONE_MARGIN_DAYS) };
    return session.records
      .list(eventKind)
      .filter(({ data }) => data.type === 'reminder' && data.start < range.to)
      .flatMap((record) => {
        const from = isSeries(record.data) ? range.from : getDayPart(record.data.start);
        return listOccurrences(record.data, { ...range, from }, viewerZone)
          .map((occurrence) => createEventEntry(record, occurrence, viewerZone))
          .filter(({ start }) => start < tomorrow)
          .slice(-1);
      })
      .filter(({ recordId, originalStart, start }) => {
        const { isDone, snoozedUntil = 0 } = getReminderState(session, { eventId: recordId, originalStart }) ?? {};
        return start < today && !isDone && snoozedUntil <= session.ports.clock.getTime();
      })
      .sort(compareEntries);
  }

  private getMonth(day: string): CachedMonth {
    const key = day.slice(0, 7);
    const month = getOrCreate(this.months, key, (): CachedMonth => {
      const range = { from: getMonthStart(day), to: addMonths(getMonthStart(day), 1) };
      const eventRange = widenRange(range, ZONE_MARGIN_DAYS);
      return { range, eventRange, entriesByRecord: new WeakMap(), sources: [], entriesByDay: new Map() };
    });
    this.months.delete(key);
    this.months.set(key, month);
    const [oldestKey = key] = this.months.keys();
    if (this.months.size > CACHED_MONTH_COUNT) this.months.delete(oldestKey);
    return month;
  }

  private listEventEntries(
    { eventRange, entriesByRecord }: CachedMonth,
    record: EventRecord,
  ): readonly CalendarEntry[] {
    const { data } = record;
    if (!isSeries(data) && (data.start >= eventRange.to || data.end < eventRange.from)) return NO_ENTRIES;
    return getOrCreate(entriesByRecord, record, () =>
      listOccurrences(data, eventRange, this.viewerZone).map((occurrence) =>
        createEventEntry(record, occurrence, this.viewerZone),
      ),
    );
  }
}
