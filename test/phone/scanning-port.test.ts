import { Platform } from 'react-native';
import { createJpeg } from './support/image-manipulator';
import { TestPhone } from './support/phone';

const PHOTO = createJpeg({ width: 401, height: 301 });

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('the camera’s response %j has the status "%s"', async (response, status) => {
  const phone = new TestPhone();
  phone.libraries.imagePicker.launchCamera.mockResolvedValue(response);

  expect(await phone.createPlatform().scanning.capturePhoto()).toEqual({ status });
});

test('only iOS needs the camera permission', async () => {
  const phone = new TestPhone();
  phone.libraries.permissions.request.mockResolvedValue('blocked');
  phone.libraries.imagePicker.launchCamera.mockResolvedValue({ didCancel: true });

  const { status } = await phone.createPlatform().scanning.capturePhoto();

  expect(status).toBe(Platform.select({ ios: 'denied', android: 'cancelled' }));
});

test.each([
  [{ maxEdge: 1000 }, { width: 401, height: 301 }],
  [
    { maxEdge: 200, rotationDegrees: 90 },
    { width: 150, height: 200 },
  ],
  [
    { maxEdge: 1000, crop: { left: 0.5, top: 0.5, right: 1, bottom: 1 } },
    { width: 200, height: 150 },
  ],
  [
    { maxEdge: 1000, crop: { left: 1, top: 1, right: 1, bottom: 1 } },
    { width: 1, height: 1 },
  ],
])('the transform %j gives an image of %j', async (transform, expectedSize) => {
  const { scanning } = new TestPhone().createPlatform();

  expect(await scanning.transformImage(PHOTO, transform)).toMatchObject(expectedSize);
});

test('an image that cannot be decoded leaves no temporary file', async () => {
  const phone = new TestPhone();
  const { scanning } = phone.createPlatform();

  await expect(scanning.transformImage(Uint8Array.of(1, 2, 3), { maxEdge: 100 })).rejects.toBeDefined();

  expect(phone.listTemporaryFiles()).toEqual([]);
});

test('text that was recognized column by column is returned row by row', async () => {
  const phone = new TestPhone();
  phone.setRecognizedLines([
    { text: 'Milk', frame: { left: 10, top: 100, height: 20 } },
    { text: 'TOTAL', frame: { left: 10, top: 118, height: 20 } },
    { text: '1.20', frame: { left: 300, top: 97, height: 20 } },
    { text: '12.50', frame: { left: 300, top: 121, height: 20 } },
  ]);

  const { text } = await phone.createPlatform().scanning.recognizeText(PHOTO);

  expect(text).toBe('Milk 1.20\nTOTAL 12.50');
});
