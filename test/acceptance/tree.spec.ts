import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { createPhotoFile } from './support/photo';
import {
  chooseInDialog,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  openRow,
  openTab,
  pickFiles,
} from './support/steps';

const GEDCOM_WITH_LOOP = `0 HEAD
0 @I1@ INDI
1 NAME Cleo /Roe/
0 @I2@ INDI
1 NAME Dora /Roe/
0 @F1@ FAM
1 WIFE @I2@
1 CHIL @I1@
0 @F2@ FAM
1 WIFE @I1@
1 CHIL @I2@
0 TRLR`;

async function openTree(openDevice, options?) {
  const device = await openDevice(options);
  await createFamily(device.page, 'Ada');
  await openTab(device.page, 'Family');
  await openRow(device.page, 'Family tree');
  return device;
}

function getCard(page, name) {
  return getButton(page, new RegExp(`^${name}(,|$)`));
}

/** Waits until the card has stopped moving. */
async function measureCard(page, name) {
  await getCard(page, name).hover();
  return getCard(page, name).boundingBox();
}

async function importLoop(page) {
  await getButton(page, 'Import a tree').click();
  const file = { name: 'roe.ged', mimeType: 'text/plain', buffer: Buffer.from(GEDCOM_WITH_LOOP) };
  await pickFiles(page, () => getButton(page, 'Choose file').click(), file);
  await getButton(page, 'Import 2 people').click();
  await getButton(page, 'Done').click();
}

test('tree: a tap on a card adds a parent with a partial date and a photo', async ({ openDevice }) => {
  const { page } = await openTree(openDevice);
  await getCard(page, 'Ada').click();
  await chooseInDialog(page, 'Add parent');
  await fillField(page, 'Name', 'Ruth');
  await fillField(page, 'Year', '1948');
  await page.getByRole('radio', { name: 'About' }).click();
  await pickFiles(page, () => getButton(page, 'Add photo').click(), await createPhotoFile(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Ruth, Born c. 1948').locator('img')).toBeAttached();
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(getVisibleText(page, 'Child of Ruth')).toBeVisible();
});

test('tree: a drag pans the drawing without opening the card', async ({ openDevice }) => {
  const { page } = await openTree(openDevice);
  const before = await measureCard(page, 'Ada');
  await page.mouse.down();
  await page.mouse.move(before.x, before.y, { steps: 10 });
  await page.mouse.up();
  expect((await getCard(page, 'Ada').boundingBox()).x).toBeLessThan(before.x - 30);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('tree: a pinch zooms the drawing', async ({ openDevice }) => {
  const { page, cdp } = await openTree(openDevice, { hasTouch: true });
  const before = await measureCard(page, 'Ada');
  for (const distance of [40, 50, 60, 70, 80]) {
    const touchPoints = [-distance, distance].map((offset, id) => ({ id, x: 180 + offset, y: before.y + 40 }));
    await cdp.send('Input.dispatchTouchEvent', { type: distance === 40 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await getCard(page, 'Ada').boundingBox()).width).toBeGreaterThan(before.width * 1.1);
});

test('tree: an imported loop is named, and ends when a link is removed', async ({ openDevice }) => {
  const { page } = await openTree(openDevice);
  await importLoop(page);
  await expect(getVisibleText(page, 'Cleo Roe, child of Dora Roe, child of Cleo Roe')).toBeVisible();
  await getButton(page, 'Fix it').click();
  await getButton(page, 'Remove child 1').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add person')).toBeVisible();
  await expect(getVisibleText(page, 'their own ancestor')).toBeHidden();
});

test('tree: the export is a GEDCOM file with the family in it', async ({ openDevice }) => {
  const { page } = await openTree(openDevice);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export the tree').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('0 @I1@ INDI\r\n1 NAME Ada\r\n');
});
