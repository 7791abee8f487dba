import * as z from 'zod';
import { type FamilyState, findMember } from '../family-log/state';
import { boxSchema, idSchema, sealedKeySchema, type SignatureVerifier, timeSchema } from '../primitives';
import { defineRoute, emptySchema } from '../route';
import { approvalSignatureSchema, type ApprovedAction, isActionApproved } from './approval-signature';

export const approvalStatusSchema = z.enum(['pending', 'approved', 'finished', 'denied', 'cancelled', 'expired']);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

/** The statuses from which a request can still be finished. */
export const OPEN_APPROVAL_STATUSES: readonly ApprovalStatus[] = ['pending', 'approved'];

const approvalSchema = z.object({
  id: idSchema,
  type: z.enum(['device', 'recovery']),
  /** The member whose account the request opens. */
  memberId: idSchema,
  status: approvalStatusSchema,
  createdAt: timeSchema,
  expiresAt: timeSchema,
  /** The member who approved or denied the request. */
  deciderId: idSchema.nullable(),
  /** Set by an approval. */
  signature: approvalSignatureSchema.nullable(),
  /** The new device's name and public key, encrypted under the link code. */
  requestBox: boxSchema.nullable(),
  canDeny: z.boolean(),
});
export type Approval = z.infer<typeof approvalSchema>;

type ApprovalIdentity = Pick<Approval, 'id' | 'type' | 'memberId'>;

export function createApproveAction({ type, id, memberId }: ApprovalIdentity): ApprovedAction {
  return [`approve-${type}`, id, memberId];
}

/** Accepts any key generation of the decider, who may have rotated their keys since approving. */
export async function hasValidApprovalSignature(
  verifier: SignatureVerifier,
  family: FamilyState,
  approval: ApprovalIdentity & Pick<Approval, 'deciderId' | 'signature'>,
): Promise<boolean> {
  const decider = findMember(family, approval.deciderId ?? '');
  if (!decider || !approval.signature) return false;
  return isActionApproved(verifier, decider.generations, createApproveAction(approval), approval.signature);
}

/** Newest first: the caller's open device requests, and the family's recoveries. */
export const listApprovalsRoute = defineRoute({
  path: '/api/approvals',
  auth: 'session',
  allowsFormerMembers: true,
  request: emptySchema,
  response: z.object({ approvals: z.array(approvalSchema) }),
});

export const approveRequestRoute = defineRoute({
  path: '/api/approvals/approve',
  auth: 'session',
  request: z.object({
    id: idSchema,
    signature: approvalSignatureSchema,
    /** Both of the member's keys. Null unless a member approves their own new device. */
    sealedKeys: sealedKeySchema.nullable(),
  }),
  response: emptySchema,
});

export const denyRequestRoute = defineRoute({
  path: '/api/approvals/deny',
  auth: 'session',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});

/** Records that the caller tapped an alert. `unknown` means that `reference` names no request. */
export const openApprovalAlertRoute = defineRoute({
  path: '/api/approvals/open-alert',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({ reference: idSchema }),
  response: z.object({ result: z.enum(['first-open', 'already-handled', 'unknown']) }),
});
