// Validates stored RRULE values without the recurrence library, since every event is validated when it is opened.
import { DAY_MS } from '@vault/protocol';
import * as z from 'zod';
import { daySchema, parseLocalTime } from '../days';

export const RULE_LIMITS = { length: 500, interval: 999, count: 5_000 } as const;

/** By FREQ. These bound how many occurrences of one series can overlap. */
const MAX_OCCURRENCE_DAY_COUNTS = { HOURLY: 1, DAILY: 31, WEEKLY: 62, MONTHLY: 186, YEARLY: 366 };

/** Indexed like `getWeekday`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const WEEKDAY_PATTERN = `(${WEEKDAY_CODES.join('|')})`;

/** `2027-03-01T17:00:00` becomes `20270301T170000`. */
export function toBasicFormat(time: string): string {
  return time.replace(/[-:]/g, '');
}

function toExtendedFormat(time: string): string {
  return time.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d)(\d\d)$/, 'T$1:$2:$3');
}

function createListSchema(itemPattern: string) {
  return z.string().regex(new RegExp(`^${itemPattern}(,${itemPattern})*$`));
}

function createPositionListSchema(maxPosition: number) {
  return createListSchema('[+-]?0?[1-9]\\d{0,2}').refine((list) =>
    list.split(',').every((position) => Math.abs(Number(position)) <= maxPosition),
  );
}

function createCountSchema(maxCount: number) {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(maxCount));
}

/** It admits at most one occurrence an hour: no finer FREQ, and one value each for BYMINUTE and BYSECOND. */
const ruleSchema = z
  .strictObject({
    INTERVAL: createCountSchema(RULE_LIMITS.interval),
    COUNT: createCountSchema(RULE_LIMITS.count),
    UNTIL: z
      .string()
      .regex(/^\d{8}(T\d{6})?$/)
      .transform(toExtendedFormat)
      .pipe(z.union([daySchema, z.iso.datetime({ local: true })])),
    BYSECOND: z.string().regex(/^[0-5]?\d$/),
    BYMINUTE: z.string().regex(/^[0-5]?\d$/),
    BYHOUR: createListSchema('([01]?\\d|2[0-3])'),
    BYDAY: createListSchema(`([+-]?([1-9]|[1-4]\\d|5[0-3]))?${WEEKDAY_PATTERN}`),
    BYMONTHDAY: createPositionListSchema(31),
    BYYEARDAY: createPositionListSchema(366),
    BYWEEKNO: createPositionListSchema(53),
    BYMONTH: createListSchema('(0?[1-9]|1[0-2])'),
    BYSETPOS: createPositionListSchema(366),
    WKST: z.enum(WEEKDAY_CODES),
  })
  .partial()
  .extend({ FREQ: z.enum(['HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']) });

/** The parts of an RRULE, under their RFC 5545 names. `UNTIL` is a day or a local time. */
export type RuleParts = z.output<typeof ruleSchema>;

export const RULE_PART_NAMES = Object.keys(ruleSchema.shape);

/** Returns undefined for a malformed or unsupported rule. */
export function parseRule(rule: string): RuleParts | undefined {
  if (rule.length > RULE_LIMITS.length) return undefined;
  const entries = rule.split(';').map((part) => part.split('='));
  const isWellFormed =
    entries.every(({ length }) => length === 2) && new Set(entries.map(([name]) => name)).size === entries.length;
  return isWellFormed ? ruleSchema.safeParse(Object.fromEntries(entries)).data : undefined;
}

export function repeatsWithinDay(rule: string): boolean {
  return /FREQ=HOURLY|BYHOUR=\d+,/.test(rule);
}

export function isLengthWithinRule(rule: string, start: string, end: string): boolean {
  const maxDayCount =
    MAX_OCCURRENCE_DAY_COUNTS[repeatsWithinDay(rule) ? 'HOURLY' : (parseRule(rule)?.FREQ ?? 'YEARLY')];
  return parseLocalTime(end) - parseLocalTime(start) <= maxDayCount * DAY_MS;
}

export function formatRule({ FREQ, UNTIL, ...parts }: RuleParts): string {
  return Object.entries({ FREQ, ...parts, UNTIL: UNTIL && toBasicFormat(UNTIL) })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/** An undefined value in `changes` removes that part. */
export function replaceRuleParts(rule: string, changes: Partial<RuleParts>): string {
  const parts = parseRule(rule);
  if (!parts) throw new Error('rule is not a supported RRULE value');
  return formatRule({ ...parts, ...changes });
}
