import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build, type Plugin } from 'esbuild';
// eslint-disable-next-line no-restricted-imports -- This script builds the app, and is not part of the server.
import { buildWebApp } from '../app/web/build';

const OUTPUT_DIRECTORY = join(__dirname, 'dist');
const COMPRESSIBLE_FILE_NAME = /\.(html|m?js|css|json|webmanifest|wasm|ttf)$/;
/** Higher levels take over ten times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The workspaces are TypeScript source, so they are bundled. Other packages load from `node_modules`. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@vault/') ? undefined : { external: true },
    );
  },
};

async function bundleServer(): Promise<void> {
  await build({
    entryPoints: [join(__dirname, 'src/main.ts')],
    outfile: join(OUTPUT_DIRECTORY, 'server.mjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    plugins: [externalPackagesPlugin],
  });
}

async function writeCompressedCopies(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

async function buildRelease(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await bundleServer();
  const webDirectory = join(OUTPUT_DIRECTORY, 'web');
  // Expo exports only into its own project.
  await rename(await buildWebApp(join(__dirname, '../app')), webDirectory);
  const names = (await readdir(webDirectory, { recursive: true })).filter((name) => COMPRESSIBLE_FILE_NAME.test(name));
  await Promise.all(names.map((name) => writeCompressedCopies(join(webDirectory, name))));
  console.log(`Built ${OUTPUT_DIRECTORY}`);
}

buildRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
