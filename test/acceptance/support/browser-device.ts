import type { Browser, BrowserContext, BrowserContextOptions, CDPSession, Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const NETWORK_FAILURE = /^Failed to load resource|^WebSocket connection to/;

export interface BrowserDeviceOptions extends BrowserContextOptions {
  /** The first address to open, as a path or a whole link. */
  url?: string;
  hasPrf?: boolean;
}

/** One device: a browser context with its own storage and its own virtual authenticator. */
export class BrowserDevice {
  /** Console errors, uncaught exceptions and requests to other origins. Any of them fails the test. */
  readonly problems: string[] = [];
  /** Set it before the test makes a request fail, or makes the server refuse one. */
  expectsNetworkFailures = false;
  page!: Page;
  cdp!: CDPSession;
  authenticatorId!: string;

  private constructor(
    readonly context: BrowserContext,
    readonly origin: string,
  ) {
    context.on('console', (message) => {
      const isExpected = this.expectsNetworkFailures && NETWORK_FAILURE.test(message.text());
      if (message.type() === 'error' && !isExpected)
        this.problems.push(`Console error: ${message.text()} ${message.location().url}`);
    });
    context.on('weberror', (event) => this.problems.push(`Uncaught: ${event.error().stack}`));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== origin) this.problems.push(`Request to another origin: ${url}`);
    });
  }

  static async open(
    browser: Browser,
    origin: string,
    clockOffsetMs: number,
    { url = '/', hasPrf = true, ...options }: BrowserDeviceOptions = {},
  ) {
    // Installing the service worker downloads the whole app, so only a test of offline use allows it.
    const defaults = {
      baseURL: origin,
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      serviceWorkers: 'block',
    } as const;
    const device = new BrowserDevice(await browser.newContext({ ...defaults, ...options }), origin);
    await device.setClockOffset(clockOffsetMs);
    device.page = await device.context.newPage();
    device.cdp = await device.context.newCDPSession(device.page);
    await device.cdp.send('WebAuthn.enable');
    ({ authenticatorId: device.authenticatorId } = await device.cdp.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        ctap2Version: 'ctap2_1',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
        hasPrf,
      },
    }));
    await device.page.goto(url);
    return device;
  }

  async setClockOffset(offsetMs: number): Promise<void> {
    const script = `globalThis.testClockOffsetMs = ${offsetMs}`;
    await this.context.addInitScript(script);
    await Promise.all(this.context.pages().map((page) => page.evaluate(script)));
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.expectsNetworkFailures = true;
    await this.context.setOffline(isOffline);
  }

  /** Turns this into a new device that has the same, synced passkeys. */
  async clearStorage(): Promise<void> {
    await this.page.goto('about:blank');
    await this.cdp.send('Storage.clearDataForOrigin', { origin: this.origin, storageTypes: 'all' });
    await this.page.goto('/');
  }
}
