import { HOUR_MS } from '@vault/core';
import { expect, test } from './support/fixtures';
import { tapNotification, waitForNotification, waitForPushRegistration } from './support/notification-steps';
import {
  addNote,
  chooseInDialog,
  createFamily,
  expectHome,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  readCode,
  saveRecoveryCode,
} from './support/steps';

async function startRecovery(page, code) {
  await getButton(page, 'Recovery').click();
  await fillField(page, 'Recovery code', code.toLowerCase());
  await getButton(page, 'Start recovery').click();
  await expect(page.getByRole('timer')).toHaveText(/^(48:00:00|47:5\d:\d\d)$/);
}

async function finishRecovery(page) {
  await getButton(page, 'Create passkey').click();
  await saveRecoveryCode(page);
  await expectHome(page);
}

async function createLinkCode(page) {
  await openTab(page, 'Family');
  await getButton(page, 'Add a phone').click();
  await getButton(page, 'Show code').click();
  return readCode(page, 'Link code');
}

function waitForPrivateRecord(server) {
  const countRows = async () => (await server.database.query('select from grants where not is_everyone')).rowCount;
  return expect.poll(countRows).toBeGreaterThan(0);
}

test('check 8: an unaided recovery reports "available in 48 h" at 47 h and succeeds after 48 h', async ({
  openDevice,
  server,
  advanceClock,
}) => {
  const [lost, { page }] = [await openDevice(), await openDevice()];
  const code = await createFamily(lost.page, 'Ada');
  await addNote(lost.page, 'Wi-Fi', 'Behind the sofa', 'Only me');
  await waitForPrivateRecord(server);
  await lost.page.close();
  await startRecovery(page, code);

  await advanceClock(47 * HOUR_MS);
  await page.reload();
  await expect(getVisibleText(page, 'available in 48 h')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(01:00:00|00:5\d:\d\d)$/);

  await advanceClock(HOUR_MS);
  await fillField(page, 'Recovery code', code);
  await finishRecovery(page);
  await expect(getVisibleText(page, 'Behind the sofa')).toBeVisible();
});

test('check 9: a family member approves a recovery, and the recovering device finishes without the wait', async ({
  openDevice,
}) => {
  const [lost, ben, phone] = [await openDevice(), await openDevice(), await openDevice()];
  const code = await createFamily(lost.page, 'Ada');
  await joinFamily(lost.page, ben.page, 'Ben');
  await openTab(ben.page, 'Family');
  await expect(getVisibleText(ben.page, 'The Okafors')).toBeVisible();
  await lost.page.close();
  await startRecovery(phone.page, code);

  await openRow(ben.page, 'Someone is recovering Ada’s account');
  expect(await readCode(ben.page, 'Pairing code')).toBe(await readCode(phone.page, 'Pairing code'));
  await getButton(ben.page, 'Approve').click();
  await expect(getVisibleText(phone.page, 'approved by a family member')).toBeVisible();
  await finishRecovery(phone.page);
  await openTab(phone.page, 'Family');
  await expect(getVisibleText(phone.page, 'Approved by Ben')).toBeVisible();
});

test('check 10: tapping a device-approval alert twice shows the request, then "already handled"', async ({
  openDevice,
  server,
}) => {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  await waitForPushRegistration(server, page);
  const code = await createLinkCode(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Vault');
  const phone = await openDevice({ url: `/add-phone#${code}` });
  const alert = await waitForNotification(server, page);

  await tapNotification(page, alert);
  expect(await readCode(page, 'Pairing code')).toBe(await readCode(phone.page, 'Pairing code'));
  await tapNotification(page, alert);
  await expect(getVisibleText(page, 'already handled')).toBeVisible();

  await getButton(page, 'Open Family').click();
  await openRow(page, 'A new device asks to join your account');
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('check 11: signing out offline, then relaunching online, shows the device as revoked in the Family tab', async ({
  openDevice,
}) => {
  const [ada, ben] = [await openDevice(), await openDevice()];
  await createFamily(ada.page, 'Ada');
  await joinFamily(ada.page, ben.page, 'Ben');
  await ben.setOffline(true);
  await addNote(ben.page, 'Shopping', 'Queued milk');
  await openTab(ben.page, 'Settings');
  await openRow(ben.page, 'Sign out');
  await chooseInDialog(ben.page, 'Sign out');
  await expect(getButton(ben.page, 'Create family')).toBeVisible();

  await ben.page.goto('about:blank');
  await ben.setOffline(false);
  await ben.page.goto('/');
  await expect(getVisibleText(ada.page, 'Queued milk')).toBeVisible();
  await openTab(ada.page, 'Family');
  await expect(getVisibleText(ada.page, /^revoked$/)).toBeVisible();
});

test('a phone added with a typed code can report the first one as lost', async ({ openDevice }) => {
  const [first, { page }] = [await openDevice(), await openDevice()];
  await createFamily(first.page, 'Ada');
  await getButton(page, 'Add this phone').click();
  await fillField(page, 'Link code', await createLinkCode(first.page));
  await getButton(page, 'Continue').click();
  await getButton(first.page, 'Approve').click();
  await getButton(page, 'Create passkey').click();

  first.expectsNetworkFailures = true;
  await openTab(page, 'Family');
  await getButton(page, /Last active/).click();
  await openRow(page, 'Lost or stolen');
  await getButton(page, 'Shut it out').click();
  await expect(getVisibleText(first.page, 'signed out from another device')).toBeVisible();
});

test('a removed member keeps their own note and loses the shared one', async ({ openDevice, server }) => {
  const [ada, ben] = [await openDevice(), await openDevice()];
  await createFamily(ada.page, 'Ada');
  await joinFamily(ada.page, ben.page, 'Ben');
  await addNote(ada.page, 'Shopping', 'Shared milk');
  await addNote(ben.page, 'Diary', 'Private tea', 'Only me');
  await expect(getVisibleText(ben.page, 'Shared milk')).toBeVisible();
  await waitForPrivateRecord(server);

  ben.expectsNetworkFailures = true;
  await openTab(ada.page, 'Family');
  await openRow(ada.page, 'Ben');
  await openRow(ada.page, 'Remove from the family');
  await chooseInDialog(ada.page, 'Remove');
  await expect(getButton(ada.page, 'Show logins to change')).toBeVisible();
  await expect(getVisibleText(ben.page, 'no longer in this family')).toBeVisible();
  await expect(getVisibleText(ben.page, 'Shared milk')).toHaveCount(0);
  await expect(getVisibleText(ben.page, 'Private tea')).toBeVisible();
});
