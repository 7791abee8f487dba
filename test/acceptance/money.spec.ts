import { readFile } from 'node:fs/promises';
import { createInvite, createRecord, documentKind, EVERYONE_SHARING } from '@vault/core';
import { createDevicePool, syncAll } from '../support/device';
import { expect, test } from './support/fixtures';
import {
  chooseAddAction,
  createFamily,
  expectHome,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  pickFiles,
  saveNewRecord,
  saveRecoveryCode,
} from './support/steps';

const SPLITWISE_CSV = `Date,Description,Category,Cost,Currency,Ada Okafor,Dev
2027-01-05,Dinner,Dining out,30.00,GBP,15.00,-15.00
2027-01-06,Dev paid Ada,Zahlung,5.00,GBP,-5.00,5.00
2027-01-07,Total balance, , ,GBP,10.00,-10.00
`;

async function openVault(openDevice, options?) {
  const { page } = await openDevice(options);
  await createFamily(page, 'Ada');
  return page;
}

/** Ends on the import's report. */
async function importSplitwiseFile(page) {
  await openTab(page, 'Family');
  await openRow(page, 'Money');
  await openRow(page, 'Import from Splitwise');
  const file = { name: 'splitwise.csv', mimeType: 'text/csv', buffer: Buffer.from(SPLITWISE_CSV) };
  await pickFiles(page, () => getButton(page, 'Choose file').click(), file);
  await getButton(page, 'Import 3 items').click();
  await expect(getVisibleText(page, '3 items imported')).toBeVisible();
}

test('check 12: 100.00 split among three members gives 33.34 to the payer and 33.33 to the others', async ({
  openDevice,
}) => {
  const page = await openVault(openDevice);
  const [ben, cleo] = [await openDevice(), await openDevice()];
  await joinFamily(page, ben.page, 'Ben');
  await joinFamily(page, cleo.page, 'Cleo');

  await chooseAddAction(cleo.page, 'Expense');
  await fillField(cleo.page, 'Description', 'Dinner');
  await fillField(cleo.page, 'Amount', '100.00');
  await saveNewRecord(cleo.page, 'Everyone');

  await openRow(page, 'Dinner');
  await expect(page.getByRole('list', { name: 'Shares' }).getByRole('listitem')).toHaveText([
    /Ada£33\.33$/,
    /Ben£33\.33$/,
    /CleoPaid£33\.34$/,
  ]);
});

test('an amount is typed as the locale writes it', async ({ openDevice }) => {
  const page = await openVault(openDevice, { locale: 'de-DE' });
  await chooseAddAction(page, 'Expense');
  await fillField(page, 'Description', 'Sofa');
  await fillField(page, 'Amount', '1.234,50');
  await saveNewRecord(page, 'Everyone');
  await expect(getVisibleText(page, '1.234,50 €')).toBeVisible();
});

test('a receipt photo is saved with its expense', async ({ openDevice }) => {
  const page = await openVault(openDevice);
  await chooseAddAction(page, 'Expense');
  await fillField(page, 'Description', 'Paint');
  await fillField(page, 'Amount', '12');
  const photo = { name: 'receipt.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await pickFiles(page, () => getButton(page, 'Add a photo').click(), photo);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await saveNewRecord(page, 'Everyone');
  await openRow(page, 'Paint');
  await expect(page.getByRole('img', { name: 'Receipt' }).first()).toBeAttached();
});

test('a scanned total becomes an expense, which the document then lists', async ({ openDevice, server }) => {
  const pool = createDevicePool(() => server);
  const [ada] = await pool.createFamily(['Ada']);
  const { page } = await openDevice({ url: (await createInvite(ada.session)).link });
  await fillField(page, 'Your name', 'Ben');
  await getButton(page, 'Create passkey').click();
  await saveRecoveryCode(page);
  await expectHome(page);
  const receipt = { title: 'Garage', pages: [], ocrText: 'Tyres 40.00\nTOTAL £48.20' };
  await createRecord(ada.session, documentKind, receipt, { sharing: EVERYONE_SHARING });
  await syncAll(ada);
  await pool.closeDevices();

  await openRow(page, 'Garage');
  await getButton(page, 'Add expense').click();
  await saveNewRecord(page, 'Everyone');
  await expect(getVisibleText(page, '£48.20 · You paid')).toBeVisible();
});

test('a yearly subscription counts as a twelfth in the monthly total', async ({ openDevice }) => {
  const page = await openVault(openDevice);
  await chooseAddAction(page, 'Subscription');
  await fillField(page, 'Name', 'Gardens');
  await fillField(page, 'Amount', '120');
  await page.getByRole('radio', { name: 'Every year' }).click();
  await page.getByLabel('Next payment').fill('2028-02-29');
  await saveNewRecord(page, 'Everyone');
  await page.getByRole('radio', { name: 'Subscriptions' }).click();
  await expect(getVisibleText(page, /^£10\.00$/)).toBeVisible();
});

test('a Splitwise debt is imported with matching balances, and Settle up clears it', async ({ openDevice }) => {
  const page = await openVault(openDevice);
  await importSplitwiseFile(page);
  await expect(getVisibleText(page, 'These balances match')).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'Settle up: Dev owes you £10.00').click();
  await saveNewRecord(page, 'Everyone');
  await expect(getVisibleText(page, 'Nobody owes anything')).toBeVisible();
});

test('expenses are exported as a CSV file', async ({ openDevice }) => {
  const page = await openVault(openDevice);
  await importSplitwiseFile(page);
  await getButton(page, 'Done').click();
  const [download] = await Promise.all([page.waitForEvent('download'), openRow(page, 'Export expenses')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"2027-01-05","Dinner","Eating out","30.00","GBP","15.00","-15.00"',
  );
});
