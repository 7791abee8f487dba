import type { Viewer } from '../ports';
import { openPdf } from './pdf';

/** An image that has just been removed may still be loading. */
const REVOKE_DELAY_MS = 10_000;

export const browserViewer: Viewer = {
  openPdf,
  createImageUri(bytes, mimeType) {
    // A blob URL has the app's origin. If a member opened an SVG or HTML blob in a tab, its scripts would run there.
    const type = /^image\/(png|jpeg|gif|webp|avif|heic|heif|bmp)$/.test(mimeType)
      ? mimeType
      : 'application/octet-stream';
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    return { uri, release: () => void setTimeout(() => URL.revokeObjectURL(uri), REVOKE_DELAY_MS) };
  },
};
