import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS } from '../../app/src/ui/colors';
import { DESKTOP_VIEWPORT } from './support/browser-device';
import { linkBrowser, test } from './support/demo-family';
import { expect } from './support/fixtures';
import { getButton, openRow } from './support/steps';
import {
  addTourData,
  openPath,
  tourKinds,
  tourScreensWithParams,
  tourSignedOutScreens,
  tourTabs,
} from './support/tour';

function toRgb(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  const { text } = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  await expect(page.locator('h1').last()).toHaveCSS('color', toRgb(text));
}

async function listViolations(builder: AxeBuilder) {
  // Legacy mode skips the extra page that axe opens to merge the results of cross-origin frames.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

/** The assertions are soft, so that one run reports every screen. The themes differ only in color. */
async function checkScreen(page: Page, label: string) {
  const createBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  expect.soft(await listViolations(createBuilder()), `${label}, light`).toEqual([]);
  await setColorScheme(page, 'dark');
  expect.soft(await listViolations(createBuilder().withRules('color-contrast')), `${label}, dark`).toEqual([]);
  await setColorScheme(page, 'light');
}

test('accessibility: axe finds no violation on any registered screen, in light and dark', async ({
  openDevice,
  demoFamily,
  devicePool,
}) => {
  test.slow();
  const tourData = await addTourData(demoFamily, devicePool);
  const device = await openDevice();
  // Leaving a screen revokes the blob URLs of images that may still be loading.
  device.expectsNetworkFailures = true;
  const { page } = device;
  const { screenNames } = await page.evaluate(() => globalThis.listRegisteredScreens());
  const unvisitedNames = new Set(screenNames);
  async function visitScreen(label: string) {
    unvisitedNames.delete(new URL(page.url()).pathname.split('/').pop());
    await checkScreen(page, label);
  }

  await tourSignedOutScreens(page, visitScreen);
  await linkBrowser(page, demoFamily.ada);
  await tourTabs(page, visitScreen);
  await tourKinds(page, demoFamily, visitScreen);
  await tourScreensWithParams(page, { family: demoFamily, devicePool, tourData }, visitScreen);
  await page.reload();
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await checkScreen(page, 'locked');

  expect([...unvisitedNames], 'Add these screens to support/tour.ts').toEqual([]);
});

test('accessibility: axe finds no violation in the wide layout of an empty vault', async ({
  openDevice,
  devicePool,
}) => {
  const [ada] = await devicePool.createFamily(['Ada']);
  const { page } = await openDevice({ viewport: DESKTOP_VIEWPORT });
  await linkBrowser(page, ada.session);
  for (const path of ['/vault', '/calendar', '/logins', '/family', '/settings']) {
    await openPath(page, path);
    await checkScreen(page, path);
  }
  await openRow(page, 'Ada');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await checkScreen(page, 'list beside detail');
});
