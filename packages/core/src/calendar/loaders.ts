// Entry points to the modules that import large libraries, which stay off the start-up path.
import { getOrCreate } from '../collections';
import type { Session } from '../session';
import type { CalendarIndex } from './calendar-index';

const CITY_ZONE_PATTERN = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

function createIndexesByZone(): Map<string, CalendarIndex> {
  return new Map();
}

export async function loadCalendarIndex(session: Session, viewerZone: string): Promise<CalendarIndex> {
  const { CalendarIndex } = await import('./lazy-exports');
  return getOrCreate(
    session.getDerivedState(createIndexesByZone),
    viewerZone,
    () => new CalendarIndex(session, viewerZone),
  );
}

/** The IANA names to choose from. Hermes has no `Intl.supportedValuesOf`. */
export async function loadTimeZoneNames(): Promise<string[]> {
  const { listTimeZoneNames } = await import('./lazy-exports');
  return [...listTimeZoneNames()].filter((name) => CITY_ZONE_PATTERN.test(name));
}
