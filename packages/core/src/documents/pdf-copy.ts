import type { Bytes } from '@vault/crypto';
import type { PDFDocument } from '@cantoo/pdf-lib';
import { InputError } from '../errors';
import { readFile } from '../files/files';
import type { DocumentData } from '../kinds/document';
import type { RecordVersion } from '../records/record';
import type { Session } from '../session';
import { isPdf, listPageFiles } from './pages';
import type { DocumentPorts, JpegImage } from './ports';

/** A4 at 250 dpi: sharp in print, and small enough for email. */
const MAX_PICTURE_EDGE = 2_900;
const A4_HEIGHT_POINTS = 842;

export interface PdfCopy {
  bytes: Bytes;
  /** Files that are damaged, password-protected, or neither a picture nor a PDF. */
  omittedFileNames: string[];
}

async function appendPdf(target: PDFDocument, source: PDFDocument): Promise<void> {
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

async function appendPicture(target: PDFDocument, { jpeg }: JpegImage): Promise<void> {
  const image = await target.embedJpg(jpeg);
  const size = image.scaleToFit(A4_HEIGHT_POINTS, A4_HEIGHT_POINTS);
  target.addPage([size.width, size.height]).drawImage(image, size);
}

/** Combines a document's pages into one PDF. A document that is one PDF is returned unchanged. */
export async function createPdfCopy(
  session: Session,
  { scanning }: DocumentPorts,
  record: RecordVersion<DocumentData>,
): Promise<PdfCopy> {
  const files = listPageFiles(record);
  const [firstFile] = files;
  if (files.length === 1 && firstFile && isPdf(firstFile))
    return { bytes: await readFile(session, firstFile), omittedFileNames: [] };

  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const copy = await PDFDocument.create({ updateMetadata: false });
  copy.setTitle(record.data.title);
  const omittedFileNames: string[] = [];
  for (const file of files) {
    const bytes = await readFile(session, file);
    try {
      if (isPdf(file)) await appendPdf(copy, await PDFDocument.load(bytes));
      else await appendPicture(copy, await scanning.transformImage(bytes, { maxEdge: MAX_PICTURE_EDGE }));
    } catch {
      omittedFileNames.push(file.name);
    }
  }
  if (copy.getPageCount() === 0)
    throw new InputError('This document can’t be made into a PDF. Choose Save original instead.');
  return { bytes: await copy.save(), omittedFileNames };
}
