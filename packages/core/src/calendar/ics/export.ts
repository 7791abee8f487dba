import ICAL from 'ical.js';
import { tzlib_get_ical_block, tzlib_get_timezones } from 'timezones-ical-library';
import { addDays, formatLocalTime, toUnixTime } from '../../days';
import type { EventData } from '../../kinds/event';
import type { VaultRecord } from '../../records/record';
import { applyOverride, getEventZone, isAllDay } from '../occurrence';
import { MORNING_MINUTE } from '../morning';
import { parseRule, replaceRuleParts } from '../rule';
import type { Property } from './components';
import { OWN_UID_SUFFIX, TYPE_PROPERTY } from './extensions';

type JCalComponent = [name: string, properties: Property[], children: JCalComponent[]];
type ExportedEvent = Pick<VaultRecord<EventData>, 'id' | 'updatedAt' | 'data'>;

function createTextProperties(texts: Record<string, string>): Property[] {
  return Object.entries(texts).flatMap(([name, text]): Property[] =>
    text ? [[name, {}, 'text', text.replace(/\r\n?/g, '\n')]] : [],
  );
}

function createTimeProperty(name: string, time: string, zone: string | undefined): Property {
  if (isAllDay({ start: time })) return [name, {}, 'date', time];
  if (zone === 'UTC') return [name, {}, 'date-time', `${time}Z`];
  return [name, zone ? { tzid: zone } : {}, 'date-time', time];
}

/** RFC 5545 requires UNTIL to have the form of DTSTART, and to be in UTC if that has a zone. */
function createRuleProperty(rule: string, { start, timeZone }: EventData): Property {
  const until = parseRule(rule)?.UNTIL?.concat('T23:59:59').slice(0, start.length);
  const utcUntil =
    until && timeZone && !isAllDay({ start })
      ? `${formatLocalTime(toUnixTime(until, getEventZone({ timeZone }, 'UTC')))}Z`
      : undefined;
  return ICAL.parse.property(`RRULE:${replaceRuleParts(rule, { UNTIL: utcUntil ?? until })}`) as Property;
}

function createAlarm(event: EventData, offset: number): JCalComponent {
  const trigger = ICAL.Duration.fromSeconds(((isAllDay(event) ? MORNING_MINUTE : 0) - offset) * 60).toString();
  return [
    'valarm',
    [...createTextProperties({ action: 'DISPLAY', description: event.title }), ['trigger', {}, 'duration', trigger]],
    [],
  ];
}

function createEventComponent(
  { id, updatedAt }: ExportedEvent,
  event: EventData,
  extraProperties: Property[],
): JCalComponent {
  const { uid = `${id}${OWN_UID_SUFFIX}`, type, title, place, notes, start, end, timeZone, offsets } = event;
  const properties = [
    ...createTextProperties({ uid, summary: title, location: place, description: notes }),
    createTimeProperty('dtstamp', formatLocalTime(updatedAt), 'UTC'),
    createTimeProperty('dtstart', start, timeZone),
    ...extraProperties,
  ];
  // DTEND must be later than DTSTART, so an event without length has none.
  const exclusiveEnd = isAllDay(event) ? addDays(end, 1) : end;
  if (exclusiveEnd > start) properties.push(createTimeProperty('dtend', exclusiveEnd, timeZone));
  if (type !== 'event') properties.push([TYPE_PROPERTY, {}, 'unknown', type]);
  return ['vevent', properties, offsets.map((offset) => createAlarm(event, offset))];
}

function createEventComponents(record: ExportedEvent): JCalComponent[] {
  const event = record.data;
  const { rule, timeZone } = event;
  return [
    createEventComponent(record, event, [
      ...(rule ? [createRuleProperty(rule, event)] : []),
      ...event.addedStarts.map((start) => createTimeProperty('rdate', start, timeZone)),
      ...event.excludedStarts.map((start) => createTimeProperty('exdate', start, timeZone)),
    ]),
    ...event.overrides.map((override) =>
      createEventComponent(record, applyOverride(event, override), [
        createTimeProperty('recurrence-id', override.originalStart, timeZone),
      ]),
    ),
  ];
}

function createZoneComponent(zone: string): JCalComponent {
  const [block = ''] = tzlib_get_ical_block(zone);
  const [name, , observances] = ICAL.parse(block) as JCalComponent;
  // For an alias the library writes the TZID of its target, which the events would not find.
  return [name, createTextProperties({ tzid: zone }), observances];
}

export function formatCalendar(records: readonly ExportedEvent[]): string {
  const usedZones = new Set(
    records.filter(({ data }) => ![data, ...data.overrides].every(isAllDay)).map(({ data }) => data.timeZone),
  );
  const zones = [...tzlib_get_timezones()].filter((zone) => zone !== 'UTC' && usedZones.has(zone));
  return ICAL.stringify([
    'vcalendar',
    createTextProperties({ version: '2.0', prodid: '-//Family Vault//Calendar//EN' }),
    [...zones.map(createZoneComponent), ...records.flatMap(createEventComponents)],
  ]);
}
