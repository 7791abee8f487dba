import { encryptPreviousKey, type WebCrypto } from '@vault/crypto';
import { getMember, type LogActionOf } from '@vault/protocol';
import { commitLogChange } from '../family/log';
import type { Session } from '../session';
import { confirmWithPasskey } from './confirmation';
import { sealEnvelopes } from './credentials';
import { generateKeyrings, getPublicKeys, type Keyring, type Keyrings } from './keyring';
import { replaceVaultKeyring } from './sign-in';

/** Generates the member's next keys, with the log action that announces them. */
export async function prepareRotation(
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

/** Replaces both keys and keeps every credential. */
export async function rotateKeys(session: Session): Promise<void> {
  const { memberId, ports } = session;
  const previous = await confirmWithPasskey(session);
  const { keyrings, action } = await prepareRotation(ports.crypto, memberId, previous);
  await commitLogChange(session, previous.logins, async (family) => ({
    actions: [action],
    envelopes: await sealEnvelopes(memberId, keyrings, getMember(family, memberId).credentials),
  }));
  await replaceVaultKeyring(session, keyrings.vault);
}
