import { screen } from '@testing-library/react-native';
import { setAppState } from './support/app-state';
import { TestPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseInSheet, fillField, openTab, pressButton, signUp } from './support/steps';

const PASSWORD = 'correct horse battery staple';

const server = setUpServer();

/** Ends on the detail of a new login. */
async function signUpAndAddLogin(): Promise<TestPhone> {
  const phone = new TestPhone(server.url);
  await signUp(phone);
  await openTab('Logins');
  await pressButton('Unlock logins');
  await pressButton('Add login');
  await chooseInSheet('Website');
  await fillField('Title', 'Gas');
  await fillField('Password', PASSWORD);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Copy Password' });
  return phone;
}

test('copying a password asks the native module to clear it after 30 s', async () => {
  const phone = await signUpAndAddLogin();

  await pressButton('Copy Password');

  expect(await screen.findByText('Copied. It clears in 30 seconds.')).toBeOnTheScreen();
  expect(phone.libraries.clipboard.copySecret).toHaveBeenCalledWith(PASSWORD, 30_000);
});

test('after six minutes in the background, Logins needs the passkey again', async () => {
  const phone = await signUpAndAddLogin();
  phone.libraries.passkeys.get.mockClear();

  setAppState('background');
  phone.clockOffsetMs += 6 * 60_000;
  setAppState('active');
  await pressButton('Unlock logins');

  expect(await screen.findByRole('button', { name: 'Copy Password' })).toBeOnTheScreen();
  expect(phone.libraries.passkeys.get).toHaveBeenCalledTimes(1);
});

test('screenshots are blocked on the Logins tab only', async () => {
  const phone = new TestPhone(server.url);
  await signUp(phone);

  await openTab('Logins');
  expect(phone.libraries.screenCapture.isBlocked()).toBe(true);
  await openTab('Vault');
  expect(phone.libraries.screenCapture.isBlocked()).toBe(false);
});
