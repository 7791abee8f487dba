// Replies, ticks and snoozes. Two offline devices can each create a record for one occurrence; the latest counts.
import { HOUR_MS, MINUTE_MS } from '@vault/protocol';
import { addDays, formatLocalTime, getToday, parseLocalTime, toUnixTime } from '../days';
import { eventReplyKind } from '../kinds/event-reply';
import type { DataOf, Kind } from '../kinds/kind';
import { reminderStateKind } from '../kinds/reminder-state';
import type { Clock } from '../ports';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';

/** The minute of the day from which the notifications of an all-day date count. */
export const MORNING_MINUTE = 9 * 60;

export interface OccurrenceId {
  eventId: string;
  originalStart: string;
}

export type ReminderState = Pick<DataOf<typeof reminderStateKind>, 'isDone' | 'snoozedUntil'>;
export type SnoozePeriod = 'quarter-hour' | 'hour' | 'tomorrow' | 'next-week';

export function getMorningTime(day: string, zone: string): number {
  return toUnixTime(formatLocalTime(parseLocalTime(day) + MORNING_MINUTE * MINUTE_MS), zone);
}

/** Newest first. */
function listResponses<Data extends { originalStart: string }>(
  session: Session,
  kind: Kind<Data>,
  { eventId, originalStart }: OccurrenceId,
): VaultRecord<Data>[] {
  return session.records
    .listChildren(kind, eventId)
    .filter(({ data }) => data.originalStart === originalStart)
    .sort(compareNewestFirst);
}

function findReply(session: Session, id: OccurrenceId, memberId: string) {
  return listResponses(session, eventReplyKind, id).find(({ creatorId }) => creatorId === memberId);
}

/** Whether the member is going; undefined until they reply. */
export function getReply(session: Session, id: OccurrenceId, memberId: string): boolean | undefined {
  return findReply(session, id, memberId)?.data.isGoing;
}

export async function saveReply(session: Session, id: OccurrenceId, isGoing: boolean): Promise<void> {
  const reply = findReply(session, id, session.memberId);
  if (reply) await updateRecord(session, reply, { isGoing });
  else
    await createRecord(session, eventReplyKind, { originalStart: id.originalStart, isGoing }, { parentId: id.eventId });
}

export function getReminderState(session: Session, id: OccurrenceId): ReminderState | undefined {
  return listResponses(session, reminderStateKind, id)[0]?.data;
}

async function saveReminderState(session: Session, id: OccurrenceId, state: ReminderState): Promise<void> {
  const [record] = listResponses(session, reminderStateKind, id);
  const { eventId: parentId, originalStart } = id;
  if (record) await updateRecord(session, record, state);
  else await createRecord(session, reminderStateKind, { originalStart, ...state }, { parentId });
}

export function setReminderDone(session: Session, id: OccurrenceId, isDone: boolean): Promise<void> {
  return saveReminderState(session, id, { isDone, snoozedUntil: undefined });
}

function getSnoozeEnd(clock: Clock, period: SnoozePeriod): number {
  if (period === 'quarter-hour') return clock.getTime() + 15 * MINUTE_MS;
  if (period === 'hour') return clock.getTime() + HOUR_MS;
  return getMorningTime(addDays(getToday(clock), period === 'tomorrow' ? 1 : 7), clock.getTimeZone());
}

export function snoozeReminder(session: Session, id: OccurrenceId, period: SnoozePeriod): Promise<void> {
  return saveReminderState(session, id, { isDone: false, snoozedUntil: getSnoozeEnd(session.ports.clock, period) });
}
