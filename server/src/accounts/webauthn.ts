import { randomBytes } from 'node:crypto';
import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import {
  type Assertion,
  assertRule,
  bytes32Schema,
  DAY_MS,
  MINUTE_MS,
  ProtocolError,
  type Registration,
} from '@vault/protocol';
import type { Selectable } from 'kysely';
import { getNow, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

type Purpose = Tables['challenges']['purpose'];

/** A registration is submitted only after the member has written down their recovery code. */
const CHALLENGE_LIFETIME_MS: Record<Purpose, number> = { registration: DAY_MS, assertion: 5 * MINUTE_MS };

export async function createChallenge(context: ServerContext, purpose: Purpose): Promise<string> {
  const value = randomBytes(32).toString('base64url');
  const expiresAt = new Date(context.clock.getTime() + CHALLENGE_LIFETIME_MS[purpose]);
  await context.db.insertInto('challenges').values({ value, purpose, expiresAt }).execute();
  return value;
}

export async function deleteExpiredChallenges(context: ServerContext): Promise<void> {
  await context.db.deleteFrom('challenges').where('expiresAt', '<=', getNow(context)).execute();
}

async function consumeChallenge(context: ServerContext, db: Database, purpose: Purpose, value: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('challenges')
    .where('value', '=', value)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', getNow(context))
    .executeTakeFirst();
  assertRule(numDeletedRows === 1n, 'passkey-rejected', 'The challenge is unknown, used or expired');
}

/** Runs a ceremony check, then consumes its challenge. A database error is not reported as a rejected passkey. */
async function verifyCeremony<Result extends { verified: boolean }>(
  context: ServerContext,
  db: Database,
  purpose: Purpose,
  verify: (expectations: ReturnType<typeof createExpectations>) => Promise<Result>,
): Promise<Result> {
  let challenge = '';
  const result = await verify(createExpectations(context, (value) => (challenge = value))).catch((error: unknown) => {
    throw new ProtocolError('passkey-rejected', `WebAuthn verification failed: ${String(error)}`);
  });
  assertRule(result.verified, 'passkey-rejected', 'The WebAuthn signature is invalid');
  await consumeChallenge(context, db, purpose, challenge);
  return result;
}

function createExpectations({ settings }: ServerContext, onChallenge: (value: string) => void) {
  return {
    expectedOrigin: settings.origins,
    expectedRPID: settings.relyingPartyId,
    requireUserVerification: true,
    expectedChallenge(value: string): boolean {
      onChallenge(value);
      return bytes32Schema.safeParse(value).success;
    },
  };
}

function toCredentialJson<Response>({ id, response }: { id: string; response: Response }) {
  return { id, rawId: id, type: 'public-key' as const, response, clientExtensionResults: {} };
}

export async function verifyRegistration(context: ServerContext, db: Database, registration: Registration) {
  const { registrationInfo } = await verifyCeremony(context, db, 'registration', (expectations) =>
    verifyRegistrationResponse({ ...expectations, response: toCredentialJson(registration) }),
  );
  assertRule(registrationInfo, 'passkey-rejected', 'The registration holds no credential');
  const { id, publicKey, counter } = registrationInfo.credential;
  return { lookupId: id, publicKey: Buffer.from(publicKey).toString('base64url'), signatureCount: counter };
}

/** Verifies a fresh, user-verified assertion and returns the passkey that made it. Call it outside a transaction. */
export async function verifyAssertion(
  context: ServerContext,
  assertion: Assertion,
): Promise<Selectable<Tables['credentials']>> {
  const { db } = context;
  const passkey = await db
    .selectFrom('credentials')
    .selectAll()
    .where('type', '=', 'passkey')
    .where('lookupId', '=', assertion.id)
    .executeTakeFirst();
  assertRule(passkey?.publicKey, 'passkey-rejected', 'The passkey is unknown or retired');
  const credential = {
    id: passkey.lookupId,
    publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
    counter: passkey.signatureCount,
  };
  const { authenticationInfo } = await verifyCeremony(context, db, 'assertion', (expectations) =>
    verifyAuthenticationResponse({ ...expectations, response: toCredentialJson(assertion), credential }),
  );
  // A synced passkey always reports 0.
  if (authenticationInfo.newCounter !== passkey.signatureCount) {
    await db
      .updateTable('credentials')
      .set({ signatureCount: authenticationInfo.newCounter })
      .where('id', '=', passkey.id)
      .execute();
  }
  return passkey;
}
