const { join } = require('node:path');
const { projects } = require('../../jest.config');

const rootDir = join(__dirname, '../..');
const { transform, transformIgnorePatterns, modulePathIgnorePatterns, sandboxInjectedGlobals } = projects[0];

/** Packages that ship Flow, TypeScript or JSX, in addition to the ES modules that the root config transforms. */
const REACT_NATIVE_PACKAGES = '@?react-native|@?expo|@react-navigation|@shopify|lucide-react-native';

function createPlatformProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    presets: [require.resolve('expo/internal/babel-preset')],
    // Metro handles `import()` itself, so Expo's preset leaves it as it is.
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  };
  return {
    rootDir,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/set-up.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => `${pattern}(?!${REACT_NATIVE_PACKAGES})`),
    modulePathIgnorePatterns,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  rootDir,
  testTimeout: 180_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      rootDir,
      displayName: 'build',
      testMatch: ['<rootDir>/test/phone/build/*.test.ts'],
      transform,
      transformIgnorePatterns,
      modulePathIgnorePatterns,
    },
  ],
};
