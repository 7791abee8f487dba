import { DAY_MS } from '@vault/protocol';
import type { Channel } from '@vault/protocol/notifications';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import { countAttempt } from '../http/attempts';
import { decryptAddress } from './delivery-key';
import { GENERIC_TEXTS, type GenericText, NOTIFICATION_TITLE } from './senders';
import { findAddressSender } from './settings';
import type { Job, NotificationTables } from './tables';

/** By the member's chosen channel: the channels to try, until one of them delivers. */
const FALLBACK_ORDER: Record<Channel, readonly Channel[]> = {
  push: ['push', 'email'],
  email: ['email', 'push'],
  whatsapp: ['whatsapp', 'push', 'email'],
};
const ALERT_CHANNELS: readonly Channel[] = ['push', 'email', 'whatsapp'];

/** Bounds what one member's reminders and tags can cost the operator. Alerts are exempt, so none can be crowded out. */
const ADDRESS_SEND_LIMIT = { maxCount: 100, windowMs: DAY_MS };

const JOB_TEXTS: Record<Job['type'], GenericText> = { ...GENERIC_TEXTS, alert: GENERIC_TEXTS.reminder };

/** Only `failed` can change on a retry. */
type SendResult = 'sent' | 'unreachable' | 'failed';

export interface DeliveryResult {
  sentChannels: Channel[];
  shouldRetry: boolean;
}

interface Destinations {
  tokens: { memberId: string; token: string }[];
  addresses: Selectable<NotificationTables['deliveryAddresses']>[];
}

export async function loadDestinations(db: Database, memberIds: readonly string[]): Promise<Destinations> {
  const [tokens, addresses] = await Promise.all([
    db
      .selectFrom('pushTokens')
      .innerJoin('devices', 'devices.id', 'deviceId')
      .select(['memberId', 'token'])
      .where(isAnyOf('memberId', memberIds))
      .where('status', '=', 'active')
      .execute(),
    db.selectFrom('deliveryAddresses').selectAll().where(isAnyOf('memberId', memberIds)).execute(),
  ]);
  return { tokens, addresses };
}

async function sendToToken({ db, pushSender }: ServerContext, job: Job, token: string): Promise<SendResult> {
  const message = {
    to: token,
    title: NOTIFICATION_TITLE,
    body: JOB_TEXTS[job.type],
    reference: job.reference,
  } as const;
  const result = await pushSender?.sendPush(message);
  if (result === 'unregistered') await db.deleteFrom('pushTokens').where('token', '=', token).execute();
  return result === 'sent' ? 'sent' : 'unreachable';
}

async function sendToAddress(
  context: ServerContext,
  job: Job,
  address: Destinations['addresses'][number],
): Promise<SendResult> {
  const { memberId, channel, addressCipher } = address;
  const send = findAddressSender(context, channel);
  if (!send) return 'unreachable';
  if (job.type !== 'alert')
    await countAttempt(context, { key: `delivery/${memberId}/${channel}`, ...ADDRESS_SEND_LIMIT });
  const to = await decryptAddress(context, address);
  const wasRefused = (await send({ type: 'notification', to, text: JOB_TEXTS[job.type] }, job.id)) === 'refused';
  if (wasRefused !== address.wasRefused) {
    await context.db
      .updateTable('deliveryAddresses')
      .set({ wasRefused })
      .where((eb) => eb.and({ memberId, channel, addressCipher }))
      .execute();
  }
  return wasRefused ? 'unreachable' : 'sent';
}

async function sendOnChannel(
  context: ServerContext,
  job: Job,
  channel: Channel,
  { tokens, addresses }: Destinations,
): Promise<SendResult> {
  const sends =
    channel === 'push'
      ? tokens.map(({ token }) => sendToToken(context, job, token))
      : addresses
          .filter((address) => address.channel === channel)
          .map((address) => sendToAddress(context, job, address));
  function reportFailure(error: unknown): SendResult {
    context.log.warn({ err: error, channel }, 'A notification could not be sent');
    return 'failed';
  }
  const results = await Promise.all(sends.map((send) => send.catch(reportFailure)));
  if (results.includes('sent')) return 'sent';
  return results.includes('failed') ? 'failed' : 'unreachable';
}

function listUnsentChannels(job: Job, channels: readonly Channel[]): Channel[] {
  return channels.filter((channel) => !job.sentChannels.includes(channel));
}

async function sendWithFallback(context: ServerContext, job: Job, destinations: Destinations): Promise<DeliveryResult> {
  const chosenChannel = destinations.addresses.find(({ isChosen }) => isChosen)?.channel ?? 'push';
  let shouldRetry = false;
  for (const channel of listUnsentChannels(job, FALLBACK_ORDER[chosenChannel])) {
    const result = await sendOnChannel(context, job, channel, destinations);
    if (result === 'sent') return { sentChannels: [...job.sentChannels, channel], shouldRetry: false };
    shouldRetry ||= result === 'failed';
  }
  return { sentChannels: job.sentChannels, shouldRetry };
}

async function sendOnEveryChannel(
  context: ServerContext,
  job: Job,
  destinations: Destinations,
): Promise<DeliveryResult> {
  const channels = listUnsentChannels(job, ALERT_CHANNELS);
  const results = await Promise.all(channels.map((channel) => sendOnChannel(context, job, channel, destinations)));
  return {
    sentChannels: [...job.sentChannels, ...channels.filter((_, index) => results[index] === 'sent')],
    shouldRetry: results.includes('failed'),
  };
}

/** Makes one attempt at `job`. `destinations` may include those of other members. */
export function deliverJob(context: ServerContext, job: Job, destinations: Destinations): Promise<DeliveryResult> {
  const memberDestinations = {
    tokens: destinations.tokens.filter(({ memberId }) => memberId === job.memberId),
    addresses: destinations.addresses.filter(({ memberId }) => memberId === job.memberId),
  };
  const send = job.type === 'alert' ? sendOnEveryChannel : sendWithFallback;
  return send(context, job, memberDestinations);
}
