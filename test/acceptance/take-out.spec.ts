import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createDeviceLink } from '@vault/core/devices';
import { createDemoFamily } from '../../dev/demo';
import { approveNewestRequest } from '../support/approvals';
import { extractWithPrograms, findArchivePrograms } from '../support/archive-programs';
import {
  describeExpectedRestore,
  describeRecords,
  describeVault,
  exportArchive,
  TEST_PASSPHRASE,
} from '../support/archives';
import { createDevicePool } from '../support/device';
import { createNote } from '../support/records';
import { BrowserDevice } from './support/browser-device';
import { test as base, expect } from './support/fixtures';
import {
  createFamily,
  expectHome,
  fillField,
  getButton,
  getVisibleText,
  openRow,
  openTab,
  pickFiles,
} from './support/steps';
import { startWebServer } from './support/web-server';

const test = base.extend({
  async pool({ server }, provide) {
    const pool = createDevicePool(() => server);
    await provide(pool);
    await pool.closeDevices();
  },
  async secondServer({ browser }, provide) {
    const server = await startWebServer();
    const pool = createDevicePool(() => server);
    const { page, context, problems } = await BrowserDevice.open(browser, server.url, 0);
    await provide({ pool, page });
    await Promise.all([context.close(), pool.closeDevices()]);
    await server.close();
    expect([...problems, ...server.takeErrorLogLines()]).toEqual([]);
  },
});

/** Makes `page` another device of the member on the screenless `device`. */
async function linkPage(page, device) {
  await page.goto((await createDeviceLink(device.session, device.memberId)).link);
  await expect(page.getByRole('group', { name: 'Pairing code' })).toBeVisible();
  await approveNewestRequest(device);
  await getButton(page, 'Create passkey').click();
  await expectHome(page);
}

/** Returns the passphrase. */
async function takeEverythingOut(page, archivePath) {
  await openTab(page, 'Settings');
  await openRow(page, 'Take everything out');
  await getButton(page, 'Continue').click();
  const passphrase = await page.getByRole('group', { name: 'Passphrase' }).innerText();
  await expect(getButton(page, 'Save the archive')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I’ve kept the passphrase' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save the archive').click()]);
  await download.saveAs(archivePath);
  await expect(getVisibleText(page, 'Your archive is made')).toBeVisible();
  return passphrase;
}

async function openArchive(page, archivePath, passphrase) {
  await openTab(page, 'Settings');
  await openRow(page, 'Bring an archive in');
  await pickFiles(page, () => getButton(page, 'Choose file').click(), archivePath);
  await fillField(page, 'Passphrase', passphrase);
  await getButton(page, 'Open archive').click();
}

async function describeExtractedArchive(directory) {
  const [, ...lines] = (await readFile(join(directory, 'records.jsonl'), 'utf8')).trim().split('\n');
  return describeRecords(
    lines.map((line) => JSON.parse(line)),
    ({ path }) => readFile(join(directory, path)),
  );
}

async function expectIndexPageToWorkOffline(browser, directory) {
  const page = await browser.newPage({ offline: true });
  await page.goto(pathToFileURL(join(directory, 'index.html')).href);
  await expect(page.getByText('Ring the solicitor first.')).toBeVisible();
  const photo = page.locator('article', { hasText: 'For your eighteenth' }).locator('img');
  await photo.evaluate((image) => image.scrollIntoView());
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await page.close();
}

test('take-out: the demo family opens with age and unzip, and is restored whole on a second server', async ({
  browser,
  openDevice,
  pool,
  secondServer,
}, testInfo) => {
  test.slow();
  const devices = [await pool.createDevice(), await pool.createDevice(), await pool.createDevice()];
  await createDemoFamily(devices.map(({ client }) => client));
  const [oldAda] = devices;
  await oldAda.session.logins.unlock();
  const expectedInArchive = await describeVault(oldAda);
  const expectedAfterRestore = await describeExpectedRestore(oldAda);

  const { page } = await openDevice();
  await linkPage(page, oldAda);
  const archivePath = testInfo.outputPath('archive.zip.age');
  const passphrase = await takeEverythingOut(page, archivePath);

  await test.step('open it with age and unzip', async (step) => {
    const programs = findArchivePrograms();
    step.skip(!programs, 'age, unzip or script is not installed');
    const directory = await extractWithPrograms(programs, archivePath, passphrase);
    expect(await describeExtractedArchive(directory)).toEqual(expectedInArchive);
    await expectIndexPageToWorkOffline(browser, directory);
  });

  const [newAda] = await secondServer.pool.createFamily(['Ada']);
  await linkPage(secondServer.page, newAda);
  await openArchive(secondServer.page, archivePath, passphrase);
  await getButton(secondServer.page, 'Bring it in').click();
  await expect(getVisibleText(secondServer.page, `${expectedAfterRestore.length} items brought in`)).toBeVisible();
  await newAda.session.logins.unlock();
  await expect(async () => {
    await newAda.sync();
    expect(await describeVault(newAda)).toEqual(expectedAfterRestore);
  }).toPass({ timeout: 90_000 });
});

test('a wrong passphrase for an archive is explained, and can be corrected', async ({ openDevice, pool }, testInfo) => {
  const [ada] = await pool.createFamily(['Ada']);
  await createNote(ada, 'milk');
  const archivePath = testInfo.outputPath('archive.zip.age');
  await writeFile(archivePath, await exportArchive(ada));
  const { page } = await openDevice();
  await createFamily(page, 'Ada');

  await openArchive(page, archivePath, 'wrong words');
  await expect(getVisibleText(page, 'That passphrase doesn’t open this archive')).toBeVisible();
  await fillField(page, 'Passphrase', TEST_PASSPHRASE.toUpperCase().replaceAll('-', ' '));
  await getButton(page, 'Open archive').click();
  await expect(getVisibleText(page, '2 items')).toBeVisible();
});
