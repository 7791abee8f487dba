// Joins the VEVENTs that share a UID: a series and its changed occurrences become one event.
import type { EventData } from '../../kinds/event';
import { getDayPart, isAllDay, replaceDayPart } from '../occurrence';
import { parseRule, repeatsWithinDay } from '../rule';
import { createOverride } from '../series-edits';
import { OWN_UID_SUFFIX } from './extensions';
import type { IcsEvent } from './read-event';
import { alignTime, type IcsTime } from './values';

/** Keeps the highest SEQUENCE for each key, and the later of two that are equal. */
function selectLatestVersions(events: readonly IcsEvent[], getKey: (event: IcsEvent) => string): Map<string, IcsEvent> {
  return new Map([...events].sort((a, b) => a.sequence - b.sequence).map((event) => [getKey(event), event]));
}

/** Apps disagree on the form of RECURRENCE-ID, so its day decides unless the series can occur twice on a day. */
function getOriginalStart({ data, rules }: IcsEvent, recurrenceId: IcsTime): string {
  const start = alignTime(recurrenceId, { start: data.start, zone: data.timeZone });
  return rules.some(repeatsWithinDay) || data.addedStarts.includes(start) ? start : replaceDayPart(data.start, start);
}

function endsBeforeStart(rule: string, start: string): boolean {
  const until = parseRule(rule)?.UNTIL;
  return until !== undefined && until < getDayPart(start);
}

/** An event has one rule, so each further RRULE becomes an event of its own. */
function splitByRule(event: EventData, [firstRule, ...otherRules]: readonly string[]): EventData[] {
  const excludedStarts = [
    event.start,
    ...event.excludedStarts,
    ...event.overrides.map(({ originalStart }) => originalStart),
  ];
  return [
    { ...event, rule: firstRule },
    ...otherRules.map((rule) => ({ ...event, rule, excludedStarts, addedStarts: [], overrides: [] })),
  ];
}

function applyChanges(series: IcsEvent, changes: readonly IcsEvent[], deviceZone: string): EventData[] {
  const { data, rules } = series;
  const excludedStarts = new Set(data.excludedStarts);
  const overrides = new Map(data.overrides.map((override) => [override.originalStart, override]));
  const latestChanges = selectLatestVersions(changes, ({ recurrenceId = data }) =>
    getOriginalStart(series, recurrenceId),
  );
  // An all-day series has no zone of its own, so it takes that of an occurrence that was given a time.
  const timeZone = isAllDay(data) ? changes.find((change) => change.data.timeZone)?.data.timeZone : data.timeZone;
  const event = { ...data, timeZone };
  for (const [originalStart, change] of latestChanges) {
    if (change.isCancelled) {
      excludedStarts.add(originalStart);
    } else {
      // Some apps also list a moved occurrence under EXDATE.
      excludedStarts.delete(originalStart);
      overrides.set(originalStart, createOverride(event, originalStart, change.data, timeZone ?? deviceZone));
    }
  }
  return splitByRule({ ...event, excludedStarts: [...excludedStarts], overrides: [...overrides.values()] }, rules);
}

/** Cancelled events are left out. A changed occurrence whose series is not in the file stands alone. */
export function joinSeries(uid: string, events: readonly IcsEvent[], deviceZone: string): EventData[] {
  const changes = events.filter(({ recurrenceId }) => recurrenceId);
  const listCurrent = (versions: readonly IcsEvent[]) =>
    [...selectLatestVersions(versions, ({ data, recurrenceId = data }) => recurrenceId.start).values()].filter(
      ({ data, rules, isCancelled }) => !isCancelled && !rules.some((rule) => endsBeforeStart(rule, data.start)),
    );
  // Some feeds reuse one UID for unrelated events. The changes belong to the one that repeats.
  const [series, ...others] = listCurrent(events.filter(({ recurrenceId }) => !recurrenceId)).sort(
    (a, b) => b.rules.length - a.rules.length,
  );
  const joined = series
    ? [...applyChanges(series, changes, deviceZone), ...others.flatMap(({ data, rules }) => splitByRule(data, rules))]
    : listCurrent(changes).map(({ data }) => data);
  if (uid === '' || uid.endsWith(OWN_UID_SUFFIX)) return joined;
  return joined.map((event, index) => ({ ...event, uid: index === 0 ? uid : `${uid}/${index}` }));
}
