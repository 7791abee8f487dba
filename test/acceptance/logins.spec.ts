import { MINUTE_MS } from '@vault/core';
import { DESKTOP_VIEWPORT } from './support/browser-device';
import { expect, test } from './support/fixtures';
import { addLogin, openLoginForm, openLoginTool, unlockLogins } from './support/login-steps';
import {
  chooseInDialog,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  pickFiles,
} from './support/steps';

const GAS_LOGIN = { Title: 'Brightside Gas', Username: 'ada@okafor.example', Password: 'pilot-light-4471' };
const CHROME_CSV = 'name,url,username,password,note\nGas,https://gas.example,u1,"p,""x",meter 44\nWater,,u2,"p,""x",';

async function openUnlockedLogins(openDevice, options?) {
  const device = await openDevice(options);
  await createFamily(device.page, 'Ada');
  await unlockLogins(device.page);
  return device;
}

async function getAssertionCount({ cdp, authenticatorId }) {
  return (await cdp.send('WebAuthn.getCredentials', { authenticatorId })).credentials[0].signCount;
}

async function chooseImportFile(page, text) {
  await openLoginTool(page, 'Import logins');
  const file = { name: 'passwords.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await pickFiles(page, () => getButton(page, 'Choose file').click(), file);
}

async function importChromeCsv(page) {
  await chooseImportFile(page, CHROME_CSV);
  await getButton(page, 'Import 2 logins').click();
  await expect(getVisibleText(page, '2 logins imported')).toBeVisible();
  await getButton(page, 'Done').click();
}

test('check 4: after 6 minutes Logins needs the passkey again, and the password stays masked', async ({
  openDevice,
  advanceClock,
}) => {
  const device = await openUnlockedLogins(openDevice);
  const { page } = device;
  await addLogin(page, GAS_LOGIN);
  await getButton(page, 'Reveal Password').click();
  await openTab(page, 'Vault');
  const assertionCount = await getAssertionCount(device);

  await advanceClock(6 * MINUTE_MS);
  await openTab(page, 'Logins');
  await expect(getButton(page, 'Unlock logins')).toBeVisible();
  for (const value of Object.values(GAS_LOGIN)) expect(await page.content()).not.toContain(value);

  await getButton(page, 'Unlock logins').click();
  await expect(getButton(page, 'Reveal Password')).toBeVisible();
  expect(await getAssertionCount(device)).toBeGreaterThan(assertionCount);
  expect(await page.content()).not.toContain(GAS_LOGIN.Password);
  await getButton(page, 'Reveal Password').click();
  await expect(getVisibleText(page, GAS_LOGIN.Password)).toBeVisible();
});

test('check 5: a shared login appears on the other device, and no longer opens after unsharing', async ({
  openDevice,
}) => {
  const [{ page }, ben] = [await openDevice(), await openDevice()];
  await createFamily(page, 'Ada');
  await joinFamily(page, ben.page, 'Ben');
  await unlockLogins(page);
  await addLogin(page, GAS_LOGIN);
  await openRow(page, 'Share');
  await page.getByRole('radio', { name: 'Choose members' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();

  await unlockLogins(ben.page);
  await openRow(ben.page, GAS_LOGIN.Title);
  await getButton(ben.page, 'Reveal Password').click();
  await expect(getVisibleText(ben.page, GAS_LOGIN.Password)).toBeVisible();

  await openRow(page, 'Share');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Change it to keep them out')).toBeVisible();
  await expect(getVisibleText(ben.page, 'This item isn’t here')).toBeVisible();
  await getButton(ben.page, 'Back').click();
  await expect(getVisibleText(ben.page, 'No logins yet')).toBeVisible();
});

test('unlocking Logins offline says that it cannot confirm', async ({ openDevice }) => {
  const device = await openDevice({ viewport: DESKTOP_VIEWPORT });
  await createFamily(device.page, 'Ada');
  await openTab(device.page, 'Logins');
  await device.setOffline(true);
  await getButton(device.page, 'Unlock logins').click();
  await expect(getVisibleText(device.page, 'Can’t confirm right now')).toBeVisible();
});

test('a copied password leaves the clipboard after 30 seconds', async ({ openDevice, advanceClock }) => {
  const { page } = await openUnlockedLogins(openDevice, { permissions: ['clipboard-read', 'clipboard-write'] });
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await addLogin(page, GAS_LOGIN);
  await getButton(page, 'Copy Password').click();
  await expect.poll(readClipboard).toBe(GAS_LOGIN.Password);
  await advanceClock(30_000);
  await expect.poll(readClipboard).toBe('');
});

test('a form keeps what was typed through a lock', async ({ openDevice, advanceClock }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await openLoginForm(page, 'Card');
  await fillField(page, 'Title', 'Holiday card');
  await fillField(page, 'Card number', '4111111111111111');

  await advanceClock(6 * MINUTE_MS);
  await expect(getButton(page, 'Unlock logins')).toBeVisible();
  expect(await page.content()).not.toContain('Holiday card');

  await getButton(page, 'Unlock logins').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Holiday card');
  await getButton(page, 'Save').click();
  await getButton(page, 'Reveal Card number').click();
  await expect(getVisibleText(page, '4111111111111111')).toBeVisible();
});

test('replacing a password with a generated one keeps the old one in the history', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await addLogin(page, GAS_LOGIN);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Generate a password').click();
  await chooseInDialog(page, 'Use this password');
  await getButton(page, 'Save').click();
  await openRow(page, 'Password history');
  await getButton(page, /^Reveal Used until/).click();
  await expect(getVisibleText(page, GAS_LOGIN.Password)).toBeVisible();
});

test('a login with a setup key shows a one-time code and its countdown', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await addLogin(page, { Title: 'Email', 'One-time code setup key': 'mzqw 22lm pewx mylv nr2c 233u oa' });
  await expect(getVisibleText(page, /^\d{3} \d{3}$/)).toBeVisible();
  await expect(page.getByRole('timer', { name: /seconds left/ })).toBeVisible();
});

test('an invalid setup key is reported beside its field', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await openLoginForm(page);
  await fillField(page, 'Title', 'Email');
  await fillField(page, 'One-time code setup key', '104445');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Paste the setup key')).toBeVisible();
});

test('importing the same file twice adds its logins once', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await importChromeCsv(page);
  await chooseImportFile(page, CHROME_CSV);
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
});

test('an encrypted export is refused with what to export instead', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await chooseImportFile(page, '{"encrypted": true, "passwordProtected": true, "data": "2.abc"}');
  await expect(getVisibleText(page, 'export again and choose “.json”')).toBeVisible();
});

test('Password health lists weak and reused passwords', async ({ openDevice }) => {
  const { page } = await openUnlockedLogins(openDevice);
  await importChromeCsv(page);
  await openLoginTool(page, 'Password health');
  await expect(getVisibleText(page, '2 weak')).toBeVisible();
  await expect(getVisibleText(page, 'Reused 2 times')).toBeVisible();
});
