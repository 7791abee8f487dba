import { screen } from '@testing-library/react-native';
import { createJpeg } from './support/image-manipulator';
import { TestPhone } from './support/phone';
import { setUpServer } from './support/server';
import { chooseInSheet, fillField, pressButton, signUp, turnOnAirplaneMode } from './support/steps';

const PAGE_TEXT = 'Your home insurance policy number is 48213';

const server = setUpServer();

/** Ends on the detail of the new document. */
async function scanPageInAirplaneMode(): Promise<TestPhone> {
  const phone = new TestPhone(server.url);
  await signUp(phone);
  turnOnAirplaneMode(phone);
  const uri = await phone.writeFile('tmp/photo.jpg', createJpeg({ width: 300, height: 400 }));
  phone.libraries.imagePicker.launchCamera.mockResolvedValue({ assets: [{ uri, type: 'image/jpeg' }] });
  phone.setRecognizedLines([{ text: PAGE_TEXT, frame: { left: 10, top: 10, height: 20 } }]);

  await pressButton('Add');
  await chooseInSheet('Scan');
  await fillField('Title', 'Home insurance');
  await screen.findByDisplayValue(PAGE_TEXT);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return phone;
}

test('a page scanned in airplane mode is read on the phone, and saved as not synced', async () => {
  await scanPageInAirplaneMode();

  expect(await screen.findByText(PAGE_TEXT)).toBeOnTheScreen();
  expect(await screen.findByText(/not synced yet/)).toBeOnTheScreen();
});

test('a scan leaves no unencrypted file on the phone', async () => {
  const phone = await scanPageInAirplaneMode();

  expect(phone.listTemporaryFiles()).toEqual([]);
});
