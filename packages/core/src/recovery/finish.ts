import { type CodeKeys, createVerifier } from '@vault/crypto';
import { findMember, getCurrentGeneration, getMember, type Signed, verifyLog } from '@vault/protocol';
import { finishRecoveryRoute, readRecoveryEnvelopesRoute } from '@vault/protocol/recovery';
import { deriveKeysFromInput } from '../account/code-input';
import {
  assertTrustAnchorMatches,
  createDatedPasskeyCredential,
  createRecoveryCredential,
  deriveEnvelopeKeys,
  openKeyring,
} from '../account/credentials';
import { enrollDevice, type ReleasedAccount } from '../account/device-enrollment';
import { type PendingRecoveryCode, requireRecoveryCodeCheck } from '../account/recovery-code-check';
import { readAccountRow } from '../account/stored-account';
import { Api } from '../api';
import type { Client } from '../client';
import { VaultError } from '../errors';
import { throwUntrustedLog } from '../family/log';
import type { ClientPorts } from '../ports';
import { generateId } from '../random';
import { findRecoveryCredential } from './code';
import { signRecoveryProof } from './request';

/** The member's name is in a record, which the device cannot fetch before it is admitted. */
const PASSKEY_USER_NAME = 'Recovered account';

async function fetchRecoveredAccount(ports: ClientPorts, codeKeys: CodeKeys, proof: Signed): Promise<ReleasedAccount> {
  const { crypto } = ports;
  const response = await new Api(ports).call(readRecoveryEnvelopesRoute, { proof });
  const { memberId, sealed, serverTime } = response;
  const family = await verifyLog(createVerifier(crypto), response.logEntries).catch(throwUntrustedLog);
  const member = findMember(family, memberId);
  const credential = member && findRecoveryCredential(member, codeKeys);
  if (!credential) throw new VaultError('server-untrusted', 'The recovery code is not in the family log');
  const presented = { member, credential, secret: codeKeys.secret };
  await assertTrustAnchorMatches(crypto, family, presented, response.trustAnchor);
  const generation = getCurrentGeneration(member);
  const vaultKeys = await deriveEnvelopeKeys(crypto, presented, 'vault');
  const loginsKeys = await deriveEnvelopeKeys(crypto, presented, 'logins');
  const keyrings = {
    vault: await openKeyring(crypto, member, vaultKeys, { generation, sealed: sealed.vault }),
    logins: await openKeyring(crypto, member, loginsKeys, { generation, sealed: sealed.logins }),
  };
  return { memberId, family, keyrings, serverTime };
}

/** A former member can enroll no passkey, so this is their only opportunity to unlock their logins. */
async function startFormerMemberSession(client: Client, account: ReleasedAccount, proof: Signed): Promise<void> {
  const { memberId, family, keyrings } = account;
  const deviceId = generateId(client.ports.crypto);
  const admitted = await new Api(client.ports).call(finishRecoveryRoute, { proof, deviceId, change: null });
  await client.startSession({ ...admitted, memberId, deviceId, family, vaultKeyring: keyrings.vault }, (session) =>
    session.logins.unlockWithKeyring(keyrings.logins),
  );
}

/**
 * Creates a passkey and a new code for an approved or eligible recovery. Nothing changes on the server until that
 * code is confirmed. For a former member it opens a read-only session instead, and resolves to undefined.
 */
export async function finishRecovery(client: Client, codeInput: string): Promise<PendingRecoveryCode | undefined> {
  const { ports } = client;
  const { crypto } = ports;
  const stored = await readAccountRow(ports.store, 'pendingRecovery');
  if (!stored) throw new Error('The device has no pendingRecovery row');
  const codeKeys = await deriveKeysFromInput(crypto, 'recovery', codeInput);
  const proof = await signRecoveryProof(codeKeys, stored.token);
  const fetchAccount = () => fetchRecoveredAccount(ports, codeKeys, proof);
  const account = await fetchAccount();
  if (getMember(account.family, account.memberId).departedAt !== undefined) {
    await startFormerMemberSession(client, account, proof);
    return undefined;
  }

  const deviceId = generateId(crypto);
  const passkey = await createDatedPasskeyCredential(ports, PASSKEY_USER_NAME);
  const recovery = await createRecoveryCredential(crypto);
  return requireRecoveryCodeCheck(crypto, recovery.code, () =>
    enrollDevice(client, {
      deviceId,
      plan: { added: [passkey, recovery], shouldRetire: () => true },
      fetchAccount,
      submitChange: (change) => new Api(ports).call(finishRecoveryRoute, { proof, deviceId, change }),
    }),
  );
}
