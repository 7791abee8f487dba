import { confirmPasskeyRoute, getCurrentGeneration } from '@vault/protocol';
import type { ApprovedAction } from '@vault/protocol/devices';
import { VaultError } from '../errors';
import { acceptLogEntries } from '../family/log';
import type { Session } from '../session';
import { deriveEnvelopeKeys, findPasskey, openKeyring } from './credentials';
import type { Keyrings } from './keyring';
import { fetchChallenge, listWebAuthnIds, requestBothSecrets } from './passkeys';
import { replaceVaultKeyring } from './sign-in';

/** Asks for the passkey and exchanges the assertion for the logins key. It does not unlock the Logins tab. */
export async function confirmWithPasskey(session: Session): Promise<Keyrings> {
  const { ports, api, memberId } = session;
  const challenge = await fetchChallenge(ports, 'assertion');
  const { assertion, secrets } = await requestBothSecrets(ports, {
    challenge,
    allowedIds: listWebAuthnIds(session.getMember()),
  });
  const logLength = session.family.getValue().entries.length;
  const passkey = findPasskey(session.family.getValue(), assertion.id, memberId);
  const [{ loginsEnvelope, logEntries, envelopes }, loginsKeys] = await Promise.all([
    api.call(confirmPasskeyRoute, { assertion, logLength }),
    deriveEnvelopeKeys(ports.crypto, { ...passkey, secret: secrets.logins }, 'logins'),
  ]);
  await acceptLogEntries(session, logLength, logEntries, envelopes);

  const member = session.getMember();
  const generation = getCurrentGeneration(member);
  if (session.getKeyring('vault').generation < generation) {
    const envelope = envelopes.find(
      (candidate) => candidate.credentialId === passkey.credential.id && candidate.generation === generation,
    );
    if (!envelope) throw new VaultError('server-untrusted', `There is no vault envelope of generation ${generation}`);
    const vaultKeys = await deriveEnvelopeKeys(ports.crypto, { ...passkey, secret: secrets.vault }, 'vault');
    await replaceVaultKeyring(session, await openKeyring(ports.crypto, member, vaultKeys, envelope));
  }
  const logins = await openKeyring(ports.crypto, member, loginsKeys, { generation, sealed: loginsEnvelope });
  return { vault: session.getKeyring('vault'), logins };
}

export async function signApprovedAction({ logins }: Keyrings, action: ApprovedAction): Promise<string> {
  return (await logins.signer.signJson('approval', action)).signature;
}
