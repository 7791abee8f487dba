import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type NotificationSchedule } from '@vault/protocol';
import type { Insertable } from 'kysely';
import { type Database, insertRows, isAnyOf } from '../database/connection';
import type { NotificationTables } from './tables';

/** A reminder that is set for the current minute, or uploaded a little late, is still sent. */
const LATE_REMINDER_TOLERANCE_MS = 10 * MINUTE_MS;

type NewJob = Insertable<NotificationTables['jobs']>;

export interface RecordSchedule {
  recordId: string;
  schedule: NotificationSchedule;
}

/** Replaces the unsent reminders of each record, and notifies newly tagged members. Only readers get jobs. */
export async function replaceRecordJobs(db: Database, now: Date, schedules: readonly RecordSchedule[]): Promise<void> {
  if (schedules.length === 0) return;
  const recordIds = schedules.map(({ recordId }) => recordId);
  await db
    .deleteFrom('jobs')
    .where(isAnyOf('reference', recordIds))
    .where('type', '=', 'reminder')
    .where('dueAt', '>', now)
    .execute();
  const jobs = schedules.flatMap(({ recordId: reference, schedule }): NewJob[] => [
    ...schedule.taggedMemberIds.map((memberId): NewJob => ({
      id: randomUUID(),
      type: 'tag',
      memberId,
      reference,
      dueAt: now,
    })),
    ...schedule.reminders
      .filter(({ dueAt }) => dueAt > now.getTime() - LATE_REMINDER_TOLERANCE_MS)
      .flatMap(({ dueAt, memberIds }) =>
        memberIds.map((memberId): NewJob => ({
          id: randomUUID(),
          type: 'reminder',
          memberId,
          reference,
          dueAt: new Date(dueAt),
        })),
      ),
  ]);
  if (jobs.length === 0) return;
  const readers = await db
    .selectFrom('recordAccess')
    .select(['recordId', 'memberId'])
    .where(isAnyOf('recordId', recordIds))
    .where('state', '=', 'readable')
    .execute();
  const readerKeys = new Set(readers.map(({ recordId, memberId }) => `${recordId}/${memberId}`));
  await insertRows(
    db,
    'jobs',
    jobs.filter(({ reference, memberId }) => readerKeys.has(`${reference}/${memberId}`)),
    // A reminder that has already become due keeps its row, and so is not sent twice.
    { ignoreDuplicates: true },
  );
}

/** Queues an approval, recovery, legacy or capsule alert. An alert goes out on every confirmed channel. */
export async function enqueueAlerts(
  db: Database,
  alert: { memberIds: readonly string[]; reference: string; dueAt: Date },
): Promise<void> {
  const { memberIds, reference, dueAt } = alert;
  await insertRows(
    db,
    'jobs',
    memberIds.map((memberId): NewJob => ({ id: randomUUID(), type: 'alert', memberId, reference, dueAt })),
  );
}

export async function cancelAlerts(db: Database, reference: string): Promise<void> {
  await db
    .deleteFrom('jobs')
    .where('reference', '=', reference)
    .where('type', '=', 'alert')
    .where('sentAt', 'is', null)
    .execute();
}
