import type { ScanningPort } from '../scanning-port';

export function createBrowserScanning(): ScanningPort {
  return {};
}
