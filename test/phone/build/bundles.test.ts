import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY, createScratchDirectory, runExpo } from './expo';

const EXPORT_TIMEOUT_MS = 900_000;

/** The hermes-compiler package has no binary for Linux on Arm, where the bundles stay JavaScript. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = createScratchDirectory();

beforeAll(() => {
  const args = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  runExpo(APP_DIRECTORY, ['export', ...args, ...(hasHermesCompiler ? [] : ['--no-bytecode'])]);
}, EXPORT_TIMEOUT_MS);

function readJson(path: string) {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const getBundlePath = () => readJson('metadata.json').fileMetadata[platform].bundle;
  /** Paths start with a slash, at the root of the checkout. */
  const findSources = (pattern: RegExp) =>
    readJson(`${getBundlePath()}.map`).sources.filter((path) => pattern.test(path));

  test('is Hermes bytecode wherever the compiler runs', () => {
    expect(getBundlePath()).toMatch(hasHermesCompiler ? /\.hbc$/ : /\.js$/);
  });

  test('holds the phone adapters', () => {
    expect(findSources(/^\/app\/src\/platform\/phone\//)).toContain('/app/src/platform/phone/index.ts');
  });

  test('holds no workspace but the app and its packages', () => {
    expect(findSources(/^\/(dev|test|bench|server|deploy)\//)).toEqual([]);
  });

  test('holds no browser adapter', () => {
    expect(findSources(/^\/app\/(web\/|src\/platform\/browser\/|.*\.web\.tsx?$)/)).toEqual([]);
  });

  test('holds no library that only a browser can run', () => {
    expect(findSources(/node_modules\/(idb|lokijs|pdfjs-dist|react-dom|react-native-web|tesseract)/)).toEqual([]);
  });
});
