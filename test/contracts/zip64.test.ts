import { execFileSync } from 'node:child_process';
import { closeSync, mkdtempSync, openSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeZip } from '../../packages/core/src/take-out/zip-writer';
import { findOptionalProgram } from '../support/programs';

const unzip = findOptionalProgram('unzip');
const ZEROS = new Uint8Array(64 * 1024 * 1024);
const LAST_ENTRY = { path: 'last.txt', chunks: [Buffer.from('the end')] };

(unzip ? describe : describe.skip)('unzip extracts the last entry of a ZIP', () => {
  let directory;
  beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'family-vault-zip-'))));
  afterEach(() => rmSync(directory, { recursive: true }));

  /** Leaves a hole for each chunk of zeros, so that the file takes no disk space. */
  async function extractLastEntry(entries) {
    const path = join(directory, 'archive.zip');
    const descriptor = openSync(path, 'w');
    let position = 0;
    for await (const chunk of writeZip([...entries, LAST_ENTRY], '2027-01-09T12:00:00')) {
      if (chunk !== ZEROS) writeSync(descriptor, chunk, 0, chunk.length, position);
      position += chunk.length;
    }
    closeSync(descriptor);
    return execFileSync(unzip, ['-p', path, LAST_ENTRY.path], { encoding: 'utf8' });
  }

  function createEntries(length, chunks) {
    return Array.from({ length }, (_, index) => ({ path: String(index), chunks }));
  }

  test('with more than 65,535 entries', async () => {
    expect(await extractLastEntry(createEntries(66_000, []))).toBe('the end');
  });

  test('of more than 4 GiB', async () => {
    expect(await extractLastEntry(createEntries(65, [ZEROS]))).toBe('the end');
  });
});
