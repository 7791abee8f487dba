import { extname } from 'node:path';
import { PDF_MIME_TYPE, suggestDetails } from '@vault/core/documents';
import type { InspectFile } from './main';
import { openBrowserReader } from './scans/browser-reader';

export const inspectFile: InspectFile = async (bytes, { path }) => {
  const extension = extname(path).slice(1).toLowerCase();
  const reader = await openBrowserReader();
  try {
    const text = await reader.readText(bytes, extension === 'pdf' ? PDF_MIME_TYPE : `image/${extension}`);
    return { ...(await suggestDetails(text, { isMonthFirst: false })), text };
  } finally {
    await reader.close();
  }
};
