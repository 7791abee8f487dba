import { getOrCreate } from '../collections';
import { addDays, addMonths, type DayRange, getMonthStart, getToday, listDays } from '../days';
import { type EventData, eventKind } from '../kinds/event';
import { findKind, KINDS } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { createTimeSlicer } from '../time-slices';
import { type CalendarEntry, compareEntries, createEventEntry, getLastDay, listDeclaredEntries } from './entries';
import { EntryCache } from './entry-cache';
import { createRuleCache, findNextOccurrence, listOccurrences, widenRange, ZONE_MARGIN_DAYS } from './expansion';
import { getDayPart, getOccurrence, isSeries, type Occurrence } from './occurrence';
import { getOccurrenceId, getReminderState } from './responses';

const CACHED_MONTH_COUNT = 18;
/** How far back a missed occurrence of a repeating reminder is looked for. */
const OVERDUE_DAY_COUNT = 31;
const NO_ENTRIES: readonly CalendarEntry[] = [];

type EventRecord = VaultRecord<EventData>;

interface CachedMonth {
  range: DayRange;
  /** `range`, widened to cover the month in any event's own zone. */
  eventRange: DayRange;
  /** Lets `prefetchMonths` expand one event at a time. */
  entriesByRecord: WeakMap<EventRecord, CalendarEntry[]>;
  cache: EntryCache;
}

function isEvent(record: VaultRecord): record is EventRecord {
  return record.kind === eventKind.name;
}

function groupByDay(entries: readonly CalendarEntry[], range: DayRange): Map<string, CalendarEntry[]> {
  const days = listDays(range);
  const entriesByDay = new Map(days.map((day): [string, CalendarEntry[]] => [day, []]));
  for (const entry of entries) {
    const [firstDay, lastDay] = [getDayPart(entry.start), getLastDay(entry)];
    const entryDays = firstDay === lastDay ? [firstDay] : days.filter((day) => day >= firstDay && day <= lastDay);
    for (const day of entryDays) entriesByDay.get(day)?.push(entry);
  }
  for (const dayEntries of entriesByDay.values()) dayEntries.sort(compareEntries);
  return entriesByDay;
}

/** What is on each day, as seen from one time zone. It follows the session's records, a month at a time. */
export class CalendarIndex {
  private readonly datedKinds = KINDS.filter((kind) => kind === eventKind || kind.getDates);
  private readonly expandRule = createRuleCache();
  /** By `YYYY-MM`, oldest use first. */
  private readonly months = new Map<string, CachedMonth>();
  private readonly dayGroupsByEntries = new WeakMap<readonly CalendarEntry[], Map<string, CalendarEntry[]>>();
  private missedReminders?: { today: string; cache: EntryCache };

  constructor(
    private readonly session: Session,
    private readonly viewerZone: string,
  ) {
    const { records } = session;
    records.subscribeToSide('vault', (changedIds) => {
      for (const { cache } of this.months.values()) cache.invalidateRecords(changedIds);
      // A reminder's done state is a child record.
      this.missedReminders?.cache.invalidateRecords(changedIds.map((id) => records.get(id)?.parentId ?? id));
    });
  }

  /** The list keeps its identity until a record with a date in that month changes. */
  listDayEntries(day: string): readonly CalendarEntry[] {
    const { cache, range } = this.getMonth(day);
    const entries = cache.listEntries();
    return getOrCreate(this.dayGroupsByEntries, entries, () => groupByDay(entries, range)).get(day) ?? NO_ENTRIES;
  }

  /** Computes the months of `days` in short steps, so that showing one later costs the same in any size of calendar. */
  async prefetchMonths(days: readonly string[], signal?: AbortSignal): Promise<void> {
    const { ports } = this.session;
    await ports.yieldToEventLoop();
    const yieldIfDue = createTimeSlicer(ports);
    for (const day of days) {
      const month = this.getMonth(day);
      const expansions = this.session.records
        .list(eventKind)
        .filter((record) => isSeries(record.data) && !month.entriesByRecord.has(record))
        .map((record) => () => this.listEventEntries(month, record));
      for (const runTask of [...expansions, () => this.listDayEntries(day)]) {
        await yieldIfDue();
        if (signal?.aborted) return;
        runTask();
      }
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
    const { session } = this;
    if (this.missedReminders?.today !== today) {
      const cache = new EntryCache(session.records, session.records.list(eventKind), (record) =>
        this.listMissedEntries(record, today),
      );
      this.missedReminders = { today, cache };
    }
    const time = session.ports.clock.getTime();
    return this.missedReminders.cache
      .listEntries()
      .filter((entry) => (getReminderState(session, getOccurrenceId(entry))?.snoozedUntil ?? 0) <= time)
      .sort(compareEntries);
  }

  /** A reminder's latest occurrence up to `today`, if it is before `today` and not done. */
  private listMissedEntries(record: VaultRecord, today: string): readonly CalendarEntry[] {
    if (!isEvent(record) || record.data.type !== 'reminder') return NO_ENTRIES;
    const tomorrow = addDays(today, 1);
    const from = isSeries(record.data) ? addDays(today, -OVERDUE_DAY_COUNT) : getDayPart(record.data.start);
    const range = { from, to: addDays(tomorrow, ZONE_MARGIN_DAYS) };
    return listOccurrences(record.data, range, this.viewerZone, this.expandRule)
      .map((occurrence) => createEventEntry(record, occurrence, this.viewerZone))
      .filter(({ start }) => start < tomorrow)
      .slice(-1)
      .filter((entry) => entry.start < today && !getReminderState(this.session, getOccurrenceId(entry))?.isDone);
  }

  private getMonth(day: string): CachedMonth {
    const key = day.slice(0, 7);
    const month: CachedMonth = getOrCreate(this.months, key, (): CachedMonth => {
      const range = { from: getMonthStart(day), to: addMonths(getMonthStart(day), 1) };
      const eventRange = widenRange(range, ZONE_MARGIN_DAYS);
      const { records } = this.session;
      const datedRecords = this.datedKinds.flatMap((kind) => records.list(kind));
      const cache = new EntryCache(records, datedRecords, (record) => this.listRecordEntries(month, record));
      return { range, eventRange, entriesByRecord: new WeakMap(), cache };
    });
    this.months.delete(key);
    this.months.set(key, month);
    const [oldestKey = key] = this.months.keys();
    if (this.months.size > CACHED_MONTH_COUNT) this.months.delete(oldestKey);
    return month;
  }

  private listRecordEntries(month: CachedMonth, record: VaultRecord): readonly CalendarEntry[] {
    if (isEvent(record)) return this.listEventEntries(month, record);
    const kind = findKind(record.kind);
    return kind ? listDeclaredEntries(kind, record, month.range) : NO_ENTRIES;
  }

  private listEventEntries(
    { eventRange, entriesByRecord }: CachedMonth,
    record: EventRecord,
  ): readonly CalendarEntry[] {
    const { data } = record;
    if (!isSeries(data) && (data.start >= eventRange.to || data.end < eventRange.from)) return NO_ENTRIES;
    return getOrCreate(entriesByRecord, record, () =>
      listOccurrences(data, eventRange, this.viewerZone, this.expandRule).map((occurrence) =>
        createEventEntry(record, occurrence, this.viewerZone),
      ),
    );
  }
}
