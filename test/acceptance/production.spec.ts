import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { PINO_ERROR_LEVEL } from '../support/server';
import { BrowserDevice } from './support/browser-device';
import { runMainJob } from './support/main-job';
import { startProductionCluster } from './support/production-cluster';
import { createFamily, getVisibleText, openRow, openTab } from './support/steps';

const ROOT_DIRECTORY = join(__dirname, '../..');
const DIST_DIRECTORY = join(ROOT_DIRECTORY, 'deploy/dist');
const BUILD_TIMEOUT_MS = 600_000;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async cluster({}, provide) {
    const cluster = await startProductionCluster();
    await provide(cluster);
    await cluster.close();
    const logEntries = cluster.processes.flatMap((serverProcess) => serverProcess.logEntries);
    expect(logEntries.filter(({ level }) => level >= PINO_ERROR_LEVEL)).toEqual([]);
  },
  async openDevice({ browser, cluster }, provide) {
    const devices = [];
    await provide(async () => {
      devices.push(await BrowserDevice.open(browser, cluster.url, 0));
      return devices.at(-1);
    });
    const problems = devices.flatMap((device) => device.problems);
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(problems).toEqual([]);
  },
});

// One worker runs the whole file, so the build runs once.
test.describe.configure({ mode: 'serial' });

test.beforeAll(() => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  if (!process.env.SKIP_WEB_BUILD) execSync('npm run build', { cwd: ROOT_DIRECTORY });
});

test('production: the main job runs against two built server processes on one database', async ({
  cluster,
  openDevice,
}) => {
  await runMainJob((await openDevice()).page, (await openDevice()).page);
  for (const { logEntries } of cluster.processes)
    expect(logEntries.map(({ req }) => req?.url)).toContainEqual(expect.stringMatching(/^\/api\//));
});

test('production: a channel that is not set up shows as unavailable', async ({ openDevice }) => {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  await openTab(page, 'Settings');
  await openRow(page, 'Notifications');
  await expect(getVisibleText(page, 'Unavailable')).toHaveCount(3);
});

test('production: each process exits cleanly on SIGTERM, with a device connected', async ({ cluster, openDevice }) => {
  const device = await openDevice();
  await createFamily(device.page, 'Ada');
  device.expectsNetworkFailures = true;
  expect(await Promise.all(cluster.processes.map(({ stop }) => stop()))).toEqual([0, 0]);
});

test('production: the web app is installable', async ({ openDevice }) => {
  const { cdp } = await openDevice();
  const { manifest, errors } = await cdp.send('Page.getAppManifest');
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  expect(manifest.name).toBe('Family Vault');
  // A test's browser context counts as a private window.
  expect([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')]).toEqual([]);
});

test('production: the app is served compressed', async ({ cluster, request }) => {
  const response = await request.get(`${cluster.url}/service-worker.js`, { headers: { 'accept-encoding': 'br' } });
  expect(response.headers()['content-encoding']).toBe('br');
});

test('production: the readiness check passes', async ({ cluster, request }) => {
  await expect(await request.get(`${cluster.url}/health/ready`)).toBeOK();
});

test('production: the dev server’s routes do not exist', async ({ cluster, request }) => {
  expect((await request.get(`${cluster.url}/dev/state`)).status()).toBe(404);
  expect((await request.post(`${cluster.url}/dev/clock`, { data: { durationMs: 1 } })).status()).toBe(404);
});

test('production: the server bundle holds nothing from dev/, test/ or the client', () => {
  const { sources } = JSON.parse(readFileSync(join(DIST_DIRECTORY, 'server.mjs.map'), 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((path) => /^\.\.\/\.\.\/(dev|test|app|packages\/core)\//.test(path))).toEqual([]);
});

test('production: the web bundle holds no switch of the dev or test app', () => {
  const directory = join(DIST_DIRECTORY, 'web/_expo/static/js/web');
  const hasSwitch = (name) =>
    /testClockOffsetMs|testPushToken|usesRealPasskeys/.test(readFileSync(join(directory, name), 'utf8'));
  expect(readdirSync(directory).filter(hasSwitch)).toEqual([]);
});
