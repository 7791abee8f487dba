import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Files that libraries load at run time, served from `/static/` so that no request leaves the app's origin. */
const STATIC_ASSETS = [
  { packageName: 'pdfjs-dist', source: 'legacy/build/pdf.min.mjs', target: 'pdfjs/pdf.min.mjs' },
  { packageName: 'pdfjs-dist', source: 'legacy/build/pdf.worker.min.mjs', target: 'pdfjs/pdf.worker.min.mjs' },
  { packageName: 'pdfjs-dist', source: 'cmaps', target: 'pdfjs/cmaps' },
  { packageName: 'pdfjs-dist', source: 'standard_fonts', target: 'pdfjs/standard_fonts' },
  { packageName: 'pdfjs-dist', source: 'wasm', target: 'pdfjs/wasm' },
];

export async function copyStaticAssets(staticDirectory: string): Promise<void> {
  for (const { packageName, source, target } of STATIC_ASSETS) {
    const packageDirectory = dirname(require.resolve(`${packageName}/package.json`));
    await cp(join(packageDirectory, source), join(staticDirectory, target), { recursive: true });
  }
}
