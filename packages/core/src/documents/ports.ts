import type { Bytes } from '@vault/crypto';
import type { ProgressOptions } from '../records/create';

export interface JpegImage {
  jpeg: Bytes;
  width: number;
  height: number;
}

/** Each edge is a fraction, from 0 to 1, of the image's width or height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Applied in this order, after the image's own EXIF orientation. */
export interface ImageTransform {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees?: number;
  crop?: CropArea;
  /** The longer edge is scaled down to this many pixels. A smaller image is not enlarged. */
  maxEdge: number;
}

export interface RecognizedText {
  /** One row of the page per line. */
  text: string;
  /** From 0 to 1. A recognizer that omits what it cannot read, and reports no confidence, gives 1. */
  confidence: number;
}

export interface ImagePort {
  /** Re-encodes `image` without any metadata, so without its location. Rejects if `image` cannot be decoded. */
  transformImage(image: Bytes, transform: ImageTransform): Promise<JpegImage>;
  /** Reads the image on the device, in the orientation given. */
  recognizeText(jpeg: Bytes, options?: ProgressOptions): Promise<RecognizedText>;
}

export interface PdfDocument {
  pageCount: number;
  renderPage(pageIndex: number, width: number): Promise<JpegImage>;
  /** The page's text layer; empty if it has none. */
  readPageText(pageIndex: number): Promise<string>;
  close(): void;
}

export type PdfOpenResult = { status: 'opened'; document: PdfDocument } | { status: 'password-protected' | 'damaged' };

/** The part of the app's `Platform` that documents need. */
export interface DocumentPorts {
  scanning: ImagePort;
  viewer: { openPdf(bytes: Bytes): Promise<PdfOpenResult> };
}
