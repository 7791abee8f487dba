import { expect, test } from './support/fixtures';
import { createFamily, fillField, getButton, getVisibleText, openRow, pickFiles } from './support/steps';

async function openEmergency(openDevice) {
  const device = await openDevice();
  await createFamily(device.page, 'Ada');
  await getButton(device.page, 'Emergency').click();
  return device;
}

test('emergency: offline, a contact is called with two taps from the Vault', async ({ openDevice }) => {
  const device = await openEmergency(openDevice);
  const { page } = device;
  await getButton(page, 'Add contact').click();
  await fillField(page, 'Name', 'Priya');
  await fillField(page, 'Phone number', '07700 900461');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await device.setOffline(true);
  await page.evaluate(() => (window.open = (url) => void (globalThis.openedUrl = url)));

  await getButton(page, 'Emergency').click();
  await getButton(page, 'Call Priya').click();
  expect(await page.evaluate(() => globalThis.openedUrl)).toBe('tel:07700900461');
});

test('emergency: only the chosen contacts of an address book are imported', async ({ openDevice }) => {
  const { page } = await openEmergency(openDevice);
  const cards = [...'ABCDEFGHIJKL'].map((letter) => `BEGIN:VCARD\nFN:Friend ${letter}\nTEL:0113 496 0000\nEND:VCARD\n`);
  const file = { name: 'contacts.vcf', mimeType: 'text/vcard', buffer: Buffer.from(cards.join('')) };
  await getButton(page, 'Import contacts').click();
  await pickFiles(page, () => getButton(page, 'Choose file').click(), file);
  await page.getByRole('checkbox', { name: 'Friend C' }).click();
  await getButton(page, 'Continue with 1 contact').click();
  await getButton(page, 'Import 1 contact').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, /^Friend/)).toHaveText(['Friend C']);
});

test('emergency: the printed card leaves out a field that its owner unticks', async ({ openDevice }) => {
  const { page, context } = await openEmergency(openDevice);
  await openRow(page, 'Ada');
  await fillField(page, 'Allergies', 'Penicillin');
  await fillField(page, 'Conditions', 'Asthma');
  await getButton(page, 'Save').click();
  await getButton(page, 'Emergency card').click();
  await page.getByRole('checkbox', { name: 'Conditions' }).click();
  // Without a print dialog, the frame with the printed page stays in the document.
  await context.addInitScript(() => (window.print = () => undefined));
  await getButton(page, 'Print').click();
  const printedCard = page.frameLocator('iframe[title="Print preview"]').locator('.box');
  await expect(printedCard).toHaveText('In an emergency Ada Allergies: Penicillin');
});
