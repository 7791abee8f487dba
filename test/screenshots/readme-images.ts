// `npm run screenshots` rewrites docs/images from the demo family.
import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { DESKTOP_VIEWPORT } from '../acceptance/support/browser-device';
import { linkBrowser, test } from '../acceptance/support/demo-family';
import { unlockLogins } from '../acceptance/support/login-steps';
import { findRecordId, openPath, waitForScreen } from '../acceptance/support/tour';

const OUTPUT_DIRECTORY = join(__dirname, '../../docs/images');
/** Thumbnails and charts appear after the screen itself, with no loading indicator to wait for. */
const RENDER_DELAY_MS = 2_000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitForScreen(page);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.webp`), quality: 80 });
}

test('save the README screenshots', async ({ openDevice, demoFamily: { ada } }) => {
  const { page } = await openDevice({ viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 });
  await linkBrowser(page, ada);
  await saveScreenshot(page, 'vault');
  await openPath(page, '/calendar');
  await saveScreenshot(page, 'calendar');
  await openPath(page, '/family/money');
  await page.getByRole('radio', { name: 'Spending' }).click();
  await saveScreenshot(page, 'money');

  await page.emulateMedia({ colorScheme: 'dark' });
  await unlockLogins(page);
  await saveScreenshot(page, 'logins');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPath(page, `/vault/record?id=${findRecordId(ada, 'document', 'Home insurance')}`);
  await saveScreenshot(page, 'desktop');
});
