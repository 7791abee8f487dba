import { encryptPreviousKey, type WebCrypto } from '@vault/crypto';
import {
  type Credential,
  type FamilyState,
  getFirstEntryHash,
  getMember,
  type LogAction,
  type LogActionOf,
} from '@vault/protocol';
import { commitLogChange, type LogChange, type SubmitChange } from '../family/log';
import type { Session } from '../session';
import { confirmWithPasskey } from './confirmation';
import { type NewCredential, sealEnvelopes } from './credentials';
import { generateKeyrings, getPublicKeys, type Keyring, type Keyrings } from './keyring';
import { replaceVaultKeyring } from './sign-in';

/** Generates the member's next keys, with the log action that announces them. */
async function prepareRotation(
  crypto: WebCrypto,
  memberId: string,
  previous: Keyrings,
): Promise<{ keyrings: Keyrings; action: LogActionOf<'keys-rotated'> }> {
  const keyrings = await generateKeyrings(crypto, previous);
  function encryptPrevious(keyring: Keyring): Promise<string> {
    const { side, generation } = keyring;
    return encryptPreviousKey(crypto, { memberId, side, generation }, keyring.getKey(), keyring.getKey(generation - 1));
  }
  const encryptedPreviousKeys = {
    vault: await encryptPrevious(keyrings.vault),
    logins: await encryptPrevious(keyrings.logins),
  };
  return {
    keyrings,
    action: { type: 'keys-rotated', publicKeys: await getPublicKeys(keyrings), encryptedPreviousKeys },
  };
}

export interface CredentialPlan {
  added: readonly NewCredential[];
  /** Selects the existing credentials to retire. If it is set, both keys are rotated, even when it selects none. */
  shouldRetire?: (credential: Credential) => boolean;
}

/** Returns the log change for `plan`, and the keys that the member has after it. */
export async function prepareCredentialChange(
  crypto: WebCrypto,
  family: FamilyState,
  { memberId, keyrings: previous }: { memberId: string; keyrings: Keyrings },
  { added, shouldRetire }: CredentialPlan,
): Promise<{ keyrings: Keyrings; change: LogChange }> {
  const anchor = { firstEntryHash: getFirstEntryHash(family), memberId };
  const enrollments = await Promise.all(added.map((newCredential) => newCredential.createEnrollment(anchor)));
  const addedCredentials = added.map(({ credential }) => credential);
  const additions = addedCredentials.map((credential): LogAction => ({ type: 'credential-added', credential }));
  if (!shouldRetire) {
    const envelopes = await sealEnvelopes(memberId, previous, addedCredentials);
    return { keyrings: previous, change: { actions: additions, enrollments, envelopes } };
  }

  const { credentials } = getMember(family, memberId);
  const retirements = credentials
    .filter(shouldRetire)
    .map(({ id }): LogAction => ({ type: 'credential-retired', credentialId: id }));
  const keptCredentials = credentials.filter((credential) => !shouldRetire(credential));
  const { keyrings, action } = await prepareRotation(crypto, memberId, previous);
  const envelopes = await sealEnvelopes(memberId, keyrings, [...keptCredentials, ...addedCredentials]);
  return { keyrings, change: { actions: [...additions, ...retirements, action], enrollments, envelopes } };
}

/** Commits `plan` in one transaction. `confirmed` comes from `confirmWithPasskey`. */
export async function commitCredentialChange(
  session: Session,
  confirmed: Keyrings,
  plan: CredentialPlan,
  submitChange?: SubmitChange,
): Promise<void> {
  const author = { memberId: session.memberId, keyrings: confirmed };
  let { vault } = confirmed;
  async function buildChange(family: FamilyState): Promise<LogChange> {
    const { keyrings, change } = await prepareCredentialChange(session.ports.crypto, family, author, plan);
    vault = keyrings.vault;
    return change;
  }
  await commitLogChange(session, confirmed.logins, buildChange, submitChange);
  await replaceVaultKeyring(session, vault);
}

/** Replaces both keys and keeps every credential. */
export async function rotateKeys(session: Session): Promise<void> {
  await commitCredentialChange(session, await confirmWithPasskey(session), { added: [], shouldRetire: () => false });
}
