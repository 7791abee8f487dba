const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const lockfile = require('./package-lock.json');

function isEsModulePackage(directory) {
  const path = join(__dirname, directory, 'package.json');
  return existsSync(path) && JSON.parse(readFileSync(path, 'utf8')).type === 'module';
}

/** jest 29 loads only CommonJS, so it must transform the dependencies that are ES modules. */
const ES_MODULE_PACKAGES = Object.keys(lockfile.packages)
  .filter(isEsModulePackage)
  .map((directory) => directory.split('node_modules/').at(-1));

const nodeProject = {
  testEnvironment: 'node',
  // A global lookup is slow inside jest's sandbox, and the post-quantum code makes many.
  sandboxInjectedGlobals: ['Math', 'BigInt', 'Number'],
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['/dist/web', '/.cache/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(security|phone|simulation)/'],
    },
    { ...nodeProject, displayName: 'simulation', testMatch: ['<rootDir>/test/simulation/**/*.test.ts'] },
    { ...nodeProject, displayName: 'security', testMatch: ['<rootDir>/test/security/**/*.test.ts'] },
  ],
};
