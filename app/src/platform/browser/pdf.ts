import type { Bytes } from '@vault/core';
import type * as PdfJs from 'pdfjs-dist';
import type { PdfDocument, PdfOpenResult, RenderedPage } from '../ports';

const ASSET_PATH = '/static/pdfjs';
const JPEG_QUALITY = 0.9;
/** Bounds the canvas for a page with an extreme aspect ratio. */
const MAX_PAGE_HEIGHT = 8_000;

async function loadPdfJs(): Promise<typeof PdfJs> {
  const url = `${ASSET_PATH}/pdf.min.mjs`;
  const pdfJs = (await import(/* @metro-ignore */ url)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${ASSET_PATH}/pdf.worker.min.mjs`;
  return pdfJs;
}

async function renderPage(page: PdfJs.PDFPageProxy, width: number): Promise<RenderedPage> {
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(width / size.width, MAX_PAGE_HEIGHT / size.height) });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(viewport.width),
    height: Math.ceil(viewport.height),
  });
  // The "display" intent waits for animation frames, which a background tab does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!blob) throw new Error(`Could not encode a canvas of ${canvas.width} x ${canvas.height}`);
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
}

async function readPageText(page: PdfJs.PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

export async function openPdf(bytes: Bytes): Promise<PdfOpenResult> {
  const pdfJs = await loadPdfJs();
  const task = pdfJs.getDocument({
    // pdf.js transfers the buffer to its worker.
    data: bytes.slice(),
    isEvalSupported: false,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
    cMapUrl: `${ASSET_PATH}/cmaps/`,
    standardFontDataUrl: `${ASSET_PATH}/standard_fonts/`,
    wasmUrl: `${ASSET_PATH}/wasm/`,
  });
  try {
    const pdf = await task.promise;
    const pdfDocument: PdfDocument = {
      pageCount: pdf.numPages,
      renderPage: async (pageIndex, width) => renderPage(await pdf.getPage(pageIndex + 1), width),
      readPageText: async (pageIndex) => readPageText(await pdf.getPage(pageIndex + 1)),
      close: () => void task.destroy(),
    };
    return { status: 'opened', document: pdfDocument };
  } catch (error) {
    await task.destroy();
    return { status: (error as Error).name === 'PasswordException' ? 'password-protected' : 'damaged' };
  }
}
