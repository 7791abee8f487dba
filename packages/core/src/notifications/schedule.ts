import { type Audience, getPermission, listActiveMembers, type NotificationSchedule } from '@vault/protocol';
import { computeReminders } from '../calendar/reminders';
import { findKind } from '../kinds/registry';
import type { Content } from '../records/record';
import type { Session } from '../session';

export interface ScheduleInput {
  /** Absent for a new record. */
  recordId?: string;
  audience: Audience;
  content: Content;
  /** Absent for a new record. */
  previousData?: object;
  /** Set when the sharing changes. */
  previousAudience?: Audience;
  /** The schedule of the record's earlier changes that are still in the outbox. */
  queued?: NotificationSchedule | null;
}

function listTaggedReaderIds(
  session: Session,
  audience: Audience,
  kindName: string,
  data: object | undefined,
): string[] {
  const taggedIds = (data && findKind(kindName)?.getTaggedPersonIds?.(data)) ?? [];
  return listActiveMembers(session.family.getValue())
    .map(({ id }) => id)
    .filter((id) => id !== session.memberId && taggedIds.includes(id) && getPermission(audience, id));
}

/** Works out what the server must send for a record. Every save and every change of sharing calls it. */
export async function computeSchedule(session: Session, input: ScheduleInput): Promise<NotificationSchedule> {
  const { recordId, audience, content, previousData, previousAudience = audience, queued } = input;
  const previousIds = listTaggedReaderIds(session, previousAudience, content.kind, previousData);
  const taggedMemberIds = listTaggedReaderIds(
    session,
    audience,
    content.kind,
    content.isDeleted ? undefined : content.data,
  ).filter((id) => !previousIds.includes(id) || queued?.taggedMemberIds.includes(id));
  const reminders = content.isDeleted ? [] : await computeReminders(session, { ...content, id: recordId }, audience);
  return { reminders, taggedMemberIds };
}
