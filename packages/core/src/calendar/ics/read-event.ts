import { MINUTE_MS } from '@vault/protocol';
import { addDays, parseLocalTime } from '../../days';
import { InputError } from '../../errors';
import {
  EVENT_LIMITS,
  type EventData,
  eventTypeSchema,
  TOO_MANY_EXCEPTIONS_MESSAGE,
  UNSUPPORTED_RULE_MESSAGE,
} from '../../kinds/event';
import { isAllDay } from '../occurrence';
import { MORNING_MINUTE } from '../morning';
import { type Component, findProperty, listChildren, listProperties, type Property, readText } from './components';
import { TYPE_PROPERTY } from './extensions';
import {
  addDuration,
  alignTime,
  convertToZone,
  createUnreadableDateError,
  type IcsTime,
  parseDuration,
  parseRecurrence,
  parseTime,
} from './values';
import type { ZoneResolver } from './zones';

const MAX_TITLE_LENGTH = 300;
const MAX_RULE_COUNT = 4;

export interface CalendarContext {
  zones: ZoneResolver;
  /** From X-WR-TIMEZONE: the zone of floating times, and of series that are written in UTC. */
  defaultZone?: string;
}

/** One VEVENT, before it is joined with the others of its UID. */
export interface IcsEvent {
  data: EventData;
  rules: string[];
  uid: string;
  sequence: number;
  isCancelled: boolean;
  recurrenceId?: IcsTime;
}

export function readTitle(component: Component): string {
  return readText(component, 'summary') || 'Untitled event';
}

function readTime({ zones }: CalendarContext, property: Property, value = property[3]): IcsTime {
  const { tzid } = property[1];
  const time = parseTime(value);
  if (typeof tzid !== 'string' || time.zone || isAllDay(time)) return time;
  return { ...time, zone: zones.resolveZone(tzid.trim(), Number(time.start.slice(0, 4))) };
}

/** The stored end: never before the start, and for an all-day event its last day. */
function toStoredEnd(start: IcsTime, end: IcsTime): string {
  const storedEnd = isAllDay(start) ? addDays(alignTime(end, start), -1) : alignTime(end, start);
  return storedEnd < start.start ? start.start : storedEnd;
}

function readStart(context: CalendarContext, component: Component): IcsTime {
  const property = findProperty(component, 'dtstart');
  if (!property) throw createUnreadableDateError();
  const time = readTime(context, property);
  const { defaultZone: zone } = context;
  const takesDefaultZone = time.zone === undefined || (time.zone === 'UTC' && findProperty(component, 'rrule'));
  return zone && takesDefaultZone && !isAllDay(time) ? { start: convertToZone(time, { zone }), zone } : time;
}

function readEnd(context: CalendarContext, component: Component, start: IcsTime): IcsTime {
  const property = findProperty(component, 'dtend');
  if (property) return readTime(context, property);
  const duration = parseDuration(readText(component, 'duration'));
  return duration ? addDuration(start, duration) : start;
}

/** Minutes from the start to the alarm; undefined for an alarm that does nothing. */
function readAlarmMinute(alarm: Component, start: IcsTime, end: IcsTime): number | undefined {
  const [, parameters, type, value] = findProperty(alarm, 'trigger') ?? [];
  if (!parameters || readText(alarm, 'action').toUpperCase() === 'NONE') return undefined;
  const countMinutesTo = (time: IcsTime) =>
    (parseLocalTime(convertToZone(time, start)) - parseLocalTime(start.start)) / MINUTE_MS;
  if (type === 'date-time') return countMinutesTo(parseTime(value));
  const duration = parseDuration(value);
  return duration && duration.toSeconds() / 60 + (parameters.related === 'END' ? countMinutesTo(end) : 0);
}

function readOffsets(component: Component, start: IcsTime, end: IcsTime): number[] {
  const offsets = listChildren(component, 'valarm')
    .flatMap((alarm) => readAlarmMinute(alarm, start, end) ?? [])
    .map((minute) => (isAllDay(start) ? MORNING_MINUTE : 0) - Math.round(minute))
    .filter((offset) => Math.abs(offset) <= EVENT_LIMITS.offsetMinutes);
  return [...new Set(offsets)].slice(0, EVENT_LIMITS.offsets);
}

function readRules(component: Component, start: IcsTime): string[] {
  const values = listProperties(component, 'rrule').map(([, , , value]) => value as object);
  const rules = new Set(
    values.filter((value) => Object.keys(value).length > 0).map((value) => parseRecurrence(value, start)),
  );
  if (rules.size > MAX_RULE_COUNT || component.malformedNames.includes('rrule') || findProperty(component, 'exrule'))
    throw new InputError(UNSUPPORTED_RULE_MESSAGE);
  return [...rules];
}

/** The values of RDATE or EXDATE, in the form of the series' start. Only a PERIOD value has an end. */
function readPeriods(context: CalendarContext, properties: Property[], seriesStart: IcsTime) {
  const values = properties
    .flatMap((property) => property.slice(3).map((value) => ({ property, value })))
    // A trailing comma leaves a value without digits.
    .filter(({ value }) => /\d/.test(String(value)));
  if (values.length > EVENT_LIMITS.exceptions) throw new InputError(TOO_MANY_EXCEPTIONS_MESSAGE);
  return values.map(({ property, value }) => {
    const [startValue, endValue] = [value].flat();
    const start = alignTime(readTime(context, property, startValue), seriesStart);
    if (endValue === undefined) return { start };
    const periodStart = { ...seriesStart, start };
    const duration = parseDuration(endValue);
    const end = duration ? addDuration(periodStart, duration) : readTime(context, property, endValue);
    return { start, end: toStoredEnd(periodStart, end) };
  });
}

function readExceptions(context: CalendarContext, component: Component, seriesStart: IcsTime) {
  const added = readPeriods(context, listProperties(component, 'rdate'), seriesStart);
  const excluded = readPeriods(context, listProperties(component, 'exdate'), seriesStart);
  return {
    addedStarts: added.map(({ start }) => start),
    excludedStarts: excluded.map(({ start }) => start),
    overrides: added.flatMap(({ start, end }) => (end ? [{ originalStart: start, start, end }] : [])),
  };
}

/** Throws an `InputError` for an event that must be left out. */
export function readEvent(context: CalendarContext, component: Component): IcsEvent {
  const start = readStart(context, component);
  const end = readEnd(context, component, start);
  const title = readTitle(component);
  const notes = [
    title.length > MAX_TITLE_LENGTH && title,
    readText(component, 'description'),
    readText(component, 'url'),
  ];
  const recurrenceId = findProperty(component, 'recurrence-id');
  return {
    data: {
      type: eventTypeSchema.catch('event').parse(readText(component, TYPE_PROPERTY) || 'event'),
      title: title.slice(0, MAX_TITLE_LENGTH),
      start: start.start,
      end: toStoredEnd(start, end),
      timeZone: start.zone,
      place: readText(component, 'location'),
      notes: notes.filter(Boolean).join('\n\n'),
      attendeeIds: [],
      offsets: readOffsets(component, start, end),
      ...readExceptions(context, component, start),
    },
    rules: recurrenceId ? [] : readRules(component, start),
    uid: readText(component, 'uid'),
    sequence: Number(readText(component, 'sequence')),
    isCancelled: readText(component, 'status').toUpperCase() === 'CANCELLED',
    recurrenceId: recurrenceId && readTime(context, recurrenceId),
  };
}
