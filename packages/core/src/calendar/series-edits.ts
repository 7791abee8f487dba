// Pure changes to a series. Each function returns new event data.
import { dequal } from 'dequal';
import { addDays, addMonths, countDaysBetween, formatLocalTime, parseLocalTime } from '../days';
import type { EventData, EventOverride } from '../kinds/event';
import { listRuleStarts, SEARCH_MONTH_COUNTS } from './expansion';
import {
  getDayPart,
  getEventZone,
  getLocalTimes,
  getOccurrence,
  OVERRIDABLE_FIELDS,
  replaceDayPart,
} from './occurrence';
import { parseRule, replaceRuleParts } from './rule';

const NO_EXCEPTIONS = { addedStarts: [], excludedStarts: [], overrides: [] };

function removeOverride({ overrides }: EventData, originalStart: string): EventOverride[] {
  return overrides.filter((override) => override.originalStart !== originalStart);
}

/** The times that the series gives an occurrence, ignoring its override. */
function getScheduledTimes(event: EventData, originalStart: string, viewerZone: string) {
  const { start, end } = getOccurrence({ ...event, overrides: [] }, originalStart, viewerZone);
  return { start, end };
}

/** One occurrence as an event that does not repeat. */
export function detachOccurrence(event: EventData, originalStart: string, viewerZone: string): EventData {
  const { title, place, notes, attendeeIds, offsets, start, end } = getOccurrence(event, originalStart, viewerZone);
  return { ...event, ...NO_EXCEPTIONS, rule: undefined, title, place, notes, attendeeIds, offsets, start, end };
}

/** Stores only the fields in which `edited` differs, so the others still follow the series. */
export function createOverride(
  event: EventData,
  originalStart: string,
  edited: EventData,
  viewerZone: string,
): EventOverride {
  const changedFields = OVERRIDABLE_FIELDS.filter((field) => !dequal(edited[field], event[field]));
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, edited[field]])),
    ...getLocalTimes(getOccurrence(edited, edited.start, viewerZone), getEventZone(event, viewerZone)),
    originalStart,
  };
}

export function overrideOccurrence(
  event: EventData,
  originalStart: string,
  edited: EventData,
  viewerZone: string,
): EventData {
  const override = createOverride(event, originalStart, edited, viewerZone);
  return { ...event, overrides: [...removeOverride(event, originalStart), override] };
}

export function excludeOccurrence(event: EventData, originalStart: string): EventData {
  return {
    ...event,
    excludedStarts: [...event.excludedStarts, originalStart],
    overrides: removeOverride(event, originalStart),
  };
}

function selectExceptions(event: EventData, isKept: (originalStart: string) => boolean) {
  return {
    addedStarts: event.addedStarts.filter(isKept),
    excludedStarts: event.excludedStarts.filter(isKept),
    overrides: event.overrides.filter(({ originalStart }) => isKept(originalStart)),
  };
}

/** The first start of the rule that is not before `originalStart`. It differs only for an added occurrence. */
function findRuleStart(event: EventData, originalStart: string): string | undefined {
  const from = getDayPart(originalStart);
  for (const monthCount of SEARCH_MONTH_COUNTS) {
    const ruleStart = listRuleStarts(event, { from, to: addMonths(from, monthCount) }).find(
      (start) => start >= originalStart,
    );
    if (ruleStart) return ruleStart;
  }
  return undefined;
}

function isRuleDay(event: EventData, day: string): boolean {
  return day === getDayPart(event.start) || listRuleStarts(event, { from: day, to: addDays(day, 1) }).length > 0;
}

/** The series up to, but not including, one occurrence. */
export function getSeriesHead(event: EventData, originalStart: string): EventData {
  const until = formatLocalTime(parseLocalTime(originalStart) - 1_000).slice(0, event.start.length);
  const rule =
    event.rule && findRuleStart(event, originalStart)
      ? replaceRuleParts(event.rule, { COUNT: undefined, UNTIL: until })
      : event.rule;
  return { ...event, rule, ...selectExceptions(event, (start) => start < originalStart) };
}

function getRemainingRule(event: EventData, rule: string, tailStart: string): string {
  const count = parseRule(rule)?.COUNT;
  if (count === undefined) return rule;
  const range = { from: getDayPart(event.start), to: addDays(getDayPart(tailStart), 1) };
  const usedCount = listRuleStarts(event, range).filter((start) => start < tailStart).length;
  return replaceRuleParts(rule, { COUNT: count - usedCount });
}

/** The series from one occurrence on, as a new event. */
export function getSeriesTail(event: EventData, originalStart: string, viewerZone: string): EventData {
  const ruleStart = findRuleStart(event, originalStart);
  return {
    ...event,
    ...getScheduledTimes(event, ruleStart ?? originalStart, viewerZone),
    ...selectExceptions(event, (start) => start >= originalStart),
    rule: event.rule && ruleStart && getRemainingRule(event, event.rule, ruleStart),
    uid: undefined,
  };
}

/**
 * Carries the exceptions of `previous` over to `edited`. Each takes the new time of day. It keeps its day if the new
 * rule still falls on it, and otherwise moves by as many days as the first occurrence did. An override is dropped when
 * its occurrence no longer exists.
 */
export function rebaseExceptions(previous: EventData, edited: EventData, viewerZone: string): EventData {
  if (previous.rule !== undefined && edited.rule === undefined) return { ...edited, ...NO_EXCEPTIONS };
  if (edited.start === previous.start && edited.end === previous.end && edited.rule === previous.rule) return edited;
  const dayShift = countDaysBetween(getDayPart(previous.start), getDayPart(edited.start));
  const keepsTimeOfDay = replaceDayPart(previous.start, edited.start) === edited.start;

  function rebaseStart(start: string): string {
    const day = getDayPart(start);
    const keepsDay = dayShift === 0 || isRuleDay(edited, day);
    return replaceDayPart(keepsTimeOfDay ? start : edited.start, keepsDay ? day : addDays(day, dayShift));
  }

  function rebaseOverride(override: EventOverride): EventOverride {
    const { start, end } = override;
    const originalStart = rebaseStart(override.originalStart);
    const wasMoved = !dequal({ start, end }, getScheduledTimes(previous, override.originalStart, viewerZone));
    return { ...override, originalStart, ...(wasMoved ? {} : getScheduledTimes(edited, originalStart, viewerZone)) };
  }

  // When the series now begins on a later day of its old pattern, the earlier exceptions have nothing to apply to.
  const editedDay = getDayPart(edited.start);
  const beginsLater = dayShift > 0 && isRuleDay(previous, editedDay);
  const kept = selectExceptions(previous, (start) => !beginsLater || start >= editedDay);
  const addedStarts = kept.addedStarts.map(rebaseStart);
  const overrides = kept.overrides
    .map(rebaseOverride)
    .filter(({ originalStart }) => addedStarts.includes(originalStart) || isRuleDay(edited, getDayPart(originalStart)));
  return { ...edited, addedStarts, overrides, excludedStarts: kept.excludedStarts.map(rebaseStart) };
}
