import { readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { BrowserDevice } from './support/browser-device';
import { findChromium } from './support/chromium';
import { expect, test as base } from './support/fixtures';
import { addExif, createTextPdf, drawPage, GPS_DATUM, POLICY_LINES } from './support/pages';
import {
  chooseAddAction,
  chooseInDialog,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  pickFiles,
} from './support/steps';

const RECOGNITION = { timeout: 150_000 };

const test = base.extend({
  /** Opens a device in a Chromium whose camera shows the policy. */
  async openCameraDevice({ browser, server }, provide, testInfo) {
    const videoPath = testInfo.outputPath('camera.mjpeg');
    await writeFile(videoPath, await drawPage(browser, POLICY_LINES, 'rotate:3deg'));
    const cameraBrowser = await chromium.launch({
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
        '--deny-permission-prompts',
      ],
    });
    let device;
    await provide(async (options) => (device = await BrowserDevice.open(cameraBrowser, server.url, 0, options)));
    await cameraBrowser.close();
    expect(device.problems).toEqual([]);
  },
});

test.describe.configure({ timeout: 300_000 });

function createPhoto(buffer, name = 'IMG_0001.jpg') {
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Signs up, and imports `files` into the form of a new document. */
async function openImportForm(openDevice, files, action = 'Import file') {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  await pickFiles(page, () => chooseAddAction(page, action), files);
  return page;
}

function getTextField(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

async function saveDocument(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

function expectPreviewSize(page, size) {
  const preview = page.locator('img[alt="Page 1"]');
  return expect.poll(() => preview.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual(size);
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return readFile(await download.path());
}

test('check 3: a page scanned in airplane mode fills the recognised text, and saves as "not synced"', async ({
  openCameraDevice,
}) => {
  const device = await openCameraDevice({ permissions: ['camera'], serviceWorkers: 'allow' });
  const { page } = device;
  await createFamily(page, 'Ada');
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), RECOGNITION).toBe(true);
  await device.setOffline(true);

  await getButton(page, 'Add your first document').click();
  await chooseInDialog(page, 'Scan');
  await getButton(page, 'Take photo').click();
  await expect(getTextField(page)).toHaveValue(/POLICY 48213/, RECOGNITION);
  await getButton(page, 'Use “Harbour Home Insurance”').click();
  await saveDocument(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Harbour Home Insurance/)).toContainText('not synced');
});

test('a denied camera says how to allow it, and offers Import photo', async ({ openCameraDevice }) => {
  const { page } = await openCameraDevice();
  await createFamily(page, 'Ada');

  await chooseAddAction(page, 'Scan');

  await expect(getVisibleText(page, 'Allow camera in settings')).toBeVisible();
  await expect(getButton(page, 'Import photo')).toBeVisible();
});

for (const { orientation, storedDegrees, size } of [
  { orientation: 0, storedDegrees: 0, size: [1280, 960] },
  { orientation: 3, storedDegrees: 180, size: [1280, 960] },
  { orientation: 6, storedDegrees: 270, size: [960, 1280] },
  { orientation: 8, storedDegrees: 90, size: [960, 1280] },
]) {
  test(`a photo with EXIF orientation ${orientation} is shown upright, and found by its text`, async ({
    browser,
    openDevice,
  }) => {
    const jpeg = await drawPage(browser, ['POLICY 48213'], `rotate:${storedDegrees}deg`);
    const page = await openImportForm(openDevice, createPhoto(addExif(jpeg, orientation)));

    await saveDocument(page);
    await expectPreviewSize(page, size);
    await getButton(page, 'Back').click();
    await fillField(page, 'Search the vault', '48213');

    await expect(getVisibleText(page, 'POLICY 48213')).toBeVisible(RECOGNITION);
  });
}

test('"Import photo" stores no location', async ({ browser, openDevice }) => {
  const page = await openImportForm(openDevice, createPhoto(addExif(await drawPage(browser, []), 1)), 'Import photo');
  await saveDocument(page);

  expect((await downloadFile(page, 'Save original')).includes(GPS_DATUM)).toBe(false);
});

test('"Import file" keeps a picture byte for byte', async ({ browser, openDevice }) => {
  const photo = createPhoto(addExif(await drawPage(browser, []), 1));
  const page = await openImportForm(openDevice, photo);
  await saveDocument(page);

  expect((await downloadFile(page, 'Save original')).equals(photo.buffer)).toBe(true);
});

test('a faded, skewed and sideways page in a PDF without a text layer is read', async ({ browser, openDevice }) => {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(new Uint8Array(await drawPage(browser, POLICY_LINES, 'rotate:262deg;opacity:0.25')));
  pdf.addPage([image.width, image.height]).drawImage(image);
  const buffer = Buffer.from(await pdf.save());

  const page = await openImportForm(openDevice, { name: 'Policy.pdf', mimeType: 'application/pdf', buffer });

  await expect(getTextField(page)).toHaveValue(/covers the building and its contents/, RECOGNITION);
});

test('"Send a copy" gives one PDF of the pages as they were turned and ordered', async ({ browser, openDevice }) => {
  const photo = createPhoto(await drawPage(browser, []));
  const page = await openImportForm(openDevice, [photo, photo]);
  for (const action of ['Turn right', 'Move earlier']) {
    await getButton(page, 'Page 2').click();
    await chooseInDialog(page, action);
  }
  await saveDocument(page);

  const copy = await PDFDocument.load(await downloadFile(page, 'Send a copy'));

  const shapes = copy
    .getPages()
    .map((pdfPage) => (pdfPage.getHeight() > pdfPage.getWidth() ? 'portrait' : 'landscape'));
  expect(shapes).toEqual(['portrait', 'landscape']);
});

test('dragging a corner to the middle crops a page to a quarter', async ({ browser, openDevice }) => {
  const page = await openImportForm(openDevice, createPhoto(await drawPage(browser, [])));
  await getButton(page, 'Page 1').click();
  await chooseInDialog(page, 'Crop');
  const picture = page.locator('img[alt="The page to crop"]');
  await expect.poll(() => picture.evaluate((image) => image.clientWidth > image.clientHeight)).toBe(true);

  await page.getByRole('img', { name: 'The top left corner' }).dragTo(picture, { force: true });
  await getButton(page, 'Crop the page').click();
  await saveDocument(page);

  await expectPreviewSize(page, [expect.closeTo(640, -1.5), expect.closeTo(480, -1.5)]);
});

test('a page is cropped by keyboard', async ({ browser, openDevice }) => {
  const page = await openImportForm(openDevice, createPhoto(await drawPage(browser, [])));
  await getButton(page, 'Page 1').click();
  await chooseInDialog(page, 'Crop');

  await getButton(page, 'Trim the left').press('Enter');
  await getButton(page, 'Crop the page').press('Enter');
  await saveDocument(page);

  await expectPreviewSize(page, [1229, 960]);
});

test('the total of a bill fills in a new expense', async ({ openDevice }) => {
  const page = await openImportForm(openDevice, await createTextPdf('Policy.pdf', POLICY_LINES));
  await saveDocument(page);

  await getButton(page, 'Add expense').click();

  await expect(page.getByRole('textbox', { name: /^Amount/ })).toHaveValue('412.50');
});

test('several dropped PDFs become a document each', async ({ openDevice }) => {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  const { buffer } = await createTextPdf('Bill.pdf', POLICY_LINES);
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      for (const name of ['Gas bill.pdf', 'Water bill.pdf'])
        transfer.items.add(new File([new Uint8Array(bytes)], name, { type: 'application/pdf' }));
      return transfer;
    },
    [...buffer],
  );

  await getButton(page, 'Add').dispatchEvent('drop', { dataTransfer });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^(Gas|Water) bill Document/)).toHaveCount(2);
});

test('a damaged PDF is stored, with the reason that it has no preview', async ({ openDevice }) => {
  const file = { name: 'Deed.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 truncated') };
  const page = await openImportForm(openDevice, file);

  await saveDocument(page);

  await expect(getVisibleText(page, 'This PDF is damaged, so it has no preview')).toBeVisible();
  expect(await downloadFile(page, 'Save original')).toEqual(file.buffer);
});

test('a password-protected PDF is stored, with the reason that it has no preview', async ({ openDevice }) => {
  const pdf = await PDFDocument.create();
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  const encryption = pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: passwordHash, U: passwordHash });
  pdf.context.trailerInfo.Encrypt = pdf.context.register(encryption);
  const buffer = Buffer.from(await pdf.save({ useObjectStreams: false }));
  const page = await openImportForm(openDevice, { name: 'Payslip.pdf', mimeType: 'application/pdf', buffer });

  await saveDocument(page);

  await expect(getVisibleText(page, 'This PDF is password-protected, so it has no preview')).toBeVisible();
});
