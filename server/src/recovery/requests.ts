import { createHash, randomUUID } from 'node:crypto';
import {
  assertRule,
  type FamilyState,
  getMember,
  listActiveMembers,
  parseSignedBody,
  type RequestOf,
  type ResponseOf,
  type Signed,
} from '@vault/protocol';
import { type AdmittedDevice, hasValidApprovalSignature } from '@vault/protocol/devices';
import {
  type finishRecoveryRoute,
  type readRecoveryEnvelopesRoute,
  RECOVERY_LIFETIME_MS,
  RECOVERY_WAIT_MS,
  type RecoveryStatus,
  recoveryTokenSchema,
  type startRecoveryRoute,
} from '@vault/protocol/recovery';
import { commitAccountChange, getEnrolledPasskeyId } from '../accounts/account-change';
import { admitDevice, revokeAllDevices } from '../accounts/devices';
import { getNow, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import { assertApprovalIsOpen, createApproval, finishApproval, getApprovalStatus } from '../devices/approvals';
import { changeFamily } from '../family/change';
import { readFamily, readLogEntries } from '../family/log';

function getToken(proof: Signed): string {
  return parseSignedBody(recoveryTokenSchema, proof).token;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

async function getRecovery(db: Database, token: string) {
  const recovery = await db
    .selectFrom('recoveries')
    .innerJoin('approvals', 'approvals.id', 'recoveries.id')
    .innerJoin('members', 'members.id', 'approvals.memberId')
    .selectAll('approvals')
    .select(['credentialId', 'eligibleAt', 'familyId', 'departedChangeNumber'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  assertRule(recovery, 'not-found', 'No recovery has this token');
  return recovery;
}

/** A lookup id is readable in a database dump, so only a signature proves that the caller holds the code. */
async function assertProofIsValid(
  { verifier }: ServerContext,
  family: FamilyState,
  { memberId, credentialId }: { memberId: string; credentialId: string },
  proof: Signed,
): Promise<void> {
  const credential = getMember(family, memberId).credentials.find(({ id }) => id === credentialId);
  const isSigned =
    credential?.type === 'recovery' &&
    (await verifier.verifySignature(credential.signingPublicKey, 'recovery-request', proof));
  assertRule(isSigned, 'wrong-code', `The proof is not signed by recovery credential ${credentialId}`);
}

/** Returns the recovery only if its wait is over, or another member has signed an approval. */
async function getReleasedRecovery(context: ServerContext, db: Database, proof: Signed) {
  const now = getNow(context);
  const recovery = await getRecovery(db, getToken(proof));
  assertApprovalIsOpen(recovery, now);
  const family = await readFamily(db, recovery.familyId);
  await assertProofIsValid(context, family, recovery, proof);
  // The signature decides, not the status column, so an edit of the database approves nothing.
  const isReleased =
    recovery.eligibleAt <= now || (await hasValidApprovalSignature(context.verifier, family, recovery));
  assertRule(isReleased, 'too-early', `Recovery ${recovery.id} is not approved, and eligibleAt is in the future`);
  return recovery;
}

export async function getRecoveryStatus(context: ServerContext, token: string): Promise<RecoveryStatus> {
  const now = getNow(context);
  const recovery = await getRecovery(context.db, token);
  return {
    id: recovery.id,
    status: getApprovalStatus(recovery, now),
    eligibleAt: recovery.eligibleAt.getTime(),
    expiresAt: recovery.expiresAt.getTime(),
    serverTime: now.getTime(),
  };
}

export async function startRecovery(
  context: ServerContext,
  { lookupId, proof }: RequestOf<typeof startRecoveryRoute>,
): Promise<RecoveryStatus> {
  const token = getToken(proof);
  const credential = await context.db
    .selectFrom('credentials')
    .innerJoin('members', 'members.id', 'credentials.memberId')
    .select(['credentials.id as credentialId', 'memberId', 'familyId'])
    .where('type', '=', 'recovery')
    .where('lookupId', '=', lookupId)
    .executeTakeFirst();
  assertRule(credential, 'wrong-code', 'No recovery credential has this lookup id');
  const { credentialId, memberId, familyId } = credential;

  await changeFamily(context, familyId, async (change) => {
    const { db, family, now } = change;
    await assertProofIsValid(context, family, credential, proof);
    const id = randomUUID();
    const expiresAt = new Date(now.getTime() + RECOVERY_LIFETIME_MS);
    const eligibleAt = new Date(now.getTime() + RECOVERY_WAIT_MS);
    const activeIds = listActiveMembers(family).map((member) => member.id);
    const alertedIds = activeIds.includes(memberId) ? activeIds : [];
    await createApproval(change, { id, type: 'recovery', memberId, expiresAt }, alertedIds);
    await db
      .insertInto('recoveries')
      .values({ id, tokenHash: hashToken(token), credentialId, createdAt: now, eligibleAt })
      .execute();
  });
  return getRecoveryStatus(context, token);
}

export async function readRecoveryEnvelopes(
  context: ServerContext,
  proof: Signed,
): Promise<ResponseOf<typeof readRecoveryEnvelopesRoute>> {
  const { db, clock } = context;
  const recovery = await getReleasedRecovery(context, db, proof);
  const credential = await db
    .selectFrom('credentials')
    .selectAll()
    .where('id', '=', recovery.credentialId)
    .executeTakeFirst();
  assertRule(credential, 'expired', `Recovery credential ${recovery.credentialId} is retired`);
  return {
    memberId: recovery.memberId,
    sealed: { vault: credential.vaultEnvelope, logins: credential.loginsEnvelope },
    trustAnchor: credential.trustAnchor,
    logEntries: await readLogEntries(db, recovery),
    serverTime: clock.getTime(),
  };
}

export async function finishRecovery(
  context: ServerContext,
  { proof, deviceId, change: accountChange }: RequestOf<typeof finishRecoveryRoute>,
): Promise<AdmittedDevice> {
  const { familyId } = await getRecovery(context.db, getToken(proof));
  return changeFamily(context, familyId, async (change) => {
    const { id, memberId, credentialId } = await getReleasedRecovery(context, change.db, proof);
    const device = { memberId, deviceId };
    const previous = getMember(change.family, memberId);
    await finishApproval(change, id);
    await revokeAllDevices(context, change, memberId);
    if (!accountChange) {
      assertRule(previous.departedAt !== undefined, 'invalid-request', 'change is required for an active member');
      return admitDevice(context, change, device, credentialId);
    }

    await commitAccountChange(context, change, memberId, accountChange);
    const previousIds = previous.credentials.map((credential) => credential.id);
    assertRule(
      !getMember(change.family, memberId).credentials.some((credential) => previousIds.includes(credential.id)),
      'invalid-request',
      'The change must retire every earlier credential',
    );
    return admitDevice(context, change, device, getEnrolledPasskeyId(accountChange));
  });
}
