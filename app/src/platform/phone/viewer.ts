import type { PdfPagesModule } from '../../../modules/pdf-pages';
import type { PdfDocument, Viewer } from '../ports';
import type { PhoneLibraries } from './libraries';

/** Bounds the bitmap for a page with an extreme aspect ratio. */
const MAX_PAGE_HEIGHT = 8_000;

function createPdfDocument(pdfPages: PdfPagesModule, documentId: string, pageCount: number): PdfDocument {
  return {
    pageCount,
    async renderPage(pageIndex, maxWidth) {
      const size = await pdfPages.getPageSize(documentId, pageIndex);
      if (size.width <= 0 || size.height <= 0) throw new Error(`The page at index ${pageIndex} has no area`);
      const scale = Math.min(maxWidth / size.width, MAX_PAGE_HEIGHT / size.height);
      const width = Math.max(1, Math.round(size.width * scale));
      const height = Math.max(1, Math.round(size.height * scale));
      return { jpeg: await pdfPages.renderPage(documentId, pageIndex, width, height), width, height };
    },
    readPageText: (pageIndex) => pdfPages.readPageText(documentId, pageIndex),
    close: () => void pdfPages.closeDocument(documentId),
  };
}

export function createPhoneViewer({ base64, pdfPages }: PhoneLibraries): Viewer {
  return {
    // A data URI keeps the plaintext off the disk. Both systems detect the format from the bytes, so the record's
    // media type, which another member wrote, stays out of the URI.
    createImageUri: (bytes) => ({
      uri: `data:application/octet-stream;base64,${base64.fromByteArray(bytes)}`,
      release: () => undefined,
    }),
    async openPdf(bytes) {
      const result = await pdfPages.openDocument(bytes);
      if (result.status !== 'opened') return result;
      return { status: 'opened', document: createPdfDocument(pdfPages, result.documentId, result.pageCount) };
    },
  };
}
