import { DAY_MS } from '@vault/core';
import { expect, test } from './support/fixtures';
import { tapNotification, waitForNotification, waitForPushRegistration } from './support/notification-steps';
import {
  addNote,
  chooseInDialog,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
} from './support/steps';

/** Leaves Ada on the page of her 30-day plan for Ben, which holds one of her two private notes. */
async function setUpPlan(openDevice) {
  const [ada, ben] = [await openDevice(), await openDevice()];
  const { page } = ada;
  await createFamily(page, 'Ada');
  await joinFamily(page, ben.page, 'Ben');
  await addNote(page, 'My will', 'It is in the blue folder', 'Only me');
  await addNote(page, 'Diary', 'Not for anyone', 'Only me');
  await openTab(page, 'Family');
  await openRow(page, 'Legacy plan');
  await getButton(page, 'Make a plan').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await fillField(page, 'Days without opening the app', '30');
  await fillField(page, 'Letter', 'Ring the solicitor first.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Choose items').click();
  await page.getByRole('checkbox', { name: 'My will' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Ready: the letter and 1 item')).toBeVisible();
  return { ada, ben };
}

async function confirmRelease(page) {
  await getButton(page, 'Confirm the release').click();
  await chooseInDialog(page, 'Confirm');
  await expect(getVisibleText(page, /Now: Ada has until .* to cancel/)).toBeVisible();
}

test('legacy: the chosen records are released with the owner’s devices gone for good', async ({
  openDevice,
  advanceClock,
  server,
}) => {
  const {
    ada,
    ben: { page },
  } = await setUpPlan(openDevice);
  await waitForPushRegistration(server, page);
  await ada.context.close();

  await advanceClock(30 * DAY_MS);
  await tapNotification(page, await waitForNotification(server, page));
  await confirmRelease(page);
  await expect(getVisibleText(page, 'Ring the solicitor first.')).toBeHidden();

  await advanceClock(7 * DAY_MS);
  await expect(getVisibleText(page, 'Ring the solicitor first.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'It is in the blue folder')).toBeVisible();
  await expect(getVisibleText(page, 'Diary')).toBeHidden();
});

test('legacy: the owner cancels a confirmed release from the banner', async ({ openDevice, advanceClock }) => {
  const { ada, ben } = await setUpPlan(openDevice);
  await advanceClock(30 * DAY_MS);
  await getButton(ben.page, 'See the plan').click();
  await confirmRelease(ben.page);
  await getButton(ada.page, 'I’m here, cancel it').click();
  await expect(getVisibleText(ben.page, 'Now: Nothing happens')).toBeVisible();
});

test('legacy: a rehearsal shows the trusted member a test note and nothing else', async ({ openDevice }) => {
  const { ada, ben } = await setUpPlan(openDevice);
  await getButton(ada.page, 'Rehearse').click();
  await getButton(ben.page, 'See the plan').click();
  await getButton(ben.page, 'Confirm the rehearsal').click();
  await expect(getVisibleText(ben.page, 'This is only a rehearsal')).toBeVisible();
  await expect(getVisibleText(ada.page, 'Rehearsal passed')).toBeVisible();
  await expect(ben.page.getByText(/My will|Ring the solicitor/)).toHaveCount(0);
});
