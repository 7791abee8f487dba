import { dictionary } from '../logins/dictionary';
import { generateArchivePassphrase, normalizePassphrase, PASSPHRASE_WORD_COUNT } from './passphrase';

const WORDS = dictionary['diceware-common'];

test('a passphrase has at least 128 bits, on which the low scrypt work factor relies', () => {
  expect(PASSPHRASE_WORD_COUNT * Math.log2(new Set(WORDS).size)).toBeGreaterThanOrEqual(128);
});

test('normalizing changes no word of the list', () => {
  expect(WORDS.filter((word) => normalizePassphrase(word) !== word)).toEqual([]);
});

test('capitals, spaces and other dashes are forgiven', async () => {
  const passphrase = await generateArchivePassphrase(crypto);
  expect(normalizePassphrase(` ${passphrase.toUpperCase().replaceAll('-', ' – ')}\n`)).toBe(passphrase);
});
