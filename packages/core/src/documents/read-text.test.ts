import { readFileText } from './read-text';

function readPicture(textsByRotation, confidence = 1) {
  const scanning = {
    transformImage: async (_image, { rotationDegrees }) => ({ jpeg: rotationDegrees }),
    recognizeText: async (rotationDegrees) => ({
      text: textsByRotation[rotationDegrees] ?? 'E1z8r AoIT0d',
      confidence,
    }),
  };
  return readFileText({ scanning }, { mimeType: 'image/jpeg', loadBytes: async () => new Uint8Array() });
}

test.each([0, 90, 180, 270])('a page that is upright after a rotation of %i degrees is read', async (degrees) => {
  expect(await readPicture({ [degrees]: 'POLICY 48213' })).toBe('POLICY 48213');
});

test('a picture that is illegible in every orientation has no text', async () => {
  expect(await readPicture({}, 0.2)).toBe('');
});

test('a label without any word keeps its text', async () => {
  expect(await readPicture({ 0: 'SN4X7K92' })).toBe('SN4X7K92');
});

test('a password-protected PDF has no text', async () => {
  const viewer = { openPdf: async () => ({ status: 'password-protected' }) };
  expect(await readFileText({ viewer }, { mimeType: 'application/pdf', loadBytes: async () => new Uint8Array() })).toBe(
    '',
  );
});
