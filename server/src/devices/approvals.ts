// The life cycle that device requests and recoveries share. Every change runs under the family's row lock.
import { assertRule } from '@vault/protocol';
import { type ApprovalStatus, OPEN_APPROVAL_STATUSES } from '@vault/protocol/devices';
import type { Selectable } from 'kysely';
import { isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import { cancelAlerts, enqueueAlerts } from '../notifications/jobs';
import type { ApprovalTables } from './tables';

export type ApprovalRow = Selectable<ApprovalTables['approvals']>;

export function getApprovalStatus({ status, expiresAt }: ApprovalRow, now: Date): ApprovalStatus {
  return OPEN_APPROVAL_STATUSES.includes(status) && expiresAt <= now ? 'expired' : status;
}

/** `already-handled` tells the requester that its own earlier attempt was committed. */
export function assertApprovalIsOpen(approval: ApprovalRow, now: Date): void {
  const status = getApprovalStatus(approval, now);
  assertRule(
    OPEN_APPROVAL_STATUSES.includes(status),
    status === 'finished' ? 'already-handled' : 'expired',
    `Request ${approval.id} is ${status}`,
  );
}

export async function createApproval(
  { db, now }: FamilyChange,
  approval: Pick<ApprovalRow, 'id' | 'type' | 'memberId' | 'expiresAt'>,
  alertedMemberIds: readonly string[],
): Promise<void> {
  await db
    .insertInto('approvals')
    .values({ ...approval, status: 'pending', createdAt: now })
    .execute();
  await enqueueAlerts(db, { memberIds: [...new Set(alertedMemberIds)], reference: approval.id, dueAt: now });
}

export async function finishApproval({ db }: FamilyChange, id: string): Promise<void> {
  await db.updateTable('approvals').set({ status: 'finished' }).where('id', '=', id).execute();
}

export async function cancelOpenApprovals(
  { db, now }: FamilyChange,
  type: ApprovalRow['type'],
  memberIds: readonly string[],
): Promise<void> {
  const cancelled = await db
    .updateTable('approvals')
    .set({ status: 'cancelled' })
    .where('type', '=', type)
    .where(isAnyOf('memberId', memberIds))
    .where(isAnyOf('status', OPEN_APPROVAL_STATUSES))
    .where('expiresAt', '>', now)
    .returning('id')
    .execute();
  for (const { id } of cancelled) await cancelAlerts(db, id);
}
