import {
  assertRule,
  type createAccountRoute,
  type DeviceTokens,
  logEntrySchema,
  parseSignedBody,
  type RequestOf,
  type Signed,
} from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';
import { type Database, runTransaction } from '../database/connection';
import { changeFamilyInTransaction } from '../family/change';
import { issueDeviceTokens, type TokenSubject } from '../http/tokens';
import { commitAccountChange, getEnrolledPasskeyId } from './account-change';
import { activateDevice } from './devices';

const SIGN_UP_LOCK_ID = 1;
const REPEAT_WINDOW_MS = 60 * 60_000;

export async function isSignUpOpen(context: ServerContext, db: Database): Promise<boolean> {
  return (
    context.settings.signUp === 'open' || !(await db.selectFrom('families').select('id').limit(1).executeTakeFirst())
  );
}

export async function createAccount(
  context: ServerContext,
  request: RequestOf<typeof createAccountRoute>,
): Promise<DeviceTokens> {
  const { deviceId, change: accountChange } = request;
  const [signed, ...otherEntries] = accountChange.entries as [Signed, ...Signed[]];
  const { familyId, authorId: memberId, action } = parseSignedBody(logEntrySchema, signed);
  const passkeyId = getEnrolledPasskeyId(accountChange);
  const isNewMember = action.type === 'family-created' || action.type === 'member-joined';
  assertRule(
    isNewMember && otherEntries.length === 0,
    'invalid-request',
    'Expected one family-created or member-joined entry',
  );

  const subject = { memberId, deviceId };
  if (await isRepeatedRequest(context, subject, request)) return issueDeviceTokens(context, subject);
  await runTransaction(context.db, async (db) => {
    if (action.type === 'family-created') {
      await sql`select pg_advisory_xact_lock(${SIGN_UP_LOCK_ID})`.execute(db);
      assertRule(await isSignUpOpen(context, db), 'sign-up-closed', 'This server accepts no more families');
      await db
        .insertInto('families')
        .values({ id: familyId, founderId: memberId, createdAt: getNow(context) })
        .execute();
    }
    await changeFamilyInTransaction(context, db, familyId, async (change) => {
      await commitAccountChange(context, change, memberId, accountChange);
      await activateDevice(change, subject, passkeyId);
    });
  });
  return issueDeviceTokens(context, subject);
}

/**
 * Recognizes the retry of a sign-up whose response was lost. The proof is the recovery code's logins envelope:
 * relatives know the log entry and the device id, but no route returns this value before a recovery.
 */
async function isRepeatedRequest(
  context: ServerContext,
  { memberId, deviceId }: TokenSubject,
  { change }: RequestOf<typeof createAccountRoute>,
): Promise<boolean> {
  const row = await context.db
    .selectFrom('devices')
    .innerJoin('credentials', 'credentials.memberId', 'devices.memberId')
    .select('loginsEnvelope')
    .where('devices.id', '=', deviceId)
    .where('devices.memberId', '=', memberId)
    .where('status', '=', 'active')
    .where('createdAt', '>', new Date(context.clock.getTime() - REPEAT_WINDOW_MS))
    .where('type', '=', 'recovery')
    .executeTakeFirst();
  return change.envelopes.some(({ sealed }) => sealed.logins === row?.loginsEnvelope);
}
