import { getOrCreate } from '../collections';
import { addDays, addMonths, type DayRange, getMonthStart, getToday, listDays } from '../days';
import { type EventData, eventKind } from '../kinds/event';
import { KINDS } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { type CalendarEntry, compareEntries, createEventEntry, getLastDay, listDeclaredEntries } from './entries';
import { createRuleCache, findNextOccurrence, listOccurrences, widenRange, ZONE_MARGIN_DAYS } from './expansion';
import { getDayPart, getOccurrence, isSeries, type Occurrence } from './occurrence';
import { getReminderState } from './responses';

const CACHED_MONTH_COUNT = 18;
/** Shorter than a frame. */
const PREFETCH_STEP_MS = 12;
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

function groupByDay(entries: CalendarEntry[], range: DayRange): Map<string, CalendarEntry[]> {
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
  private readonly declaringKinds = KINDS.filter((kind) => kind.getDates);
  private readonly expandRule = createRuleCache();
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
    const { clock } = this.session.ports;
    let stepEnd = -Infinity;
    for (const day of days) {
      const month = this.getMonth(day);
      const expansions = this.session.records
        .list(eventKind)
        .filter((record) => isSeries(record.data) && !month.entriesByRecord.has(record))
        .map((record) => () => this.listEventEntries(month, record));
      for (const runTask of [...expansions, () => this.listDayEntries(day)]) {
        if (clock.getMonotonicTime() > stepEnd) {
          await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
          stepEnd = clock.getMonotonicTime() + PREFETCH_STEP_MS;
        }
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
    const { session, viewerZone } = this;
    const tomorrow = addDays(today, 1);
    const range = { from: addDays(today, -OVERDUE_DAY_COUNT), to: addDays(tomorrow, ZONE_MARGIN_DAYS) };
    return session.records
      .list(eventKind)
      .filter(({ data }) => data.type === 'reminder' && data.start < range.to)
      .flatMap((record) => {
        const from = isSeries(record.data) ? range.from : getDayPart(record.data.start);
        return listOccurrences(record.data, { ...range, from }, viewerZone, this.expandRule)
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
      listOccurrences(data, eventRange, this.viewerZone, this.expandRule).map((occurrence) =>
        createEventEntry(record, occurrence, this.viewerZone),
      ),
    );
  }
}
