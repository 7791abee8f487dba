import { assertRule } from '@vault/protocol';
import type { AddressChannel, Channel, NotificationSettings } from '@vault/protocol/notifications';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { insertRows, runTransaction } from '../database/connection';
import { decryptAddress } from './delivery-key';
import type { MessageSender } from './senders';
import type { AddressOwner } from './tables';

const ADDRESS_CHANNELS = ['email', 'whatsapp'] as const;

/** Undefined when the operator has not set `channel` up. */
export function findAddressSender(
  { mailSender, messageSender }: ServerContext,
  channel: AddressChannel,
): MessageSender['sendMessage'] | undefined {
  if (channel === 'email') return mailSender && ((message) => mailSender.sendMail(message));
  return messageSender && ((message, jobId) => messageSender.sendMessage(message, jobId));
}

export async function readSettings(context: ServerContext, memberId: string): Promise<NotificationSettings> {
  const { db, pushSender } = context;
  const rows = await db.selectFrom('deliveryAddresses').selectAll().where('memberId', '=', memberId).execute();
  const addresses: NotificationSettings['addresses'] = {};
  for (const row of rows) addresses[row.channel] = await decryptAddress(context, row);
  return {
    channel: rows.find(({ isChosen }) => isChosen)?.channel ?? 'push',
    addresses,
    wasWhatsAppRefused: rows.some(({ channel, wasRefused }) => channel === 'whatsapp' && wasRefused),
    server: {
      addressChannels: ADDRESS_CHANNELS.filter((channel) => findAddressSender(context, channel)),
      pushServices: [...(pushSender?.services ?? [])],
      webPushPublicKey: pushSender?.webPushPublicKey,
    },
  };
}

export async function chooseChannel(context: ServerContext, memberId: string, channel: Channel): Promise<void> {
  if (channel !== 'push') {
    const { addresses, server } = await readSettings(context, memberId);
    assertRule(server.addressChannels.includes(channel), 'unavailable', `Channel ${channel} has no sender`);
    assertRule(addresses[channel], 'forbidden', `Channel ${channel} has no confirmed address`);
  }
  await context.db
    .updateTable('deliveryAddresses')
    .set({ isChosen: sql`channel = ${channel}` })
    .where('memberId', '=', memberId)
    .execute();
}

export async function removeAddress({ db }: ServerContext, owner: AddressOwner): Promise<void> {
  await db
    .deleteFrom('deliveryAddresses')
    .where((eb) => eb.and(owner))
    .execute();
}

/** A token belongs to the device that registered it last: a reinstalled app keeps its token but gets a new device id. */
export function setPushToken(context: ServerContext, deviceId: string, token: string | null): Promise<void> {
  return runTransaction(context.db, async (db) => {
    await db
      .deleteFrom('pushTokens')
      .where((eb) => eb('deviceId', '=', deviceId).or('token', '=', token))
      .execute();
    if (token !== null) await insertRows(db, 'pushTokens', [{ deviceId, token }], { ignoreDuplicates: true });
  });
}
