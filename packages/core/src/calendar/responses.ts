// Replies, ticks and snoozes. Two offline devices can each create a record for one occurrence; the latest counts.
import { eventReplyKind } from '../kinds/event-reply';
import type { DataOf, Kind } from '../kinds/kind';
import { reminderStateKind } from '../kinds/reminder-state';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';
import type { CalendarEntry } from './entries';

export interface OccurrenceId {
  eventId: string;
  originalStart: string;
}

export type ReminderState = Pick<DataOf<typeof reminderStateKind>, 'isDone' | 'snoozedUntil'>;

export function getOccurrenceId({ recordId, originalStart }: CalendarEntry): OccurrenceId {
  return { eventId: recordId, originalStart };
}

/** Newest first. */
export function listResponses<Data extends { originalStart: string }>(
  session: Session,
  kind: Kind<Data>,
  { eventId, originalStart }: OccurrenceId,
): VaultRecord<Data>[] {
  return session.records
    .listChildren(kind, eventId)
    .filter(({ data }) => data.originalStart === originalStart)
    .sort(compareNewestFirst);
}

export function findReply(session: Session, id: OccurrenceId, memberId: string) {
  return listResponses(session, eventReplyKind, id).find(
    ({ creatorId, data }) => creatorId === memberId && !data.originalAuthorId,
  );
}

/** Whether the member is going; undefined until they reply. */
export function getReply(session: Session, id: OccurrenceId, memberId: string): boolean | undefined {
  return findReply(session, id, memberId)?.data.isGoing;
}

export function getReminderState(session: Session, id: OccurrenceId): ReminderState | undefined {
  return listResponses(session, reminderStateKind, id)[0]?.data;
}
