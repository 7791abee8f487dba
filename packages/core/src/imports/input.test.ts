import { LIMITS } from '@vault/protocol';
import { decodeText, parseJson, readImportFile } from './input';

test('an oversized file is rejected without being read', async () => {
  const source = { name: 'big.csv', mimeType: 'text/csv', size: LIMITS.fileBytes + 1, readBytes: jest.fn() };
  await expect(readImportFile(source)).rejects.toMatchObject({ code: 'file-too-large' });
  expect(source.readBytes).not.toHaveBeenCalled();
});

test('decodeText drops a byte order mark', () => {
  expect(decodeText(Buffer.from('\ufeffcafé'))).toBe('café');
});

test('decodeText rejects Latin-1', () => {
  expect(() => decodeText(Buffer.from('café', 'latin1'))).toThrow('UTF-8');
});

test('parseJson rejects deep nesting', () => {
  expect(() => parseJson('['.repeat(100_000))).toThrow('too many levels');
});

test('parseJson does not count brackets inside strings', () => {
  const value = [`\\"${'['.repeat(100)}`];
  expect(parseJson(JSON.stringify(value))).toEqual(value);
});

test('parseJson reports a truncated file as damaged', () => {
  expect(() => parseJson('{"items": [')).toThrow('damaged');
});
