import { readFileSync } from 'node:fs';
import { screen, userEvent, within } from '@testing-library/react-native';
import { TestPhone } from './support/phone';
import { setUpServer } from './support/server';
import { fillField, openTab, pressButton, signUp } from './support/steps';

const server = setUpServer();

// On a phone the streams are this polyfill, which Metro injects, and not Node's own.
beforeAll(() => void jest.requireActual('expo/virtual/streams.js'));

test('an archive goes to the share sheet, and is read back from the file picker', async () => {
  const phone = new TestPhone(server.url);
  const { sharing, documentPicker } = phone.libraries;
  sharing.shareAsync.mockImplementation(async (sharedUri) => {
    const uri = await phone.writeFile('cache/picked.zip.age', readFileSync(sharedUri.replace('file://', '')));
    documentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  });
  await signUp(phone);
  await openTab('Settings');

  await pressButton(/Take everything out/);
  await pressButton('Continue');
  const passphrase = within(await screen.findByLabelText('Passphrase'))
    .getByText(/-/)
    .children.join('');
  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Save the archive');
  await pressButton('Done');

  await pressButton(/Bring an archive in/);
  await pressButton('Choose file');
  await fillField('Passphrase', passphrase);
  await pressButton('Open archive');
  await pressButton('Bring it in');

  expect(await screen.findByText('1 item skipped: already in your vault.')).toBeOnTheScreen();
  expect(screen.queryByText(/stopped before the end/)).toBeNull();
});
