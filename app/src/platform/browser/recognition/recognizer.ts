import type { Bytes, ProgressOptions } from '@vault/core';
import type { ImagePort, RecognizedText } from '@vault/core/documents';
import pLimit from 'p-limit';
import type Tesseract from 'tesseract.js';
import type { PreprocessedPage } from './preprocess';

const ASSET_PATH = '/static/tesseract';
const PREPROCESS_WORKER_URL = '/static/preprocess-worker.js';
/** A page with more glyphs may be prose in columns. On a sparser one, layout analysis parts labels from their values. */
const MAX_SINGLE_BLOCK_GLYPHS = 1_800;
/** A line below this, out of 100, is a rule, a barcode or handwriting. */
const MIN_LINE_CONFIDENCE = 25;

/** Runs a promise executor, and rejects as soon as `signal` aborts. */
function runAbortable<Result>(
  signal: AbortSignal | undefined,
  execute: (resolve: (result: Result) => void, reject: (error: unknown) => void) => void,
): Promise<Result> {
  const settled = new AbortController();
  return new Promise<Result>((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason as Error), { signal: settled.signal });
    execute(resolve, reject);
  }).finally(() => settled.abort());
}

function preprocessInWorker(jpeg: Bytes, signal: AbortSignal | undefined): Promise<PreprocessedPage> {
  const worker = new Worker(PREPROCESS_WORKER_URL);
  return runAbortable<PreprocessedPage>(signal, (resolve, reject) => {
    worker.addEventListener('message', (event: MessageEvent<PreprocessedPage>) => resolve(event.data));
    worker.addEventListener('error', (event) => reject(new Error(`Preprocessing failed: ${event.message}`)));
    worker.postMessage(jpeg);
  }).finally(() => worker.terminate());
}

async function startTesseract(isSingleBlock: boolean, { onProgress }: ProgressOptions): Promise<Tesseract.Worker> {
  const url = `${ASSET_PATH}/tesseract.esm.min.js`;
  const { createWorker, OEM, PSM } = ((await import(/* @metro-ignore */ url)) as { default: typeof Tesseract }).default;
  const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: ASSET_PATH,
      langPath: ASSET_PATH,
      workerBlobURL: false,
      // The service worker already caches the language data.
      cacheMethod: 'none',
      logger: ({ status, progress }) => status === 'recognizing text' && onProgress?.(progress),
      // createWorker never settles when the language data fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: isSingleBlock ? PSM.SINGLE_BLOCK : PSM.AUTO,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

/** The mean over characters, from 0 to 1. */
function computeConfidence(lines: readonly Tesseract.Line[]): number {
  const length = lines.reduce((sum, { text }) => sum + text.length, 0);
  return lines.reduce((sum, { text, confidence }) => sum + (text.length / length) * (confidence / 100), 0);
}

/** Each page gets its own workers, so no readable page stays in memory afterward. */
async function recognizeText(jpeg: Bytes, options: ProgressOptions): Promise<RecognizedText> {
  const { image, glyphCount } = await preprocessInWorker(jpeg, options.signal);
  if (glyphCount === 0) return { text: '', confidence: 0 };
  const worker = await startTesseract(glyphCount <= MAX_SINGLE_BLOCK_GLYPHS, options);
  const { data } = await runAbortable<Tesseract.RecognizeResult>(options.signal, (resolve, reject) => {
    worker.recognize(image, {}, { blocks: true }).then(resolve, reject);
  }).finally(() => void worker.terminate());
  const lines = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
  return { text: lines.map(({ text }) => text.trim()).join('\n'), confidence: computeConfidence(lines) };
}

/** Reads one page at a time, since each takes a processor core and much memory. */
export function createTextRecognizer(): ImagePort['recognizeText'] {
  const limit = pLimit(1);
  return (jpeg, options = {}) => limit(() => recognizeText(jpeg, options));
}
