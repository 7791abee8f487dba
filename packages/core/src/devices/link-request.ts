// The side of a device link that runs on the new device.
import { createVerifier, derivePairingDigits, generateLinkKemKeys, type KemKeys, openLinkedKeys } from '@vault/crypto';
import { getCurrentGeneration, getFirstEntryHash, getMember, verifyLog } from '@vault/protocol';
import {
  type ApprovalStatus,
  finishDeviceLinkRoute,
  getDeviceLinkStatusRoute,
  type LinkRequester,
  readLinkedKeysRoute,
  requestDeviceLinkRoute,
} from '@vault/protocol/devices';
import { deriveKeysFromInput } from '../account/code-input';
import { createDatedPasskeyCredential, type NewCredential } from '../account/credentials';
import { enrollDevice, type ReleasedAccount } from '../account/device-enrollment';
import { Keyring } from '../account/keyring';
import { Api } from '../api';
import type { Client } from '../client';
import { VaultError } from '../errors';
import { throwCodeLookupError } from '../family/invites';
import { throwUntrustedLog } from '../family/log';
import type { ClientPorts } from '../ports';
import { generateId } from '../random';
import { getOwnDeviceName } from './device-name';
import { decryptLinkBox, encryptLinkBox, type LinkBox } from './link-boxes';

export interface DeviceLinkRequest {
  readonly digits: string;
  readonly deviceName: string;
  readonly memberName: string;
  readonly issuerName: string;
  /** True when a relative issued the code. A relative holds none of the member's keys. */
  readonly needsExistingPasskey: boolean;
  fetchStatus(): Promise<ApprovalStatus>;
  /** Signs this device in, once the request is approved. It may be called again after any failure. */
  finishLink(): Promise<void>;
}

async function fetchLinkedAccount(
  ports: ClientPorts,
  requester: LinkRequester,
  kemKeys: KemKeys,
  { linkId, memberId, firstEntryHash }: LinkBox<'offer'>,
): Promise<ReleasedAccount> {
  const { crypto } = ports;
  const { sealedKeys, logEntries, serverTime } = await new Api(ports).call(readLinkedKeysRoute, requester);
  const family = await verifyLog(createVerifier(crypto), logEntries).catch(throwUntrustedLog);
  if (getFirstEntryHash(family) !== firstEntryHash)
    throw new VaultError('server-untrusted', 'The family log does not match the device link');
  const keys = await openLinkedKeys(kemKeys, linkId, sealedKeys).catch((error: unknown) => {
    throw new VaultError('server-untrusted', "sealedKeys does not open with this device's key", error);
  });
  const member = getMember(family, memberId);
  const generation = getCurrentGeneration(member);
  const keyrings = {
    vault: await Keyring.open(crypto, member, 'vault', generation, keys.vault),
    logins: await Keyring.open(crypto, member, 'logins', generation, keys.logins),
  };
  return { memberId, family, keyrings, serverTime };
}

/** Takes a code as it was typed, or a whole link. Each code makes one request. */
export async function requestDeviceLink(client: Client, input: string): Promise<DeviceLinkRequest> {
  const { ports } = client;
  const { crypto } = ports;
  const codeKeys = await deriveKeysFromInput(crypto, 'device-link', input);
  await client.prepareForNewAccount();

  const api = new Api(ports);
  const kemKeys = await generateLinkKemKeys(crypto);
  const deviceName = getOwnDeviceName(ports);
  const requester = { lookupId: codeKeys.lookupId, deviceId: generateId(crypto) };
  const requestBox = await encryptLinkBox(codeKeys, 'request', { deviceName, publicKey: kemKeys.publicKey });
  const { box } = await api.call(requestDeviceLinkRoute, { ...requester, requestBox }).catch(throwCodeLookupError);
  const offer = await decryptLinkBox(codeKeys, 'offer', box);
  if (!offer) throw new VaultError('server-untrusted', 'The device link box does not decrypt with the code');

  const needsExistingPasskey = offer.issuerId !== offer.memberId;
  let passkey: NewCredential | undefined;
  return {
    digits: await derivePairingDigits(crypto, codeKeys.secret, kemKeys.publicKey),
    deviceName,
    memberName: offer.memberName,
    issuerName: offer.issuerName,
    needsExistingPasskey,
    fetchStatus: async () => (await api.call(getDeviceLinkStatusRoute, requester)).status,
    async finishLink() {
      if (needsExistingPasskey) return client.signIn({ expectedMemberId: offer.memberId });
      passkey ??= await createDatedPasskeyCredential(ports, offer.memberName);
      return enrollDevice(client, {
        deviceId: requester.deviceId,
        plan: { added: [passkey] },
        fetchAccount: () => fetchLinkedAccount(ports, requester, kemKeys, offer),
        submitChange: (change) => api.call(finishDeviceLinkRoute, { ...requester, change }),
      });
    },
  };
}
