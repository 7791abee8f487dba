// Maps the TZIDs of a file to IANA names, so that a series follows the device's own, current zone rules.
import { DAY_MS } from '@vault/protocol';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { getOrCreate } from '../../collections';
import { getUtcOffset, isKnownTimeZone, parseLocalTime } from '../../days';
import { listRuleStarts } from '../expansion';
import { type Component, findProperty, listChildren, listProperties, readText } from './components';
import { parseRecurrence, parseTime } from './values';

/** CLDR's territory for the main zone of each Windows name. */
const WORLD_TERRITORY = '001';
const MAX_CHANGES_PER_YEAR = 4;
/** More than the IANA database has. Each TZID costs several `Intl` calls. */
const MAX_TZID_COUNT = 1_000;

const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(({ windowsName, iana }) => [
    windowsName,
    iana[0],
  ]),
);

interface OffsetSample {
  time: number;
  offset: number;
}

/** Also reads names under a vendor's prefix, such as `/mozilla.org/20070129_1/Europe/Berlin`. */
export function findZoneByName(tzid: string): string | undefined {
  const segments = tzid.split('/');
  const names = [ZONES_BY_WINDOWS_NAME.get(tzid) ?? tzid, segments.slice(-3).join('/'), segments.slice(-2).join('/')];
  return tzid === 'UTC' ? tzid : names.find((name) => name !== '' && isKnownTimeZone(name));
}

/** The offset a day after each onset of a STANDARD or DAYLIGHT. Rules are expanded for `year` and the one before. */
function listOnsets(observance: Component, year: number): OffsetSample[] {
  const { start } = parseTime(findProperty(observance, 'dtstart')?.[3]);
  const range = { from: `${year - 1}-01-01`, to: `${year + 1}-01-01` };
  const offset = ICAL.UtcOffset.fromString(readText(observance, 'tzoffsetto')).toSeconds() * 1_000;
  const recurrence = findProperty(observance, 'rrule');
  const ruleStarts = listRuleStarts({ start, rule: recurrence && parseRecurrence(recurrence[3], { start }) }, range);
  if (ruleStarts.length > 2) throw new Error('An observance has more than one onset a year');
  const addedStarts = listProperties(observance, 'rdate').flatMap((property) =>
    property.slice(3).map((value) => parseTime(value).start),
  );
  return [start, ...addedStarts, ...ruleStarts].map((onset) => ({ time: parseLocalTime(onset) + DAY_MS, offset }));
}

/** What a VTIMEZONE says about `year`: the offset in winter, in summer and around each change. */
function listOffsetSamples(definition: Component, year: number): OffsetSample[] {
  const onsets = definition.children.flatMap((child) => listOnsets(child, year)).sort((a, b) => b.time - a.time);
  const changeTimes = onsets
    .filter(({ time }) => new Date(time).getUTCFullYear() === year)
    .slice(0, MAX_CHANGES_PER_YEAR)
    .flatMap(({ time }) => [time - 2 * DAY_MS, time]);
  return [Date.UTC(year, 0, 15), Date.UTC(year, 6, 15), ...changeTimes].flatMap((time) => {
    const latestOnset = onsets.find((onset) => onset.time <= time);
    return latestOnset ? [{ time, offset: latestOnset.offset }] : [];
  });
}

/** A damaged VTIMEZONE matches no zone. */
function findZoneByOffsets(definition: Component, year: number, preferredZone: string): string | undefined {
  let samples: OffsetSample[];
  try {
    samples = listOffsetSamples(definition, year);
  } catch {
    return undefined;
  }
  if (samples.length === 0) return undefined;
  return [preferredZone, ...ZONES_BY_WINDOWS_NAME.values()].find(
    (zone) => isKnownTimeZone(zone) && samples.every(({ time, offset }) => getUtcOffset(time, zone) === offset),
  );
}

export class ZoneResolver {
  private readonly definitions: Map<string, Component>;
  private readonly zonesByTzid = new Map<string, string | null>();

  constructor(
    calendar: Component,
    private readonly deviceZone: string,
  ) {
    this.definitions = new Map(listChildren(calendar, 'vtimezone').map((child) => [readText(child, 'tzid'), child]));
  }

  /** A TZID with a custom name gets the first zone that agrees with its VTIMEZONE in the `year` of its first use. */
  resolveZone(tzid: string, year: number): string | undefined {
    const zone = getOrCreate(this.zonesByTzid, tzid, () => {
      if (this.zonesByTzid.size >= MAX_TZID_COUNT) return null;
      const definition = this.definitions.get(tzid);
      return findZoneByName(tzid) ?? (definition && findZoneByOffsets(definition, year, this.deviceZone)) ?? null;
    });
    return zone ?? undefined;
  }

  listUnresolvedTzids(): string[] {
    return [...this.zonesByTzid].filter(([, zone]) => zone === null).map(([tzid]) => tzid);
  }
}
