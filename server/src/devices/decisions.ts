// Who sees a request, and who may approve or deny it.
import { assertRule, type RequestOf, type ResponseOf } from '@vault/protocol';
import {
  type Approval,
  type approveRequestRoute,
  createApproveAction,
  type openApprovalAlertRoute,
} from '@vault/protocol/devices';
import { sql } from 'kysely';
import { assertActionIsApproved } from '../accounts/approved-action';
import { getNow, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { FamilyChange } from '../family/change';
import type { Caller } from '../http/caller';
import { getApprovalStatus } from './approvals';

const MAX_LISTED_APPROVAL_COUNT = 100;

/**
 * A member cannot deny their own recovery, since a stolen session could then block it. A relative can deny once per
 * recovery code, so a denial delays a thief but cannot lock the member out.
 */
function selectCanDeny(callerId: string) {
  return sql<boolean>`
    approvals.type = 'device' or (approvals.member_id <> ${callerId} and not exists (
      select from recoveries own
      join recoveries earlier on earlier.credential_id = own.credential_id
      join approvals denied on denied.id = earlier.id
      where own.id = approvals.id and denied.status = 'denied' and denied.decider_id = ${callerId}))`.as('canDeny');
}

/** The caller's own requests and, between active members, recoveries and the device links that the caller issued. */
function selectVisibleApprovals(db: Database, { familyId, memberId, departedChangeNumber }: Caller) {
  const isVisible = sql<boolean>`(approvals.member_id = ${memberId} or (
    ${departedChangeNumber === null} and members.departed_change_number is null
    and (approvals.type = 'recovery' or device_links.issuer_id = ${memberId})))`;
  return db
    .selectFrom('approvals')
    .innerJoin('members', 'members.id', 'approvals.memberId')
    .leftJoin('deviceLinks', 'deviceLinks.id', 'approvals.id')
    .selectAll('approvals')
    .select(['issuerId', 'requestBox', selectCanDeny(memberId)])
    .where('members.familyId', '=', familyId)
    .where(isVisible);
}

export async function listApprovals(context: ServerContext, caller: Caller): Promise<Approval[]> {
  const rows = await selectVisibleApprovals(context.db, caller)
    .where((eb) => eb('type', '=', 'recovery').or('deviceLinks.id', 'is not', null))
    .orderBy('approvals.createdAt', 'desc')
    .limit(MAX_LISTED_APPROVAL_COUNT)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    type: row.type,
    memberId: row.memberId,
    status: getApprovalStatus(row, getNow(context)),
    createdAt: row.createdAt.getTime(),
    expiresAt: row.expiresAt.getTime(),
    deciderId: row.deciderId,
    signature: row.signature,
    requestBox: row.requestBox,
    canDeny: row.canDeny,
  }));
}

async function getPendingApproval({ db, now }: FamilyChange, caller: Caller, id: string) {
  const approval = await selectVisibleApprovals(db, caller).where('approvals.id', '=', id).executeTakeFirst();
  assertRule(approval, 'not-found', `Member ${caller.memberId} has no request ${id}`);
  const status = getApprovalStatus(approval, now);
  assertRule(status === 'pending', status === 'expired' ? 'expired' : 'already-handled', `Request ${id} is ${status}`);
  return approval;
}

export async function approveRequest(
  context: ServerContext,
  change: FamilyChange,
  caller: Caller,
  { id, signature, sealedKeys }: RequestOf<typeof approveRequestRoute>,
): Promise<void> {
  const { db } = change;
  const deciderId = caller.memberId;
  const approval = await getPendingApproval(change, caller, id);
  const isOwnRequest = approval.memberId === deciderId;
  const canApprove = approval.type === 'device' ? approval.issuerId === deciderId : !isOwnRequest;
  assertRule(canApprove, 'forbidden', `Member ${deciderId} may not approve request ${id}`);
  assertRule(
    isOwnRequest === (sealedKeys !== null),
    'invalid-request',
    "sealedKeys must be set for the caller's own device, and null otherwise",
  );
  await assertActionIsApproved(context, change, deciderId, createApproveAction(approval), signature);
  await db.updateTable('approvals').set({ status: 'approved', deciderId, signature }).where('id', '=', id).execute();
  await db.updateTable('deviceLinks').set({ sealedKeys }).where('id', '=', id).execute();
}

export async function denyRequest(change: FamilyChange, caller: Caller, id: string): Promise<void> {
  const deciderId = caller.memberId;
  const { canDeny } = await getPendingApproval(change, caller, id);
  assertRule(canDeny, 'forbidden', `Member ${deciderId} may not deny request ${id}`);
  await change.db.updateTable('approvals').set({ status: 'denied', deciderId }).where('id', '=', id).execute();
}

export async function openApprovalAlert(
  context: ServerContext,
  { familyId, memberId }: Caller,
  id: string,
): Promise<ResponseOf<typeof openApprovalAlertRoute>['result']> {
  const { db } = context;
  const approval = await db
    .selectFrom('approvals')
    .innerJoin('members', 'members.id', 'approvals.memberId')
    .selectAll('approvals')
    .where('approvals.id', '=', id)
    .where('familyId', '=', familyId)
    .executeTakeFirst();
  if (!approval) return 'unknown';
  const { numUpdatedRows } = await db
    .updateTable('approvals')
    .set({ shownTo: sql`array_append(shown_to, ${memberId})` })
    .where('id', '=', id)
    .where(sql<boolean>`${memberId} <> all(shown_to)`)
    .executeTakeFirst();
  const isPending = getApprovalStatus(approval, getNow(context)) === 'pending';
  return isPending && numUpdatedRows === 1n ? 'first-open' : 'already-handled';
}
