import { setPushToken } from '@vault/core/notifications';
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
