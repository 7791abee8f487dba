import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { TestPhone } from './support/phone';
import { setUpServer } from './support/server';
import {
  findHome,
  launchApp,
  pressButton,
  readRecoveryCode,
  restartApp,
  signUp,
  submitNewFamily,
} from './support/steps';

const server = setUpServer();

test('sign-up stores the device key behind biometrics, on this device only', async () => {
  const phone = new TestPhone(server.url);
  const { secureStore } = phone.libraries;

  await signUp(phone);

  expect(secureStore.setItemAsync.mock.lastCall[2]).toMatchObject({
    requireAuthentication: true,
    keychainAccessible: secureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
});

test('copying the recovery code asks the native module to clear it after 60 s', async () => {
  const phone = new TestPhone(server.url);
  launchApp(phone);
  await submitNewFamily();
  const groups = await readRecoveryCode();

  await pressButton('Copy');

  expect(await screen.findByText('Copied. It clears in 60 seconds.')).toBeOnTheScreen();
  expect(phone.libraries.clipboard.copySecret).toHaveBeenCalledWith(groups.join('-'), 60_000);
});

test('screenshots are blocked while the recovery code is shown', async () => {
  const phone = new TestPhone(server.url);
  launchApp(phone);

  await submitNewFamily();
  await readRecoveryCode();

  expect(phone.libraries.screenCapture.isBlocked()).toBe(true);
});

test('after a restart, biometrics open the vault without a passkey prompt', async () => {
  const phone = new TestPhone(server.url);
  await signUp(phone);

  await restartApp(phone);

  expect(await findHome()).toBeOnTheScreen();
  expect(phone.libraries.passkeys.get).not.toHaveBeenCalled();
});

test('the passkey opens the vault when the member declines the biometric prompt', async () => {
  const phone = new TestPhone(server.url);
  await signUp(phone);
  phone.libraries.secureStore.getItemAsync.mockRejectedValue(new Error('User canceled the authentication'));

  await restartApp(phone);

  expect(await findHome()).toBeOnTheScreen();
  expect(phone.libraries.passkeys.get).toHaveBeenCalledTimes(1);
});

test('an invite link that launches the app opens Join with its code', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${server.url}/join#ABCDEFGHJKMNPQRSTVWX`);

  launchApp(new TestPhone(server.url));

  expect(await screen.findByDisplayValue('ABCDEFGHJKMNPQRSTVWX')).toBeOnTheScreen();
});
