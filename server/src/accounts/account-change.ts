import {
  type AccountChange,
  assertRule,
  DAY_MS,
  DURATIONS,
  type Enrollment,
  type FamilyState,
  getCurrentGeneration,
  getMember,
  listActiveMembers,
  type LogEntry,
  type Member,
  MINUTE_MS,
} from '@vault/protocol';
import type { ServerContext } from '../context';
import { type Database, insertRows, isAnyOf } from '../database/connection';
import { appendLogEntries } from '../family/append';
import type { FamilyChange } from '../family/change';
import { markAccountChanged } from './devices';
import { verifyRegistration } from './webauthn';

/** Allows for clock differences between server processes. */
const MAX_FUTURE_ENTRY_MS = MINUTE_MS;
const MAX_PAST_ENTRY_MS = 5 * MINUTE_MS;
const MAX_ENTRIES_PER_MEMBER_PER_DAY = 100;
/** A recovery retires every credential in one change, which must stay within the daily limit. */
const MAX_CREDENTIAL_COUNT = 40;

/** Applies log entries, enrollments and envelopes together, and fails unless every credential can open the current keys. */
export async function commitAccountChange(
  context: ServerContext,
  change: FamilyChange,
  memberId: string,
  accountChange: AccountChange,
): Promise<void> {
  const previousFamily = change.family;
  const entries = await appendLogEntries(context, change, accountChange.entries);
  for (const { index, authorId, time } of entries) {
    assertRule(authorId === memberId, 'forbidden', `Entry ${index} is not by member ${memberId}`);
    assertRule(time >= change.now.getTime() - MAX_PAST_ENTRY_MS, 'stale', `Entry ${index} is dated in the past`);
  }
  await assertEntriesAreNotEarly(change, previousFamily, entries);
  assertRetirementRotatesKeys(entries);
  assertEntryRateIsWithinLimit(change, memberId);
  const member = getMember(change.family, memberId);
  assertRule(
    member.credentials.length <= MAX_CREDENTIAL_COUNT,
    'too-large',
    `A member has at most ${MAX_CREDENTIAL_COUNT} credentials`,
  );
  await storeCredentials(context, change, member, accountChange);
  await assertEveryCredentialIsCurrent(change, member);

  const { db, family } = change;
  const invites = accountChange.invites.map((invite) => ({ ...invite, familyId: family.id }));
  const isOwnInvite = (inviteId: string) =>
    family.invites.some(({ id, inviterId }) => id === inviteId && inviterId === memberId);
  assertRule(
    invites.every(({ id }) => isOwnInvite(id)),
    'forbidden',
    'The invite is not in the log',
  );
  await insertRows(db, 'invites', invites);
  await markAccountChanged(change, memberId);
}

export function getEnrolledPasskeyId({ enrollments }: AccountChange): string {
  const passkey = enrollments.find(({ type }) => type === 'passkey');
  assertRule(passkey, 'invalid-request', 'The change enrolls no passkey');
  return passkey.credentialId;
}

/** A retired credential still opens its envelopes in any copy of the database, so the keys in them must be replaced. */
function assertRetirementRotatesKeys(entries: readonly LogEntry[]): void {
  const types = entries.map(({ action }) => action.type);
  assertRule(
    types.lastIndexOf('keys-rotated') >= types.lastIndexOf('credential-retired'),
    'invalid-request',
    'A credential-retired entry must be followed by a keys-rotated entry',
  );
}

async function storeCredentials(
  context: ServerContext,
  change: FamilyChange,
  member: Member,
  { enrollments, envelopes }: AccountChange,
): Promise<void> {
  const { db } = change;
  const generation = getCurrentGeneration(member);
  for (const { credentialId, sealed } of envelopes) {
    const columns = { generation, vaultEnvelope: sealed.vault, loginsEnvelope: sealed.logins };
    const enrollment = enrollments.find((candidate) => candidate.credentialId === credentialId);
    if (enrollment) {
      const verified = await verifyEnrollment(context, change, member, enrollment);
      const { type, trustAnchor } = enrollment;
      await db
        .insertInto('credentials')
        .values({ id: credentialId, memberId: member.id, type, trustAnchor, ...verified, ...columns })
        .execute();
    } else {
      await db
        .updateTable('credentials')
        .set(columns)
        .where('id', '=', credentialId)
        .where('memberId', '=', member.id)
        .where('generation', '<', generation)
        .execute();
    }
  }
}

async function verifyEnrollment(context: ServerContext, change: FamilyChange, member: Member, enrollment: Enrollment) {
  const credential = member.credentials.find(
    ({ id, type }) => id === enrollment.credentialId && type === enrollment.type,
  );
  assertRule(credential, 'forbidden', `Credential ${enrollment.credentialId} is not in the log`);
  if (enrollment.type === 'recovery') return { lookupId: enrollment.lookupId };
  const passkey = await verifyRegistration(context, change.db, enrollment.registration);
  assertRule(
    credential.type === 'passkey' && credential.webAuthnId === passkey.lookupId,
    'passkey-rejected',
    'The log names another WebAuthn credential',
  );
  return passkey;
}

async function assertEveryCredentialIsCurrent({ db }: FamilyChange, member: Member): Promise<void> {
  const rows = await db
    .selectFrom('credentials')
    .select('id')
    .where('memberId', '=', member.id)
    .where('generation', '=', getCurrentGeneration(member))
    .execute();
  const missing = member.credentials.find(({ id }) => !rows.some((row) => row.id === id));
  assertRule(!missing, 'invalid-request', `Credential ${missing?.id ?? ''} has no envelopes for the current keys`);
  const recoveryCodeCount = member.credentials.filter(({ type }) => type === 'recovery').length;
  assertRule(
    recoveryCodeCount === 1,
    'invalid-request',
    `Member ${member.id} has ${recoveryCodeCount} recovery codes, expected 1`,
  );
}

/** The rules that need the server's clock. They hold for restored entries too, which a member can sign at any time. */
export async function assertEntriesAreNotEarly(
  { db, now }: FamilyChange,
  previousFamily: FamilyState,
  entries: readonly LogEntry[],
): Promise<void> {
  const latestTime = Math.max(now.getTime() + MAX_FUTURE_ENTRY_MS, previousFamily.entries.at(-1)?.body.time ?? 0);
  for (const { index, time, action } of entries) {
    assertRule(time <= latestTime, 'stale', `Entry ${index} is dated in the future`);
    if (action.type === 'founder-nominated') {
      const canNominate = await areFoundersInactive(db, previousFamily, now);
      assertRule(canNominate, 'too-early', 'A founder has been active in the last 90 days');
    }
  }
}

function assertEntryRateIsWithinLimit({ family, now }: FamilyChange, memberId: string): void {
  const recentEntries = family.entries.filter(
    ({ body }) => body.authorId === memberId && body.time >= now.getTime() - DAY_MS,
  );
  assertRule(
    recentEntries.length <= MAX_ENTRIES_PER_MEMBER_PER_DAY,
    'rate-limited',
    `More than ${MAX_ENTRIES_PER_MEMBER_PER_DAY} log entries in a day`,
  );
}

export async function areFoundersInactive(db: Database, family: FamilyState, now: Date): Promise<boolean> {
  const founderIds = listActiveMembers(family)
    .filter(({ role }) => role === 'founder')
    .map(({ id }) => id);
  const activeFounder = await db
    .selectFrom('members')
    .select('id')
    .where(isAnyOf('id', founderIds))
    .where('lastActiveAt', '>', new Date(now.getTime() - DURATIONS.founderInactivityMs))
    .executeTakeFirst();
  return !activeFounder;
}
