// The side of a device link that runs on a device which the family already uses.
import { deriveCodeKeys, derivePairingDigits, formatCode, generateCode, parseCode } from '@vault/crypto';
import { DEVICE_LINK_PATH, getFirstEntryHash } from '@vault/protocol';
import { type Approval, createDeviceLinkRoute } from '@vault/protocol/devices';
import * as z from 'zod';
import { readDeviceSetting, writeDeviceSetting } from '../account/device-settings';
import { getPerson } from '../family/people';
import { generateId } from '../random';
import type { Session } from '../session';
import { decryptLinkBox, encryptLinkBox, type LinkBox } from './link-boxes';

/** Codes stay on the issuing device. If they synced, a stolen vault key could forge a request for the logins key. */
const ISSUED_LINKS_SETTING = 'issued-device-links';
const MAX_STORED_LINK_COUNT = 20;
const issuedLinksSchema = z.array(z.object({ id: z.string(), memberId: z.string(), code: z.string() }));

export interface CreatedDeviceLink {
  /** Also the id of the request that the new device makes. */
  id: string;
  formattedCode: string;
  link: string;
  expiresAt: number;
}

export type Pairing =
  ({ state: 'verified'; digits: string } & LinkBox<'request'>) | { state: 'issued-elsewhere' } | { state: 'forged' };

async function readIssuedLinks(session: Session): Promise<z.infer<typeof issuedLinksSchema>> {
  return (await readDeviceSetting(session, ISSUED_LINKS_SETTING, issuedLinksSchema)) ?? [];
}

/** Creates the code for a new device of `memberId`, who is this member or a relative. */
export async function createDeviceLink(session: Session, memberId = session.memberId): Promise<CreatedDeviceLink> {
  const { crypto, network } = session.ports;
  const id = generateId(crypto);
  const code = generateCode(crypto, 'device-link');
  const codeKeys = await deriveCodeKeys(crypto, 'device-link', code);
  const box = await encryptLinkBox(codeKeys, 'offer', {
    linkId: id,
    firstEntryHash: getFirstEntryHash(session.family.getValue()),
    memberId,
    memberName: getPerson(session, memberId).name,
    issuerId: session.memberId,
    issuerName: getPerson(session, session.memberId).name,
  });
  const { expiresAt } = await session.api.call(createDeviceLinkRoute, {
    id,
    memberId,
    lookupId: codeKeys.lookupId,
    box,
  });
  const links = [...(await readIssuedLinks(session)), { id, memberId, code }];
  await writeDeviceSetting(session, ISSUED_LINKS_SETTING, links.slice(-MAX_STORED_LINK_COUNT));
  return { id, expiresAt, formattedCode: formatCode(code), link: `${network.serverUrl}${DEVICE_LINK_PATH}#${code}` };
}

/** Checks a device request against the code that this device issued, and computes its digits. */
export async function verifyPairing(session: Session, { id, memberId, requestBox }: Approval): Promise<Pairing> {
  const { crypto } = session.ports;
  const link = (await readIssuedLinks(session)).find((candidate) => candidate.id === id);
  const code = link && parseCode('device-link', link.code);
  if (!code) return { state: 'issued-elsewhere' };
  const codeKeys = await deriveCodeKeys(crypto, 'device-link', code);
  const request = await decryptLinkBox(codeKeys, 'request', requestBox ?? '');
  // By changing `memberId`, the server could make this member seal their own keys to a relative's device.
  if (!request || memberId !== link.memberId) return { state: 'forged' };
  return {
    ...request,
    state: 'verified',
    digits: await derivePairingDigits(crypto, codeKeys.secret, request.publicKey),
  };
}
