import { sealLinkedKeys } from '@vault/crypto';
import { idSchema, type ResponseOf } from '@vault/protocol';
import {
  type Approval,
  approveRequestRoute,
  createApproveAction,
  denyRequestRoute,
  hasValidApprovalSignature,
  listApprovalsRoute,
  openApprovalAlertRoute,
} from '@vault/protocol/devices';
import { confirmWithPasskey, signApprovedAction } from '../account/confirmation';
import type { Keyrings } from '../account/keyring';
import { VaultError } from '../errors';
import { getRecoveryDigits } from '../recovery/digits';
import type { Session } from '../session';
import { type Pairing, verifyPairing } from './link-issuer';

export type ApprovalRequest = Omit<Approval, 'type'> & {
  /** The member whose approval signature this device has verified. */
  approverId: string | null;
} & ({ type: 'device'; pairing: Pairing } | { type: 'recovery'; digits: string });

async function verifyApproval(session: Session, approval: Approval): Promise<ApprovalRequest> {
  const isSigned = await hasValidApprovalSignature(session.verifier, session.family.getValue(), approval);
  const common = { ...approval, approverId: isSigned ? approval.deciderId : null };
  return approval.type === 'device'
    ? { ...common, type: 'device', pairing: await verifyPairing(session, approval) }
    : { ...common, type: 'recovery', digits: getRecoveryDigits(approval.id) };
}

/** Newest first: this member's recent device requests, and every recovery in the family. */
export async function listApprovalRequests(session: Session): Promise<ApprovalRequest[]> {
  const { approvals } = await session.api.call(listApprovalsRoute, {});
  return Promise.all(approvals.map((approval) => verifyApproval(session, approval)));
}

export function canApproveRequest(session: Session, request: ApprovalRequest): boolean {
  return request.type === 'device' ? request.pairing.state === 'verified' : request.memberId !== session.memberId;
}

/** Resolves to null unless `request` is for this member's own new device. */
async function sealKeysForRequest(
  session: Session,
  request: ApprovalRequest,
  { vault, logins }: Keyrings,
): Promise<string | null> {
  if (request.type === 'recovery') return null;
  const { id, memberId, pairing } = request;
  if (pairing.state !== 'verified')
    throw new VaultError('server-untrusted', `The pairing state of request ${id} is "${pairing.state}"`);
  if (memberId !== session.memberId) return null;
  return sealLinkedKeys(pairing.publicKey, id, { vault: vault.getKey(), logins: logins.getKey() });
}

/** Asks for the passkey. Pass the `request` whose digits were shown, since keys are sealed to its public key. */
export async function approveRequest(session: Session, request: ApprovalRequest): Promise<void> {
  const keyrings = await confirmWithPasskey(session);
  await session.api.call(approveRequestRoute, {
    id: request.id,
    sealedKeys: await sealKeysForRequest(session, request, keyrings),
    signature: await signApprovedAction(keyrings, createApproveAction(request)),
  });
}

export async function denyRequest(session: Session, { id }: ApprovalRequest): Promise<void> {
  await session.api.call(denyRequestRoute, { id });
}

/** Only a member's first call for an undecided request, from any of their devices, resolves to `first-open`. */
export async function openApprovalAlert(
  session: Session,
  reference: string,
): Promise<ResponseOf<typeof openApprovalAlertRoute>['result']> {
  if (!idSchema.safeParse(reference).success) return 'unknown';
  return (await session.api.call(openApprovalAlertRoute, { reference })).result;
}
