import { DAY_MS } from '@vault/protocol';
import * as z from 'zod';

export const MINUTES_PER_DAY = 24 * 60;

/** A day is `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export const daySchema = z.iso.date('Choose a date');

/** The days from `from` up to, but not including, `to`. */
export interface DayRange {
  from: string;
  to: string;
}

/** Days since 1970-01-01. */
export function toEpochDay(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(day: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Keeps the day of the month, or takes the month's last day if the month is shorter. */
export function addMonths(day: string, monthCount: number): string {
  const date = new Date(day);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Counts month boundaries, so it is 1 from 31 January to 1 February. */
export function countMonthsBetween(from: string, to: string): number {
  const toMonthIndex = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return toMonthIndex(to) - toMonthIndex(from);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}

export function getMonthStart(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function getWeekStart(day: string, firstWeekday: number): string {
  return addDays(day, -((getWeekday(day) - firstWeekday + 7) % 7));
}

export function listDays({ from, to }: DayRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) }, (_, index) => addDays(from, index));
}
