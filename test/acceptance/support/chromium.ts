import { findProgram } from '../../support/programs';

export function findChromium(): string {
  const path = findProgram(['chromium', 'chromium-browser', 'google-chrome'], 'CHROMIUM_PATH');
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}
