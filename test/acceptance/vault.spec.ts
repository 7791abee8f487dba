import { mkdir, truncate, writeFile } from 'node:fs/promises';
import { createInvite, createRecords, EVERYONE_SHARING, noteKind } from '@vault/core';
import { createDevicePool } from '../support/device';
import { DESKTOP_VIEWPORT } from './support/browser-device';
import { expect, test } from './support/fixtures';
import {
  addNote,
  chooseAddAction,
  chooseInDialog,
  createFamily,
  editNote,
  expectHome,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  pickFiles,
  reloadAndUnlock,
  saveRecoveryCode,
} from './support/steps';

async function openVaultWithNote(openDevice, options?) {
  const device = await openDevice(options);
  await createFamily(device.page, 'Ada');
  await addNote(device.page, 'Shopping', 'milk');
  return device;
}

test('search and the type filter narrow the list', async ({ openDevice }) => {
  const { page } = await openVaultWithNote(openDevice);
  await addNote(page, 'Café hours', 'Closed on Mondays');
  await fillField(page, 'Search the vault', 'cafe');
  await expect(getVisibleText(page, 'Shopping')).toBeHidden();
  await expect(getVisibleText(page, 'Café hours')).toBeVisible();
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
});

test('a note shared as view only has no Edit, and leaves the other device when it is unshared', async ({
  openDevice,
}) => {
  const [{ page }, ben] = [await openVaultWithNote(openDevice), await openDevice()];
  await joinFamily(page, ben.page, 'Ben');
  await openRow(ben.page, 'Shopping');
  await openRow(page, 'Shopping');

  await openRow(page, 'Share');
  await page.getByRole('radio', { name: 'Choose members' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('radio', { name: 'View only' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(ben.page, 'View only')).toBeVisible();
  await expect(getButton(ben.page, 'Edit')).toBeHidden();

  await openRow(page, 'Share');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(ben.page, 'This item isn’t here')).toBeVisible();
});

test('a deleted note comes back from the trash', async ({ openDevice }) => {
  const { page } = await openVaultWithNote(openDevice);
  await openRow(page, 'Shopping');
  await getButton(page, 'Delete').click();
  await chooseInDialog(page, 'Delete');
  await expect(getButton(page, 'Add your first document')).toBeVisible();

  await getButton(page, 'Trash').click();
  await openRow(page, 'Shopping');
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('an earlier version is restored from the history', async ({ openDevice }) => {
  const { page } = await openVaultWithNote(openDevice);
  await openRow(page, 'Shopping');
  await editNote(page, 'tea');
  await openRow(page, 'History');
  await getButton(page, /Saved by Ada$/).click();
  await getButton(page, 'Restore this version').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getVisibleText(page, 'milk')).toBeVisible();
});

test('an offline edit and another member’s edit both survive, and the conflict is visible', async ({ openDevice }) => {
  const [ada, ben] = [await openVaultWithNote(openDevice), await openDevice()];
  await joinFamily(ada.page, ben.page, 'Ben');
  await openRow(ben.page, 'Shopping');
  await openRow(ada.page, 'Shopping');
  await ada.setOffline(true);
  await editNote(ada.page, 'milk, eggs');
  await editNote(ben.page, 'milk, tea');
  await ada.setOffline(false);

  await getButton(ben.page, 'Compare').click();
  await expect(getVisibleText(ben.page, /^milk, (eggs|tea)$/)).toHaveCount(2);
});

test('the app starts, reads and edits with no network', async ({ openDevice }) => {
  const device = await openVaultWithNote(openDevice, { serviceWorkers: 'allow' });
  const { page } = device;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await device.setOffline(true);
  await reloadAndUnlock(page);
  await openRow(page, 'Shopping');
  await editNote(page, 'milk, eggs');
  await expect(getVisibleText(page, 'not synced')).toBeVisible();

  await device.setOffline(false);
  await expect(getVisibleText(page, 'not synced')).toBeHidden();
});

test('an edit survives the page being killed right after it is shown as saved', async ({ openDevice }) => {
  const [ada, ben] = [await openVaultWithNote(openDevice), await openDevice()];
  await joinFamily(ada.page, ben.page, 'Ben');
  await openRow(ben.page, 'Shopping');
  await openRow(ada.page, 'Shopping');
  ada.expectsNetworkFailures = true;
  await ada.page.route('**/api/**', (route) => route.abort());
  await editNote(ada.page, 'milk, eggs');
  // The renderer dies before it can answer.
  ada.cdp.send('Page.crash').catch(() => undefined);
  await ada.page.waitForEvent('crash');

  // The virtual passkey died with its tab. Signing out needs none, and delivers the stored queue.
  const newTab = await ada.context.newPage();
  await newTab.goto('/');
  await getButton(newTab, 'Sign out').click();
  await chooseInDialog(newTab, 'Sign out');
  await expect(getVisibleText(ben.page, 'milk, eggs')).toBeVisible();
});

test('an edit that the browser refuses to store shows an error, and is saved on the next try', async ({
  openDevice,
}) => {
  const { page } = await openVaultWithNote(openDevice);
  await openRow(page, 'Shopping');
  await getButton(page, 'Edit').click();
  await fillField(page, 'Note', 'milk, eggs');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.restorePut = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function (...args) {
      // Adding the same key again aborts the transaction, as a full disk does.
      queueMicrotask(() => this.add(...args));
      return put.apply(this, args);
    };
  });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.evaluate(() => void globalThis.restorePut());
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getVisibleText(page, 'milk, eggs')).toBeVisible();
});

test('the vault’s screens load on a second try after their download has failed', async ({ openDevice }) => {
  const device = await openVaultWithNote(openDevice);
  const { page } = device;
  device.expectsNetworkFailures = true;
  await page.route('**/lazy-exports-*.js', (route) => route.abort());
  await page.reload();
  await getButton(page, 'Unlock').click();
  await expect(getVisibleText(page, 'The app didn’t finish loading')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'Shopping')).toBeVisible();
});

test('a long list scrolls to its end, and renders few rows while another screen covers it', async ({
  openDevice,
  server,
}) => {
  const pool = createDevicePool(() => server);
  const [ada] = await pool.createFamily(['Ada']);
  const toNote = (title) => ({ kind: noteKind, data: { title, text: '' }, sharing: EVERYONE_SHARING });
  await createRecords(ada.session, [toNote('Oldest')]);
  await server.advanceClock(1000);
  await createRecords(ada.session, Array(450).fill(toNote('Receipt')));
  const { page } = await openDevice({ url: (await createInvite(ada.session)).link });
  await fillField(page, 'Your name', 'Ben');
  await getButton(page, 'Create passkey').click();
  await saveRecoveryCode(page);
  await expectHome(page);
  await ada.sync();
  await pool.closeDevices();

  await getVisibleText(page, 'Receipt').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getVisibleText(page, 'Oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
  await openRow(page, 'Oldest');
  await expect(getButton(page, 'Edit')).toBeVisible();
  expect(await page.getByText('Receipt').count()).toBeLessThan(100);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Oldest')).toBeInViewport();
});

test('a file over 50 MB is refused', async ({ openDevice }, testInfo) => {
  const { page } = await openVaultWithNote(openDevice);
  const path = testInfo.outputPath('film.mov');
  await mkdir(testInfo.outputDir, { recursive: true });
  await writeFile(path, '');
  await truncate(path, 50 * 1024 * 1024 + 1);
  await pickFiles(page, () => chooseAddAction(page, 'Import file'), path);
  await expect(getVisibleText(page, /over 50 MB/)).toBeVisible();
});

test('leaving a form asks before it discards what was typed, and Escape keeps it', async ({ openDevice }) => {
  const { page } = await openVaultWithNote(openDevice);
  await chooseAddAction(page, 'Note');
  await fillField(page, 'Title', 'Half a thought');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
});

test('on a wide screen the detail opens beside the list, and Back and reload work', async ({ openDevice }) => {
  const { page } = await openVaultWithNote(openDevice, { viewport: DESKTOP_VIEWPORT });
  await openRow(page, 'Shopping');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Search the vault' })).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Edit')).toBeHidden();

  await openRow(page, 'Shopping');
  await expect(page).toHaveURL(/\/vault\/record\?id=[0-9a-f-]+$/);
  await reloadAndUnlock(page);
  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('a second tab takes the vault over with Use here', async ({ openDevice }) => {
  const { page, context } = await openVaultWithNote(openDevice);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await getButton(secondTab, 'Use here').click();
  await expect(getButton(secondTab, 'Unlock')).toBeVisible();
  await expect(getVisibleText(page, 'Open in another tab')).toBeVisible();
});
