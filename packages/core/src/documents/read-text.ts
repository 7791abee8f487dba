import type { Bytes } from '@vault/crypto';
import { assertNotAborted } from '../errors';
import { MAX_DOCUMENT_TEXT_LENGTH } from '../kinds/document';
import type { ProgressOptions } from '../records/create';
import { isPdf, isPicture, joinPageTexts, MAX_PAGE_EDGE } from './pages';
import type { CropArea, DocumentPorts, ImagePort, PdfDocument, RecognizedText } from './ports';

const OTHER_ROTATIONS = [90, 270, 180];
const SAMPLE_AREA: CropArea = { left: 0.2, top: 0.42, right: 0.8, bottom: 0.58 };
/** A4 at 300 dpi. */
const PDF_RENDER_WIDTH = 2_480;
/** A shorter text layer is often only a page number or a scanner's stamp. */
const MIN_TEXT_LAYER_LENGTH = 30;
const MIN_UPRIGHT_QUALITY = 0.5;
/** Below this, the "text" is the grain of a photo. */
const MIN_LEGIBLE_CONFIDENCE = 0.4;
const PLAUSIBLE_WORD = /^\W?(\p{Lu}?\p{Ll}{2,}|\p{Lu}{3,}|\d[\d.,:/-]*\d)\W?$/u;

interface Reading {
  text: string;
  quality: number;
  rotationDegrees: number;
}

const ILLEGIBLE_READING: Reading = { text: '', quality: -Infinity, rotationDegrees: 0 };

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
  async function readArea(rotationDegrees: number, crop?: CropArea): Promise<Reading> {
    assertNotAborted(options.signal);
    const area = await scanning
      .transformImage(image, { rotationDegrees, crop, maxEdge: MAX_PAGE_EDGE })
      .catch(() => undefined);
    const recognized = area && (await scanning.recognizeText(area.jpeg, crop ? { signal: options.signal } : options));
    if (!recognized || recognized.confidence < MIN_LEGIBLE_CONFIDENCE) return ILLEGIBLE_READING;
    return { text: recognized.text.trim(), quality: measureQuality(recognized), rotationDegrees };
  }

  /** Stops at the first rotation that reads as upright. */
  async function findBestReading(rotations: Iterable<number>, crop?: CropArea): Promise<Reading> {
    let best = ILLEGIBLE_READING;
    for (const rotationDegrees of rotations) {
      const reading = await readArea(rotationDegrees, crop);
      if (reading.quality > best.quality) best = reading;
      if (reading.quality >= MIN_UPRIGHT_QUALITY) break;
    }
    return best;
  }

  const unrotated = await readArea(0);
  if (unrotated.quality >= MIN_UPRIGHT_QUALITY) return unrotated.text;
  // A whole page in a wrong orientation is slow to read, so a sample decides which rotation is tried first.
  const sample = await findBestReading(OTHER_ROTATIONS, SAMPLE_AREA);
  const rotated = await findBestReading(
    sample.text ? new Set([sample.rotationDegrees, ...OTHER_ROTATIONS]) : OTHER_ROTATIONS,
  );
  return rotated.quality > unrotated.quality ? rotated.text : unrotated.text;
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
