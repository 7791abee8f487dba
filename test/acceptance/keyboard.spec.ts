import type { Locator, Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { createNote } from '../support/records';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/browser-device';
import { linkBrowser, test } from './support/demo-family';
import { expect } from './support/fixtures';
import { createPhotoFile } from './support/photo';
import { expectHome, getButton, getVisibleText, pickFiles, readCode } from './support/steps';
import { openPath } from './support/tour';

const MAX_TAB_PRESS_COUNT = 80;

async function tabTo(control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESS_COUNT} presses of Tab did not reach ${control}`);
}

async function pressControl(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await expect(control, 'The focused control has a visible ring').toHaveCSS('outline', /solid 2px/);
  await control.page().keyboard.press(key);
}

async function typeText(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

async function finishSignUp(page: Page) {
  await pressControl(getButton(page, 'Create passkey'));
  const code = await readCode(page, 'Recovery code');
  await pressControl(getButton(page, 'I’ve saved it'));
  const fields = getField(page, /^No\. \d+$/);
  await expect(fields).toHaveCount(4);
  for (const field of await fields.all()) {
    const position = Number((await field.getAttribute('aria-label')).replace('No. ', ''));
    await typeText(field, code.charAt(position - 1));
  }
  await pressControl(getButton(page, 'Continue'));
  await expectHome(page);
}

async function chooseAddAction(page: Page, name: string) {
  await pressControl(getButton(page, 'Add'));
  await pressControl(page.getByRole('dialog').getByRole('button', { name, exact: true }));
}

async function saveForEveryone(page: Page) {
  await pressControl(page.getByRole('radio', { name: 'Everyone' }), 'Space');
  await pressControl(getButton(page, 'Save'));
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressControl(getButton(page, 'Back'));
}

async function createPdfFile() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Policy 48213 covers the cottage');
  return { name: 'Cottage insurance.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

async function openVault({ openDevice, devicePool }, viewport = PHONE_VIEWPORT) {
  const [ada] = await devicePool.createFamily(['Ada', 'Ben']);
  await createNote(ada, 'milk');
  await ada.sync();
  const { page } = await openDevice({ viewport });
  await linkBrowser(page, ada.session);
  return page;
}

test('accessibility: two members do the main job by keyboard alone', async ({ openDevice }) => {
  test.slow();
  const { page: founder } = await openDevice({ viewport: DESKTOP_VIEWPORT });
  await pressControl(getButton(founder, 'Create family'));
  await typeText(getField(founder, 'Your name'), 'Ada');
  await typeText(getField(founder, 'Family name'), 'Okafor');
  await finishSignUp(founder);

  await pressControl(founder.getByRole('tab', { name: 'Family' }), 'Space');
  await pressControl(getButton(founder, 'Invite'));
  await pressControl(getButton(founder, 'Create invite'));
  const { page: member } = await openDevice({ url: `/join#${await readCode(founder, 'Invite code')}` });
  await typeText(getField(member, 'Your name'), 'Ben');
  await finishSignUp(member);

  await pressControl(founder.getByRole('tab', { name: 'Vault' }));
  await chooseAddAction(founder, 'Note');
  await typeText(getField(founder, 'Title'), 'Boiler');
  await typeText(getField(founder, 'Note'), 'Turn the dial');
  await saveForEveryone(founder);
  const photo = { ...(await createPhotoFile(member)), name: 'Lighthouse holiday.png' };
  await pickFiles(founder, () => chooseAddAction(founder, 'Import photo'), photo);
  await saveForEveryone(founder);
  await pickFiles(founder, () => chooseAddAction(founder, 'Import file'), await createPdfFile());
  await saveForEveryone(founder);

  for (const [title, content] of [
    [/^Cottage insurance/, member.locator('img[alt="Page 1"]')],
    [/^Lighthouse holiday/, member.locator('img[alt="Page 1"]')],
    [/^Boiler/, getVisibleText(member, 'Turn the dial')],
  ]) {
    await pressControl(getButton(member, title));
    await expect(member.getByRole('heading', { name: title })).toBeVisible();
    await expect(content).toBeAttached();
    await pressControl(getButton(member, 'Back'));
  }
});

test('accessibility: Space selects radios, checkboxes and switches', async ({ openDevice, devicePool }) => {
  const page = await openVault({ openDevice, devicePool });
  await openPath(page, '/calendar/record-form?kind=event');
  for (const control of [
    page.getByRole('switch', { name: 'All day' }),
    page.getByRole('radio', { name: 'Choose members' }),
    page.getByRole('group', { name: 'Members' }).getByRole('checkbox', { name: 'Ben' }),
  ]) {
    await expect(control).not.toBeChecked();
    await pressControl(control, 'Space');
    await expect(control).toBeChecked();
  }
});

test('accessibility: Escape closes a sheet and returns the focus to its button', async ({ openDevice, devicePool }) => {
  const page = await openVault({ openDevice, devicePool });
  await pressControl(getButton(page, 'Add'));
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Add')).toBeFocused();
});

for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
  test(`accessibility: the focus follows navigation at ${viewport.width} px`, async ({ openDevice, devicePool }) => {
    const page = await openVault({ openDevice, devicePool }, viewport);
    await pressControl(getButton(page, /^Shopping/));
    await expect(page.getByRole('heading', { name: 'Shopping' })).toBeFocused();
    await pressControl(getButton(page, 'Back'));
    await expect(getButton(page, /^Shopping/)).toBeFocused();
  });
}
