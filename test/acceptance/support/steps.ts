import { expect, type FileChooser, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top of a stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Clicks the list row whose title is `title`. */
export function openRow(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first()
    .click();
}

export function chooseInDialog(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function readCode(page: Page, label: string): Promise<string> {
  return (await page.getByRole('group', { name: label }).innerText()).replace(/[\s-]/g, '');
}

export async function typeBackCharacters(page: Page, code: string): Promise<void> {
  const inputs = page.getByRole('textbox', { name: /^No\. \d+$/ });
  await expect(inputs).toHaveCount(4);
  for (const input of await inputs.all()) {
    const position = Number((await input.getAttribute('aria-label'))?.replace('No. ', ''));
    await input.fill(code.charAt(position - 1));
  }
  await getButton(page, 'Continue').click();
}

/** Completes the two recovery-code steps, and returns the code. */
export async function saveRecoveryCode(page: Page): Promise<string> {
  const code = await readCode(page, 'Recovery code');
  await getButton(page, 'I’ve saved it').click();
  await typeBackCharacters(page, code);
  return code;
}

export function expectHome(page: Page) {
  return expect(page.getByRole('tab', { name: 'Vault' })).toBeVisible();
}

export async function submitNewFamily(page: Page, memberName: string, familyName = 'The Okafors'): Promise<void> {
  await getButton(page, 'Create family').click();
  await fillField(page, 'Your name', memberName);
  await fillField(page, 'Family name', familyName);
  await getButton(page, 'Create passkey').click();
}

/** Returns the recovery code. */
export async function createFamily(page: Page, memberName: string, familyName?: string): Promise<string> {
  await submitNewFamily(page, memberName, familyName);
  const code = await saveRecoveryCode(page);
  await expectHome(page);
  return code;
}

/** Returns the invite code, and leaves the founder on the Vault tab. */
export async function createInvite(page: Page): Promise<string> {
  await openTab(page, 'Family');
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create invite').click();
  const code = await readCode(page, 'Invite code');
  await getButton(page, 'Back').click();
  await openTab(page, 'Vault');
  return code;
}

/** Invites the member on `page` by link. Returns their recovery code. */
export async function joinFamily(founderPage: Page, page: Page, memberName: string): Promise<string> {
  await page.goto(`/join#${await createInvite(founderPage)}`);
  await fillField(page, 'Your name', memberName);
  await getButton(page, 'Create passkey').click();
  const code = await saveRecoveryCode(page);
  await expectHome(page);
  return code;
}

export async function reloadAndUnlock(page: Page): Promise<void> {
  await page.reload();
  await getButton(page, 'Unlock').click();
  await expectHome(page);
}

export async function chooseAddAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add').click();
  await chooseInDialog(page, name);
}

/** Saves a new record's form, then returns from its detail to the list. */
export async function saveNewRecord(page: Page, audience: 'Only me' | 'Everyone'): Promise<void> {
  await page.getByRole('radio', { name: audience }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function addNote(
  page: Page,
  title: string,
  text: string,
  audience: 'Only me' | 'Everyone' = 'Everyone',
): Promise<void> {
  await chooseAddAction(page, 'Note');
  await fillField(page, 'Title', title);
  await fillField(page, 'Note', text);
  await saveNewRecord(page, audience);
}

/** Starts and ends on the note's detail. */
export async function editNote(page: Page, text: string): Promise<void> {
  await getButton(page, 'Edit').click();
  await fillField(page, 'Note', text);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

/** Runs `openPicker`, and gives `files` to the file picker that it opens. */
export async function pickFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}
