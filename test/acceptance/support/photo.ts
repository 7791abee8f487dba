import type { Page } from '@playwright/test';

/** A real PNG for a file chooser. */
export async function createPhotoFile(page: Page) {
  return { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
}
