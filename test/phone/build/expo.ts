import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getExpoCommand } from '../../../app/web/expo-cli';

const ROOT_DIRECTORY = join(__dirname, '../../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app');

const SETTINGS = { SERVER_URL: 'https://vault.example', APP_ID: 'example.vault' };

/** Runs the Expo CLI with the test's settings, whatever app/.env holds, and returns its output. */
export function runExpo(projectDirectory: string, args: string[], settings: object = SETTINGS): string {
  const [command, commandArgs, options] = getExpoCommand(projectDirectory, args);
  const env = { ...options.env, ...settings, CI: '1', EXPO_NO_DOTENV: '1', NODE_ENV: 'production' };
  return execFileSync(command, commandArgs, { ...options, env, encoding: 'utf8', stdio: 'pipe' });
}

/** The directory is inside the checkout, so that a project in it resolves the installed packages. */
export function createScratchDirectory(): string {
  mkdirSync(join(ROOT_DIRECTORY, '.cache'), { recursive: true });
  const directory = mkdtempSync(join(ROOT_DIRECTORY, '.cache/phone-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
