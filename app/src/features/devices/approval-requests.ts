import { getPerson, type Session } from '@vault/core';
import { type ApprovalRequest, listApprovalRequests } from '@vault/core/devices';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useSyncedValue } from '../../shared/refreshed-value';

const requestsAtom = atom<ApprovalRequest[]>([]);

/** The request that the focused screen shows, and that so needs no banner. */
export const focusedRequestIdAtom = atom<string>();

/** Fetches the requests after each sync, once for all the lists that show them. */
export function usePublishApprovalRequests(): void {
  const { value: requests } = useSyncedValue(listApprovalRequests);
  const setRequests = useSetAtom(requestsAtom);
  useEffect(() => {
    if (requests) setRequests(requests);
  }, [requests, setRequests]);
  useEffect(() => () => setRequests([]), [setRequests]);
}

export function useApprovalRequests(): ApprovalRequest[] {
  return useAtomValue(requestsAtom);
}

export function isOwnRecovery(session: Session, { type, memberId }: ApprovalRequest): boolean {
  return type === 'recovery' && memberId === session.memberId;
}

/** A member can still cancel their own recovery after a relative has approved it. */
export function isAwaitingDecision(session: Session, request: ApprovalRequest): boolean {
  return request.status === 'pending' || (request.status === 'approved' && isOwnRecovery(session, request));
}

export function describeRequest(session: Session, { type, memberId }: ApprovalRequest): string {
  const account = memberId === session.memberId ? 'your account' : `${getPerson(session, memberId).name}’s account`;
  return type === 'device' ? `A new device asks to join ${account}` : `Someone is recovering ${account}`;
}

export function describeOutcome(session: Session, { status, approverId, deciderId }: ApprovalRequest): string {
  const approver = approverId && getPerson(session, approverId).name;
  const afterApproval = approver ? `, after approval by ${approver}` : '';
  const outcomes = {
    pending: 'Waiting',
    approved: approver ? `Approved by ${approver}` : 'Waiting',
    finished: approver ? `Approved by ${approver}` : 'Finished without an approval',
    denied: `Denied by ${getPerson(session, deciderId ?? '').name}`,
    cancelled: `Cancelled${afterApproval}`,
    expired: `Expired${afterApproval}`,
  };
  return outcomes[status];
}
