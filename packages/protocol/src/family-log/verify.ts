import { assertRule } from '../errors';
import { parseSignedBody, type SignatureVerifier, type Signed } from '../primitives';
import { inviteAcceptanceSchema, type LogActionOf, type LogEntry, logEntrySchema } from './entry';
import { applyLogEntry, foldLogEntries, getOpenInvite } from './reducer';
import { type FamilyState, getActiveMember, getKeyGeneration } from './state';

/** Verifies a complete log. The caller must compare its first entry with a trust anchor. */
export async function verifyLog(verifier: SignatureVerifier, entries: readonly Signed[]): Promise<FamilyState> {
  assertRule(entries[0], 'invalid-request', 'The log is empty');
  return extendLog(verifier, foldLogEntries(parseSignedBody(logEntrySchema, entries[0]).familyId, []), entries);
}

/** Verifies `entries` and folds them into `family`. Throws a `ProtocolError` at the first invalid entry. */
export async function extendLog(
  verifier: SignatureVerifier,
  family: FamilyState,
  entries: readonly Signed[],
): Promise<FamilyState> {
  let state = family;
  for (const signed of entries) {
    const body = parseSignedBody(logEntrySchema, signed);
    const next = applyLogEntry(state, { signed, body, hash: await verifier.hashMessage('log-entry', signed.body) });
    const isSigned = await verifier.verifySignature(getEntrySigningKey(state, body), 'log-entry', signed);
    assertRule(isSigned, 'forbidden', `Entry ${body.index} has an invalid signature`);
    if (body.action.type === 'member-joined')
      await assertInviteWasAccepted(verifier, state, body.authorId, body.action);
    state = next;
  }
  return state;
}

/** Entries are signed on the logins side, so each one needs a fresh passkey confirmation. */
function getEntrySigningKey(family: FamilyState, { action, authorId }: LogEntry): string {
  const isNewMember = action.type === 'family-created' || action.type === 'member-joined';
  const { publicKeys } = isNewMember ? action : getKeyGeneration(getActiveMember(family, authorId));
  return publicKeys.logins.signing;
}

async function assertInviteWasAccepted(
  verifier: SignatureVerifier,
  family: FamilyState,
  memberId: string,
  action: LogActionOf<'member-joined'>,
): Promise<void> {
  const acceptance = parseSignedBody(inviteAcceptanceSchema, action.acceptance);
  const invite = getOpenInvite(family, acceptance.inviteId);
  const namesNewMember =
    acceptance.familyId === family.id &&
    acceptance.memberId === memberId &&
    acceptance.signingPublicKey === action.publicKeys.logins.signing;
  const isSigned = await verifier.verifySignature(invite.signingPublicKey, 'invite-acceptance', action.acceptance);
  assertRule(
    namesNewMember && isSigned,
    'forbidden',
    `Invite ${invite.id} did not sign the keys of member ${memberId}`,
  );
}
