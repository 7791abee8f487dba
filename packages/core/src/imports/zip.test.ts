import { strToU8, zipSync } from 'fflate';
import { IMPORT_LIMITS } from './input';
import { readZip } from './zip';

const LOCAL_SIZE_OFFSET = 22;
const CENTRAL_SIZE_OFFSET = 24;

const archive = zipSync({ 'a.csv': strToU8('one'), 'b.png': strToU8('two') });
const extractAll = () => true;

test('lists every entry and extracts only the selected ones', () => {
  expect(readZip(archive, (name) => name === 'a.csv')).toEqual({
    entryNames: ['a.csv', 'b.png'],
    files: new Map([['a.csv', Uint8Array.from(strToU8('one'))]]),
  });
});

test('rejects a zip bomb that declares a small size', () => {
  const bomb = Buffer.from(zipSync({ 'a.csv': new Uint8Array(IMPORT_LIMITS.unzippedBytes + 1) }, { level: 1 }));
  bomb.writeUInt32LE(10, LOCAL_SIZE_OFFSET);
  bomb.writeUInt32LE(10, bomb.lastIndexOf('PK\x01\x02') + CENTRAL_SIZE_OFFSET);
  expect(() => readZip(bomb, extractAll)).toThrow('too large');
});

test('rejects too many entries', () => {
  const entries = Array.from({ length: IMPORT_LIMITS.zipEntryCount + 1 }, (_, index) => [
    `${index}.csv`,
    new Uint8Array(),
  ]);
  expect(() => readZip(zipSync(Object.fromEntries(entries), { level: 0 }), extractAll)).toThrow('too large');
});

test('reports a truncated archive as damaged', () => {
  expect(() => readZip(archive.subarray(0, 60), extractAll)).toThrow('damaged');
});
