import { createVerifier, deriveCodeKeys, formatCode, generateCode, type Signer } from '@vault/crypto';
import {
  type FamilyState,
  getFirstEntryHash,
  hasErrorCode,
  INVITE_LINK_PATH,
  lookUpInviteRoute,
  verifyLog,
} from '@vault/protocol';
import * as z from 'zod';
import { deriveKeysFromInput } from '../account/code-input';
import { confirmWithPasskey } from '../account/confirmation';
import { Api } from '../api';
import { VaultError } from '../errors';
import type { ClientPorts } from '../ports';
import { generateId } from '../random';
import type { Session } from '../session';
import { commitLogChange, throwUntrustedLog } from './log';
import { commitConfirmedAction } from './membership';
import { getFamilyName, getPerson } from './people';

const inviteBoxSchema = z.object({
  firstEntryHash: z.string(),
  inviteId: z.string(),
  familyName: z.string(),
  inviterName: z.string(),
});
type InviteBox = z.infer<typeof inviteBoxSchema>;

export interface CreatedInvite {
  id: string;
  formattedCode: string;
  /** The code is in the fragment, which a browser does not send to the server. */
  link: string;
}

export interface FoundInvite extends InviteBox {
  family: FamilyState;
  serverTime: number;
  signer: Signer;
}

export async function createInvite(session: Session): Promise<CreatedInvite> {
  const { crypto, network } = session.ports;
  const { logins } = await confirmWithPasskey(session);
  const id = generateId(crypto);
  const code = generateCode(crypto, 'invite');
  const codeKeys = await deriveCodeKeys(crypto, 'invite', code);
  const contents: InviteBox = {
    firstEntryHash: getFirstEntryHash(session.family.getValue()),
    inviteId: id,
    familyName: getFamilyName(session),
    inviterName: getPerson(session, session.memberId).name,
  };
  const box = await codeKeys.encryptJson('invite', contents);
  await commitLogChange(session, logins, () => ({
    actions: [{ type: 'invite-created', inviteId: id, signingPublicKey: codeKeys.signer.publicKey }],
    invites: [{ id, lookupId: codeKeys.lookupId, box }],
  }));
  return { id, formattedCode: formatCode(code), link: `${network.serverUrl}${INVITE_LINK_PATH}#${code}` };
}

export function revokeInvite(session: Session, inviteId: string): Promise<void> {
  return commitConfirmedAction(session, { type: 'invite-revoked', inviteId });
}

/** Takes a code as it was typed, or a whole link. */
export async function lookUpInvite(ports: ClientPorts, input: string): Promise<FoundInvite> {
  const codeKeys = await deriveKeysFromInput(ports.crypto, 'invite', input);
  const { box, logEntries, serverTime } = await new Api(ports)
    .call(lookUpInviteRoute, { lookupId: codeKeys.lookupId })
    .catch(throwCodeLookupError);
  const family = await verifyLog(createVerifier(ports.crypto), logEntries).catch(throwUntrustedLog);
  const contents = inviteBoxSchema.safeParse(await codeKeys.decryptJson('invite', box).catch(() => undefined)).data;
  if (contents?.firstEntryHash !== getFirstEntryHash(family))
    throw new VaultError('server-untrusted', 'The family log does not match the invite');
  return { ...contents, family, serverTime, signer: codeKeys.signer };
}

export function throwCodeLookupError(error: unknown): never {
  if (hasErrorCode(error, 'not-found')) throw new VaultError('code-unknown', error.message, error);
  if (hasErrorCode(error, 'expired')) throw new VaultError('code-expired', error.message, error);
  throw error;
}
