import type { Clock } from '@vault/core';
import { createConnectivityWatcher } from '../connectivity';
import { watchForeground } from '../foreground';
import type { Platform } from '../ports';
import { createPhoneAudio } from './audio';
import { createPhoneExporter } from './exporter';
import { createPhoneFilePicker } from './file-picker';
import { createPhoneFiles } from './files';
import { createPhoneKeystore } from './keystore';
import type { PhoneLibraries } from './libraries';
import { createPhoneLinks } from './links';
import { createPhonePasskeys } from './passkeys';
import { createPhonePush } from './push';
import { createPhoneScanning } from './scanning';
import { createPhoneScreenGuard } from './screen-guard';
import { createPhoneStore } from './store';
import { deleteTemporaryFiles } from './temporary-files';
import { createPhoneViewer } from './viewer';

export interface PhonePlatformOptions {
  libraries: PhoneLibraries;
  /** An origin, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
}

export function createPhonePlatform({ libraries, serverUrl, clock }: PhonePlatformOptions): Platform {
  const { clipboard, crypto, device, fetch } = libraries;
  deleteTemporaryFiles(libraries);
  return {
    crypto,
    clock,
    store: createPhoneStore(),
    files: createPhoneFiles(libraries),
    network: {
      serverUrl,
      fetch,
      openSocket: (url) => new WebSocket(url),
      watchConnectivity: createConnectivityWatcher(),
    },
    passkeys: createPhonePasskeys(libraries),
    keystore: createPhoneKeystore(libraries),
    // A timer would wait for the next frame, and on Android for the app to return to the foreground.
    yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
    deviceName: device.modelName ?? 'Phone',
    clipboard: {
      canClearInBackground: true,
      copyText: (text) => clipboard.copyText(text),
      copySecret: (text, clearAfterMs) => clipboard.copySecret(text, clearAfterMs),
    },
    filePicker: createPhoneFilePicker(libraries),
    viewer: createPhoneViewer(libraries),
    exporter: createPhoneExporter(libraries, clock),
    screenGuard: createPhoneScreenGuard(libraries),
    links: createPhoneLinks(),
    scanning: createPhoneScanning(libraries),
    audio: createPhoneAudio(libraries),
    push: createPhonePush(libraries),
    watchForeground,
  };
}
