import { type Clock, systemClock } from '@vault/core';

/** The real clock with a shifted wall time. Timers keep their real duration. */
export function createOffsetClock(getOffsetMs: () => number): Clock {
  return { ...systemClock, getTime: () => systemClock.getTime() + getOffsetMs() };
}
