import { HOUR_MS, MINUTE_MS } from '@vault/protocol';
import { addDays, getToday } from '../days';
import { eventReplyKind } from '../kinds/event-reply';
import { reminderStateKind } from '../kinds/reminder-state';
import type { Clock } from '../ports';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { Session } from '../session';
import { getMorningTime } from './morning';
import { findReply, listResponses, type OccurrenceId, type ReminderState } from './responses';

export type SnoozePeriod = 'quarter-hour' | 'hour' | 'tomorrow' | 'next-week';

export async function saveReply(session: Session, id: OccurrenceId, isGoing: boolean): Promise<void> {
  const reply = findReply(session, id, session.memberId);
  if (reply) await updateRecord(session, reply, { isGoing });
  else
    await createRecord(session, eventReplyKind, { originalStart: id.originalStart, isGoing }, { parentId: id.eventId });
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
