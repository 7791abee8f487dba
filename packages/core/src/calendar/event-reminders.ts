import { MINUTE_MS } from '@vault/protocol';
import { addDays, type DayRange, MINUTES_PER_DAY } from '../days';
import type { EventData } from '../kinds/event';
import { reminderStateKind } from '../kinds/reminder-state';
import type { Session } from '../session';
import { listOccurrences, widenRange, ZONE_MARGIN_DAYS } from './expansion';
import { getMorningTime } from './morning';
import { getDayPart, getEventZone, isAllDay, type Occurrence } from './occurrence';
import { getReminderState, getReply } from './responses';

interface EventReminderInput {
  eventId: string;
  event: EventData;
  readerIds: string[];
  range: DayRange;
}

/** For an all-day occurrence whole days are calendar days, so a clock change does not shift the notification. */
function getDueTime(occurrence: Occurrence, offset: number, zone: string): number {
  if (!isAllDay(occurrence)) return occurrence.startTime - offset * MINUTE_MS;
  const day = addDays(occurrence.start, -Math.trunc(offset / MINUTES_PER_DAY));
  return getMorningTime(day, zone) - (offset % MINUTES_PER_DAY) * MINUTE_MS;
}

/** The occurrences that can have a notification in `range`, through an offset or a snooze. */
function listRelevantOccurrences(session: Session, { eventId, event, range }: EventReminderInput): Occurrence[] {
  const { clock } = session.ports;
  const offsets = [0, ...new Set([event, ...event.overrides].flatMap((fields) => fields.offsets ?? []))];
  const offsetRange = {
    from: addDays(range.from, Math.floor(Math.min(...offsets) / MINUTES_PER_DAY)),
    to: addDays(range.to, Math.ceil(Math.max(...offsets) / MINUTES_PER_DAY)),
  };
  const snoozedRanges = session.records
    .listChildren(reminderStateKind, eventId)
    .filter(({ data }) => (data.snoozedUntil ?? 0) > clock.getTime())
    .map(({ data: { originalStart } }) => {
      const override = event.overrides.find((candidate) => candidate.originalStart === originalStart);
      const day = getDayPart(override?.start ?? originalStart);
      return { from: day, to: day };
    });
  const occurrences = [offsetRange, ...snoozedRanges].flatMap((days) =>
    listOccurrences(event, widenRange(days, ZONE_MARGIN_DAYS), clock.getTimeZone()),
  );
  return [...new Map(occurrences.map((occurrence) => [occurrence.originalStart, occurrence])).values()];
}

/** Notifies the attendees who can see the event, or all its readers if there are none, except those who replied no. */
export function listEventReminders(session: Session, input: EventReminderInput) {
  const { eventId, event, readerIds } = input;
  const zone = getEventZone(event, session.ports.clock.getTimeZone());
  return listRelevantOccurrences(session, input).flatMap((occurrence) => {
    const id = { eventId, originalStart: occurrence.originalStart };
    const { isDone, snoozedUntil } = (event.type === 'reminder' && getReminderState(session, id)) || {};
    if (isDone) return [];
    const attendeeIds = readerIds.filter((memberId) => occurrence.attendeeIds.includes(memberId));
    const memberIds = (attendeeIds.length > 0 ? attendeeIds : readerIds).filter(
      (memberId) => getReply(session, id, memberId) !== false,
    );
    const dueTimes = occurrence.offsets.map((offset) => getDueTime(occurrence, offset, zone));
    return (snoozedUntil ? [snoozedUntil, ...dueTimes.filter((dueAt) => dueAt > snoozedUntil)] : dueTimes).map(
      (dueAt) => ({ dueAt, memberIds }),
    );
  });
}
