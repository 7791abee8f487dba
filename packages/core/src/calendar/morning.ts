import { MINUTE_MS } from '@vault/protocol';
import { formatLocalTime, parseLocalTime, toUnixTime } from '../days';

/** The minute of the day from which the notifications of an all-day date count. */
export const MORNING_MINUTE = 9 * 60;

export function getMorningTime(day: string, zone: string): number {
  return toUnixTime(formatLocalTime(parseLocalTime(day) + MORNING_MINUTE * MINUTE_MS), zone);
}
