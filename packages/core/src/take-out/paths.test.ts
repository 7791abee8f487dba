import fc from 'fast-check';
import { formatDirectoryPath, formatFileName } from './paths';

test.each([
  ['deed.pdf', '1 deed.pdf'],
  ['../../.ssh/id', '1 .._.._.ssh_id'],
  ['C:\\CON', '1 C__CON'],
  ['..', '1'],
  ['photo\u202egpj.exe', '1 photo_gpj.exe'],
  ['遺言.pdf', '1 遺言.pdf'],
  [`${'a'.repeat(300)}.jpeg`, `1 ${'a'.repeat(50)}.jpeg`],
])('the file name %j becomes %j', (name, expected) => {
  expect(formatFileName(0, name)).toBe(expected);
});

test('any title and name give a portable path inside files/', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', size: 'large' }),
    fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', '\n', '\ud800') }),
  );
  const property = fc.property(text, text, (title, name) => {
    const path = `${formatDirectoryPath(0, title)}/${formatFileName(0, name)}`;
    expect(path).toMatch(/^files(\/1[^/\\\n\p{Cs}]*(?<![. ])){2}$/u);
    for (const segment of path.split('/')) expect(Buffer.byteLength(segment)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
