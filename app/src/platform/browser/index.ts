import { type Clock, systemClock } from '@vault/core';
import { watchForeground } from '../foreground';
import type { Platform } from '../ports';
import { createBrowserClipboard } from './clipboard';
import { getBrowserDeviceName } from './device-name';
import { yieldToEventLoop } from './event-loop';
import { createBrowserExporter } from './exporter';
import { browserFilePicker } from './file-picker';
import { createInstanceLock } from './instance-lock';
import { createBrowserLinks } from './links';
import { createBrowserNetwork } from './network';
import { browserPasskeys } from './passkeys';
import { createBrowserScanning } from './scanning';
import { createBrowserAudio } from './audio';
import { createBrowserPush } from './push';
import { createBrowserStorage } from './storage';
import { browserViewer } from './viewer';

export interface BrowserPlatformOptions {
  /** Names the IndexedDB database and the instance lock. */
  storageName?: string;
  clock?: Clock;
}

export function createBrowserPlatform({
  storageName = 'family-vault',
  clock = systemClock,
}: BrowserPlatformOptions = {}): Platform {
  return {
    crypto,
    clock,
    ...createBrowserStorage(`${storageName}-storage`),
    network: createBrowserNetwork(),
    passkeys: browserPasskeys,
    yieldToEventLoop,
    deviceName: getBrowserDeviceName(),
    clipboard: createBrowserClipboard(clock),
    filePicker: browserFilePicker,
    viewer: browserViewer,
    exporter: createBrowserExporter(),
    screenGuard: { blockScreenshots: () => () => undefined },
    links: createBrowserLinks(),
    instanceLock: createInstanceLock(storageName),
    scanning: createBrowserScanning(),
    audio: createBrowserAudio(),
    push: createBrowserPush(),
    watchForeground,
  };
}
