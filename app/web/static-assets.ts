import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';

/** Files that libraries load at run time, served from `/static/` so that no request leaves the app's origin. */
const STATIC_ASSETS = [
  { packageName: 'pdfjs-dist', source: 'legacy/build/pdf.min.mjs', target: 'pdfjs/pdf.min.mjs' },
  { packageName: 'pdfjs-dist', source: 'legacy/build/pdf.worker.min.mjs', target: 'pdfjs/pdf.worker.min.mjs' },
  { packageName: 'pdfjs-dist', source: 'cmaps', target: 'pdfjs/cmaps' },
  { packageName: 'pdfjs-dist', source: 'standard_fonts', target: 'pdfjs/standard_fonts' },
  { packageName: 'pdfjs-dist', source: 'wasm', target: 'pdfjs/wasm' },
  { packageName: 'tesseract.js', source: 'dist/tesseract.esm.min.js', target: 'tesseract/tesseract.esm.min.js' },
  { packageName: 'tesseract.js', source: 'dist/worker.min.js', target: 'tesseract/worker.min.js' },
  // tesseract.js loads the fastest of these that the browser supports.
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((variant) => ({
    packageName: 'tesseract.js-core',
    source: `tesseract-core-${variant}.wasm.js`,
    target: `tesseract/tesseract-core-${variant}.wasm.js`,
  })),
  {
    packageName: '@tesseract.js-data/eng',
    source: '4.0.0_best_int/eng.traineddata.gz',
    target: 'tesseract/eng.traineddata.gz',
  },
];

export async function copyStaticAssets(staticDirectory: string): Promise<void> {
  for (const { packageName, source, target } of STATIC_ASSETS) {
    const packageDirectory = dirname(require.resolve(`${packageName}/package.json`));
    await cp(join(packageDirectory, source), join(staticDirectory, target), { recursive: true });
  }
  await build({
    entryPoints: [join(__dirname, '../src/platform/browser/recognition/preprocess-worker.ts')],
    outdir: staticDirectory,
    bundle: true,
    minify: true,
  });
}
