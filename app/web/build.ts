import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { getExpoCommand } from './expo-cli';
import { copyStaticAssets } from './static-assets';

const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;

/** Builds the web app of an Expo project into `dist/web`, with a service worker that lets it start offline. */
export async function buildWebApp(projectDirectory: string): Promise<string> {
  const outputDirectory = join(projectDirectory, 'dist/web');
  execFileSync(...getExpoCommand(projectDirectory, ['export', '--platform', 'web', '--output-dir', outputDirectory]));
  await copyStaticAssets(join(outputDirectory, 'static'));
  await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Only some East Asian PDFs need a character map, so each is cached on first use.
    globIgnores: ['static/pdfjs/cmaps/**', '**/LICENSE*', 'metadata.json'],
    runtimeCaching: [{ urlPattern: /\/static\/pdfjs\/cmaps\//, handler: 'CacheFirst' }],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  return outputDirectory;
}
