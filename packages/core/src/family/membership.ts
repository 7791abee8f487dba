import { listActiveMembers, type LogAction, type Role } from '@vault/protocol';
import { deleteAccountRoute, getFounderActivityRoute } from '@vault/protocol/devices';
import { confirmWithPasskey, signApprovedAction } from '../account/confirmation';
import type { Keyrings } from '../account/keyring';
import type { Client } from '../client';
import { InputError } from '../errors';
import { deviceKind } from '../kinds/device';
import { KINDS } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import { canAdoptRecord } from '../records/share';
import type { Session } from '../session';
import { commitLogChange } from './log';

/** Asks for the passkey, then appends one entry to the family log. */
export async function commitConfirmedAction(session: Session, action: LogAction): Promise<void> {
  const { logins } = await confirmWithPasskey(session);
  await commitLogChange(session, logins, () => ({ actions: [action] }));
}

export function isActiveFounder(session: Session): boolean {
  return session.getMember().role === 'founder' && !session.isFormerMember();
}

export function removeMember(session: Session, memberId: string): Promise<void> {
  return commitConfirmedAction(session, { type: 'member-removed', memberId });
}

export function changeRole(session: Session, memberId: string, role: Role): Promise<void> {
  return commitConfirmedAction(session, { type: 'role-changed', memberId, role });
}

/** Whether no founder has opened the app for 90 days, so that this member may vote for a new one. */
export async function canNominateFounder(session: Session): Promise<boolean> {
  if (session.getMember().role === 'founder') return false;
  return (await session.api.call(getFounderActivityRoute, {})).canNominateFounder;
}

export function nominateFounder(session: Session, memberId: string): Promise<void> {
  return commitConfirmedAction(session, { type: 'founder-nominated', memberId });
}

export function hasOtherFounder({ family, memberId }: Session): boolean {
  return listActiveMembers(family.getValue()).some(({ id, role }) => id !== memberId && role === 'founder');
}

/** Whether this member is the only founder of a family that has other members. */
export function needsSuccessor(session: Session): boolean {
  return listActiveMembers(session.family.getValue()).length > 1 && !hasOtherFounder(session);
}

async function confirmAndLeave(session: Session, successorId: string | undefined): Promise<Keyrings> {
  if (needsSuccessor(session) && !successorId) throw new InputError('Choose who becomes the founder.');
  const keyrings = await confirmWithPasskey(session);
  // The server refuses a former member's writes, so the outbox is sent first.
  await session.sync.syncNow();
  const succession: LogAction[] = successorId ? [{ type: 'role-changed', memberId: successorId, role: 'founder' }] : [];
  await commitLogChange(session, keyrings.logins, () => ({ actions: [...succession, { type: 'member-left' }] }));
  return keyrings;
}

export async function leaveFamily(session: Session, successorId?: string): Promise<void> {
  await confirmAndLeave(session, successorId);
}

/** Leaves the family if the member is still in it, deletes the account on the server, and wipes this device. */
export async function deleteAccount(client: Client, session: Session, successorId?: string): Promise<void> {
  const keyrings = await (session.isFormerMember()
    ? confirmWithPasskey(session)
    : confirmAndLeave(session, successorId));
  const signature = await signApprovedAction(keyrings, ['delete-account', session.memberId]);
  await session.api.call(deleteAccountRoute, { signature });
  await client.signOut();
}

/** The live Everyone records that this founder can take over from a former member. */
export function listAdoptableRecords(session: Session, formerMemberId: string): VaultRecord[] {
  return KINDS.filter((kind) => kind !== deviceKind)
    .flatMap((kind) => session.records.list(kind))
    .filter(({ id, ownerId }) => ownerId === formerMemberId && id !== formerMemberId)
    .filter((record) => canAdoptRecord(session, record));
}
