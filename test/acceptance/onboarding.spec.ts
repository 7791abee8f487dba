import { expect, test } from './support/fixtures';
import {
  addNote,
  createFamily,
  createInvite,
  expectHome,
  fillField,
  getButton,
  getVisibleText,
  readCode,
  submitNewFamily,
  typeBackCharacters,
} from './support/steps';

test('check 1: creating a family makes a passkey and shows the recovery code; a wrong character blocks continuing', async ({
  openDevice,
}) => {
  const { page, cdp, authenticatorId } = await openDevice();
  await submitNewFamily(page, 'Ada');
  const code = await readCode(page, 'Recovery code');
  expect(code).toMatch(/^[0-9A-Z]{24}$/);
  expect((await cdp.send('WebAuthn.getCredentials', { authenticatorId })).credentials).toHaveLength(1);

  await getButton(page, 'I’ve saved it').click();
  await typeBackCharacters(
    page,
    code.replace(/./g, (character) => (character === 'A' ? 'B' : 'A')),
  );
  await expect(page.getByRole('alert')).toContainText('don’t match your recovery code');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await typeBackCharacters(page, code);
  await expect(getButton(page, 'Add your first document')).toBeVisible();
});

test('the printable sheet holds the recovery code', async ({ openDevice }) => {
  const { page, context } = await openDevice();
  await context.addInitScript(() => (window.print = () => (top.printedText = document.body.textContent)));
  await submitNewFamily(page, 'Ada');
  const code = await readCode(page, 'Recovery code');
  await getButton(page, 'Print').click();
  await expect.poll(() => page.evaluate(() => window.printedText?.replaceAll('-', ''))).toContain(code);
});

test('a device whose passkeys have no PRF is told so, and no family is left behind', async ({ openDevice, server }) => {
  const { page } = await openDevice({ hasPrf: false });
  await submitNewFamily(page, 'Ada');
  await expect(page.getByRole('alert')).toContainText('can’t protect a vault');
  expect((await server.database.query('select from families')).rowCount).toBe(0);
});

test('a typed invite code names the family and the inviter', async ({ openDevice }) => {
  const [ada, ben] = [await openDevice(), await openDevice()];
  await createFamily(ada.page, 'Ada');
  await getButton(ben.page, 'Join with an invite').click();
  await fillField(ben.page, 'Invite code', (await createInvite(ada.page)).toLowerCase());
  await expect(getVisibleText(ben.page, 'Ada invited you')).toBeVisible();
});

test('a synced passkey signs in on a new device', async ({ openDevice, server }) => {
  const device = await openDevice();
  await createFamily(device.page, 'Ada');
  await addNote(device.page, 'Wi-Fi', 'Behind the sofa', 'Only me');
  await expect
    .poll(async () => (await server.database.query('select from grants where not is_everyone')).rowCount)
    .toBeGreaterThan(0);

  await device.clearStorage();
  await getButton(device.page, 'Sign in with passkey').click();
  await expectHome(device.page);
  await expect(getVisibleText(device.page, 'Behind the sofa')).toBeVisible();
});
