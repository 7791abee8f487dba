/** Packages that ship only as ES modules, which jest 29 must transform. */
const ES_MODULE_PACKAGES = [
  '@noble/.*',
  '@panva/.*',
  '@scure/.*',
  'age-encryption',
  'content-disposition',
  'cookie',
  'expo-server-sdk',
  'hpke',
  'is-network-error',
  'jose',
  'p-[a-z]+',
  'uuid',
  'web-push',
  'yocto-queue',
];

const nodeProject = {
  testEnvironment: 'node',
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
    { ...nodeProject, displayName: 'security', testMatch: ['<rootDir>/test/security/**/*.test.ts'] },
  ],
};
