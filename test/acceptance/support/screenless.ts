import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';

/** Playwright's loader cannot follow the core's `import()` of a TypeScript file, so the entry is bundled first. */
function loadScreenlessEntry() {
  const entryPoints = [join(__dirname, 'screenless-entry.ts')];
  const [bundle] = buildSync({ entryPoints, bundle: true, platform: 'node', write: false }).outputFiles;
  const module = { exports: {} };
  compileFunction(bundle.text, ['module', 'require'])(module, createRequire(__filename));
  return module.exports as typeof import('./screenless-entry');
}

/** Real clients in the test's own process, for a browser test that needs the demo family. */
export const screenless = loadScreenlessEntry();
