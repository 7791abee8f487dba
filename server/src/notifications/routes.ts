import {
  chooseChannelRoute,
  confirmAddressRoute,
  readNotificationSettingsRoute,
  removeAddressRoute,
  sendConfirmationCodeRoute,
  setPushTokenRoute,
} from '@vault/protocol/notifications';
import type { Subject } from '../context';
import type { Database } from '../database/connection';
import { confirmAddress, deleteExpiredConfirmations, sendConfirmationCode } from './confirmation';
import { deleteUnregisteredTokens, handleLateRefusal } from './late-results';
import { deleteFinishedJobs, sendDueJobs } from './queue';
import { chooseChannel, readSettings, removeAddress, setPushToken } from './settings';

async function deleteMemberRows(db: Database, memberId: string): Promise<void> {
  const deviceIds = db.selectFrom('devices').select('id').where('memberId', '=', memberId);
  await db.deleteFrom('pushTokens').where('deviceId', 'in', deviceIds).execute();
  await db.deleteFrom('jobs').where('memberId', '=', memberId).execute();
  await db.deleteFrom('addressConfirmations').where('memberId', '=', memberId).execute();
  await db.deleteFrom('deliveryAddresses').where('memberId', '=', memberId).execute();
}

export const notificationsSubject: Subject = {
  registerRoutes(router, context) {
    context.messageSender?.watchLateRefusals?.((jobId) => handleLateRefusal(context, jobId));

    router.addRoute(readNotificationSettingsRoute, (_request, { memberId }) => readSettings(context, memberId));

    router.addRoute(chooseChannelRoute, async ({ channel }, { memberId }) => {
      await chooseChannel(context, memberId, channel);
      return readSettings(context, memberId);
    });

    router.addRoute(sendConfirmationCodeRoute, async ({ channel, address }, { memberId }) => ({
      result: await sendConfirmationCode(context, { memberId, channel }, address),
    }));

    router.addRoute(confirmAddressRoute, async ({ channel, code }, { memberId }) => {
      await confirmAddress(context, { memberId, channel }, code);
      return readSettings(context, memberId);
    });

    router.addRoute(removeAddressRoute, async ({ channel }, { memberId }) => {
      await removeAddress(context, { memberId, channel });
      return readSettings(context, memberId);
    });

    router.addRoute(setPushTokenRoute, async ({ token }, { deviceId }) => {
      await setPushToken(context, deviceId, token);
      return {};
    });
  },

  async runDueTasks(context) {
    await sendDueJobs(context);
    await deleteFinishedJobs(context);
    await deleteExpiredConfirmations(context);
    await deleteUnregisteredTokens(context);
  },

  async handleEvent({ db }, event) {
    if (event.type === 'device-revoked')
      await db.deleteFrom('pushTokens').where('deviceId', '=', event.deviceId).execute();
    if (event.type === 'member-departed') await deleteMemberRows(db, event.memberId);
  },
};
