import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';
import './support/dynamic-imports';

export default defineConfig({
  globalSetup: './support/build-app.ts',
  outputDir: '../../test-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromium() }, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'acceptance', testDir: '.', testMatch: '*.spec.ts' },
    { name: 'security', testDir: '../security', testMatch: '*.spec.ts' },
  ],
});
