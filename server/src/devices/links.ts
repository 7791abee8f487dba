import { assertRule, getActiveMember, HOUR_MS, type RequestOf, type ResponseOf } from '@vault/protocol';
import {
  type AdmittedDevice,
  type ApprovalStatus,
  type createDeviceLinkRoute,
  DEVICE_LINK_LIFETIME_MS,
  type finishDeviceLinkRoute,
  type LinkRequester,
  type readLinkedKeysRoute,
  type requestDeviceLinkRoute,
} from '@vault/protocol/devices';
import { commitAccountChange, getEnrolledPasskeyId } from '../accounts/account-change';
import { admitDevice } from '../accounts/devices';
import { getNow, type ServerContext } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import { changeFamily, type FamilyChange } from '../family/change';
import { readLogEntries } from '../family/log';
import { countAttempt } from '../http/attempts';
import type { Caller } from '../http/caller';
import {
  assertApprovalIsOpen,
  cancelOpenApprovals,
  createApproval,
  finishApproval,
  getApprovalStatus,
} from './approvals';

/** Each used link sends alerts, which cost money on some channels. */
const LINKS_PER_MEMBER_PER_HOUR = 20;
const FAILED_LOOKUPS_PER_HOUR = 30;

function computeExpiry({ now }: FamilyChange): Date {
  return new Date(now.getTime() + DEVICE_LINK_LIFETIME_MS);
}

function selectLink(db: Database, lookupId: string) {
  return db
    .selectFrom('deviceLinks')
    .innerJoin('members', 'members.id', 'deviceLinks.memberId')
    .select(['familyId', 'departedChangeNumber'])
    .where('lookupId', '=', lookupId);
}

function findLinkRequest(db: Database, { lookupId, deviceId }: LinkRequester) {
  return selectLink(db, lookupId)
    .innerJoin('approvals', 'approvals.id', 'deviceLinks.id')
    .selectAll('approvals')
    .select('sealedKeys')
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
}

async function getRequestWithKeys(db: Database, requester: LinkRequester, now: Date) {
  const request = await findLinkRequest(db, requester);
  assertRule(request, 'expired', `Device ${requester.deviceId} has no open link request`);
  assertApprovalIsOpen(request, now);
  const { sealedKeys } = request;
  assertRule(sealedKeys, 'too-early', `Member ${request.memberId} has not approved request ${request.id}`);
  return { ...request, sealedKeys };
}

export async function createDeviceLink(
  context: ServerContext,
  { familyId, memberId: issuerId }: Caller,
  link: RequestOf<typeof createDeviceLinkRoute>,
): Promise<ResponseOf<typeof createDeviceLinkRoute>> {
  await countAttempt(context, {
    key: `device-link/${issuerId}`,
    maxCount: LINKS_PER_MEMBER_PER_HOUR,
    windowMs: HOUR_MS,
  });
  return changeFamily(context, familyId, async (change) => {
    getActiveMember(change.family, link.memberId);
    const expiresAt = computeExpiry(change);
    await change.db
      .insertInto('deviceLinks')
      .values({ ...link, issuerId, expiresAt })
      .execute();
    return { expiresAt: expiresAt.getTime() };
  });
}

export async function requestDeviceLink(
  context: ServerContext,
  { lookupId, deviceId, requestBox }: RequestOf<typeof requestDeviceLinkRoute>,
  address: string,
): Promise<ResponseOf<typeof requestDeviceLinkRoute>> {
  const found = await selectLink(context.db, lookupId).select('expiresAt').executeTakeFirst();
  if (!found)
    await countAttempt(context, { key: `link-code/${address}`, maxCount: FAILED_LOOKUPS_PER_HOUR, windowMs: HOUR_MS });
  assertRule(found, 'not-found', 'No device link has this lookup id');
  assertRule(found.expiresAt > getNow(context), 'expired', 'The device link has expired');
  return changeFamily(context, found.familyId, async (change) => {
    const expiresAt = computeExpiry(change);
    const link = await change.db
      .updateTable('deviceLinks')
      .set({ deviceId, requestBox, expiresAt })
      .where('lookupId', '=', lookupId)
      .where('deviceId', 'is', null)
      .returningAll()
      .executeTakeFirst();
    assertRule(link, 'not-found', 'The device link is already used');
    const { id, memberId, issuerId, box } = link;
    await createApproval(change, { id, type: 'device', memberId, expiresAt }, [memberId, issuerId]);
    return { box };
  });
}

export async function getDeviceLinkStatus(context: ServerContext, requester: LinkRequester): Promise<ApprovalStatus> {
  const request = await findLinkRequest(context.db, requester);
  return request ? getApprovalStatus(request, getNow(context)) : 'cancelled';
}

export async function readLinkedKeys(
  context: ServerContext,
  requester: LinkRequester,
): Promise<ResponseOf<typeof readLinkedKeysRoute>> {
  const now = getNow(context);
  const request = await getRequestWithKeys(context.db, requester, now);
  const logEntries = await readLogEntries(context.db, request);
  return { sealedKeys: request.sealedKeys, logEntries, serverTime: now.getTime() };
}

export async function finishDeviceLink(
  context: ServerContext,
  { change: accountChange, ...requester }: RequestOf<typeof finishDeviceLinkRoute>,
): Promise<AdmittedDevice> {
  const { familyId } = await getRequestWithKeys(context.db, requester, getNow(context));
  return changeFamily(context, familyId, async (change) => {
    // The request may have been cancelled before the family's lock was taken.
    const { id, memberId } = await getRequestWithKeys(change.db, requester, change.now);
    await finishApproval(change, id);
    await change.db.updateTable('deviceLinks').set({ sealedKeys: null }).where('id', '=', id).execute();
    await commitAccountChange(context, change, memberId, accountChange);
    const device = { memberId, deviceId: requester.deviceId };
    return admitDevice(context, change, device, getEnrolledPasskeyId(accountChange));
  });
}

/** A device that a relative approved gets no keys from the link; it finishes by signing in with the member's passkey. */
export async function finishRelativeLinks(change: FamilyChange, memberId: string): Promise<void> {
  await change.db
    .updateTable('approvals')
    .set({ status: 'finished' })
    .where((eb) => eb.and({ type: 'device', status: 'approved', memberId }))
    .where('deciderId', '<>', memberId)
    .execute();
}

export async function cancelDeviceLinks(change: FamilyChange, memberIds: readonly string[]): Promise<void> {
  await cancelOpenApprovals(change, 'device', memberIds);
  await change.db.deleteFrom('deviceLinks').where(isAnyOf('memberId', memberIds)).execute();
}

/** Keeps a link for an hour after its expiry, so that a late device is told "expired" and not "unknown". */
export async function deleteExpiredLinks({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('deviceLinks')
    .where('expiresAt', '<=', new Date(clock.getTime() - HOUR_MS))
    .execute();
}
