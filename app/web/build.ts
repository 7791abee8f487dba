import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { getExpoCommand } from './expo-cli';
import { addInstallFiles } from './installable';
import { copyStaticAssets } from './static-assets';

const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;
const PUSH_WORKER_NAME = 'push-worker.js';

/** Builds the web app of an Expo project into `dist/web`, with a service worker that lets it start offline. */
export async function buildWebApp(projectDirectory: string): Promise<string> {
  const outputDirectory = join(projectDirectory, 'dist/web');
  execFileSync(...getExpoCommand(projectDirectory, ['export', '--platform', 'web', '--output-dir', outputDirectory]));
  await copyStaticAssets(join(outputDirectory, 'static'));
  await addInstallFiles(outputDirectory);
  await build({
    entryPoints: [join(__dirname, 'push-worker.ts')],
    outfile: join(outputDirectory, PUSH_WORKER_NAME),
    bundle: true,
    minify: true,
  });
  await generateSW({
    importScripts: [PUSH_WORKER_NAME],
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Only some East Asian PDFs need a character map, so each is cached on first use.
    globIgnores: ['static/pdfjs/cmaps/**', '**/LICENSE*', 'metadata.json'],
    runtimeCaching: [{ urlPattern: /\/static\/pdfjs\/cmaps\//, handler: 'CacheFirst' }],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health|\.well-known)\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  return outputDirectory;
}
