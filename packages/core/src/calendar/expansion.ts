// Imports the recurrence library, so start-up code reaches it only through `lazy-exports.ts`.
import { RRuleTemporal } from 'rrule-temporal';
import { getOrCreate } from '../collections';
import {
  addDays,
  addMonths,
  countDaysBetween,
  type DayRange,
  formatLocalTime,
  fromEpochDay,
  parseLocalTime,
  toEpochDay,
} from '../days';
import type { EventData } from '../kinds/event';
import { createOccurrenceBuilder, getDayPart, getLocalTimes, type Occurrence } from './occurrence';
import { formatRule, parseRule, toBasicFormat } from './rule';

/** Two zones' clocks differ by at most 26 hours. */
export const ZONE_MARGIN_DAYS = 2;
/** Bounds the work for a rule that rarely or never matches. */
const EXPANSION_LIMITS = { maxIterations: 20_000, maxCandidateEvaluations: 40_000 };
const BLOCK_DAY_COUNT = 183;
/** A search for the next occurrence widens through these ranges, so that a frequent rule is expanded only a little. */
export const SEARCH_MONTH_COUNTS = [1, 13, 121];

export function widenRange({ from, to }: DayRange, dayCount: number): DayRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

/**
 * The starts that `rule` generates in `range`, in the form of `start`. The rule runs on wall-clock times, presented
 * as UTC, so the library never calls `Intl`. A rule that exceeds `EXPANSION_LIMITS` generates none.
 */
export function listRuleStarts({ rule, start }: Pick<EventData, 'rule' | 'start'>, { from, to }: DayRange): string[] {
  const parts = rule === undefined || start >= to ? undefined : parseRule(rule);
  if (!parts || (parts.UNTIL !== undefined && parts.UNTIL < from)) return [];
  const { UNTIL: until = to, ...unboundedParts } = parts;
  const dtstart = toBasicFormat(formatLocalTime(parseLocalTime(start)));
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${dtstart}Z\nRRULE:${formatRule(unboundedParts)}`,
      ...EXPANSION_LIMITS,
    })
      .between(new Date(from), new Date(Date.parse(to) - 1), true)
      .map(({ epochMilliseconds }) => formatLocalTime(epochMilliseconds).slice(0, start.length))
      .filter((ruleStart) => ruleStart.slice(0, until.length) <= until);
  } catch {
    return [];
  }
}

/** A caching `listRuleStarts`. Most of the library's cost is per call, so it is asked for half a year at a time. */
export function createRuleCache(): typeof listRuleStarts {
  const blocksByEvent = new WeakMap<object, Map<number, string[]>>();
  return (event, { from, to }) => {
    if (event.rule === undefined) return [];
    const blocks = getOrCreate(blocksByEvent, event, () => new Map<number, string[]>());
    const getBlockStart = (index: number) => fromEpochDay(index * BLOCK_DAY_COUNT);
    const firstIndex = Math.floor(toEpochDay(from) / BLOCK_DAY_COUNT);
    const endIndex = Math.ceil(toEpochDay(to) / BLOCK_DAY_COUNT);
    return Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset)
      .flatMap((index) =>
        getOrCreate(blocks, index, () =>
          listRuleStarts(event, { from: getBlockStart(index), to: getBlockStart(index + 1) }),
        ),
      )
      .filter((start) => start >= from && start < to);
  };
}

/** The occurrences that overlap `range`, whose days are in the event's own zone, earliest first. */
export function listOccurrences(
  event: EventData,
  range: DayRange,
  viewerZone: string,
  expandRule = listRuleStarts,
): Occurrence[] {
  const dayCount = countDaysBetween(getDayPart(event.start), getDayPart(event.end));
  const startRange = { from: addDays(range.from, -dayCount), to: range.to };
  const originalStarts = new Set([
    ...[event.start, ...event.addedStarts].filter((start) => start >= startRange.from && start < range.to),
    ...expandRule(event, startRange),
    ...event.overrides
      .filter(({ start, end }) => start < range.to && end >= range.from)
      .map(({ originalStart }) => originalStart),
  ]);
  for (const start of event.excludedStarts) originalStarts.delete(start);
  if (originalStarts.size === 0) return [];
  return [...originalStarts]
    .map(createOccurrenceBuilder(event, viewerZone))
    .filter(({ start, end }) => start < range.to && end >= range.from)
    .sort((a, b) => a.startTime - b.startTime);
}

/** The first occurrence that ends on or after the viewer's `day`, looking ten years ahead. */
export function findNextOccurrence(event: EventData, day: string, viewerZone: string): Occurrence | undefined {
  for (const monthCount of SEARCH_MONTH_COUNTS) {
    const range = widenRange({ from: day, to: addMonths(day, monthCount) }, ZONE_MARGIN_DAYS);
    const next = listOccurrences(event, range, viewerZone).find(
      (occurrence) => getLocalTimes(occurrence, viewerZone).end >= day,
    );
    if (next) return next;
  }
  return undefined;
}
