import { decodeUtf8 } from '@vault/crypto';
import { getOrCreate } from '../../collections';
import { InputError } from '../../errors';
import { assertLineCount, assertRecordCount, type Omission } from '../../imports';
import { isZip, readZip } from '../../imports/zip';
import { type EventData, eventKind } from '../../kinds/event';
import type { YieldIfDue } from '../../time-slices';
import { type Component, findProperty, listChildren, parseComponents, readText } from './components';
import { joinSeries } from './join-series';
import { type IcsEvent, readEvent, readTitle } from './read-event';
import { findZoneByName, ZoneResolver } from './zones';

export interface ParsedCalendar {
  events: EventData[];
  omissions: Omission[];
}

const hasProperty = (name: string) => (component: Component) => findProperty(component, name) !== undefined;

/** What is not imported, reported once per calendar instead of once per event. */
const UNSUPPORTED_FEATURES: (Omission & { isUsedBy: (component: Component) => boolean })[] = [
  {
    item: 'To-dos and journal entries',
    reason: 'Only events are imported',
    isUsedBy: ({ name }) => name === 'vtodo' || name === 'vjournal',
  },
  { item: 'Guest lists', reason: 'These events are imported without their guests', isUsedBy: hasProperty('attendee') },
  { item: 'Attachments', reason: 'These events are imported without their files', isUsedBy: hasProperty('attach') },
  {
    item: 'Changes to “this and following” dates',
    reason: 'Each is applied to its first date only',
    isUsedBy: (component) => findProperty(component, 'recurrence-id')?.[1].range !== undefined,
  },
  {
    item: 'Events with damaged lines',
    reason: 'Those lines are skipped',
    isUsedBy: ({ name, malformedNames }) =>
      name === 'vevent' && malformedNames.some((property) => property !== 'rrule'),
  },
];

function listUnsupportedFeatures({ children }: Component): Omission[] {
  return UNSUPPORTED_FEATURES.flatMap(({ item, reason, isUsedBy }) => {
    const { length } = children.filter(isUsedBy);
    return length > 0 ? [{ item: `${item} (${length.toLocaleString()})`, reason }] : [];
  });
}

async function parseCalendar(
  calendar: Component,
  deviceZone: string,
  yieldIfDue?: YieldIfDue,
): Promise<ParsedCalendar> {
  const zones = new ZoneResolver(calendar, deviceZone);
  const context = { zones, defaultZone: findZoneByName(readText(calendar, 'x-wr-timezone')) };
  const omissions = listUnsupportedFeatures(calendar);
  // An event without a UID is a group of its own.
  const groups = new Map<string | IcsEvent, { uid: string; title: string; members: IcsEvent[] }>();
  for (const component of listChildren(calendar, 'vevent')) {
    await yieldIfDue?.();
    try {
      const event = readEvent(context, component);
      const { uid, data } = event;
      getOrCreate(groups, uid || event, () => ({ uid, title: data.title, members: [] })).members.push(event);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      omissions.push({ item: readTitle(component), reason: error.message });
    }
  }

  const events: EventData[] = [];
  for (const { uid, title, members } of groups.values()) {
    await yieldIfDue?.();
    const joined = joinSeries(uid, members, deviceZone);
    if (joined.length === 0) omissions.push({ item: title, reason: 'It was cancelled' });
    for (const event of joined) {
      const [issue] = eventKind.schema.safeParse(event).error?.issues ?? [];
      if (issue) omissions.push({ item: event.title, reason: issue.message });
      else events.push(event);
    }
  }
  for (const tzid of zones.listUnresolvedTzids())
    omissions.push({
      item: `Time zone “${tzid}”`,
      reason: 'It isn’t known, so its times are kept as they are written',
    });
  return { events, omissions };
}

/** Reads an .ics file, or a ZIP of them as Google Calendar exports. */
export async function parseCalendarFile(
  bytes: Uint8Array,
  deviceZone: string,
  yieldIfDue?: YieldIfDue,
): Promise<ParsedCalendar> {
  const isCalendarName = (name: string) => /\.ics$/i.test(name) && !name.startsWith('__MACOSX/');
  const files = isZip(bytes) ? [...readZip(bytes, isCalendarName).files.values()] : [bytes];
  assertLineCount(files.map(decodeUtf8).join(''));
  const components = await Promise.all(files.map((file) => parseComponents(file, yieldIfDue)));
  const calendars = components.flat().filter(({ name }) => name === 'vcalendar');
  if (calendars.length === 0)
    throw new InputError('This isn’t a calendar file. Choose an .ics file, or the ZIP that Google Calendar exports.');
  assertRecordCount(calendars.reduce((count, { children }) => count + children.length, 0));
  const results = await Promise.all(calendars.map((calendar) => parseCalendar(calendar, deviceZone, yieldIfDue)));
  return { events: results.flatMap(({ events }) => events), omissions: results.flatMap(({ omissions }) => omissions) };
}
