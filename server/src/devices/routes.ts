import { assertRule, getMember, type RequestOf } from '@vault/protocol';
import {
  approveRequestRoute,
  createDeviceLinkRoute,
  denyRequestRoute,
  finishDeviceLinkRoute,
  getDeviceLinkStatusRoute,
  listApprovalsRoute,
  listDevicesRoute,
  type ListedDevice,
  openApprovalAlertRoute,
  readLinkedKeysRoute,
  reportLostDeviceRoute,
  requestDeviceLinkRoute,
  revokeDeviceRoute,
} from '@vault/protocol/devices';
import { commitAccountChange, getEnrolledPasskeyId } from '../accounts/account-change';
import { assertActionIsApproved } from '../accounts/approved-action';
import { activateDevice, readVaultEnvelopes, revokeDevice } from '../accounts/devices';
import type { ServerContext, Subject } from '../context';
import { changeFamily, type FamilyChange } from '../family/change';
import type { Caller } from '../http/caller';
import type { Router } from '../http/router';
import { approveRequest, denyRequest, listApprovals, openApprovalAlert } from './decisions';
import {
  cancelDeviceLinks,
  createDeviceLink,
  deleteExpiredLinks,
  finishDeviceLink,
  finishRelativeLinks,
  getDeviceLinkStatus,
  readLinkedKeys,
  requestDeviceLink,
} from './links';

async function listDevices({ db }: ServerContext, caller: Caller): Promise<ListedDevice[]> {
  const rows = await db
    .selectFrom('devices')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .select(['devices.id', 'memberId', 'status', 'credentialId', 'createdAt', 'devices.lastActiveAt'])
    .where('familyId', '=', caller.familyId)
    .where((eb) =>
      caller.departedChangeNumber === null
        ? eb('departedChangeNumber', 'is', null)
        : eb('memberId', '=', caller.memberId),
    )
    .orderBy('devices.lastActiveAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.getTime(), lastActiveAt: row.lastActiveAt.getTime() }));
}

async function reportLostDevice(
  context: ServerContext,
  change: FamilyChange,
  caller: Caller,
  { deviceId, change: accountChange }: RequestOf<typeof reportLostDeviceRoute>,
): Promise<void> {
  const { memberId } = caller;
  const generationCount = getMember(change.family, memberId).generations.length;
  await commitAccountChange(context, change, memberId, accountChange);
  assertRule(
    getMember(change.family, memberId).generations.length > generationCount,
    'invalid-request',
    'The change has no keys-rotated entry',
  );
  await revokeDevice(context, change, { memberId, deviceId });
  await activateDevice(change, caller, getEnrolledPasskeyId(accountChange));
}

function registerDeviceRoutes(router: Router, context: ServerContext): void {
  router.addRoute(listDevicesRoute, async (_request, caller) => ({ devices: await listDevices(context, caller) }));

  router.addRoute(revokeDeviceRoute, ({ deviceId, signature }, { familyId, memberId }) =>
    changeFamily(context, familyId, async (change) => {
      await assertActionIsApproved(context, change, memberId, ['revoke-device', deviceId], signature);
      await revokeDevice(context, change, { memberId, deviceId });
      return {};
    }),
  );

  router.addRoute(reportLostDeviceRoute, async (request, caller) => {
    await changeFamily(context, caller.familyId, (change) => reportLostDevice(context, change, caller, request));
    return { envelopes: await readVaultEnvelopes(context.db, caller.memberId) };
  });
}

function registerLinkRoutes(router: Router, context: ServerContext): void {
  router.addRoute(createDeviceLinkRoute, (link, caller) => createDeviceLink(context, caller, link));
  router.addRoute(requestDeviceLinkRoute, (request, { address }) => requestDeviceLink(context, request, address));
  router.addRoute(getDeviceLinkStatusRoute, async (requester) => ({
    status: await getDeviceLinkStatus(context, requester),
  }));
  router.addRoute(readLinkedKeysRoute, (requester) => readLinkedKeys(context, requester));
  router.addRoute(finishDeviceLinkRoute, (request) => finishDeviceLink(context, request));
}

function registerApprovalRoutes(router: Router, context: ServerContext): void {
  router.addRoute(listApprovalsRoute, async (_request, caller) => ({
    approvals: await listApprovals(context, caller),
  }));

  router.addRoute(approveRequestRoute, async (request, caller) => {
    await changeFamily(context, caller.familyId, (change) => approveRequest(context, change, caller, request));
    return {};
  });

  router.addRoute(denyRequestRoute, async ({ id }, caller) => {
    await changeFamily(context, caller.familyId, (change) => denyRequest(change, caller, id));
    return {};
  });

  router.addRoute(openApprovalAlertRoute, async ({ reference }, caller) => ({
    result: await openApprovalAlert(context, caller, reference),
  }));
}

export const devicesSubject: Subject = {
  registerRoutes(router, context) {
    registerDeviceRoutes(router, context);
    registerLinkRoutes(router, context);
    registerApprovalRoutes(router, context);
  },

  runDueTasks: deleteExpiredLinks,

  async handleEvent(change, event) {
    switch (event.type) {
      case 'signed-in':
        return finishRelativeLinks(change, event.memberId);
      case 'credential-retired':
      case 'member-departed':
        return cancelDeviceLinks(change, [event.memberId]);
      case 'database-restored':
        return cancelDeviceLinks(
          change,
          change.family.members.map(({ id }) => id),
        );
      default:
        return;
    }
  },
};
