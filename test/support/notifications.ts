import { randomInt, randomUUID } from 'node:crypto';
import { type AddressChannel, confirmAddress, sendConfirmationCode, setPushToken } from '@vault/core/notifications';
import type { TestDevice } from './device';
import type { TestServer } from './server';

/** Registers each device for push, with its id as the token. */
export async function enablePush(...devices: TestDevice[]): Promise<void> {
  for (const { session } of devices) await setPushToken(session, session.deviceId);
}

/** Sends whatever is due, then returns the device's notification queue, oldest first. */
export async function listPushMessages(server: TestServer, device: TestDevice) {
  await server.runDueTasks();
  return server.pushSender.messages.filter(({ to }) => to === device.session.deviceId);
}

/** The tests of a file share a server, so each needs addresses of its own. */
export function generateAddress(channel: AddressChannel): string {
  return channel === 'email' ? `${randomUUID()}@family.example` : `+999${randomInt(1e9, 1e10)}`;
}

/** The texts and codes that were sent to an email address or a WhatsApp number, oldest first. */
export function listTextsSentTo({ smtpServer, messageSender }: TestServer, address: string): string[] {
  return [...smtpServer.messages, ...messageSender.messages]
    .filter(({ to }) => to === address)
    .map((message) => ('text' in message ? message.text : message.code));
}

export function readLatestCode(server: TestServer, address: string): string {
  const code = listTextsSentTo(server, address).at(-1)?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The latest message to ${address} holds no code`);
  return code;
}

/** Confirms a new address for the device's member, and returns it. */
export async function addAddress(server: TestServer, { session }: TestDevice, channel: AddressChannel) {
  const address = generateAddress(channel);
  await sendConfirmationCode(session, channel, address);
  await confirmAddress(session, channel, readLatestCode(server, address));
  return address;
}

/** Queues `count` due alerts, each with a reference of its own. */
export async function insertAlerts(server: TestServer, memberId: string, count = 1): Promise<void> {
  await server.database.query(
    `insert into jobs (id, member_id, type, reference, due_at)
     select gen_random_uuid(), $1, 'alert', gen_random_uuid(), $2 from generate_series(1, $3)`,
    [memberId, new Date(server.ports.clock.getTime()), count],
  );
}
