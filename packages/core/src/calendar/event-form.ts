// The values of the event form, their validation, and their conversion to and from event data.
import { HOUR_MS, type Sharing } from '@vault/protocol';
import * as z from 'zod';
import { daySchema, formatLocalTime, getWeekday, MINUTES_PER_DAY, parseLocalTime, toLocalTime } from '../days';
import type { DocumentFacts } from '../documents/facts';
import { type EventData, eventKind, eventTimeSchema } from '../kinds/event';
import type { Clock } from '../ports';
import { getDefaultSharing, PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import {
  getDayPart,
  getEventZone,
  getLocalTimes,
  getOccurrence,
  isAllDay,
  isSeries,
  replaceDayPart,
} from './occurrence';
import { listMonthlyModes, type Repeat, toRepeat, toRule } from './repeat';
import { RULE_LIMITS } from './rule';

const DEFAULT_TIMES = { start: '09:00', end: '10:00' };

export interface EventFormValues extends Pick<
  EventData,
  'type' | 'title' | 'place' | 'notes' | 'attendeeIds' | 'offsets'
> {
  isAllDay: boolean;
  startDay: string;
  /** `HH:mm`. */
  startTime: string;
  endDay: string;
  endTime: string;
  timeZone: string;
  repeat: Repeat;
}

function addHour(localTime: string): string {
  return formatLocalTime(parseLocalTime(localTime) + HOUR_MS);
}

/** The next full hour after the local time `now`, or that time of day on another `day`. */
export function getDefaultTimes(now: string, day = getDayPart(now)): Pick<EventData, 'start' | 'end'> {
  const nextHour = addHour(`${now.slice(0, 13)}:00:00`);
  const start = day === getDayPart(now) ? nextHour : replaceDayPart(nextHour, day);
  return { start, end: addHour(start) };
}

/** An all-day reminder that links back to a document, and notifies on the day and a week before. */
export function createDocumentReminderDraft({ documentId, title, upcomingDate }: DocumentFacts): Partial<EventData> {
  const timing = upcomingDate ? { start: upcomingDate, end: upcomingDate, offsets: [0, 7 * MINUTES_PER_DAY] } : {};
  return { type: 'reminder', title, documentId, ...timing };
}

/** A reminder repeats its document's title, so it starts with the document's readers instead of everyone. */
export function getInitialSharing(session: Session, { documentId }: EventData): Sharing {
  const source = session.records.get(documentId ?? '');
  if (!source) return getDefaultSharing(eventKind);
  return source.ownerId === session.memberId ? { ...source.sharing, holds: [] } : PRIVATE_SHARING;
}

/** The data that the form for a new event starts from. */
export function createEventDraft(clock: Clock, draft: Partial<EventData> = {}): EventData {
  return {
    type: 'event',
    title: '',
    place: '',
    notes: '',
    attendeeIds: [],
    offsets: draft.type === 'reminder' ? [0] : [],
    addedStarts: [],
    excludedStarts: [],
    overrides: [],
    ...(draft.start
      ? { start: draft.start, end: draft.start }
      : getDefaultTimes(toLocalTime(clock.getTime(), clock.getTimeZone()))),
    ...draft,
  };
}

export function toFormValues(event: EventData, viewerZone: string): EventFormValues {
  const { type, title, place, notes, attendeeIds, offsets } = event;
  // Calendars export single events in UTC, which nobody chose as their zone.
  const isExportedInstant = event.timeZone === 'UTC' && !isSeries(event);
  const { start, end } = isExportedInstant
    ? getLocalTimes(getOccurrence(event, event.start, viewerZone), viewerZone)
    : event;
  return {
    type,
    title,
    place,
    notes,
    attendeeIds,
    offsets,
    isAllDay: isAllDay(event),
    startDay: getDayPart(start),
    startTime: start.slice(11, 16) || DEFAULT_TIMES.start,
    endDay: getDayPart(end),
    endTime: end.slice(11, 16) || DEFAULT_TIMES.end,
    timeZone: isExportedInstant ? viewerZone : getEventZone(event, viewerZone),
    repeat: toRepeat(event.rule, start),
  };
}

function joinTime(day: string, timeOfDay: string): string {
  return `${day}T${timeOfDay}:00`;
}

function getFormTimes(values: EventFormValues): Pick<EventData, 'start' | 'end'> {
  const start = values.isAllDay ? values.startDay : joinTime(values.startDay, values.startTime);
  const end = values.isAllDay ? values.endDay : joinTime(values.endDay, values.endTime);
  return { start, end: values.type === 'reminder' ? start : end };
}

/** Applies valid form values to the event that the form started from. */
export function applyFormValues(event: EventData, values: EventFormValues): EventData {
  const { type, title, place, notes, attendeeIds, offsets, timeZone } = values;
  const times = getFormTimes(values);
  const rule = toRule(values.repeat, times.start, event.rule);
  return { ...event, ...times, type, title: title.trim(), place, notes, attendeeIds, offsets, timeZone, rule };
}

/**
 * The values that follow when the start moves from `previous` to that of `values`: the length stays the same, and the
 * repeat fits the new day. Returns undefined while a date or time is incomplete.
 */
export function followStartChange(
  previous: Pick<EventFormValues, 'startDay' | 'startTime'>,
  values: EventFormValues,
): Pick<EventFormValues, 'endDay' | 'endTime' | 'repeat'> | undefined {
  const { startDay, repeat } = values;
  const start = joinTime(startDay, values.startTime);
  const previousEnd = joinTime(values.endDay, values.endTime);
  if (![start, previousEnd].every((time) => eventTimeSchema.safeParse(time).success)) return undefined;
  const shiftMs = parseLocalTime(start) - parseLocalTime(joinTime(previous.startDay, previous.startTime));
  const end = formatLocalTime(parseLocalTime(previousEnd) + shiftMs);
  return {
    endDay: getDayPart(end),
    endTime: end.slice(11, 16),
    repeat: {
      ...repeat,
      weekdays: repeat.weekdays.length > 1 ? repeat.weekdays : [getWeekday(startDay)],
      monthlyMode: listMonthlyModes(startDay).includes(repeat.monthlyMode) ? repeat.monthlyMode : 'date',
    },
  };
}

type FieldErrors = Record<string, string | undefined>;

function getFieldError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

function getCountError(text: string, maxCount: number): string | undefined {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maxCount;
  return isValid ? undefined : `Enter a number from 1 to ${maxCount.toLocaleString()}`;
}

function getRepeatErrors({ repeat, startDay }: EventFormValues): FieldErrors {
  const { frequency, interval, ending, count, untilDay } = repeat;
  if (frequency === 'none' || frequency === 'imported') return {};
  const untilSchema = daySchema.refine((day) => day >= startDay, 'The last day can’t be before the start');
  return {
    'repeat.interval': getCountError(interval, RULE_LIMITS.interval),
    'repeat.count': ending === 'count' ? getCountError(count, RULE_LIMITS.count) : undefined,
    'repeat.untilDay': ending === 'until' ? getFieldError(untilSchema, untilDay) : undefined,
  };
}

function getEventErrors(values: EventFormValues): FieldErrors {
  const { repeat, startTime, endTime, type } = values;
  const rule = repeat.frequency === 'none' || repeat.frequency === 'imported' ? undefined : `FREQ=${repeat.frequency}`;
  const issues = eventKind.schema.safeParse({ ...values, ...getFormTimes(values), rule }).error?.issues ?? [];
  const { start, end, ...errors }: FieldErrors = Object.fromEntries(
    [...issues].reverse().map(({ path, message }) => [String(path[0]), message]),
  );
  const getTimeErrors = (name: string, timeOfDay: string, error: string | undefined) =>
    values.isAllDay || timeOfDay ? { [`${name}Day`]: error } : { [`${name}Time`]: 'Choose a time' };
  return {
    ...errors,
    ...getTimeErrors('start', startTime, start),
    ...(type === 'reminder' || start ? {} : getTimeErrors('end', endTime, end)),
  };
}

export const eventFormSchema = z.custom<EventFormValues>().superRefine((values, context) => {
  for (const [name, message] of Object.entries({ ...getEventErrors(values), ...getRepeatErrors(values) }))
    if (message) context.addIssue({ code: 'custom', path: name.split('.'), message });
});
