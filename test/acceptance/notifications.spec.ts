import { DAY_MS, HOUR_MS } from '@vault/core';
import { readLatestCode } from '../support/notifications';
import { expect, test } from './support/fixtures';
import {
  listNotifications,
  setPushPermission,
  tapNotification,
  waitForNotification,
  waitForPushRegistration,
} from './support/notification-steps';
import { createFamily, fillField, getButton, getVisibleText, openRow, openTab } from './support/steps';

const REMINDER_TEXT = 'You have a reminder in your vault';
const REMINDER_TITLE = 'Collect biopsy results';

/** Adds a reminder for noon UTC tomorrow, waits until the server has its job, and returns the time until it is due. */
async function addReminder(page, server): Promise<number> {
  const day = new Date(server.ports.clock.getTime() + DAY_MS).toISOString().slice(0, 10);
  await openTab(page, 'Calendar');
  await getButton(page, 'Add event').first().click();
  await page.getByRole('radio', { name: 'Reminder', exact: true }).click();
  await fillField(page, 'Title', REMINDER_TITLE);
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Time', { exact: true }).fill('12:00');
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await server.database.query('select from jobs')).rowCount).toBe(1);
  return Date.parse(day) + 12 * HOUR_MS - server.ports.clock.getTime();
}

async function requestCode(page, server, label: string, address: string): Promise<string> {
  await fillField(page, label, address);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Confirm')).toBeVisible();
  return readLatestCode(server, address.replaceAll(' ', ''));
}

async function submitCode(page, code: string): Promise<void> {
  await fillField(page, '6-digit code', code);
  await getButton(page, 'Confirm').click();
}

test('check 6: a reminder due now, with the phone locked, shows only the generic text', async ({
  openDevice,
  server,
  advanceClock,
}) => {
  const { page } = await openDevice({ timezoneId: 'UTC' });
  await createFamily(page, 'Ada');
  await waitForPushRegistration(server, page);
  const dueInMs = await addReminder(page, server);
  await openTab(page, 'Settings');
  await openRow(page, 'Lock now');

  await advanceClock(dueInMs);
  const notification = await waitForNotification(server, page);
  const opaqueId = expect.stringMatching(/^[0-9a-f-]{36}$/);
  expect(notification).toEqual({ to: opaqueId, title: 'Vault', body: REMINDER_TEXT, reference: opaqueId });

  await tapNotification(page, notification);
  await expect(page.getByText(REMINDER_TITLE)).toHaveCount(0);
  await getButton(page, 'Unlock').click();
  await expect(page.getByRole('heading', { name: REMINDER_TITLE })).toBeVisible();
});

test('check 7: WhatsApp is disabled until the correct code is entered', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const whatsAppOption = page.getByRole('radio', { name: 'WhatsApp' });
  await createFamily(page, 'Ada');
  await openTab(page, 'Settings');
  await openRow(page, 'Notifications');
  await expect(whatsAppOption).toBeDisabled();

  await openRow(page, 'WhatsApp number');
  const code = await requestCode(page, server, 'WhatsApp number', '+44 7700 900123');
  device.expectsNetworkFailures = true;
  await submitCode(page, code === '000000' ? '000001' : '000000');
  await expect(getVisibleText(page, 'That code isn’t right')).toBeVisible();

  await submitCode(page, code);
  await whatsAppOption.click();
  await expect(whatsAppOption).toBeChecked();
});

test('with notifications denied, a banner leads to email, and the reminder arrives there', async ({
  openDevice,
  server,
  advanceClock,
}) => {
  const { page } = await openDevice({ timezoneId: 'UTC' });
  await setPushPermission(page, 'denied');
  await createFamily(page, 'Ada');
  await getButton(page, 'Use email').click();
  await submitCode(page, await requestCode(page, server, 'Email address', 'ada@family.example'));
  await expect(getVisibleText(page, 'Email address confirmed')).toBeVisible();

  await advanceClock(await addReminder(page, server));
  expect(await listNotifications(server, page)).toEqual([]);
  expect(server.smtpServer.messages.at(-1)).toEqual({
    to: 'ada@family.example',
    subject: 'Vault',
    text: REMINDER_TEXT,
  });
});

test('a device registers for push once the member turns notifications on', async ({ openDevice, server }) => {
  const { page } = await openDevice();
  await setPushPermission(page, 'undetermined');
  await createFamily(page, 'Ada');
  await getButton(page, 'Turn on').click();
  await waitForPushRegistration(server, page);
  await expect(getButton(page, 'Turn on')).toBeHidden();
});

test('the service worker shows a Web Push message', async ({ openDevice }) => {
  const { page, cdp, origin } = await openDevice({ serviceWorkers: 'allow', permissions: ['notifications'] });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  let registrationId;
  cdp.on(
    'ServiceWorker.workerRegistrationUpdated',
    (event) => (registrationId ??= event.registrations[0]?.registrationId),
  );
  await cdp.send('ServiceWorker.enable');
  await expect.poll(() => registrationId).toBeDefined();

  const data = JSON.stringify({ title: 'Vault', body: REMINDER_TEXT, reference: 'record-id' });
  await cdp.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
  const listShownNotifications = () =>
    page.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map((notification) => [notification.title, notification.body, notification.data]);
    });
  await expect.poll(listShownNotifications).toEqual([['Vault', REMINDER_TEXT, 'record-id']]);
});

test('Report content mails exactly the text that it shows', async ({ openDevice, server }) => {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  await openTab(page, 'Settings');
  await openRow(page, 'Help');
  await openRow(page, 'Report content');
  await fillField(page, 'What happened', 'Someone keeps posting insults.');
  await getButton(page, 'Review report').click();
  const shownText = await page.getByRole('dialog').getByText('Someone keeps posting insults.').innerText();

  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Report sent')).toBeVisible();
  expect(server.smtpServer.messages).toEqual([
    { to: 'operator@vault.example', subject: 'Content report', text: shownText },
  ]);
});
