import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { PATH = '', CHROMIUM_PATH }: NodeJS.Dict<string> = process.env;
  const directories = PATH.split(delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const path = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}
