import { test as base, expect } from '@playwright/test';
import type { TestServer, TestServerOptions } from '../../support/server';
import { BrowserDevice, type BrowserDeviceOptions } from './browser-device';
import { startWebServer } from './web-server';

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  devices: BrowserDevice[];
  openDevice: (options?: BrowserDeviceOptions) => Promise<BrowserDevice>;
  /** Moves the clock of the server and of every device. */
  advanceClock: (durationMs: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const server = await startWebServer(serverOptions);
    await provide(server);
    await server.close();
  },
  // It names `server` so that the devices close first.
  async devices({ server }, provide) {
    const devices: BrowserDevice[] = [];
    await provide(devices);
    const problems = devices.flatMap((device) => device.problems);
    await Promise.all(devices.map(({ context }) => context.close()));
    expect([...problems, ...server.takeErrorLogLines()]).toEqual([]);
  },
  async openDevice({ browser, server, devices }, provide) {
    await provide(async (options) => {
      const device = await BrowserDevice.open(browser, server.url, server.getClockOffset(), options);
      devices.push(device);
      return device;
    });
  },
  async advanceClock({ server, devices }, provide) {
    await provide(async (durationMs) => {
      const openDevices = devices.filter(({ page }) => !page.isClosed());
      await Promise.all(openDevices.map((device) => device.setClockOffset(server.getClockOffset() + durationMs)));
      await server.advanceClock(durationMs);
    });
  },
});

export { expect };
