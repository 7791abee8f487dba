// Runs in Chromium: the steps that the app takes from a picked file to its text, on the app's own adapters.
import { createBytesSource, decodeBase64 } from '@vault/core';
import { preparePage, readFileText } from '@vault/core/documents';
import { createBrowserScanning } from '../../../app/src/platform/browser/scanning';
import { browserViewer } from '../../../app/src/platform/browser/viewer';

const ports = { scanning: createBrowserScanning(), viewer: browserViewer };

export async function readText(base64: string, mimeType: string): Promise<string> {
  const { source } = await preparePage(ports, createBytesSource('Scan', mimeType, decodeBase64(base64)));
  return readFileText(ports, { mimeType: source.mimeType, loadBytes: () => source.readBytes(0, source.size) });
}
