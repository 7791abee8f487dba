import { createVerifier, type CredentialSecret } from '@vault/crypto';
import {
  assertRule,
  type DeviceTokens,
  type FamilyState,
  getMember,
  signInRoute,
  signOutRoute,
  type VaultEnvelope,
  verifyLog,
} from '@vault/protocol';
import { Api } from '../api';
import { VaultError } from '../errors';
import {
  acceptLogEntries,
  createEnvelopeWrites,
  createLogWrite,
  mergeLogEntries,
  throwUntrustedLog,
} from '../family/log';
import type { ClientPorts } from '../ports';
import { generateId } from '../random';
import type { Session, SessionAccount } from '../session';
import { assertTrustAnchorMatches, deriveEnvelopeKeys, findPasskey, openKeyring } from './credentials';
import type { Keyring } from './keyring';
import { loadFromKeystore, saveToKeystore } from './keystore';
import { fetchChallenge, listWebAuthnIds, requestVaultSecret } from './passkeys';
import { createSessionTokenWrite, readAccountRow, readSessionToken } from './stored-account';

/** What a device has after a sign-up, sign-in, device link or recovery, and has not yet stored. */
export interface NewDeviceAccount extends Omit<SessionAccount, 'sessionToken'> {
  tokens: DeviceTokens;
  envelopes: VaultEnvelope[];
}

interface PasskeyAnswer {
  assertion: { id: string };
  secret: CredentialSecret;
}

async function openVaultKeyring(
  { crypto }: ClientPorts,
  family: FamilyState,
  envelopes: readonly VaultEnvelope[],
  answer: PasskeyAnswer,
  memberId?: string,
) {
  const presented = { ...findPasskey(family, answer.assertion.id, memberId), secret: answer.secret };
  const envelope = envelopes.find(({ credentialId }) => credentialId === presented.credential.id);
  if (!envelope)
    throw new VaultError('server-untrusted', `There is no envelope for credential ${presented.credential.id}`);
  await assertTrustAnchorMatches(crypto, family, presented, envelope.trustAnchor);
  const { member } = presented;
  const envelopeKeys = await deriveEnvelopeKeys(crypto, presented, 'vault');
  return { memberId: member.id, vaultKeyring: await openKeyring(crypto, member, envelopeKeys, envelope) };
}

/** Lets the user pick any passkey, since the device may not know the member's current ones. */
async function requestSignIn(ports: ClientPorts, deviceId: string) {
  const answer = await requestVaultSecret(ports, {
    challenge: await fetchChallenge(ports, 'assertion'),
    allowedIds: [],
  });
  return { answer, ...(await new Api(ports).call(signInRoute, { deviceId, assertion: answer.assertion })) };
}

async function readStoredDevice({ store, crypto }: ClientPorts) {
  const device = await readAccountRow(store, 'device');
  if (!device) throw new Error('The device has no stored account');
  const family = await verifyLog(createVerifier(crypto), (await readAccountRow(store, 'log')) ?? []);
  return { memberId: device.memberId, deviceId: device.deviceId, family };
}

export interface SignInOptions {
  /** Set for a device that the server has already admitted. */
  deviceId?: string;
  /** Refuses the passkey of any other member. */
  expectedMemberId?: string;
}

/** Signs a new device in with an existing passkey. */
export async function signInWithPasskey(
  ports: ClientPorts,
  { deviceId = generateId(ports.crypto), expectedMemberId }: SignInOptions = {},
): Promise<NewDeviceAccount> {
  const { answer, tokens, memberId, logEntries, envelopes } = await requestSignIn(ports, deviceId);
  try {
    assertRule(
      expectedMemberId === undefined || memberId === expectedMemberId,
      'passkey-rejected',
      `The passkey belongs to member ${memberId}, not to expectedMemberId`,
    );
    const family = await verifyLog(createVerifier(ports.crypto), logEntries).catch(throwUntrustedLog);
    return {
      deviceId,
      tokens,
      family,
      envelopes,
      ...(await openVaultKeyring(ports, family, envelopes, answer, memberId)),
    };
  } catch (error) {
    // Best effort: the tokens are discarded either way, and `error` is what the member needs to see.
    await new Api(ports, tokens.ticket).call(signOutRoute, {}).catch(() => undefined);
    throw error;
  }
}

/** Opens the stored account without the network: by the keystore if it can, else by a passkey. */
export async function unlockStoredAccount(ports: ClientPorts): Promise<SessionAccount> {
  const { store } = ports;
  const { memberId, deviceId, family } = await readStoredDevice(ports);
  const member = getMember(family, memberId);
  let vaultKeyring = await loadFromKeystore(ports, member);
  if (!vaultKeyring) {
    const envelopes = (await readAccountRow(store, 'envelopes')) ?? [];
    const answer = await requestVaultSecret(ports, { allowedIds: listWebAuthnIds(member) });
    ({ vaultKeyring } = await openVaultKeyring(ports, family, envelopes, answer, memberId));
    await saveToKeystore(ports, memberId, vaultKeyring);
  }
  return { memberId, deviceId, family, vaultKeyring, sessionToken: await readSessionToken(store, vaultKeyring) };
}

/** Opens the stored account with a passkey that was enrolled after this device's last sync. The outbox is kept. */
export async function signInToStoredAccount(ports: ClientPorts): Promise<SessionAccount> {
  const { memberId, deviceId, family: storedFamily } = await readStoredDevice(ports);
  const { answer, tokens, logEntries, envelopes } = await requestSignIn(ports, deviceId);
  const family = await mergeLogEntries(createVerifier(ports.crypto), storedFamily, 0, logEntries);
  const { vaultKeyring } = await openVaultKeyring(ports, family, envelopes, answer, memberId);
  await ports.store.writeRows([
    createLogWrite(family),
    ...createEnvelopeWrites(family, memberId, envelopes),
    await createSessionTokenWrite(vaultKeyring, tokens.sessionToken),
  ]);
  await saveToKeystore(ports, memberId, vaultKeyring);
  return { memberId, deviceId, family, vaultKeyring, sessionToken: tokens.sessionToken };
}

/** Signs this device in again, after its session has expired or another device has rotated the member's keys. */
export async function reauthenticateSession(session: Session): Promise<void> {
  const { ports, deviceId, memberId } = session;
  const { answer, tokens, logEntries, envelopes } = await requestSignIn(ports, deviceId);
  await acceptLogEntries(session, 0, logEntries, envelopes);
  const { vaultKeyring } = await openVaultKeyring(ports, session.family.getValue(), envelopes, answer, memberId);
  await replaceVaultKeyring(session, vaultKeyring);
  session.api.token = tokens.sessionToken;
  await session.runExclusive(async () =>
    ports.store.writeRows([await createSessionTokenWrite(vaultKeyring, tokens.sessionToken)]),
  );
  await session.sync.syncNow();
}

/** Switches the session to a newer generation of the vault key, and opens what was waiting for it. */
export async function replaceVaultKeyring(session: Session, vault: Keyring<'vault'>): Promise<void> {
  if (vault.generation <= session.getKeyring('vault').generation) return;
  session.logins.lock();
  await session.cache.openSide(vault);
  session.sync.requestSync();
  await saveToKeystore(session.ports, session.memberId, vault);
}
