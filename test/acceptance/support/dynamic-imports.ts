import { join } from 'node:path';

// Some tests run the core in Node, and Playwright cannot `import()` a TypeScript file of a CommonJS package.
// These variables add a Babel plugin to its transform, which compiles `import()` to `require()`.
process.env.PW_TEST_SOURCE_TRANSFORM = require.resolve('@babel/plugin-transform-dynamic-import');
process.env.PW_TEST_SOURCE_TRANSFORM_SCOPE = join(__dirname, '../../../packages/core');
