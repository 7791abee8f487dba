import fc from 'fast-check';
import Papa from 'papaparse';
import { readCsv } from './csv';
import { IMPORT_LIMITS } from './input';

const isHeader = (columns) => columns.includes('name') && columns.includes('amountdue');
const readCells = (text) => readCsv(text, isHeader)?.rows.map(({ cells }) => cells);

test.each([
  ['commas', 'Name,Amount due\nGas,1\nTea,2'],
  ['semicolons', 'Name;Amount due\nGas;1\nTea;2'],
  ['tabs', 'Name\tAmount due\nGas\t1\nTea\t2'],
  ['title rows', 'Bills, by name, 2027\n\nName;Amount due\nGas;1\nTea;2'],
  ['empty rows', 'Name,Amount due\n\nGas,1\n,\nTea,2\n\n'],
  ['another header case', ' NAME ,amount_due\nGas,1\nTea,2'],
  ['mixed line endings', 'Name,Amount due\r\nGas,"1"\nTea,2\r'],
  ['a space after each delimiter', 'Name, Amount due\nGas, "1"\nTea, 2'],
  ['a repeated header', 'Name,Amount due\nGas,1\nName,Amount due\nTea,2'],
])('reads a file with %s', (_, text) => {
  expect(readCells(text)).toEqual([
    ['Gas', '1'],
    ['Tea', '2'],
  ]);
});

test('numbers rows as a spreadsheet does', () => {
  expect(readCsv('Bills\nName,Amount due\n\nGas,1', isHeader)?.rows[0]?.rowNumber).toBe(4);
});

test('keeps any cell unchanged', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom('"', ',', ';', '\r', '\n', ' ', '\\', 'é') });
  fc.assert(
    fc.property(cellArbitrary, (cell) => {
      expect(
        readCells(
          Papa.unparse([
            ['Name', 'Amount due'],
            ['Gas', cell],
          ]),
        ),
      ).toEqual([['Gas', cell]]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('returns undefined without a header', () => {
  expect(readCells('Gas,1')).toBeUndefined();
});

test('names the row with an unterminated quote', () => {
  expect(() => readCells('Name,Amount due\nGas,1\n"Tea,2')).toThrow('Row 3');
});

test('rejects too many rows', () => {
  expect(() => readCells(`Name,Amount due${'\nGas,1'.repeat(IMPORT_LIMITS.recordCount + 1)}`)).toThrow('more than');
});

test('rejects too many lines before parsing them', () => {
  expect(() => readCells(`Name,Amount due${'\nGas,1'.repeat(1_000_000)}`)).toThrow('too many lines');
});
