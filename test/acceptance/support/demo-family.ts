import type { Page } from '@playwright/test';
import type { Session } from '@vault/core';
import { approveRequest, createDeviceLink, listApprovalRequests } from '@vault/core/devices';
import { createDemoFamily } from '../../../dev/demo';
import type { DemoFamily } from '../../../dev/demo/family';
import { createDevicePool, type DevicePool } from '../../support/device';
import { expect, test as base } from './fixtures';
import { expectHome, fillField, getButton } from './steps';

interface DemoFixtures {
  /** Devices that run in Node, and sync only when the test says so. */
  devicePool: DevicePool;
  demoFamily: DemoFamily;
}

export const test = base.extend<DemoFixtures>({
  async devicePool({ server }, provide) {
    const pool = createDevicePool(() => server);
    await provide(pool);
    await pool.closeDevices();
  },
  async demoFamily({ devicePool }, provide) {
    const createClient = async () => (await devicePool.createDevice({ ports: { deviceName: 'Pixel 9' } })).client;
    await provide(await createDemoFamily([await createClient(), await createClient(), await createClient()]));
  },
});

/** Makes the browser on `page`, which shows Welcome, another device of the member of `session`. */
export async function linkBrowser(page: Page, session: Session): Promise<void> {
  const { formattedCode } = await createDeviceLink(session);
  await getButton(page, 'Add this phone').click();
  await fillField(page, 'Link code', formattedCode);
  await getButton(page, 'Continue').click();
  await expect(async () => approveRequest(session, (await listApprovalRequests(session))[0])).toPass();
  await getButton(page, 'Create passkey').click();
  await expectHome(page);
}
