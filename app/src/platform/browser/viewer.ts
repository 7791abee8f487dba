import type { Viewer } from '../ports';
import { openPdf } from './pdf';

export const browserViewer: Viewer = {
  openPdf,
  createImageUri(bytes, mimeType) {
    // A blob URL has the app's origin. If a member opened an SVG or HTML blob in a tab, its scripts would run there.
    const type = /^image\/(png|jpeg|gif|webp|avif|heic|heif|bmp)$/.test(mimeType)
      ? mimeType
      : 'application/octet-stream';
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
