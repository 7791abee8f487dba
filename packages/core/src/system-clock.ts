import type { Clock } from './ports';

/** The real clock of all three runtimes. Entry points pass it in; no other module reads the time. */
export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
