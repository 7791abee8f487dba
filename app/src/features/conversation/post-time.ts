import type { Session } from '@vault/core';
import { formatDateTime, formatTime, toLocalDay } from '../../ui';

/** Leaves out today's date. */
export function formatPostTime({ ports }: Session, time: number): string {
  return toLocalDay(time) === toLocalDay(ports.clock.getTime()) ? formatTime(time) : formatDateTime(time);
}
