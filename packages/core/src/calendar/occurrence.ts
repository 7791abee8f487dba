import { addDays, countDaysBetween, isKnownTimeZone, toLocalTime, toUnixTime } from '../days';
import type { EventData, EventOverride } from '../kinds/event';

/** The fields that an override may change, besides the times. */
export const OVERRIDABLE_FIELDS = ['title', 'place', 'notes', 'attendeeIds', 'offsets'] as const;

export interface Occurrence extends Pick<EventData, (typeof OVERRIDABLE_FIELDS)[number] | 'start' | 'end'> {
  /** The start that the series gives it. It identifies the occurrence even after it is moved. */
  originalStart: string;
  /** Unix times. An all-day occurrence runs from midnight to midnight in the event's zone. */
  startTime: number;
  endTime: number;
}

export function isAllDay({ start }: Pick<EventData, 'start'>): boolean {
  return start.length === 10;
}

export function isSeries({ rule, addedStarts, overrides }: EventData): boolean {
  return rule !== undefined || addedStarts.length > 0 || overrides.length > 0;
}

/** The day of a day or of a local time. */
export function getDayPart(time: string): string {
  return time.slice(0, 10);
}

/** `time` on another day. A day stays a day. */
export function replaceDayPart(time: string, day: string): string {
  return getDayPart(day) + time.slice(10);
}

/** Falls back to `viewerZone` for floating times, and for a zone that this device's system does not know. */
export function getEventZone({ timeZone }: Pick<EventData, 'timeZone'>, viewerZone: string): string {
  return timeZone !== undefined && isKnownTimeZone(timeZone) ? timeZone : viewerZone;
}

export function applyOverride(event: EventData, override: EventOverride): EventData {
  const fields = OVERRIDABLE_FIELDS.map((field) => [field, override[field] ?? event[field]] as const);
  return { ...event, ...Object.fromEntries(fields), start: override.start, end: override.end };
}

function getUnixTimes({ start, end }: Pick<EventData, 'start' | 'end'>, zone: string) {
  return { startTime: toUnixTime(start, zone), endTime: toUnixTime(isAllDay({ start }) ? addDays(end, 1) : end, zone) };
}

/** Prepares to build many occurrences of `event`. As in RFC 5545, each lasts exactly as long as the first. */
export function createOccurrenceBuilder(event: EventData, viewerZone: string): (originalStart: string) => Occurrence {
  const zone = getEventZone(event, viewerZone);
  const first = getUnixTimes(event, zone);
  const durationMs = Math.max(0, first.endTime - first.startTime);
  const overrides = new Map(event.overrides.map((override) => [override.originalStart, override]));

  function getTimes(start: string, override: EventOverride | undefined) {
    if (override) return { start: override.start, end: override.end, ...getUnixTimes(override, zone) };
    if (isAllDay(event)) {
      const days = { start, end: addDays(getDayPart(start), countDaysBetween(event.start, event.end)) };
      return { ...days, ...getUnixTimes(days, zone) };
    }
    const startTime = toUnixTime(start, zone);
    return { start, end: toLocalTime(startTime + durationMs, zone), startTime, endTime: startTime + durationMs };
  }

  return (originalStart) => {
    const override = overrides.get(originalStart);
    const { title, place, notes, attendeeIds, offsets } = override ? applyOverride(event, override) : event;
    return { originalStart, title, place, notes, attendeeIds, offsets, ...getTimes(originalStart, override) };
  };
}

export function getOccurrence(event: EventData, originalStart: string, viewerZone: string): Occurrence {
  return createOccurrenceBuilder(event, viewerZone)(originalStart);
}

/** The start and end on a clock in `zone`. All-day dates are the same in every zone. */
export function getLocalTimes(occurrence: Occurrence, zone: string): Pick<Occurrence, 'start' | 'end'> {
  const { start, end, startTime, endTime } = occurrence;
  if (isAllDay(occurrence)) return { start, end };
  return { start: toLocalTime(startTime, zone), end: toLocalTime(Math.max(startTime, endTime), zone) };
}
