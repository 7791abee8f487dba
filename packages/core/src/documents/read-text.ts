import type { Bytes } from '@vault/crypto';
import { assertNotAborted } from '../errors';
import { MAX_DOCUMENT_TEXT_LENGTH } from '../kinds/document';
import type { ProgressOptions } from '../records/create';
import { isPdf, isPicture, joinPageTexts, MAX_PAGE_EDGE } from './pages';
import type { DocumentPorts, ImagePort, PdfDocument, RecognizedText } from './ports';

const ROTATION_DEGREES = [0, 90, 270, 180];
/** A4 at 300 dpi. */
const PDF_RENDER_WIDTH = 2_480;
/** A shorter text layer is often only a page number or a scanner's stamp. */
const MIN_TEXT_LAYER_LENGTH = 30;
const MIN_UPRIGHT_QUALITY = 0.5;
/** Below this, the "text" is the grain of a photo. */
const MIN_LEGIBLE_CONFIDENCE = 0.4;
const PLAUSIBLE_WORD = /^\W?(\p{Lu}?\p{Ll}{2,}|\p{Lu}{3,}|\d[\d.,:/-]*\d)\W?$/u;

/** Reports the progress of step `stepIndex` as progress of all `stepCount` steps. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  stepIndex: number,
  stepCount: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.((stepIndex + fraction) / stepCount) };
}

/** From 0 to 1. Text in a wrong orientation is read as short, mixed-case fragments with a low confidence. */
function measureQuality({ text, confidence }: RecognizedText): number {
  const words = text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
  const plausibleWords = words.filter((word) => PLAUSIBLE_WORD.test(word));
  return words.length === 0 ? 0 : (confidence * plausibleWords.join('').length) / words.join('').length;
}

async function readPicture(scanning: ImagePort, image: Bytes, options: ProgressOptions): Promise<string> {
  let best = { text: '', quality: -Infinity };
  for (const rotationDegrees of ROTATION_DEGREES) {
    assertNotAborted(options.signal);
    const rotated = await scanning
      .transformImage(image, { rotationDegrees, maxEdge: MAX_PAGE_EDGE })
      .catch(() => undefined);
    if (!rotated) break;
    const recognized = await scanning.recognizeText(rotated.jpeg, options);
    if (recognized.confidence < MIN_LEGIBLE_CONFIDENCE) continue;
    const quality = measureQuality(recognized);
    if (quality > best.quality) best = { text: recognized.text.trim(), quality };
    if (quality >= MIN_UPRIGHT_QUALITY) break;
  }
  return best.text;
}

async function readPdfPage(
  scanning: ImagePort,
  pdf: PdfDocument,
  pageIndex: number,
  options: ProgressOptions,
): Promise<string> {
  // One damaged page does not cost the text of the others.
  const textLayer = (await pdf.readPageText(pageIndex).catch(() => '')).trim();
  if (textLayer.length >= MIN_TEXT_LAYER_LENGTH) return textLayer;
  const rendered = await pdf.renderPage(pageIndex, PDF_RENDER_WIDTH).catch(() => undefined);
  const recognized = rendered ? await readPicture(scanning, rendered.jpeg, options) : '';
  return recognized.length > textLayer.length ? recognized : textLayer;
}

async function readPdf({ scanning, viewer }: DocumentPorts, bytes: Bytes, options: ProgressOptions): Promise<string> {
  const result = await viewer.openPdf(bytes);
  if (result.status !== 'opened') return '';
  const { document: pdf } = result;
  let text = '';
  try {
    for (let index = 0; index < pdf.pageCount && text.length < MAX_DOCUMENT_TEXT_LENGTH; index++) {
      assertNotAborted(options.signal);
      const pageOptions = scaleProgress(options, index, pdf.pageCount);
      text = joinPageTexts([text, await readPdfPage(scanning, pdf, index, pageOptions)]);
      pageOptions.onProgress?.(1);
    }
    return text;
  } finally {
    pdf.close();
  }
}

/** Reads a picture or a PDF on the device. A file that is damaged, locked or of another type has no text. */
export async function readFileText(
  ports: DocumentPorts,
  file: { mimeType: string; loadBytes(): Promise<Bytes> },
  options: ProgressOptions = {},
): Promise<string> {
  if (isPdf(file)) return readPdf(ports, await file.loadBytes(), options);
  return isPicture(file) ? readPicture(ports.scanning, await file.loadBytes(), options) : '';
}
