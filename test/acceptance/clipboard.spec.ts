import type { BrowserDevice } from './support/browser-device';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, readCode, submitNewFamily } from './support/steps';

const CLIPBOARD_OPTIONS = { permissions: ['clipboard-read', 'clipboard-write'] };

function readClipboard({ page }: BrowserDevice): Promise<string> {
  return page.evaluate(async () => (await navigator.clipboard.readText()).replaceAll('-', ''));
}

/** Playwright makes every page report the focus, so the test changes what the page is told. */
function setFocus({ page }: BrowserDevice, hasFocus: boolean): Promise<void> {
  return page.evaluate((value) => {
    document.hasFocus = () => value;
    window.dispatchEvent(new Event(value ? 'focus' : 'blur'));
  }, hasFocus);
}

/** Returns the code. */
async function copyRecoveryCode({ page }: BrowserDevice): Promise<string> {
  await submitNewFamily(page, 'Ada');
  const code = await readCode(page, 'Recovery code');
  await getButton(page, 'Copy').click();
  await expect(getVisibleText(page, 'It clears in 60 seconds, or when you come back to this page')).toBeVisible();
  return code;
}

test('check 2: the clipboard is empty after the member copies the recovery code and leaves for 60 s', async ({
  openDevice,
  advanceClock,
}) => {
  const device = await openDevice(CLIPBOARD_OPTIONS);
  const code = await copyRecoveryCode(device);
  expect(await readClipboard(device)).toBe(code);

  await setFocus(device, false);
  await advanceClock(60_000);
  await setFocus(device, true);

  await expect.poll(() => readClipboard(device)).toBe('');
});

test('a page that keeps the focus holds the recovery code for 60 s, then clears it', async ({
  openDevice,
  advanceClock,
}) => {
  const device = await openDevice(CLIPBOARD_OPTIONS);
  const code = await copyRecoveryCode(device);

  await advanceClock(30_000);
  await setFocus(device, true);
  expect(await readClipboard(device)).toBe(code);

  await advanceClock(30_000);
  await expect.poll(() => readClipboard(device)).toBe('');
});

test('text that the member copies from the page after the recovery code is not cleared', async ({
  openDevice,
  advanceClock,
}) => {
  const device = await openDevice(CLIPBOARD_OPTIONS);
  await copyRecoveryCode(device);
  await device.page.getByRole('heading', { name: 'Your recovery code' }).selectText();
  await device.page.keyboard.press('ControlOrMeta+c');

  await advanceClock(60_000);
  await setFocus(device, true);

  expect(await readClipboard(device)).toBe('Your recovery code');
});
