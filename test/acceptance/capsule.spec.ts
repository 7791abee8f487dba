import { DAY_MS } from '@vault/core';
import { findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';
import { tapNotification, waitForNotification, waitForPushRegistration } from './support/notification-steps';
import { createPhotoFile } from './support/photo';
import {
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  pickFiles,
} from './support/steps';

test.use({ launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] } });

async function openCapsules(page) {
  await openTab(page, 'Family');
  await openRow(page, 'Time capsule');
}

/** Leaves Ada on the form of a new capsule. */
async function setUpFamily(openDevice, permissions) {
  const [ada, ben] = [await openDevice({ permissions }), await openDevice()];
  await createFamily(ada.page, 'Ada');
  await joinFamily(ada.page, ben.page, 'Ben');
  await openCapsules(ada.page);
  await getButton(ada.page, 'Make a capsule').click();
  return { ada, ben };
}

async function recordVoiceNote(page) {
  await getButton(page, 'Record').click();
  await expect(page.getByRole('meter', { name: 'Microphone level' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(getVisibleText(page, /^0:(0[3-9]|[1-5]\d) of 5:00/)).toBeVisible();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Play voice note 1')).toBeVisible();
}

test('capsule: a voice note from the microphone is played by its recipient on the date', async ({
  openDevice,
  advanceClock,
  server,
}) => {
  const { ada, ben } = await setUpFamily(openDevice, ['microphone']);
  await fillField(ada.page, 'Title', 'For your birthday');
  await ada.page.getByRole('checkbox', { name: 'Ben' }).click();
  await ada.page.getByLabel('Opens on').fill(new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10));
  await recordVoiceNote(ada.page);
  await fillField(ada.page, 'Letter', 'We are proud of you.');
  await pickFiles(ada.page, () => getButton(ada.page, 'Add photos').click(), await createPhotoFile(ada.page));
  await expect(getButton(ada.page, 'Remove photo 1')).toBeVisible();
  await getButton(ada.page, 'Save').click();

  await waitForPushRegistration(server, ben.page);
  await openCapsules(ben.page);
  await expect(getVisibleText(ben.page, 'From Ada')).toBeVisible();
  await expect(getVisibleText(ben.page, 'For your birthday')).toBeHidden();

  await advanceClock(11 * DAY_MS);
  await tapNotification(ben.page, await waitForNotification(server, ben.page));
  await expect(getVisibleText(ben.page, 'We are proud of you.')).toBeVisible();
  await expect(ben.page.getByAltText('Photo 1')).toBeAttached();
  await getButton(ben.page, 'Play voice note 1').click();
  await expect(ben.page.getByRole('progressbar', { name: 'Position in voice note 1' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
});

test('capsule: with the microphone denied, recording is disabled with the reason', async ({ openDevice }) => {
  const { ada } = await setUpFamily(openDevice, []);
  await expect(getVisibleText(ada.page, 'the microphone isn’t allowed')).toBeVisible();
  await expect(getButton(ada.page, 'Record')).toBeDisabled();
});
