import { MINUTE_MS } from '@vault/protocol';
import { MINUTES_PER_DAY, parseLocalTime } from '../days';
import type { CalendarEntry } from './entries';

export interface PlacedEntry {
  entry: CalendarEntry;
  /** Minutes since the day's midnight, on the wall clock. */
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

/** Places one day's timed entries, earliest first, side by side where they overlap. */
export function layOutDay(entries: readonly CalendarEntry[], day: string, minMinuteCount: number): PlacedEntry[] {
  const midnight = parseLocalTime(day);
  const toMinute = (time: string) => (parseLocalTime(time) - midnight) / MINUTE_MS;
  // A group is a run of entries that overlap, directly or through others. They share one set of columns.
  const groups: { columnEnds: number[]; members: Omit<PlacedEntry, 'columnCount'>[] }[] = [];
  for (const entry of entries) {
    const startMinute = Math.min(Math.max(0, toMinute(entry.start)), MINUTES_PER_DAY - minMinuteCount);
    const endMinute = Math.min(Math.max(startMinute + minMinuteCount, toMinute(entry.end)), MINUTES_PER_DAY);
    let group = groups.at(-1);
    if (!group?.columnEnds.some((end) => end > startMinute)) groups.push((group = { columnEnds: [], members: [] }));
    const freeIndex = group.columnEnds.findIndex((end) => end <= startMinute);
    const columnIndex = freeIndex < 0 ? group.columnEnds.length : freeIndex;
    group.columnEnds[columnIndex] = endMinute;
    group.members.push({ entry, startMinute, endMinute, columnIndex });
  }
  return groups.flatMap(({ columnEnds, members }) =>
    members.map((member) => ({ ...member, columnCount: columnEnds.length })),
  );
}
