import { InputError } from '@vault/core';
import { Linking, Platform } from 'react-native';
import { setAppState } from './support/app-state';
import { RECORDED_BYTES } from './support/libraries';
import { TestPhone } from './support/phone';

function createTap(reference: unknown) {
  return { notification: { request: { content: { data: { reference } } } } };
}

describe('notifications', () => {
  test('the tap that launched the app is reported', () => {
    const phone = new TestPhone();
    phone.libraries.notifications.getLastNotificationResponse.mockReturnValue(createTap('request-1'));

    expect(phone.createPlatform().push.tappedReference.getValue()).toBe('request-1');
  });

  test.each([
    ['record-1', 'record-1'],
    [{ id: 1 }, undefined],
  ])('a tap with the reference %j in a running app is reported as %j', (reference, expected) => {
    const phone = new TestPhone();
    const { push } = phone.createPlatform();
    const [listener] = phone.libraries.notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener(createTap(reference));

    expect(push.tappedReference.getValue()).toBe(expected);
  });

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('the status "denied" with canAskAgain %s means "%s"', async (canAskAgain, expected) => {
    const phone = new TestPhone();
    phone.libraries.notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await phone.createPlatform().push.getPermission()).toBe(expected);
  });
});

describe('a voice recording', () => {
  test('is returned as bytes, and leaves no file', async () => {
    const phone = new TestPhone();
    const { recording } = await phone.createPlatform().audio.startRecording();

    const { bytes } = await recording.stop();

    expect(bytes).toEqual(RECORDED_BYTES);
    expect(phone.listTemporaryFiles()).toEqual([]);
  });

  test('keeps the screen awake until it stops', async () => {
    const phone = new TestPhone();
    const { activateKeepAwakeAsync, deactivateKeepAwake } = phone.libraries.keepAwake;

    const { recording } = await phone.createPlatform().audio.startRecording();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await recording.stop();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
  });
});

describe('passkeys', () => {
  test('a credential without extension results has an empty set of them', async () => {
    const phone = new TestPhone();
    phone.libraries.passkeys.get.mockResolvedValue({ id: 'a', clientExtensionResults: null });

    expect(await phone.createPlatform().passkeys.getAssertion({})).toEqual({ id: 'a', clientExtensionResults: {} });
  });

  test('only iOS tells the member that they need biometrics', async () => {
    const phone = new TestPhone();
    phone.libraries.secureStore.canUseBiometricAuthentication.mockReturnValue(false);
    phone.libraries.passkeys.get.mockRejectedValue(new Error('UserCancelled'));

    const error = await phone
      .createPlatform()
      .passkeys.getAssertion({})
      .catch((reason) => reason);

    expect(error instanceof InputError).toBe(Platform.OS === 'ios');
  });
});

test('the keystore stores nothing on a phone without biometrics', async () => {
  const phone = new TestPhone();
  phone.libraries.secureStore.canUseBiometricAuthentication.mockReturnValue(false);
  const { keystore } = phone.createPlatform();

  expect(await keystore.saveSecret('key')).toBe(false);
  expect(await keystore.loadSecret()).toBeUndefined();
});

test('screenshots stay blocked until every block is released', () => {
  const phone = new TestPhone();
  const { screenGuard } = phone.createPlatform();
  const [releaseFirst, releaseSecond] = [screenGuard.blockScreenshots(), screenGuard.blockScreenshots()];

  releaseFirst();
  expect(phone.libraries.screenCapture.isBlocked()).toBe(true);
  releaseSecond();
  expect(phone.libraries.screenCapture.isBlocked()).toBe(false);
});

test.each([
  ['a Face ID prompt', ['inactive', 'active'], []],
  ['a switch to another app and back', ['inactive', 'background', 'inactive', 'active'], [false, true]],
])('the foreground listener follows %s', (_name, states, expectedValues) => {
  const values: boolean[] = [];
  new TestPhone().createPlatform().watchForeground((isInForeground) => values.push(isInForeground));

  for (const state of states) setAppState(state);

  expect(values).toEqual(expectedValues);
});

test('an address with another app’s scheme is not opened', async () => {
  const { links } = new TestPhone().createPlatform();

  await expect(links.openUrl('otherapp://pay')).rejects.toThrow(InputError);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
