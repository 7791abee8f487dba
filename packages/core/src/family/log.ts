import type { Signer } from '@vault/crypto';
import {
  type AccountChange,
  changeAccountRoute,
  extendLog,
  type FamilyState,
  getCurrentGeneration,
  getMember,
  hasErrorCode,
  type LogAction,
  type LogEntry,
  ProtocolError,
  readLogRoute,
  type SignatureVerifier,
  type Signed,
  type VaultEnvelope,
} from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { createAccountWrite } from '../account/stored-account';
import { isVaultError, VaultError } from '../errors';
import type { StoreWrite } from '../ports';
import type { Session } from '../session';

const STALE_ATTEMPT_COUNT = 4;

export function throwUntrustedLog(error: unknown): never {
  throw error instanceof ProtocolError
    ? new VaultError('server-untrusted', `The family log is invalid: ${error.message}`, error)
    : error;
}

/** Repeats `submit` when another member's entry reached the log first. */
export async function retryWhenStale<Result>(submit: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await submit();
    } catch (error) {
      if (!hasErrorCode(error, 'stale') || attempt === STALE_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Signs `actions` as the next entries. All use one key, so a `keys-rotated` action must be the last. */
export async function signLogEntries(
  verifier: SignatureVerifier,
  previous: FamilyState,
  author: { memberId: string; signer: Signer },
  serverTime: number,
  actions: readonly LogAction[],
): Promise<{ family: FamilyState; entries: Signed[] }> {
  let family = previous;
  const entries: Signed[] = [];
  for (const action of actions) {
    const head = family.entries.at(-1);
    const entry: LogEntry = {
      version: 1,
      familyId: family.id,
      index: family.entries.length,
      previousHash: head?.hash ?? null,
      authorId: author.memberId,
      time: Math.max(serverTime, head?.body.time ?? 0),
      action,
    };
    const signed = await author.signer.signJson('log-entry', entry);
    family = await extendLog(verifier, family, [signed]);
    entries.push(signed);
  }
  return { family, entries };
}

/** Extends `family` with entries that start at `startIndex`. Entries that it already holds must be unchanged. */
export async function mergeLogEntries(
  verifier: SignatureVerifier,
  family: FamilyState,
  startIndex: number,
  entries: readonly Signed[],
): Promise<FamilyState> {
  const knownCount = family.entries.length - startIndex;
  if (
    entries.slice(0, knownCount).some(({ body }, offset) => body !== family.entries[startIndex + offset]?.signed.body)
  ) {
    throw new VaultError('server-untrusted', 'The family log differs from the one that this device holds');
  }
  return extendLog(verifier, family, entries.slice(knownCount)).catch(throwUntrustedLog);
}

export function createLogWrite(family: FamilyState): StoreWrite {
  return createAccountWrite(
    'log',
    family.entries.map(({ signed }) => signed),
  );
}

/** Keeps `envelopes` only if they cover every passkey at the current generation, so a bad list cannot lock the device. */
export function createEnvelopeWrites(family: FamilyState, memberId: string, envelopes: VaultEnvelope[]): StoreWrite[] {
  const member = getMember(family, memberId);
  const isComplete = member.credentials.every(
    ({ id, type }) =>
      type === 'recovery' ||
      envelopes.some(
        ({ credentialId, generation }) => credentialId === id && generation === getCurrentGeneration(member),
      ),
  );
  return isComplete ? [createAccountWrite('envelopes', envelopes)] : [];
}

export async function acceptLogEntries(
  session: Session,
  startIndex: number,
  entries: readonly Signed[],
  envelopes: VaultEnvelope[],
): Promise<void> {
  if (entries.length === 0) return;
  await session.runExclusive(async () => {
    const family = await mergeLogEntries(session.verifier, session.family.getValue(), startIndex, entries);
    await session.ports.store.writeRows([
      createLogWrite(family),
      ...createEnvelopeWrites(family, session.memberId, envelopes),
    ]);
    session.family.setValue(family);
  });
}

/** Fetches the latest entries, and returns the server's time. */
async function refreshLog(session: Session): Promise<number> {
  const logLength = session.family.getValue().entries.length;
  const { logEntries, envelopes, serverTime } = await session.api.call(readLogRoute, { logLength });
  await acceptLogEntries(session, logLength, logEntries, envelopes);
  return serverTime;
}

export type LogChange = { actions: LogAction[] } & Partial<Omit<AccountChange, 'entries'>>;

export type SubmitChange = (change: AccountChange) => Promise<{ envelopes: VaultEnvelope[] }>;

/** Signs `change.actions` as the next entries, and returns the request with the log that results from it. */
export async function signLogChange(
  verifier: SignatureVerifier,
  previous: FamilyState,
  author: { memberId: string; signer: Signer },
  serverTime: number,
  { actions, ...attachments }: LogChange,
): Promise<{ family: FamilyState; change: AccountChange }> {
  const { family, entries } = await signLogEntries(verifier, previous, author, serverTime, actions);
  return { family, change: { entries, enrollments: [], envelopes: [], invites: [], ...attachments } };
}

/** Appends to the log. `buildChange` runs again if the log moves before the server accepts the entries. */
export async function commitLogChange(
  session: Session,
  loginsKeyring: Keyring<'logins'>,
  buildChange: (family: FamilyState) => LogChange | Promise<LogChange>,
  submitChange: SubmitChange = (change) => session.api.call(changeAccountRoute, change),
): Promise<void> {
  await retryWhenStale(async () => {
    const serverTime = await refreshLog(session);
    const previous = session.family.getValue();
    const author = { memberId: session.memberId, signer: loginsKeyring.signer };
    const { change } = await signLogChange(session.verifier, previous, author, serverTime, await buildChange(previous));
    const { entries } = change;
    try {
      const { envelopes } = await submitChange(change);
      await acceptLogEntries(session, previous.entries.length, entries, envelopes);
    } catch (error) {
      if (!isVaultError(error, 'server-unreachable')) throw error;
      // Only the response may have been lost.
      await refreshLog(session);
      if (session.family.getValue().entries[previous.entries.length]?.signed.body !== entries[0]?.body) throw error;
    }
  });
  session.sync.requestSync();
}
