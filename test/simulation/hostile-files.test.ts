import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { HOSTILE_FILES } from './hostile-files';

const HEAP_LIMIT_MEBIBYTES = 256;
/** The heap limit does not cover byte arrays. An inflated bomb or a hostile scrypt would alone exceed this. */
const RESIDENT_LIMIT_MEBIBYTES = 1024;

let child;
afterAll(() => child?.kill());

async function runInChildProcess(request) {
  if (!child?.connected) {
    const execArgv = ['--import', 'tsx', `--max-old-space-size=${HEAP_LIMIT_MEBIBYTES}`];
    child = fork(join(__dirname, 'importer-entry.ts'), { execArgv });
  }
  const controller = new AbortController();
  const { signal } = controller;
  child.send(request);
  return Promise.race([
    once(child, 'message', { signal }).then(([result]) => result),
    once(child, 'disconnect', { signal }).then(() => ({ outcome: 'crashed' })),
  ]).finally(() => controller.abort());
}

const CASES = Object.entries(HOSTILE_FILES).flatMap(([description, [importerNames]]) =>
  importerNames.map((importerName) => [importerName, description]),
);

test.each(CASES)('the %s importer refuses %s within its memory cap', async (importerName, description) => {
  const { outcome, peakMebibytes } = await runInChildProcess({ importerName, description });
  expect(outcome).toBe('refused');
  expect(peakMebibytes).toBeLessThan(RESIDENT_LIMIT_MEBIBYTES);
});
