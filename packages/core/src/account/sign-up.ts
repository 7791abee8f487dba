import { createVerifier } from '@vault/crypto';
import {
  createAccountRoute,
  foldLogEntries,
  getFirstEntryHash,
  getSignUpStatusRoute,
  hasErrorCode,
  type InviteAcceptance,
  type FamilyState,
  type LogAction,
  type LogActionOf,
  ProtocolError,
  type RequestOf,
} from '@vault/protocol';
import { Api } from '../api';
import type { Client } from '../client';
import { isVaultError } from '../errors';
import { lookUpInvite } from '../family/invites';
import { retryWhenStale, signLogEntries } from '../family/log';
import { familyProfileKind } from '../kinds/family-profile';
import { personKind, personNameSchema } from '../kinds/person';
import { generateId } from '../random';
import { createRecord } from '../records/create';
import type { Session } from '../session';
import { createPasskeyCredential, createRecoveryCredential, listNewVaultEnvelopes, sealEnvelopes } from './credentials';
import { generateKeyrings, getPublicKeys } from './keyring';
import { type PendingRecoveryCode, requireRecoveryCodeCheck } from './recovery-code-check';

type NewMemberKeys = Omit<LogActionOf<'family-created'>, 'type'>;

interface SignUpPlan {
  memberName: string;
  /** Fetches the log to extend, and builds the entry that adds the member. */
  prepareEntry(
    memberId: string,
    keys: NewMemberKeys,
  ): Promise<{ family: FamilyState; serverTime: number; action: LogAction }>;
  createFirstRecords?(session: Session): Promise<unknown>;
}

/** Creates the passkey and the keys. Nothing is stored, here or on the server, until the code is confirmed. */
async function startSignUp(client: Client, plan: SignUpPlan): Promise<PendingRecoveryCode> {
  const { ports } = client;
  const { crypto } = ports;
  const name = personNameSchema.parse(plan.memberName);
  await client.prepareForNewAccount();
  const passkey = await createPasskeyCredential(ports, name);
  const recovery = await createRecoveryCredential(crypto);
  const keyrings = await generateKeyrings(crypto);
  const memberId = generateId(crypto);
  const deviceId = generateId(crypto);
  const credentials = [passkey.credential, recovery.credential];
  const envelopes = await sealEnvelopes(memberId, keyrings, credentials);

  async function prepareRequest(): Promise<{ family: FamilyState; request: RequestOf<typeof createAccountRoute> }> {
    const {
      family: previous,
      serverTime,
      action,
    } = await plan.prepareEntry(memberId, { credentials, publicKeys: await getPublicKeys(keyrings) });
    const author = { memberId, signer: keyrings.logins.signer };
    const { family, entries } = await signLogEntries(createVerifier(crypto), previous, author, serverTime, [action]);
    const anchor = { firstEntryHash: getFirstEntryHash(family), memberId };
    const enrollments = [await passkey.createEnrollment(anchor), await recovery.createEnrollment(anchor)];
    return { family, request: { deviceId, change: { entries, enrollments, envelopes, invites: [] } } };
  }

  // A request without a response may have been applied, so a retry must repeat it unchanged.
  let unanswered: Awaited<ReturnType<typeof prepareRequest>> | undefined;
  async function submitRequest() {
    const prepared = (unanswered ??= await prepareRequest());
    try {
      return { ...prepared, tokens: await new Api(ports).call(createAccountRoute, prepared.request) };
    } catch (error) {
      if (!isVaultError(error, 'server-unreachable') && !hasErrorCode(error, 'internal', 'rate-limited'))
        unanswered = undefined;
      throw error;
    }
  }

  return requireRecoveryCodeCheck(crypto, recovery.code, async () => {
    const { family, request, tokens } = await retryWhenStale(submitRequest);
    const account = {
      memberId,
      deviceId,
      tokens,
      family,
      vaultKeyring: keyrings.vault,
      envelopes: listNewVaultEnvelopes(request.change, 0),
    };
    await client.startSession(account, async (session) => {
      await createRecord(session, personKind, { name }, { id: memberId });
      await plan.createFirstRecords?.(session);
    });
  });
}

export async function startFamily(
  client: Client,
  details: { memberName: string; familyName: string },
): Promise<PendingRecoveryCode> {
  const api = new Api(client.ports);
  const profile = familyProfileKind.schema.parse({ name: details.familyName });
  const { isOpen } = await api.call(getSignUpStatusRoute, {});
  if (!isOpen) throw new ProtocolError('sign-up-closed', 'This server accepts no more families');
  return startSignUp(client, {
    memberName: details.memberName,
    prepareEntry: async (_memberId, keys) => ({
      family: foldLogEntries(generateId(client.ports.crypto), []),
      serverTime: (await api.call(getSignUpStatusRoute, {})).serverTime,
      action: { type: 'family-created', ...keys },
    }),
    createFirstRecords: (session) => createRecord(session, familyProfileKind, profile),
  });
}

export async function startJoining(
  client: Client,
  details: { memberName: string; inviteCode: string },
): Promise<PendingRecoveryCode> {
  await lookUpInvite(client.ports, details.inviteCode);
  return startSignUp(client, {
    memberName: details.memberName,
    async prepareEntry(memberId, keys) {
      const { family, serverTime, inviteId, signer } = await lookUpInvite(client.ports, details.inviteCode);
      const acceptance: InviteAcceptance = {
        familyId: family.id,
        inviteId,
        memberId,
        signingPublicKey: keys.publicKeys.logins.signing,
      };
      return {
        family,
        serverTime,
        action: { type: 'member-joined', ...keys, acceptance: await signer.signJson('invite-acceptance', acceptance) },
      };
    },
  });
}
