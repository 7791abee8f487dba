import { expect, type Page } from '@playwright/test';
import type { PushMessage } from '@vault/server';
import type { PushPermission } from '../../../app/src/platform/push-port';
import type { TestServer } from '../../support/server';

function getPushToken(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.testPushToken);
}

/** The app reads the permission when it is unlocked, and when it returns to the foreground. */
export async function setPushPermission(page: Page, permission: PushPermission): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('testPushPermission', value), permission);
}

/** A device registers its token in the background, shortly after it is unlocked. */
export async function waitForPushRegistration(server: TestServer, page: Page): Promise<void> {
  const token = await getPushToken(page);
  const countRows = async () =>
    (await server.database.query('select from push_tokens where token = $1', [token])).rowCount;
  await expect.poll(countRows).toBe(1);
}

/** Sends whatever is due, then returns the device's notification queue, oldest first. */
export async function listNotifications(server: TestServer, page: Page): Promise<PushMessage[]> {
  const token = await getPushToken(page);
  await server.runDueTasks();
  return server.pushSender.messages.filter(({ to }) => to === token);
}

/** Waits until the device's queue has a notification at `index`, and returns it. */
export async function waitForNotification(server: TestServer, page: Page, index = 0): Promise<PushMessage> {
  await expect.poll(async () => (await listNotifications(server, page)).length).toBeGreaterThan(index);
  return (await listNotifications(server, page))[index];
}

export function tapNotification(page: Page, { reference }: PushMessage): Promise<void> {
  return page.evaluate((value) => globalThis.testPush.tappedReference.setValue(value), reference);
}
