import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findOptionalProgram } from './programs';

const runProgram = promisify(execFile);

/** Returns undefined unless all three programs are installed. */
export function findArchivePrograms() {
  const [age, unzip, script] = ['age', 'unzip', 'script'].map(findOptionalProgram);
  // The `script` of macOS and the BSDs takes other options than util-linux's.
  return age && unzip && script && process.platform === 'linux' ? { age, unzip, script } : undefined;
}

/** Extracts beside `archivePath`, and returns the directory. */
export async function extractWithPrograms({ age, unzip, script }, archivePath, passphrase) {
  const zipPath = join(dirname(archivePath), 'vault.zip');
  const outputDirectory = join(dirname(archivePath), 'vault');
  // age reads a passphrase only from a terminal, which `script` provides.
  const decrypting = runProgram(script, ['-qec', '"$AGE" --decrypt --output "$ZIP" "$ARCHIVE"', '/dev/null'], {
    env: { ...process.env, SHELL: '/bin/sh', AGE: age, ZIP: zipPath, ARCHIVE: archivePath },
  });
  decrypting.child.stdout.once('data', () => decrypting.child.stdin.write(`${passphrase}\n`));
  await decrypting;
  await runProgram(unzip, ['-q', zipPath, '-d', outputDirectory], { env: { ...process.env, LC_ALL: 'C.UTF-8' } });
  return outputDirectory;
}
