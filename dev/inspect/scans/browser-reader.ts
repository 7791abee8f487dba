import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { chromium } from '@playwright/test';
import { type Bytes, encodeBase64 } from '@vault/core';
import { build } from 'esbuild';
import createFastify from 'fastify';
import { copyStaticAssets } from '../../../app/web/static-assets';
import { findChromium } from '../../../test/acceptance/support/chromium';
import type * as PageEntry from './page-entry';

declare const pageEntry: typeof PageEntry;

async function buildPage(outputDirectory: string): Promise<void> {
  await copyStaticAssets(join(outputDirectory, 'static'));
  await build({
    entryPoints: [join(__dirname, 'page-entry.ts')],
    outdir: outputDirectory,
    bundle: true,
    globalName: 'pageEntry',
  });
  await writeFile(join(outputDirectory, 'index.html'), '<script src="page-entry.js"></script>');
}

/** Starts Chromium on a page that holds the browser app's text recognition, without its screens. */
export async function openBrowserReader() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const root = await mkdtemp(join(tmpdir(), 'vault-scans-'));
  await buildPage(root);
  const server = createFastify();
  await server.register(fastifyStatic, { root });
  const page = await browser.newPage();
  await page.goto(await server.listen({ host: '127.0.0.1', port: 0 }));
  return {
    browser,
    page,
    readText: (bytes: Bytes, mimeType: string) =>
      page.evaluate((file) => pageEntry.readText(file.base64, file.mimeType), {
        base64: encodeBase64(bytes),
        mimeType,
      }),
    async close(): Promise<void> {
      await browser.close();
      await server.close();
      await rm(root, { recursive: true });
    },
  };
}
