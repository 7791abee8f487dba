import * as z from 'zod';
import { isLengthWithinRule, parseRule } from '../calendar/rule';
import { daySchema } from '../days';
import { titleSchema } from './fields';
import { type DataOf, defineKind, type InputOf } from './kind';

export const EVENT_LIMITS = {
  placeLength: 1_000,
  notesLength: 50_000,
  attendees: 200,
  offsets: 10,
  offsetMinutes: 366 * 24 * 60,
  /** Applies to added, excluded and overridden occurrences separately. */
  exceptions: 2_000,
} as const;

export const UNSUPPORTED_RULE_MESSAGE = 'It repeats too often, or in a way that this calendar can’t follow';
export const TOO_MANY_EXCEPTIONS_MESSAGE = 'It has too many changed dates';

/** A day, or a local time as `YYYY-MM-DDTHH:mm:ss`. */
export const eventTimeSchema = z
  .union([daySchema, z.iso.datetime({ local: true }).length(19)], 'Choose a date')
  .refine((time) => time >= '1600' && time < '9000', 'Choose a date between the years 1600 and 8999');

export const eventTypeSchema = z.enum(['event', 'reminder', 'occasion']);

const occurrenceFields = {
  title: titleSchema,
  /** A day for an all-day event. Otherwise a local time in the event's zone. */
  start: eventTimeSchema,
  /** In the same form as `start`. An all-day event includes this day. */
  end: eventTimeSchema,
  place: z.string().max(EVENT_LIMITS.placeLength, 'Use a shorter place'),
  notes: z.string().max(EVENT_LIMITS.notesLength, 'Use shorter notes'),
  attendeeIds: z.array(z.string()).max(EVENT_LIMITS.attendees),
  /** Each is one notification, that many minutes before the start. An all-day event counts from 09:00. */
  offsets: z
    .array(z.int().min(-EVENT_LIMITS.offsetMinutes).max(EVENT_LIMITS.offsetMinutes))
    .max(EVENT_LIMITS.offsets, `Choose at most ${EVENT_LIMITS.offsets} reminders`),
};

const endsAfterStart = z.refine<{ start: string; end: string }>(
  ({ start, end }) => start.length === end.length && start <= end,
  { path: ['end'], error: 'The end can’t be before the start' },
);

/** One changed occurrence of a series. An absent field follows the series. */
const overrideSchema = z
  .looseObject(occurrenceFields)
  .partial()
  .extend({ originalStart: eventTimeSchema, start: eventTimeSchema, end: eventTimeSchema })
  .check(endsAfterStart);

export const eventKind = defineKind({
  name: 'event',
  side: 'vault',
  schema: z
    .looseObject({
      ...occurrenceFields,
      type: eventTypeSchema.default('event'),
      place: occurrenceFields.place.default(''),
      notes: occurrenceFields.notes.default(''),
      attendeeIds: occurrenceFields.attendeeIds.default([]),
      offsets: occurrenceFields.offsets.default([]),
      /** An IANA name; the viewer's zone if absent. For an all-day event it affects only the notifications. */
      timeZone: z.string().max(100).optional(),
      /** An RFC 5545 RRULE value. Its UNTIL is a day or a local time, like `start`. */
      rule: z.string().refine(parseRule, UNSUPPORTED_RULE_MESSAGE).optional(),
      /** The starts of occurrences besides those of `rule`. */
      addedStarts: z.array(eventTimeSchema).max(EVENT_LIMITS.exceptions, TOO_MANY_EXCEPTIONS_MESSAGE).default([]),
      excludedStarts: z.array(eventTimeSchema).max(EVENT_LIMITS.exceptions, TOO_MANY_EXCEPTIONS_MESSAGE).default([]),
      overrides: z.array(overrideSchema).max(EVENT_LIMITS.exceptions, TOO_MANY_EXCEPTIONS_MESSAGE).default([]),
      /** The UID of an imported event. */
      uid: z.string().optional(),
      /** The document whose date this reminder was made from. */
      documentId: z.string().optional(),
    })
    .check(endsAfterStart)
    .refine(({ rule, start, end }) => rule === undefined || isLengthWithinRule(rule, start, end), {
      path: ['end'],
      error: 'It lasts too long to repeat this often',
    })
    .refine(({ start, addedStarts }) => addedStarts.every(({ length }) => length === start.length), {
      path: ['addedStarts'],
      error: 'It mixes all-day dates with times',
    }),
  defaultSharing: 'everyone',
  getTitle: ({ title }) => title,
  getSearchText: ({ place, notes }) => `${place}\n${notes}`,
  getTaggedPersonIds: ({ attendeeIds, overrides }) => [
    ...new Set([...attendeeIds, ...overrides.flatMap((override) => override.attendeeIds ?? [])]),
  ],
});

export type EventData = DataOf<typeof eventKind>;
export type EventInput = InputOf<typeof eventKind>;
export type EventType = EventData['type'];
export type EventOverride = EventData['overrides'][number];
