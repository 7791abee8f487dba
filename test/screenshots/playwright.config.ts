import { defineConfig } from '@playwright/test';
import acceptanceConfig from '../acceptance/playwright.config';

export default defineConfig({
  ...acceptanceConfig,
  globalSetup: '../acceptance/support/build-app.ts',
  projects: [{ name: 'screenshots', testMatch: 'readme-images.ts' }],
});
