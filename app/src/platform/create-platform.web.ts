import { createBrowserPlatform } from './browser';
import { enableOfflineStart } from './browser/offline';
import type { Platform } from './ports';

export function createPlatform(): Platform {
  enableOfflineStart();
  return createBrowserPlatform();
}
